import fc from 'fast-check';

import { dropAllReads, loadRead, saveRead, setSavedKeys } from '@/api/savedReads';
import { accountStorage, openAccountStorage } from '@/utils/storage/accountStorage';

const browse = (count: number, size: number) => {
  for (let index = 0; index < count; index++) saveRead(`search ${index}`, 'x'.repeat(size));
};

beforeEach(async () => {
  await openAccountStorage('reader');
  dropAllReads();
});

test('no amount of browsing pushes out a list or a saved page, until that is unsaved', () => {
  saveRead('list', 'notes', 'own');
  saveRead('page', 'opened');
  setSavedKeys(new Set(['page']));
  saveRead('page', 'opened again');
  browse(210, 6000);
  expect([loadRead('list').data, loadRead('page').data]).toEqual(['notes', 'opened again']);

  setSavedKeys(new Set());
  browse(210, 10);
  expect([loadRead('list').data, loadRead('page')]).toEqual(['notes', undefined]);
});

test('reads of every priority together stay within two million characters', () => {
  const save = fc.tuple(
    fc.nat(30),
    fc.integer({ min: 150_000, max: 240_000 }),
    fc.constantFrom('own', 'saved', 'browsed'),
  );
  const property = fc.property(fc.array(save, { minLength: 15, maxLength: 20 }), (saves) => {
    for (const [key, size, priority] of saves) saveRead(String(key), 'x'.repeat(size), priority);
    const kept = accountStorage.keys().filter((key) => /^read:\d/.test(key));
    expect(kept.reduce((sum, key) => sum + accountStorage.getItem(key).length, 0)).toBeLessThanOrEqual(
      2_000_000,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 3 });
});
