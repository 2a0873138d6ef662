import { describe, expect, test } from 'vitest';

import { csv, read, readRow } from './testing/files';

describe('places', () => {
  test.each([
    ['US, CA, Santa Clara', 'Santa Clara US'],
    ['Winnipeg, MB, CA', 'Winnipeg CA'],
    ['Atlanta, GA', 'Atlanta US'],
    ['Tbilisi, Georgia', 'Tbilisi GE'],
    ['Atlanta, Georgia', 'Atlanta US'],
    ['San Jose, CA', 'San Jose US'],
    ['Toronto, CA', 'Toronto CA'],
    ['Berlin, DE', 'Berlin DE'],
    ['Wilmington, DE', 'Wilmington US'],
    ['Portland, OR', 'Portland US'],
    ['Perth, WA', 'Perth AU'],
    ['Perth, Scotland, UK', 'Perth GB'],
    ['Pune, Maharashtra', 'Pune IN'],
    ['Zürich', 'Zürich CH'],
    ['Łódź, Polska', 'Łódź PL'],
    ['Cologne', 'Cologne DE'],
    ['Port of Spain, Trinidad and Tobago', 'Port of Spain TT'],
    ['SF, NYC or CA-Toronto', 'San Francisco US; New York US; Toronto CA'],
    ['Madrid, Barcelona', 'Madrid ES; Barcelona ES'],
    ['Sweden, Dublin, Singapore', 'null SE; Dublin IE; null SG'],
    ['Remote (US; CA)', 'null US; null CA'],
    ['US-OH-DAYTON-BLDG 4 ~ 100 Main St ~ BLDG 4', 'Dayton US'],
    ['USA.MD.Columbia', 'Columbia US'],
    ['DEU Kassel - North Works (K12)', 'Kassel DE'],
    ['GB-London-Canary Wharf', 'London GB'],
    ['Canada-Ontario-Toronto', 'Toronto CA'],
    ['WA-Seattle', 'Seattle US'],
    ['Spain - Valencia', 'Valencia ES'],
    ['Cartago  Costa Rica', 'Cartago CR'],
    ['Greater Manchester Area, UK', 'Manchester GB'],
    ['Dallas-Fort Worth Metroplex', 'Dallas US'],
    ['3 Locations', ''],
    ['München; Munich, Germany; Köln', 'Munich DE; Cologne DE'],
    ['Hannover; Hanover, NH', 'Hanover DE; Hanover US'],
    ['Springfield, IL; Springfield, MO', 'Springfield US; Springfield US'],
    ['Cambridge', 'Cambridge null'],
    ['Georgia', 'Georgia null'],
    ['Hanover, Atlantis', 'Hanover, Atlantis null'],
    ['Building 7, Moon Base', 'Building 7, Moon Base null'],
  ])('%s is %s', async (location, expected) => {
    const { locations = [] } = await readRow({ location });
    expect(locations.map(({ city, country }) => `${city} ${country}`).join('; ')).toBe(expected);
  });

  test('a country column settles a lone town, but does not move a famous city in a list', async () => {
    expect((await readRow({ location: 'Paris', country: 'US' })).countries).toEqual(['US']);
    expect((await readRow({ location: 'Chicago, Toronto', country: 'US' })).countries).toEqual(['US', 'CA']);
  });

  test.each([
    ['Remote', true, []],
    ['Anywhere (100% Remote)', true, []],
    ['Remote in the US', false, ['US']],
    ['Remote in Canada or the United States (Eastern time)', false, ['CA', 'US']],
    ['Remote, DACH', false, ['AT', 'CH', 'DE']],
    ['Remote, EMEA', false, expect.arrayContaining(['DE', 'NG', 'AE'])],
  ])('%s is remote', async (location, remoteAnywhere, countries) => {
    expect(await readRow({ location })).toMatchObject({ workMode: 'remote', remoteAnywhere, countries });
  });
});

describe('money', () => {
  test.each([
    ['USD 25.50 an hour', [25.5, 25.5, 'USD', 'hour']],
    ['$120,000+', [120_000, null, 'USD', 'year']],
    ['PKR 80,000 a month', [80_000, 80_000, 'PKR', 'month']],
    ['De 500€ à 1700€ par mois', [500, 1700, 'EUR', 'month']],
    ['13,50 €/Stunde', [13.5, 13.5, 'EUR', 'hour']],
    ['45.000 - 55.000 EUR p.a.', [45_000, 55_000, 'EUR', 'year']],
    ['£50-60k', [50_000, 60_000, 'GBP', 'year']],
    ['Up to CA$30/hr', [null, 30, 'CAD', 'hour']],
    ['₹6,00,000 per annum', [600_000, 600_000, 'INR', 'year']],
    ['$20 per hour, 40 hours a week', [20, 20, 'USD', 'hour']],
    ['$２０ an hour', [20, 20, 'USD', 'hour']],
    ['Competitive', null],
    ['0', null],
    ['$3,000', null],
    ['$130 a year', null],
  ])('pay %s', async (cell, expected) => {
    const { pay, refusal } = await readRow({ pay: cell });
    expect(pay && [pay.min, pay.max, pay.currency, pay.period]).toEqual(expected);
    expect(refusal).toBeUndefined();
  });

  test('a dollar sign means the local dollar, and a column name may carry the units', async () => {
    expect((await readRow({ pay: '$25/hour', location: 'Winnipeg, MB' })).pay?.currency).toBe('CAD');
    expect((await readRow({ 'Monthly salary (EUR)': '2100' })).pay).toMatchObject({
      currency: 'EUR',
      period: 'month',
    });
  });

  test.each([
    ['UK - £9,250 International - £16,500', [9250, 16_500, 'GBP', null]],
    ['Full time - £14,100 Part time - £7,050', [14_100, 14_100, 'GBP', null]],
    ['£8,320 (full-time) and £4,160 (part-time) per year', [8320, 8320, 'GBP', 'year']],
    ['All others: 280,600 SEK (approx. 25,500 USD)', [280_600, 280_600, 'SEK', null]],
    ['No tuition fees', [0, 0, 'EUR', 'year']],
    ['£810 per 15 credits', null],
    ['Government loans of up to £11,836 are available', null],
  ])('tuition %s', async (cell, expected) => {
    const { tuition } = await readRow({ tuition: cell, location: 'Bonn, Germany' });
    expect(tuition && [tuition.min, tuition.max, tuition.currency, tuition.period]).toEqual(expected);
  });
});

describe('deadlines', () => {
  test.each([
    '2027-03-25',
    '2027/3/25',
    '25/03/2027',
    '3/25/27',
    '25.03.2027',
    '25 March 2027',
    'Mar 25th, 2027',
    '25-Mar-27',
    '25. März 2027',
    '2027-03-25T23:30:00-08:00',
    '46471',
  ])('%s is 25 March', async (deadline) => {
    expect((await readRow({ deadline })).deadline).toBe('2027-03-25');
  });

  test.each([
    ['03/04/2027', 'day first or month first'],
    ['2027-02-30', 'not a possible date'],
    ['31 February 2027', 'cannot be read'],
    ['next Friday', 'cannot be read'],
    ['25 March', 'has no year'],
  ])('a job closing on %s is refused', async (deadline, reason) => {
    expect((await readRow({ deadline })).refusal).toContain(reason);
  });

  test('another date in the file, or an option, settles day and month', async () => {
    const row = { title: 'Analyst', organisation: 'Acme', deadline: '03/04/2027' };
    expect((await read(csv([{ ...row, posted: '25/12/2026' }]))).items[0]?.deadline).toBe('2027-04-03');
    expect((await read(csv([row]), { dateOrder: 'mdy' })).items[0]?.deadline).toBe('2027-03-04');
  });

  test.each([
    ['December 31', '2027-12-31'],
    ['January 2', '2028-01-02'],
    ['February 29', '2028-02-29'],
    ['Opens January 10 and closes March 1 each year', '2027-03-01'],
    ['October 1; April 1', '2027-04-01'],
  ])('a scholarship closing on %s recurs', async (cell, deadline) => {
    expect(await readRow({ kind: 'scholarship', deadline: cell })).toMatchObject({
      deadline,
      deadlineRecurs: true,
    });
  });

  test('words about timing are shown and reported; other words refuse the row', async () => {
    const rows = ['Mid-April', 'Marine Biology'].map((deadline) => ({
      title: 'Award',
      sponsor: 'Fund',
      deadline,
    }));
    const { items, warnings, refused } = await read(csv(rows), { kind: 'scholarship' });
    expect(items).toMatchObject([{ deadline: null, deadlineNote: 'Mid-April' }]);
    expect([warnings[0]?.row, refused[0]?.row]).toEqual([2, 3]);
  });
});

describe('kinds', () => {
  test.each([
    ['Design Intern', 'internship', true],
    ['Werkstudent Marketing (m/w/d)', 'internship', true],
    ['Internal Auditor', 'job', false],
    ['Stage Manager', 'job', false],
    ['Internship Program Manager', 'job', false],
  ])('%s', async (title, kind, entryLevel) => {
    expect(await readRow({ title })).toMatchObject({ kind, entryLevel });
  });

  test('a program', async () => {
    const cells = {
      duration: '1 year full time, 2 years part time',
      intake: 'September, January',
      language: 'en',
    };
    expect(
      await readRow({ title: 'Data Science MSc', kind: 'Programme', modules: 'Maths; SQL', ...cells }),
    ).toMatchObject({
      degreeLevel: 'postgrad',
      durationMonths: 12,
      intakes: [1, 9],
      languages: ['English'],
      modules: ['Maths', 'SQL'],
      studyModes: ['fulltime', 'parttime'],
    });
  });

  test('a scholarship', async () => {
    const row = {
      kind: 'scholarship',
      description: 'For undergraduates in financial need.',
      location: 'Canada',
    };
    const nationalities = 'Bosnia and Herzegovina, Korea, Republic of and Peru';
    expect(await readRow({ ...row, nationalities, award: 'Up to 2.500 Euros' })).toMatchObject({
      basis: 'need',
      countries: ['BA', 'KR', 'PE'],
      award: { min: null, max: 2500, currency: 'EUR' },
    });
    expect((await readRow({ ...row, nationalities: 'Narnia' })).refusal).toContain('name no country');
  });
});

test('accents typed as separate marks read the same', async () => {
  const cells = { title: 'Chargé de projet', location: 'Zürich', pay: 'De 500€ à 1700€ par mois' };
  const apart = Object.fromEntries(
    Object.entries(cells).map(([name, cell]) => [name, cell.normalize('NFD')]),
  );
  expect(await readRow(apart)).toMatchObject({ title: cells.title, pay: { min: 500, max: 1700 } });
});

test('a row of placeholders is refused, even with an organisation given for it', async () => {
  const file = 'title,sponsor,deadline,amount\nBrowse awards,N/A,N/A,N/A\nBursary,N/A,N/A,$500';
  const { items, refused } = await read(file, { defaults: { organisation: 'Acme' } });
  expect(items).toMatchObject([{ title: 'Bursary' }]);
  expect(refused).toEqual([{ row: 2, reason: expect.stringContaining('only placeholders') }]);
});

test('a code for the level is learned from the titles that name theirs', async () => {
  const courses = (courseType: string, ...titles: string[]) =>
    titles.map((courseName) => ({ courseName, courseType, academy: 'Acme' }));
  const five = (degree: string) => [...'ABCDE'].map((subject) => `${subject} (${degree})`);
  const { items } = await read(
    csv([
      ...courses('1', 'Plain', ...five('BSc')),
      ...courses('2', 'Plain', ...five('MA')),
      ...courses('3', 'Plain', ...five('BSc'), ...five('MA')),
      ...courses('4', 'Plain', 'Master Class'),
    ]),
  );
  const levels = items.filter(({ title }) => title === 'Plain').map(({ degreeLevel }) => degreeLevel);
  expect(levels).toEqual(['undergrad', 'postgrad', null, null]);
});

test("a university's domain is its website", async () => {
  const { universities } = await read(
    '[{"name":"Elm University","country":"Peru","domains":["elm.edu.pe"]}]',
    { kind: 'university' },
  );
  expect(universities).toMatchObject([{ website: 'https://elm.edu.pe/' }]);
});

test('a spreadsheet error is no amount', async () => {
  expect((await readRow({ kind: 'program', tuition: '#DIV/0!', currency: 'EUR' })).tuition).toBeNull();
  const { universities, warnings } = await read('university,country,rank,tuition_eur\nElm,Peru,1,#DIV/0!');
  expect(universities).toMatchObject([{ tuitionPerYear: null }]);
  expect(warnings).toHaveLength(1);
});
