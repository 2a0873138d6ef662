import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { read } from './testing/files';

const HTML = '<p>Plan &amp; build</p><ul><li>SQL</li></ul>';
const ESCAPED = HTML.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
const [TITLE, URL] = ['Data Intern', 'https://example.org/1'];
const HEADER = ['title', 'organisation', 'description', 'location', 'url'];
const ROW = [TITLE, 'Acme', HTML, 'Zürich, Switzerland', URL];
const json = JSON.stringify;

const workbook = (rows: string[][]) => {
  const cell = (text: string, column: number, row: number) =>
    `<c r="${'ABCDE'[column]}${row}" t="inlineStr"><is><t>${text === HTML ? ESCAPED : text}</t></is></c>`;
  const data = rows.map(
    (cells, at) =>
      `<row r="${at + 1}">${cells.map((text, column) => cell(text, column, at + 1)).join('')}</row>`,
  );
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        `<workbook xmlns:r="${relations}"><sheets><sheet name="Jobs" sheetId="1" r:id="a"/></sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships><Relationship Id="a" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
      ),
      'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${data.join('')}</sheetData></worksheet>`),
    }),
  );
};

const delimited = (separator: string) =>
  [HEADER, ROW].map((cells) => cells.map((cell) => `"${cell}"`).join(separator)).join('\r\n');

const JOB_POSTING = {
  '@type': 'JobPosting',
  title: TITLE,
  description: HTML,
  url: URL,
  hiringOrganization: { '@type': 'Organization', name: 'Acme', address: 'Paris' },
  jobLocation: [{ '@type': 'Place', address: { addressLocality: 'Zürich', addressCountry: 'CH' } }],
};

describe('every format gives the same listing', () => {
  test.each<[string, string | Buffer]>([
    ['CSV', delimited(',')],
    ['semicolons under a title, with empty rows', `\ufeffOur jobs;;;;\n\n${delimited(';')}\n;;;;\n`],
    ['tabs in UTF-16', Buffer.from(`\ufeff${delimited('\t')}`, 'utf16le')],
    [
      'pipes with other names',
      delimited('|').replace('title', ' JOB TITLE ').replace('organisation', 'companyName'),
    ],
    ['xlsx', workbook([['Our jobs'], HEADER, ROW])],
    ['a plain JSON list', json([Object.fromEntries(HEADER.map((name, at) => [name, ROW[at]]))])],
    ['column-oriented JSON', json(Object.fromEntries(HEADER.map((name, at) => [name, { 0: ROW[at] }])))],
    [
      'Greenhouse',
      json({
        jobs: [
          {
            title: TITLE,
            company_name: 'Acme',
            content: ESCAPED,
            location: { name: 'Zürich' },
            absolute_url: URL,
            departments: [{ name: 'Data' }],
          },
        ],
        meta: { total: 1 },
      }),
    ],
    [
      'an XML feed',
      `<?xml version="1.0"?><source><publisher>Acme</publisher><job><title>${TITLE}</title><city>Zürich</city><country>CH</country><url>${URL}</url><description><![CDATA[${HTML}]]></description></job></source>`,
    ],
    [
      'RSS',
      `<rss><channel><title>Jobs</title><item><title>Acme: ${TITLE}</title><location>Zürich</location><link>${URL}</link><description>${ESCAPED}</description></item></channel></rss>`,
    ],
    ['JobPosting', json({ '@graph': [{ '@type': 'WebSite', name: 'Board' }, JOB_POSTING] })],
    [
      'a saved page with a raw line break in its JSON',
      `<!doctype html><script type="application/ld+json">${json(JOB_POSTING).replace('<ul>', '\n<ul>')}</script>`,
    ],
  ])('%s', async (_format, content) => {
    expect((await read(content)).postings).toMatchObject([
      {
        orgName: 'Acme',
        content: {
          kind: 'internship',
          title: TITLE,
          description: 'Plan & build\n\n- SQL',
          locations: [{ city: 'Zürich', country: 'CH' }],
          applyUrl: URL,
        },
      },
    ]);
  });
});

describe('nested fields', () => {
  const options = { defaults: { organisation: 'Acme' } };

  test('Lever keeps its titled lists and salary', async () => {
    const job = {
      additional: '<p>Join us.</p>',
      text: 'Engineer',
      description: '<p>Hello.</p>',
      lists: [{ text: 'You will:', content: '<li>Build</li>' }],
      categories: { commitment: 'Part-time', allLocations: ['Paris, France', 'Tokyo, Japan'] },
      salaryRange: { min: 40_000, max: 50_000, currency: 'EUR', interval: 'per-year-salary' },
    };
    expect((await read(json([job]), options)).items[0]).toMatchObject({
      description: 'Hello.\n\n### You will\n\n- Build\n\nJoin us.',
      employmentType: 'parttime',
      countries: ['FR', 'JP'],
      pay: { min: 40_000, max: 50_000, currency: 'EUR', period: 'year' },
    });
  });

  test('Ashby gives the salary, not the bonus listed before it', async () => {
    const summaryComponents = [
      { compensationType: 'Bonus', interval: '1 YEAR', currencyCode: 'USD', minValue: 9000, maxValue: null },
      {
        compensationType: 'Salary',
        interval: '1 MONTH',
        currencyCode: 'GBP',
        minValue: 3000,
        maxValue: 3500,
      },
    ];
    const { items } = await read(
      json({ jobs: [{ title: 'Engineer', compensation: { summaryComponents } }] }),
      options,
    );
    expect(items[0]?.pay).toEqual({ min: 3000, max: 3500, currency: 'GBP', period: 'month' });
  });
});

describe('bad input', () => {
  test('a map matches unknown columns and overrides known ones', async () => {
    const { items } = await read('Gig,Name,Firm\nBaker,Sam,Acme', {
      map: ['gig=title', 'Name=ignore', 'Firm=organisation'],
    });
    expect(items[0]?.title).toBe('Baker');
  });

  test('bad rows are numbered as a spreadsheet shows them, and the rest go in', async () => {
    const { items, refused } = await read('title,company\n,Acme\n\nCook,Acme,extra\nBaker,Acme\nClerk,');
    expect(items.map(({ title }) => title)).toEqual(['Baker']);
    expect(refused.map(({ row }) => row)).toEqual([2, 4, 6]);
  });

  test.each<[string, string | Buffer]>([
    ['no rows', 'title,company\n'],
    ['No column holds the title', 'Gig,company\nBaker,Acme'],
    ['Row 2 has a quote', 'title,company\n"Baker,Acme\nCook,Acme'],
    ['not UTF-8', Buffer.from('title,company\nBäcker,Acme', 'latin1')],
    ['JSON cannot be read', '{"jobs": [{"title": "Baker"'],
    ['cut short', '<source><job><title>Baker</title></job>'],
    ['no readable schema.org JobPosting', '<html><body>Hello</body></html>'],
    ['not a readable .xlsx', Buffer.from('PK\x03\x04 and no more')],
    ['too large once unpacked', Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(5_000_000) }))],
    ['too many cells', Buffer.from(zipSync({ 'xl/sheet.xml': strToU8('<c r="XFD1048576"/>') }))],
    ['nested more than', `${'['.repeat(100)}${']'.repeat(100)}`],
    ['at most 100 rows', `title\n${'Baker\n'.repeat(101)}`],
    ['at most 1 MB', 'x'.repeat(2 ** 20 + 1)],
  ])('a file is refused: %s', async (message, content) => {
    await expect(read(content)).rejects.toThrow(message);
  });
});
