import { expect, test } from 'vitest';

import { profileSchema } from './accounts';

const accepts = (name: string) => profileSchema.pick(['name']).isValidSync({ name });

test('nobody can take a name that passes for staff', () => {
  const names = [
    'Student Career Moderator',
    'student-career team',
    'Stüdent Cаreеr Support',
    'M o d e r a t o r',
    'M0DERAT0R Sam',
    'Ａｄｍｉｎ',
    'Site Ad\u200bmin',
    'Mei ✅',
  ];
  expect(names.filter(accepts)).toEqual([]);
});

test('real names that resemble them are taken', () => {
  const names = ['Padmini Rao', 'Adminah Yusuf', 'Modesta Ratoré', 'Stuart Carey', 'Мария Модестова', '王伟'];
  expect(names.filter(accepts)).toEqual(names);
});
