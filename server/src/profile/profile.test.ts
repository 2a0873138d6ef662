import { BLANK_DETAILS, getMe, updateMe } from '@student-career/contract/people/accounts';
import { approximateGpa, GRADE_SCALES, MAX_GPA } from '@student-career/contract/people/grades';
import type { GradeScale } from '@student-career/contract/people/grades';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { useTestServer } from '../../testing/server';

const server = useTestServer();

const editor = async () => {
  const me = await server.signUp();
  return (body: object) => me.call(updateMe, { body });
};

test('a new account has the blanks with which the app fills an old copy of one', async () => {
  expect(await (await server.signUp()).call(getMe)).toMatchObject(BLANK_DETAILS);
});

test('a town is located in its country and state, and is left behind on moving abroad', async () => {
  const edit = await editor();
  const longitude = async (body: object) => Math.round((await edit(body)).cityCoordinates!.longitude);
  expect(await longitude({ country: 'US', city: 'Portland' })).toBe(-123);
  expect(await longitude({ city: 'portland, Maine' })).toBe(-70);
  await expect(edit({ city: 'Nowherebury', name: 'Unsaved' })).rejects.toMatchObject({
    code: 'UNKNOWN_TOWN',
  });
  expect(await edit({ country: 'US' })).toMatchObject({ name: 'Test Student', city: 'portland, Maine' });
  expect(await edit({ country: 'JP' })).toMatchObject({ city: null, cityCoordinates: null });
});

test('a profile holds one grade, on any scale', async () => {
  const edit = await editor();
  const grade = { scale: 'ten', value: 8.2 };
  await edit({ gpa: 3.1 });
  expect(await edit({ grade })).toMatchObject({ gpa: null, grade });
  expect(await edit({ name: 'Ravi' })).toMatchObject({ gpa: null, grade });
  expect(await edit({ gpa: 3.4 })).toMatchObject({ gpa: 3.4, grade: null });
});

test('nationalities, wishes and the subject of a field are stored, and another edit keeps them', async () => {
  const edit = await editor();
  await edit({
    nationalities: ['ng'],
    fieldOfStudy: 'Data Science',
    lookingFor: { places: ['europe', 'CA'] },
  });
  expect(await edit({ headline: 'Hello' })).toMatchObject({
    nationalities: ['NG'],
    fieldSubject: 'data',
    lookingFor: { kinds: [], places: ['europe', 'CA'] },
  });
});

test.each([
  { gpa: 3, grade: { scale: 'ten', value: 8 } },
  { grade: { scale: 'five', value: 5.1 } },
  { grade: { scale: 'constructor', value: 1 } },
  { nationalities: ['UK'] },
  { lookingFor: { places: ['atlantis'] } },
  { lookingFor: { terms: ['soon'] } },
])('%j is refused', async (body) => {
  await expect((await editor())(body)).rejects.toMatchObject({ code: 'INVALID_INPUT' });
});

test('on every scale, a better grade never converts to a worse GPA', () => {
  const scales = fc.constantFrom(...(Object.keys(GRADE_SCALES) as GradeScale[]));
  fc.assert(
    fc.property(scales, fc.nat(99), (scale, percent) => {
      const gpaAt = (share: number) =>
        approximateGpa({ scale, value: (GRADE_SCALES[scale].max * share) / 100 });
      const gpas = [0, gpaAt(percent), gpaAt(percent + 1), MAX_GPA];
      expect(gpas).toEqual(gpas.filter(Number.isFinite).toSorted((a, b) => a - b));
    }),
  );
});
