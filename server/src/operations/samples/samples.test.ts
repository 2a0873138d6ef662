import { createApplication } from '@student-career/contract/applying/applications';
import { getListing } from '@student-career/contract/catalogue/listings';
import { expect, test } from 'vitest';

import { useTestServer } from '../../../testing/server';
import { findUnbalancedAccounts } from '../../people/accounts/ledger';
import { sampleAccount } from '../../people/accounts/samples';

const server = useTestServer({ SAMPLE_DATA: '1' });

const openListings = () =>
  server.ctx.db.selectFrom('opportunities').selectAll().where('status', '=', 'open').execute();

const readByTitle = async (title: string) => {
  const { id } = (await openListings()).find((listing) => listing.title === title)!;
  return (await server.signUp()).call(getListing, { params: { id } });
};

test('a first start has open listings of every kind in 15 countries, all marked as samples', async () => {
  const listings = await openListings();
  expect(listings).toHaveLength(120);
  expect(new Set(listings.map(({ kind }) => kind)).size).toBe(4);
  expect(new Set(listings.flatMap(({ locations }) => locations.map(({ country }) => country))).size).toBe(15);
  for (const { title, isSample, expiresAt, description, requirements } of listings) {
    expect(isSample, title).toBe(true);
    expect(expiresAt === null || new Date(expiresAt) > server.now, title).toBe(true);
    expect(description + requirements, title).not.toContain('{year');
  }
});

test('a listing has dates counted from the first start, tags from its text and an answer rate', async () => {
  expect(await readByTitle('Data Analyst Intern')).toMatchObject({
    orgName: 'Northwind Labs',
    contactId: (await sampleAccount(server.ctx, 'professional')).id,
    deadline: '2027-01-09',
    pay: { min: 1800, max: 1800, currency: 'EUR', period: 'month' },
    subject: 'data',
    visa: 'sponsors',
    answers: { rate: 0.9, usualDays: 4 },
    facts: expect.arrayContaining([
      { topic: 'visa', value: 'sponsors', sentence: 'We sponsor visas and pay the fees for them.' },
      expect.objectContaining({ topic: 'skill', value: 'SQL' }),
    ]),
  });
  expect(await readByTitle('Entry-Level Operations Planner')).toMatchObject({
    entryLevel: false,
    minYears: 3,
  });
});

test('owned samples take applications, and the others point to their own site', async () => {
  const student = await server.signUp();
  const { id } = await readByTitle('MSc Data Science');
  const application = await student.call(createApplication, { body: { opportunityId: id } });
  expect(application.status).toBe('submitted');
  expect(await readByTitle('Accounting Co-op')).toMatchObject({
    appliesHere: false,
    applyUrl: 'https://careers.example.org/larchline',
  });
});

test('the earlier applications leave every ledger whole, the main student untouched and no mail', async () => {
  expect(await findUnbalancedAccounts(server.ctx)).toEqual([]);
  expect(await sampleAccount(server.ctx, 'student')).toMatchObject({ coins: 15 });
  expect(await server.ctx.db.selectFrom('outgoingMail').selectAll().execute()).toEqual([]);
});
