import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { useTestServer } from '../../../../testing/server';
import { csv } from '../testing/files';
import { importFile, listingsOf } from '../testing/imports';

const server = useTestServer();
let organisation: string;
const startAfresh = () => void (organisation = `Firm ${randomUUID()}`);
beforeEach(startAfresh);

type Row = Record<string, string>;
const RAIL = 'Rail team. Survey and maintain track on the Northern line.';
const HOUSING = 'Housing team. Set out foundations on our Barking estate.';
const BASE = {
  title: 'Site Engineer',
  location: 'London, UK',
  type: 'Full-time',
  pay: '£45,000 a year',
  deadline: '2099-03-20',
  description: RAIL,
};

const run = async (...rows: Row[]) =>
  (await importFile(server.ctx, csv(rows.map((row) => ({ ...BASE, organisation, ...row }))))).report;
const stored = () => listingsOf(server.ctx, organisation);
const link = (path: string | number) => ({ url: `https://a.example/${path}` });

describe('two openings stay two, in one file or in two', () => {
  test.each<[string, Row, Row]>([
    ['other hours', {}, { type: 'Part-time' }],
    ['a wage in place of a salary', {}, { pay: '£12 an hour' }],
    ['other work', {}, { description: HOUSING }],
    ['another town', {}, { location: 'Cardiff, UK' }],
    ['a namesake town', { location: 'Springfield, IL' }, { location: 'Springfield, MO' }],
    ['another season', { starts: 'Summer 2099' }, { starts: 'Winter 2099' }],
    ['other pay and another deadline', {}, { pay: '£31,000 a year', deadline: '2099-04-30' }],
    ['another grade', { title: 'Engineer I' }, { title: 'Engineer II' }],
    ['another rank', { title: 'Junior Engineer' }, { title: 'Senior Engineer' }],
    ['other references', { reference: 'R-101' }, { reference: 'R-102' }],
    ['other links', link(1), link(2)],
    ['one careers page', link('careers'), { ...link('careers'), description: HOUSING }],
    ...['careers/internships', 'careers/2027'].map((path): [string, Row, Row] => [
      `one page, ${path}`,
      { ...link(path), title: 'Marketing Intern' },
      { ...link(path), title: 'Finance Intern', description: HOUSING },
    ]),
    ['a reference that says nothing', { reference: 'TBC' }, { reference: 'TBC', description: HOUSING }],
    ['ids that only number the rows', { id: '1' }, { id: '1', location: 'Cardiff, UK' }],
    [
      'one reference with a link for each town',
      { id: 'R-1', ...link(1) },
      { id: 'R-1', ...link(2), location: 'Dublin' },
    ],
  ])('%s', async (_what, first, second) => {
    expect(await run(first, second)).toMatchObject({ created: 2 });

    startAfresh();
    await run(first);
    const [before] = await stored();
    expect(await run(second)).toMatchObject({ created: 1 });
    expect(await run(second, first)).toMatchObject({ unchanged: 2 });
    expect((await stored())[0]).toEqual(before);
  });
});

describe('a correction updates its listing, and the report names it', () => {
  const rewritten = { title: 'Track Engineer', description: HOUSING, pay: '£50,000 a year' };

  test.each<[string[], Row, Row]>([
    [['title'], { title: 'Recepionist' }, { title: 'Receptionist' }],
    [['pay'], {}, { pay: '£46,000 a year' }],
    [['deadline'], {}, { deadline: '2099-04-30' }],
    [['description'], {}, { description: `${RAIL} Boots are provided.` }],
    [['description', 'pay'], { description: '', pay: '' }, {}],
    [['place'], { location: '' }, {}],
    [['place'], {}, { location: 'London, UK; Leeds, UK' }],
    [['link'], {}, link(1)],
    [['link'], { id: 'R-1', ...link(1) }, { id: 'R-1', ...link(2) }],
    [['title', 'description', 'pay'], { id: '125' }, { id: '125', ...rewritten }],
    [['title', 'description', 'pay'], link(1), { ...link(1), ...rewritten }],
  ])('of %j, from %j', async (aspects, first, second) => {
    await run(first);
    const [{ id, title }] = (await stored()) as [Awaited<ReturnType<typeof stored>>[0]];
    expect((await run(second)).changes).toEqual([{ id, title, action: 'updated', row: 2, aspects }]);
    expect(await stored()).toHaveLength(1);
    expect(await run(second)).toMatchObject({ unchanged: 1 });
  });
});

test('a row that could correct either of two listings corrects neither, and says so', async () => {
  await run({ pay: '£30,000 a year' }, { pay: '£40,000 a year' });
  expect(await run({})).toMatchObject({
    created: 1,
    warnings: [{ reason: expect.stringContaining('both are kept') }],
  });
});

test('a repeated row is named, and rows with one link of their own join their towns', async () => {
  expect(await run({}, {}, link(1), { ...link(1), location: 'Paris' })).toMatchObject({
    created: 2,
    duplicateRows: [
      { row: 3, reason: 'It repeats row 2.' },
      { row: 5, reason: 'It repeats row 4.' },
    ],
  });
  expect(await stored()).toMatchObject([{ countries: ['GB'] }, { countries: ['GB', 'FR'] }]);
});

test('more towns than one listing holds are all kept', async () => {
  await run(
    ...Array.from({ length: 130 }, (_, at) => ({
      ...link(1),
      location: `Q${at.toString(26).replace(/\d/g, (digit) => 'qrstuvwxyz'[+digit]!)}ton, UK`,
    })),
  );
  expect((await stored()).flatMap(({ locations }) => locations)).toHaveLength(130);
});

test('the same posting on another site is a duplicate, and a list without descriptions erases none', async () => {
  await run(link(1));
  const before = await stored();
  expect(await run({ url: 'https://b.example/9' })).toMatchObject({ duplicates: 1 });
  expect(await run({ ...link(1), description: '' })).toMatchObject({ unchanged: 1 });
  expect(await stored()).toEqual(before);
});

test('through any edits, partial files and repeats, each job keeps its own listing', async () => {
  const opening = fc.record({
    title: fc.constantFrom('Site Engineer', 'Lifeguard'),
    location: fc.constantFrom('Bath, UK', 'York, UK'),
    type: fc.constantFrom('Full-time', 'Part-time'),
    description: fc.constantFrom(RAIL, HOUSING),
  });
  const openings = fc.uniqueArray(opening, {
    minLength: 2,
    maxLength: 8,
    selector: (each) => JSON.stringify(each),
  });
  const entry = fc.record({
    pick: fc.nat(),
    edit: fc.constantFrom('', 'pay', 'deadline', 'description', 'refused'),
  });
  const files = fc.array(fc.array(entry, { minLength: 1, maxLength: 8 }), { minLength: 2, maxLength: 5 });

  await fc.assert(
    fc.asyncProperty(
      openings,
      fc.constantFrom('none', 'reference', 'link'),
      files,
      async (cells, mark, files) => {
        startAfresh();
        const jobs = cells.map((each, at): Row => ({
          ...BASE,
          ...each,
          ...(mark === 'reference' && { reference: `R-${at}` }),
          ...(mark === 'link' && link(at)),
          // Matching ignores it, so it shows whose listing is whose.
          minYears: String(at),
        }));
        const idsByJob = new Map<number, string>();
        for (const [day, entries] of files.entries()) {
          const edits = new Map(entries.map(({ pick, edit }) => [jobs[pick % jobs.length]!, edit]));
          for (const [job, edit] of edits) {
            const values: Row = {
              pay: `£3${day},000 a year`,
              deadline: `2099-05-1${day}`,
              description: `${job.description} Note ${day}.`,
            };
            if (values[edit]) job[edit] = values[edit];
            if (edit !== 'refused' && !idsByJob.has(jobs.indexOf(job))) idsByJob.set(jobs.indexOf(job), '');
          }
          const rows = entries.map(({ pick }) => jobs[pick % jobs.length]!);
          await run(
            ...rows.map((job) => (edits.get(job) === 'refused' ? { ...job, deadline: 'soon' } : job)),
          );

          const listings = await stored();
          expect(listings.map(({ minYears }) => minYears).sort()).toEqual([...idsByJob.keys()].sort());
          for (const { id, minYears, description, deadline, pay } of listings) {
            expect(id).toBe(idsByJob.get(minYears!) || id);
            idsByJob.set(minYears!, id);
            expect(jobs[minYears!]).toMatchObject({
              description,
              deadline,
              pay: `£${pay!.min!.toLocaleString('en')} a year`,
            });
          }
        }
      },
    ),
    { numRuns: 20 },
  );
});
