import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { SESSION_ENDED } from '@student-career/contract/chat/frames';
import { ANSWER_WAIT_MS, ReconnectingSocket, QUIET_MS } from './socket';
import type { SocketEvents } from './types';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const connect = (random = 1) => {
  const sockets: (SocketEvents & { sent: string[]; openedAt: number })[] = [];
  const events = { onChange: vi.fn(), onFrame: vi.fn(), onRefused: vi.fn() };
  const socket = new ReconnectingSocket(
    {
      random: () => random,
      schedule: (task, wait) => {
        const timer = setTimeout(task, wait);
        return () => clearTimeout(timer);
      },
      openSocket: (handlers) => {
        const sent: string[] = [];
        sockets.push({ ...handlers, sent, openedAt: Date.now() });
        return { send: (text) => sent.push(text), close: () => handlers.onClose() };
      },
    },
    events,
  );
  socket.open();
  return { socket, events, sockets, latest: () => sockets.at(-1)! };
};

test.each([
  [1, [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  [0, [250, 500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
])('waits double up to a ceiling, and chance %d takes up to half off', (random, expected) => {
  const { latest } = connect(random);
  const waits = expected.map(() => {
    const failedAt = Date.now();
    latest().onClose();
    vi.advanceTimersToNextTimer();
    return latest().openedAt - failedAt;
  });
  expect(waits).toEqual(expected);
});

test('a quiet socket is pinged, kept if it answers, and replaced if it does not', () => {
  const { sockets, events, latest } = connect();
  latest().onOpen();
  vi.advanceTimersByTime(QUIET_MS);
  expect(latest().sent).toEqual(['{"type":"ping"}']);
  latest().onText('{"type":"pong"}');
  vi.advanceTimersByTime(QUIET_MS + ANSWER_WAIT_MS - 1);
  expect(events.onChange.mock.calls).toEqual([['online']]);

  vi.advanceTimersByTime(501);
  expect(sockets).toHaveLength(2);
  sockets[0]!.onText('{"type":"resync"}');
  expect(events.onFrame.mock.calls).toEqual([[{ type: 'pong' }]]);
});

test('one drop is not yet offline, waking skips the wait, and an ended session is looked into', () => {
  const { socket, sockets, events, latest } = connect();
  latest().onOpen();
  latest().onClose(SESSION_ENDED);
  expect(events.onRefused).toHaveBeenCalledOnce();
  socket.wake();
  latest().onClose();
  expect(events.onChange.mock.calls.flat()).toEqual(['online', 'connecting', 'offline']);

  socket.close();
  socket.wake();
  vi.runAllTimers();
  expect(sockets).toHaveLength(2);
});
