import { expect, test } from 'vitest';

import { useTestServer } from '../../../testing/server';
import { dryRunItems } from '../import/output';
import { csv } from '../import/testing/files';
import { importFile } from '../import/testing/imports';
import cases from './cases.json';

const server = useTestServer();

/** The first listing that `import --dry-run --json` prints for a file. */
const dryRun = async (file: string) => {
  const [item] = dryRunItems([await importFile(server.ctx, file, { dryRun: true })]);
  return item as Record<string, unknown>;
};

const rowOf = (cells: object) => csv([{ title: 'Analyst', organisation: 'Acme', ...cells }]);

test.each(cases)('$group: $row', async ({ row, expect: expected }) => {
  const listing = await dryRun(rowOf({ location: 'Chicago, IL', ...row }));
  const [place] = listing.locations as { city: string | null }[];
  for (const [field, value] of Object.entries(expected)) {
    // A list of visa terms names several answers that are right.
    if (field === 'visa') expect([value].flat()).toContain(listing.visa);
    else if (field === 'includes') expect(listing.countries).toContain(value);
    else if (field === 'city') expect(place?.city ?? null).toBe(value);
    else expect(listing[field]).toEqual(value);
  }
});

test.each([
  ['Senior Recruiter, Interns and New Grads', 'job'],
  ['Head of Internships', 'job'],
  ['Co-op Coordinator', 'job'],
  ['Product Manager Intern', 'internship'],
  ['Program Manager, Intern', 'internship'],
  ['Recruiting Coordinator - Summer Internship', 'internship'],
])('%j is of the kind %s', async (title, kind) => {
  expect(await dryRun(rowOf({ title }))).toMatchObject({ kind });
});

test.each([
  ['2 WEEK', 3000, { min: 1500, period: 'week' }],
  ['6 MONTH', 30_000, { min: 5000, period: 'month' }],
  ['1 YEAR', 60_000, { min: 60_000, period: 'year' }],
  ['semi-month-salary', 2500, { min: 5000, period: 'month' }],
  ['bi-week-salary', 3000, { min: 1500, period: 'week' }],
  ['bi-month-salary', 8000, { min: 4000, period: 'month' }],
])('pay for the period %j keeps its size', async (interval, payMin, pay) => {
  expect(await dryRun(rowOf({ payMin, interval, currency: 'USD' }))).toMatchObject({ pay });
});

test('pay that the employer hid on its board is left out', async () => {
  const salary = { compensationType: 'Salary', interval: '1 YEAR', currencyCode: 'USD', minValue: 90_000 };
  const board = (isShown: boolean) =>
    JSON.stringify({
      jobs: [
        {
          title: 'Analyst',
          company: 'Acme',
          shouldDisplayCompensationOnJobPostings: isShown,
          compensation: { summaryComponents: [salary] },
        },
      ],
    });
  expect(await dryRun(board(true))).toMatchObject({ pay: { min: 90_000 } });
  expect(await dryRun(board(false))).toMatchObject({ pay: null, moneyNote: null });
});

test('a board’s level and terms are kept', async () => {
  expect(await dryRun(rowOf({ seniority: 'Mid-Senior level' }))).toMatchObject({ level: 'experienced' });
  expect(await dryRun(rowOf({ terms: 'Summer 2030, Fall 2030' }))).toMatchObject({
    terms: ['summer-2030', 'autumn-2030'],
  });
});

test('an address that a board split at its commas is one place', async () => {
  const placesOf = async (...locations: string[]) =>
    (await dryRun(JSON.stringify([{ title: 'Analyst', company: 'Acme', locations }]))).locations;
  expect(await placesOf('Aurora', 'IL', 'US')).toMatchObject([{ city: 'Aurora', country: 'US' }]);
  expect(await placesOf('London', 'Paris', 'US')).toHaveLength(3);
});
