import type { Socket, SocketEvents } from '@student-career/chat-sync/types';
import { CHAT_PATH, createSocketTicket, SESSION_ENDED } from '@student-career/contract/chat/frames';

import { setOnline, useConnection } from '@/stores/connection';
import { currentSession, endSession } from '@/stores/session';
import { request } from '@/utils/network/http';
import { SERVER_URL } from '@/utils/network/serverUrl';

/** Proxies log a socket's address, so it holds a one-use ticket and never the session's `token`. */
export const openChatSocket = (token: string, { onOpen, onText, onClose }: SocketEvents): Socket => {
  let socket: WebSocket | undefined;
  let closed = false;

  const close = (): void => {
    closed = true;
    stopWatching();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
  const lose = (code?: number): void => {
    close();
    onClose(code);
    if (code === SESSION_ENDED && currentSession()?.token === token) void endSession();
  };
  // A socket can take a minute to notice that the network under it is gone.
  const stopWatching = useConnection.subscribe(({ online }) => online || lose());

  const connect = ({ ticket }: { ticket: string }): void => {
    if (closed) return;
    socket = new WebSocket(
      `${SERVER_URL.replace(/^http/, 'ws')}${CHAT_PATH}?token=${encodeURIComponent(ticket)}`,
    );
    socket.onopen = () => {
      onOpen();
      setOnline(true);
    };
    socket.onmessage = ({ data }: MessageEvent<string>) => onText(data);
    socket.onclose = ({ code }) => lose(code);
  };
  request(createSocketTicket, {}).then(connect, () => closed || lose());
  return { send: (text) => socket?.send(text), close };
};
