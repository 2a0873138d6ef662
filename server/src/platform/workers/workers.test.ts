import { setImmediate as settle } from 'node:timers/promises';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { FairQueue } from './queue';
import type { Cost, QueueLimits } from './queue';
import { runInThread } from './threads';

const LIMITS = {
  slots: 2,
  budgetMb: 100,
  smallMb: 10,
  maxWaitingPerAccount: 20,
  maxWaiting: 50,
  maxWaitMs: 1e6,
};

/** A queue whose work ends when the test says so. */
const queueOf = (limits: Partial<QueueLimits> = {}) => {
  const queue = new FairQueue({ ...LIMITS, ...limits });
  const running = new Map<string, Cost & { end: () => void }>();
  return {
    running,
    add: (name: string, cost: Cost) =>
      queue.run(cost, () => new Promise<void>((end) => running.set(name, { ...cost, end }))),
    end: async (name: string) => {
      await settle();
      running.get(name)!.end();
      running.delete(name);
      await settle();
      return [...running.keys()];
    },
  };
};

describe('the queue', () => {
  test('takes accounts in rotation, however much one has sent', async () => {
    const { add, end } = queueOf({ slots: 1 });
    for (const name of ['a1', 'a2', 'a3', 'b1', 'b2', 'c1']) void add(name, { accountId: name[0] });
    const order = ['a1'];
    while (order.length < 6) order.push(...(await end(order.at(-1)!)));
    expect(order).toEqual(['a1', 'b1', 'c1', 'a2', 'b2', 'a3']);
  });

  test('lets small work pass large work that waits for memory, but no other large work', async () => {
    const { add, end } = queueOf({ slots: 4 });
    for (const [name, memoryMb] of Object.entries({ first: 60, huge: 500, large: 20, small: 10 })) {
      void add(name, { accountId: name, memoryMb });
    }
    expect(await end('small')).toEqual(['first']);
    expect(await end('first')).toEqual(['huge']);
    expect(await end('huge')).toEqual(['large']);
  });

  test('keeps to its slots, its budget and one piece an account, and ends everything', () => {
    const cost = fc.record({ accountId: fc.constantFrom('a', 'b', 'c', undefined), memoryMb: fc.nat(100) });
    return fc.assert(
      fc.asyncProperty(
        fc.array(cost, { maxLength: 20 }),
        fc.infiniteStream(fc.nat()),
        async (costs, picks) => {
          const { add, end, running } = queueOf({ slots: 3 });
          const all = costs.map((each, at) => add(String(at), each));
          await settle();
          for (let left = costs.length; left > 0; left--) {
            const now = [...running.values()];
            const accounts = now.flatMap(({ accountId }) => accountId ?? []);
            const large = now.map(({ memoryMb }) => memoryMb!).filter((mb) => mb > LIMITS.smallMb);
            expect(now.length).toBeLessThanOrEqual(3);
            expect(new Set(accounts).size).toBe(accounts.length);
            expect(large.reduce((sum, mb) => sum + mb, 0)).toBeLessThanOrEqual(LIMITS.budgetMb);
            await end([...running.keys()][picks.next().value % now.length]!);
          }
          await Promise.all(all);
        },
      ),
    );
  });

  test('refuses an account that has too much waiting, then anyone when it is full', async () => {
    const { add } = queueOf({ slots: 1, maxWaitingPerAccount: 1, maxWaiting: 2 });
    for (const accountId of ['a', 'a', 'b']) void add(accountId, { accountId });
    await expect(add('a', { accountId: 'a' })).rejects.toMatchObject({ code: 'RATE_LIMITED' });
    await expect(add('c', { accountId: 'c' })).rejects.toMatchObject({ code: 'UNAVAILABLE' });
  });

  test('refuses work that has waited too long, and never runs it', async () => {
    const { add, end } = queueOf({ slots: 1, maxWaitMs: 1 });
    void add('a', { accountId: 'a' });
    await expect(add('b', { accountId: 'b' })).rejects.toMatchObject({ code: 'UNAVAILABLE' });
    expect(await end('a')).toEqual([]);
  });
});

test('a task that never ends is stopped, and the next one runs', async () => {
  const moduleUrl = 'data:text/javascript,export const spin=()=>{for(;;);},double=(n)=>n*2';
  await expect(runInThread({ moduleUrl, name: 'spin', input: null }, 200)).rejects.toMatchObject({
    code: 'TOO_LARGE',
  });
  expect(await runInThread({ moduleUrl, name: 'double', input: 21 })).toBe(42);
});
