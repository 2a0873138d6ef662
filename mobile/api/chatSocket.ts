import type { Socket, SocketEvents } from '@student-career/chat-sync/types';
import { CHAT_PATH, SESSION_ENDED } from '@student-career/contract/chat/frames';

import { setOnline, useConnection } from '@/stores/connection';
import { currentSession, endSession } from '@/stores/session';
import { SERVER_URL } from '@/utils/network/serverUrl';

export const openChatSocket = (token: string, { onOpen, onText, onClose }: SocketEvents): Socket => {
  const socket = new WebSocket(
    `${SERVER_URL.replace(/^http/, 'ws')}${CHAT_PATH}?token=${encodeURIComponent(token)}`,
  );

  const close = (): void => {
    stopWatching();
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

  socket.onopen = () => {
    onOpen();
    setOnline(true);
  };
  socket.onmessage = ({ data }: MessageEvent<string>) => onText(data);
  socket.onclose = ({ code }) => lose(code);
  return { send: (text) => socket.send(text), close };
};
