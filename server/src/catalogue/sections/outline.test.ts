import { sortedSections } from '@student-career/contract/catalogue/sections';
import { parseMarkdown } from '@student-career/contract/platform/markdown';
import fc from 'fast-check';
import type { Token } from 'marked';
import { expect, test } from 'vitest';

import { outlineOf } from './outline';

const job = (description: string, requirements = '') =>
  ({ kind: 'job', title: 'Survey Technician', orgName: 'Tern Maps', description, requirements }) as const;

const sorted = (...lines: string[]) => {
  const listing = job(lines.join('\n\n'));
  const sections = sortedSections(listing, outlineOf(listing));
  return Object.fromEntries(sections.map(({ name, passages }) => [name, passages.join('').trim()]));
};

const DUTIES = '## Responsibilities\n\n- Measure plots\n- Draw plans';
const NEEDS = '## Requirements\n\n- A driving licence';

test('headings, and the paragraphs between them, each find their section', () => {
  const company = 'Tern Maps has charted the coast since 1950.';
  const opening = 'We are looking for a technician.';
  const legal = 'We are an equal opportunity employer.';
  expect(
    sorted(
      company,
      opening,
      NEEDS,
      '**Nice to have**',
      '- QGIS',
      DUTIES,
      legal,
      'Pay: £14 an hour',
      'Job type: Casual',
    ),
  ).toEqual({
    overview: opening,
    duties: DUTIES,
    required: NEEDS,
    preferred: '**Nice to have**\n\n- QGIS',
    benefits: 'Pay: £14 an hour',
    details: 'Job type: Casual',
    about: company,
    legal,
  });
});

test('a list under an unknown heading goes by its items, or else stays with the heading above', () => {
  const fieldwork = '### Fieldwork\n\n- Tide gauges\n- Buoys';
  const person = '### Sound like you?\n\n- Experience with boats\n- Able to swim';
  expect(sorted(DUTIES, fieldwork, person)).toEqual({
    duties: `${DUTIES}\n\n${fieldwork}`,
    required: person,
  });
});

test('who may take the job, and what the job is, are never folded away with the small print', () => {
  const visa = 'We cannot offer visa sponsorship.';
  const role = 'We are seeking a Survey Technician for the north.';
  const sections = sorted(
    '## About us',
    'We chart coasts.',
    role,
    DUTIES,
    '## Privacy notice',
    'We keep CVs.',
    visa,
  );
  expect(sections).toMatchObject({ overview: role, required: visa });
});

test('a description with no structure, or of a program, is not sorted', () => {
  expect(
    outlineOf(job('We chart coasts.\n\nYou will measure plots.\n\nWe are an equal opportunity employer.')),
  ).toEqual([]);
  expect(outlineOf({ ...job(`${DUTIES}\n\n${NEEDS}`), kind: 'program' })).toEqual([]);
});

const wordsShown = (markdown: string): string[] => {
  const textOf = (token: Token): string =>
    'items' in token
      ? token.items.map(textOf).join(' ')
      : 'tokens' in token && token.tokens
        ? token.tokens.map(textOf).join(' ')
        : token.raw;
  return (
    parseMarkdown(markdown)
      .map(textOf)
      .join(' ')
      .match(/\p{L}+/gu) ?? []
  );
};

test('no word is changed, lost or repeated, in the text or as drawn', () => {
  const line = fc.oneof(
    fc.constantFrom(
      ...[
        '## Responsibilities',
        '**Benefits**',
        'Requirements:',
        '### About us',
        '### Odd heading',
        'Preferred',
      ],
      ...[
        '- Build maps',
        '  - Nested **point**',
        '1. First',
        '- Skills:',
        'and a wrapped line',
        '---',
        '',
        '  ',
      ],
      ...[
        'Pay: $20',
        'We are an equal opportunity employer.',
        '| a | b |',
        '|---|---|',
        'See [us](https://a.example)',
      ],
    ),
    fc.stringMatching(/^[\p{L} .:😀]{0,30}$/u),
  );
  const text = fc.array(line, { maxLength: 25 }).map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(text, text, (description, requirements) => {
      const listing = job(`${DUTIES}\n${description}\n${NEEDS}`, requirements);
      const outline = outlineOf(listing);
      const inOrder = outline.map(({ field, start, end }) => listing[field].slice(start, end));
      expect(inOrder.join('').trim()).toBe((listing.description + requirements).trim());

      const drawn = sortedSections(listing, outline).flatMap(({ passages }) => passages.flatMap(wordsShown));
      expect(drawn.sort()).toEqual([listing.description, requirements].flatMap(wordsShown).sort());
    }),
  );
});

test('a heading in capitals or in front of its paragraph starts a section, and any heading ends the wishes', () => {
  const [wishes, runIn] = ['NICE TO HAVE\n\n- QGIS', 'Benefits: A van, boots and a pension.'];
  const other = 'THE DEPOT\n\n- Beside the harbour';
  expect(sorted(NEEDS, wishes, other, runIn)).toEqual({
    required: NEEDS,
    preferred: wishes,
    details: other,
    benefits: runIn,
  });
});

test('requirements under a heading about the company are not folded away', () => {
  const values = '## What we value\n\n- Experience with drones\n- A degree in geography';
  expect(sorted(DUTIES, values).required).toBe(values);
});

test('a text that has lost its line breaks stays as it is', () => {
  expect(sorted(`${DUTIES}QualificationsA degree`, '## Benefits\n\n- A van')).toEqual({});
});

test('a text of more than 600 lines stays as it is', () => {
  expect(sorted(DUTIES, NEEDS, '- Maps\n'.repeat(500))).toHaveProperty('duties');
  expect(sorted(DUTIES, NEEDS, '- Maps\n'.repeat(600))).toEqual({});
});

test('the paragraphs about a role open the text where a list of duties follows them', () => {
  const opening = '## About the role\n\nIt is outdoor work.';
  expect(sorted(opening, DUTIES, NEEDS)).toMatchObject({ overview: opening, duties: DUTIES });
  expect(sorted(opening, NEEDS).duties).toBe(opening);
});

test('a benefit with a label like that of a detail stays a benefit', () => {
  const benefits = '## Benefits\n\nShift allowance: £40 for each night at sea.';
  expect(sorted(DUTIES, benefits).benefits).toBe(benefits);
});

test('a group of duties stays with them, whatever its topic', () => {
  const group = '**Customer Experience**\n\n- Answer calls\n- Resolve complaints';
  expect(sorted(DUTIES, group, NEEDS)).toEqual({ duties: `${DUTIES}\n\n${group}`, required: NEEDS });
});

test('a requirement labelled as a wish is nice to have', () => {
  expect(sorted(DUTIES, `${NEEDS}\n- Bonus: a drone permit\n- Good eyesight`)).toMatchObject({
    required: `${NEEDS}\n- Good eyesight`,
    preferred: '- Bonus: a drone permit',
  });
});

test('a list without bullets is known by its lines', () => {
  const list = [
    '**Out on the coast**',
    'Inspect markers.',
    'Record tides.',
    'Update charts.',
    'Repair buoys.',
  ];
  expect(sorted(NEEDS, ...list)).toEqual({ required: NEEDS, duties: list.join('\n\n') });
});

test.each([
  ['Experience with drones would be an asset.', true],
  ['Fluent English, Welsh is a plus.', false],
  ['A licence is required and a van is a plus.', false],
])('whether the requirement %j is only a wish', (line, isWish) => {
  expect('preferred' in sorted(DUTIES, `${NEEDS}\n- ${line}`)).toBe(isWish);
});

test('a role description that only recruits is an overview', () => {
  const opening = '## Role description\n\nWe are seeking a careful person.';
  expect(sorted(opening, NEEDS)).toEqual({ overview: opening, required: NEEDS });
});
