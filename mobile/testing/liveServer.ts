// Points the app at a real server, in place of canned answers and the socket that never opens.
import { runInThisContext } from 'node:vm';
import NodeWebSocket from 'ws';

import { client } from '@/utils/network/http';

// The preset replaces fetch with Expo's, which needs a phone.
globalThis.fetch = runInThisContext('fetch');

export const talkTo = (origin: string) => {
  client.defaults.baseURL = origin;
  client.defaults.adapter = async (config) => {
    const response = await fetch(client.getUri(config), {
      method: config.method.toUpperCase(),
      headers: config.headers.toJSON(),
      body: config.data,
    });
    return { status: response.status, data: await response.text(), statusText: '', headers: {}, config };
  };
  globalThis.WebSocket = class extends NodeWebSocket {
    constructor(url: string) {
      super(url.replace(/^ws:\/\/[^/]+/, origin));
      // Closing a socket that is still opening is an error event, which Node would throw.
      this.on('error', () => {});
    }
  };
};
