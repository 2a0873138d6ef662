import { expect, test, vi } from 'vitest';

import { createChatEngine } from './engine';

test('a stopped engine leaves no timer running', async () => {
  const due = new Set<() => void>();
  const engine = createChatEngine({
    userId: 'me',
    openSocket: () => ({ send: vi.fn(), close: vi.fn() }),
    request: () => Promise.reject(Object.assign(new Error('No connection'), { code: 'OFFLINE' })),
    upload: vi.fn(),
    discardFile: vi.fn(),
    storage: { getItem: async () => null, setItem: async () => undefined },
    schedule: (task) => {
      due.add(task);
      return () => void due.delete(task);
    },
    random: () => 0.5,
    newId: () => 'id',
    now: () => new Date(0),
  });
  await engine.start();
  await engine.loadInbox('all');
  expect(due.size).toBeGreaterThan(0);

  await engine.stop();
  expect(due.size).toBe(0);
});
