// After RCTNetworking and WebSocket in react-native.
import { WebSocket } from 'ws';

import type { AppProcess } from '../engine/AppProcess';
import type { Modules } from './registry';

interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string> | [string, string][];
  data: { string?: string };
  timeout: number;
}

type AndroidArguments = [
  string,
  string,
  number,
  HttpRequest['headers'],
  HttpRequest['data'],
  string,
  boolean,
  number,
];

const http = (app: AppProcess): object => {
  const { network, platform } = app.device;
  const open = new Map<number, AbortController>();

  const send = async (id: number, { method, url, headers, data, timeout }: HttpRequest): Promise<void> => {
    const request = new AbortController();
    open.set(id, request);
    if (timeout > 0) app.loop.post(() => request.abort(), timeout);
    try {
      const answer = await network.send(url, { method, headers, body: data.string, signal: request.signal });
      app.emit('didReceiveNetworkResponse', [id, answer.status, answer.headers, url]);
      app.emit('didReceiveNetworkData', [id, answer.body]);
      app.emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      // Android flags only a SocketTimeoutException, which is not what OkHttp's call time-out throws.
      const timedOut = request.signal.aborted && platform === 'ios';
      if (open.has(id)) app.emit('didCompleteNetworkResponse', [id, String(error), timedOut]);
    }
  };

  let lastId = 0;
  const sendRequest = {
    ios: (request: HttpRequest, giveId: (id: number) => void) => {
      giveId(++lastId);
      void send(lastId, request);
    },
    android: (...[method, url, id, headers, data, , , timeout]: AndroidArguments) =>
      void send(id, { method, url, headers, data, timeout }),
  };
  return {
    sendRequest: sendRequest[platform],
    abortRequest: (id: number) => {
      open.get(id)?.abort();
      open.delete(id);
    },
  };
};

const webSockets = (app: AppProcess): object => {
  const { network } = app.device;
  const sockets = new Map<number, WebSocket>();
  return {
    connect: (url: string, _protocols: unknown, _options: unknown, id: number) => {
      if (!network.reaches(url))
        return app.emit('websocketFailed', { id, message: 'Network is unreachable' });
      // Both systems send the socket's own host as the origin.
      const socket = new WebSocket(url, { origin: network.serverUrl })
        .on('open', () => app.emit('websocketOpen', { id, protocol: '' }))
        .on('message', (data) => app.emit('websocketMessage', { id, type: 'text', data: String(data) }))
        .on('error', ({ message }) => app.emit('websocketFailed', { id, message }))
        .on('close', (code, reason) => app.emit('websocketClosed', { id, code, reason: String(reason) }));
      network.lost.addEventListener('abort', () => socket.terminate());
      sockets.set(id, socket);
    },
    send: (text: string, id: number) => sockets.get(id)?.send(text),
    close: (code: number, reason: string, id: number) => sockets.get(id)?.close(code, reason),
  };
};

export const networkModules = (app: AppProcess): Modules => ({
  Networking: http(app),
  WebSocketModule: webSockets(app),
});
