import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getListing } from '@student-career/contract/catalogue/listings';
import { expect, test } from 'vitest';

import { addListing, addOrganisation } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import { importSponsors } from './command';

const server = useTestServer();

const HEADER = 'Organisation Name,Town/City,County,Type & Rating,Route';
const row = (name: string, licence = 'Worker (A rating),Skilled Worker') => `"${name}",Leeds,,${licence}`;

const run = async (lines: string[], options = {}, name = '2026-08-14_-_Worker_and_Temporary_Worker.csv') => {
  const path = join(server.env.DATA_DIR!, name);
  await writeFile(path, lines.join('\r\n'));
  return importSponsors(server.ctx, path, { country: 'UK', ...options });
};

const post = async (name: string, content: Parameters<typeof addListing>[2] = {}) =>
  addListing(server.ctx, await addOrganisation(server.ctx, { name }), { countries: ['GB'], ...content });

const licenceOf = async (id: string) =>
  (await (await server.signUp()).call(getListing, { params: { id } })).sponsorLicence;

test('a listing names the entry of its employer, whatever the legal form', async () => {
  const id = await post('Fenwick & Daughters');
  const report = await run([`\ufeff${HEADER}`, row(' FENWICK AND DAUGHTERS (UK) LTD.')]);
  expect(report).toContain('Open listings marked: 1');
  const licence = { country: 'GB', name: 'FENWICK AND DAUGHTERS (UK) LTD.', registerDate: '2026-08-14' };
  expect(await licenceOf(id)).toEqual(licence);
  expect(await licenceOf(await post('Fenwick and Daughters plc'))).toEqual(licence);
});

test('a near name, a franchise, another route or a restricted licence is no match', async () => {
  await run([
    HEADER,
    row('Heron Care Ltd'),
    row('K Patel Ltd T/A Burger Barn'),
    row('Oak Arts', 'Temporary Worker (A rating),Creative Worker'),
    row('Elm Homes', 'Worker (B rating),Skilled Worker'),
  ]);
  for (const name of ['Heron', 'Heron Care Homes', 'Burger Barn', 'Oak Arts', 'Elm Homes'])
    expect(await licenceOf(await post(name)), name).toBeNull();
  expect(await licenceOf(await post('K Patel'))).not.toBeNull();
});

test("a posting's refusal wins, and a licence holds only for work in its country", async () => {
  await run([HEADER, row('Wren Ltd')]);
  expect(await licenceOf(await post('Wren', { description: 'We cannot sponsor visas.' }))).toBeNull();
  expect(await licenceOf(await post('Wren', { countries: ['IE'] }))).toBeNull();
  expect(await licenceOf(await post('Wren', { kind: 'scholarship' }))).toBeNull();
});

test('a newer register replaces the last, and a bad file changes nothing', async () => {
  const id = await post('Lark');
  await run([HEADER, row('Lark Ltd')]);

  await expect(run(['Town,County', 'Leeds,Yorkshire'])).rejects.toThrow('No column names the employers');
  await expect(run([HEADER])).rejects.toThrow('no rows');
  await expect(run([HEADER, row('Swift')], {}, 'sponsors.csv')).rejects.toThrow('--date');
  await expect(run([HEADER, row('Swift')], { country: 'Narnia' })).rejects.toThrow('not a known country');
  expect(await licenceOf(id)).not.toBeNull();

  await run(['Employer;Town', 'Swift;Leeds'], { date: '2026-09-01' }, 'sponsors.csv');
  expect(await licenceOf(id)).toBeNull();
});
