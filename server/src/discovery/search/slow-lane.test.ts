import { expect, test } from 'vitest';

import { findPhrases, inSlowLane } from './slow-lane';
import { ask, indexOf } from './testing/indexes';

test('a pass of the event loop runs one step, and the accounts alternate', async () => {
  const events = [];
  const step = (account) =>
    inSlowLane(account, () => {
      events.push(account);
      setImmediate(() => events.push('others'));
    });
  await Promise.all(['busy', 'busy', 'busy', 'quiet'].map(step));
  expect(events).toEqual(['busy', 'others', 'quiet', 'others', 'busy', 'others', 'busy']);
});

test('a phrase of common words is looked for in steps, which leave the search nothing to scan', async () => {
  const index = indexOf(...Array(2500).fill('Work Night Shift'), 'Shift Night');
  const criteria = { q: '-"night shift"' };
  const checked = () => index.checkedFor({ key: 'phrase night shift' });
  const finding = findPhrases(index, criteria, 'busy');
  expect(await inSlowLane('quiet', checked)).toBe(1000);
  await finding;
  expect([checked(), ask(index, criteria).total]).toEqual([2501, 1]);
});
