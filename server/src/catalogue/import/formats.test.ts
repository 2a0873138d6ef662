import { describe, expect, test } from 'vitest';

import { csv, read, workbook } from './testing/files';

const HTML = '<p>Plan &amp; build</p><ul><li>SQL</li></ul>';
const ESCAPED = HTML.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
const [TITLE, URL] = ['Data Intern', 'https://example.org/1'];
const HEADER = ['title', 'organisation', 'description', 'location', 'url'];
const ROW = [TITLE, 'Acme', HTML, 'Zürich, Switzerland', URL];
const json = JSON.stringify;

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

describe('unfamiliar files', () => {
  const options = { defaults: { organisation: 'Acme' } };
  const PROSE =
    'You will plan the menu with our head chef, order from local farms, and cook for up to eighty guests each evening.';
  const posting = async (document: object, more = {}) => {
    const { items } = await read(json(document), { ...options, ...more });
    expect(items).toHaveLength(1);
    return items[0];
  };

  test('columns with new names are known by what they hold, and the rest are reported', async () => {
    const file = csv([
      {
        title: 'Cook',
        desk: 'A1',
        blurb: PROSE,
        internal_notes: `${PROSE} Ask Sam.`,
        go: URL,
        spot: 'Leeds, UK',
        terms_offered: '£13 an hour',
        live_until_close: '2099-01-31',
      },
    ]);
    expect(await read(file, options)).toMatchObject({
      items: [
        { description: PROSE, applyUrl: URL, countries: ['GB'], pay: { min: 13 }, deadline: '2099-01-31' },
      ],
      unusedColumns: ['internal_notes', 'desk'],
    });
  });

  test('one posting with titled sections is one listing', async () => {
    const sections = {
      jobDescription: { title: 'Job Description', text: '<p>Cook.</p>' },
      qualifications: { title: 'Qualifications', text: '<p>Taste.</p>' },
    };
    expect(await posting({ id: '744', name: 'Cook', jobAd: { sections } })).toMatchObject({
      title: 'Cook',
      description: 'Cook.',
      requirements: 'Taste.',
    });
  });

  test('USAJOBS keeps its places, pay, duties and closing date', async () => {
    const MatchedObjectDescriptor = {
      PositionTitle: 'Nurse',
      PositionLocation: [{ LocationName: 'Bremerton, Washington' }],
      PositionRemuneration: [{ MinimumRange: '44316', MaximumRange: '71366', Description: 'Per Year' }],
      ApplicationCloseDate: '2099-08-03T23:59:59.9970',
      UserArea: { Details: { JobSummary: 'Care.', MajorDuties: ['Triage', 'Chart'] } },
    };
    expect(
      await posting({ SearchResult: { SearchResultItems: [{ MatchedObjectDescriptor }] } }),
    ).toMatchObject({
      countries: ['US'],
      pay: { min: 44_316, max: 71_366, currency: 'USD', period: 'year' },
      deadline: '2099-08-03',
      description: 'Care.\n\n### Major duties\n\n- Triage\n- Chart',
    });
  });

  test("Greenhouse's pay is in cents, and schema.org's experience in months", async () => {
    const pay_input_ranges = [
      { min_cents: 2550, max_cents: 3000, currency_type: 'USD', title: 'Hourly Range' },
    ];
    expect((await posting({ title: 'Cook', pay_input_ranges }))?.pay).toEqual({
      min: 25.5,
      max: 30,
      currency: 'USD',
      period: 'hour',
    });
    expect(
      (await posting({ ...JOB_POSTING, experienceRequirements: { monthsOfExperience: 18 } }))?.minYears,
    ).toBe(1.5);
  });

  test("Workday's partial link starts from the site, and its age is a date only in a fresh file", async () => {
    const list = {
      jobPostings: [{ title: 'Cook', externalPath: '/job/Cook_R1', postedOn: 'Posted 2 Days Ago' }],
    };
    const defaults = { organisation: 'Acme', baseUrl: 'https://example.org/Careers' };
    expect(await posting(list, { defaults })).toMatchObject({
      applyUrl: 'https://example.org/Careers/job/Cook_R1',
      postedAt: null,
    });
    expect((await posting(list, { isFresh: true }))?.postedAt).toContain('2027-01-04');
  });
});

describe('a long file is read in pieces, without losing anything between them', () => {
  const rows = Array.from({ length: 1200 }, (_, at) => ({
    title: `Cook ${at}`,
    company: 'Acme',
    description: `Rühren "${'é'.repeat(at % 300)}".\r\nServe.`,
  }));
  const element = (row: object) =>
    `<job>${Object.entries(row)
      .map(([name, value]) => `<${name}>${value}</${name}>`)
      .join('')}</job>\n`;

  test.each([
    ['CSV', csv(rows)],
    ['JSON', json({ towns: rows.map(() => 'York'), jobs: rows, meta: { total: rows.length } })],
    ['JSON Lines', rows.map((row) => json(row)).join('\n')],
    ['XML', `<source><publisher>Acme</publisher>${rows.map(element).join('')}</source>`],
  ])('%s', async (_format, content) => {
    const { items } = await read(content, { limits: { bytes: 2 ** 20, rows: rows.length } });
    expect(items.map(({ title, description }) => [title, description])).toEqual(
      rows.map(({ title, description }) => [title, description.replace('\r', '')]),
    );
  });
});

describe("a workbook's cells are read as they are shown", () => {
  const options = { defaults: { organisation: 'Acme' } };
  const formatted = (column: string, code: string, value: number) =>
    workbook(
      [
        ['title', 'location', column],
        ['Cook', 'London, UK', { xml: `s="0"><v>${value}</v>` }],
      ],
      {
        parts: {
          'xl/styles.xml': `<numFmts><numFmt numFmtId="164" formatCode='${code}'/></numFmts><cellXfs><xf numFmtId="164"/></cellXfs>`,
        },
      },
    );

  test.each([
    ['"$"#,##0', 60_000, 'USD', 'year'],
    ['#,##0.00\\ [$€-407];[Red]\\-#,##0.00', 15.5, 'EUR', 'hour'],
    ['[$CHF]\\ #,##0" a month"', 4000, 'CHF', 'month'],
    ['_-* #,##0_-', 30_000, 'GBP', 'year'],
  ])('pay formatted as %s', async (code, min, currency, period) => {
    expect((await read(formatted('pay', code, min), options)).items[0]?.pay).toMatchObject({
      min,
      currency,
      period,
    });
  });

  test('a date with a time', async () => {
    const { items } = await read(formatted('deadline', 'dd/mm/yyyy h:mm', 46_466.708), options);
    expect(items[0]?.deadline).toBe('2027-03-20');
  });

  test('hyperlinks keep their address, and a merged cell speaks for each of its rows', async () => {
    const formula = { xml: 't="str"><f>HYPERLINK("https://a.example/3","Apply")</f><v>Apply</v>' };
    const file = workbook(
      [['title', 'link', 'location'], ['Cook', 'Apply here', 'Paris'], ['Baker'], ['Clerk', formula]],
      {
        afterCells: '<mergeCell ref="C2:C3"/><hyperlink ref="B2" r:id="1"/><hyperlink ref="A3" r:id="2"/>',
        parts: {
          'xl/worksheets/_rels/sheet1.xml.rels': [1, 2]
            .map((id) => `<Relationship Id="${id}" Target="https://a.example/${id}"/>`)
            .join(''),
        },
      },
    );
    expect((await read(file, options)).items).toMatchObject([
      { applyUrl: 'https://a.example/1', countries: ['FR'] },
      { applyUrl: 'https://a.example/2', countries: ['FR'] },
      { applyUrl: 'https://a.example/3', countries: [] },
    ]);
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
    ['set its encoding, such as Western European', Buffer.from('title,company\nBäcker,Acme', 'latin1')],
    ['JSON cannot be read', '{"jobs": [{"title": "Baker"'],
    ['cut short', '<source><job><title>Baker</title></job>'],
    ['no readable schema.org JobPosting', '<html><body>Hello</body></html>'],
    ['not a readable .xlsx', Buffer.from('PK\x03\x04 and no more')],
    [
      'too large once unpacked',
      workbook(Array(90).fill(Array(6).fill({ xml: 't="s"><v>0</v>' })), {
        parts: { 'xl/sharedStrings.xml': `<si><t>${'x'.repeat(100_000)}</t></si>` },
      }),
    ],
    ['at most 500 columns', workbook([], { afterCells: '<row><c r="XFD1048576"><v>1</v></c></row>' })],
    ['nested more than', `${'['.repeat(100)}${']'.repeat(100)}`],
    ['at most 100 rows', `title\n${'Baker\n'.repeat(101)}`],
    ['at most 1 MB', 'x'.repeat(2 ** 20 + 1)],
  ])('a file is refused: %s', async (message, content) => {
    await expect(read(content)).rejects.toThrow(message);
  });
});
