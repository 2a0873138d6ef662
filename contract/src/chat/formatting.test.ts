import fc from 'fast-check';
import { expect, test } from 'vitest';

import { blocksOf, withoutMarks } from './formatting';

test('bold, italic, code and lists are read', () => {
  expect(
    blocksOf('*Due* _today_, **all _three_**:\n- run `a *b*`\n2. this\n```py\nx = _y_\n```\nOK'),
  ).toMatchObject([
    {
      runs: [
        { text: 'Due', bold: true },
        { text: ' ' },
        { text: 'today', italic: true },
        { text: ', ' },
        { text: 'all ', bold: true },
        { text: 'three', bold: true, italic: true },
        { text: ':' },
      ],
    },
    { marker: '•', runs: [{ text: 'run ' }, { text: 'a *b*', code: true }] },
    { marker: '2.', text: 'this' },
    { kind: 'code', text: 'x = _y_' },
    { text: 'OK' },
  ]);
});

test.each([
  '2*3*4 and 5 * 6 * 7',
  '__init__.py and snake_case_name',
  String.raw`¯\_(ツ)_/¯ in C:\Users\*`,
  'https://example.org/_a_/*b* and example.org/_next_/x',
  '# of seats > 3 & <b>*more',
  '[text](https://example.org) &amp; a_b',
  '-5 degrees\n\n---',
])('%j stays as it was typed', (text) => expect(withoutMarks(text)).toBe(text));

test('formatting takes away nothing but marks and spaces', () => {
  const unit = fc.constantFrom(...'*_`\n \\[]()<>&#|~é中', '**', '```', '1. ', 'www.é.org/');
  const unmarked = (text: string) => text.replace(/[*_`•\s]/g, '');
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (text) => {
      fc.pre(!/```#+\n/.test(text));
      expect(unmarked(withoutMarks(text))).toBe(unmarked(text));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
