import { describe, expect, test } from 'vitest';

import { ask, at, indexOf, NOW, titles } from '../testing/indexes';
import { correctedQuery, highlighter, impliedCriteria } from './explain';
import { similarTo } from './similar';
import { suggest } from './suggest';

const pay = (amount, currency, period) => ({ pay: { min: amount, max: amount, currency, period } });

describe('words', () => {
  test.each([
    ['C++', 'C++ Developer'],
    ['c#', 'C# Developer'],
    ['.net', '.NET Intern'],
    ['network', 'Network Intern'],
    ['"c"', 'Embedded C Engineer'],
    ['dotnet', '.NET Intern'],
  ])('%s finds its own listing and none of the others', (q, title) => {
    const index = indexOf(
      'C++ Developer',
      'C# Developer',
      'Embedded C Engineer',
      '.NET Intern',
      'Network Intern',
    );
    expect(titles(index, q)).toEqual([title]);
  });

  test('intern puts internships before internal and international, and skips those words in a body', () => {
    const index = indexOf('Internal Auditor', 'International Sales', 'Design Intern', 'Summer Internship', {
      title: 'Accountant',
      description: 'An international team with internal tools',
    });
    expect(titles(index, 'intern').slice(0, 2).sort()).toEqual(['Design Intern', 'Summer Internship']);
    expect(titles(index, 'intern')).not.toContain('Accountant');
  });

  test.each([
    ['zurich', at('Zürich', 'CH')],
    ['lodz', at('Łódź', 'PL')],
    ['ŁÓDŹ', at('Lodz', 'PL')],
    ['germany', at('Berlin', 'DE')],
    ['strasse', { description: 'Hauptsitz: Lange Straße' }],
    ['nurses', { title: 'Nursing Assistant' }],
    ['kuber', { description: 'We run Kubernetes' }],
    ['data anal', { title: 'Data Analyst' }],
    ['swe', { title: 'Software Engineer' }],
    ['machine learning', { title: 'ML Researcher' }],
    ['praktikum', { title: 'Marketing Intern' }],
    ['msc', { title: "Master's in Physics" }],
    ['c++', { description: 'Modern C\\+\\+17' }],
    ['エンジニア', { title: 'バックエンドエンジニア募集' }],
    ['エンジニア', { title: 'ｴﾝｼﾞﾆｱ' }],
    ['京', { title: '勤務地は東京' }],
    ['개발자', { description: '백엔드 개발자를 찾습니다' }],
    ['head of sales', { title: 'Sales Head' }],
  ])('%s is a full match for %j', (q, fields) => {
    const listing = { title: 'Opening', ...fields };
    expect(titles(indexOf(listing, 'Plumber'), q)).toEqual([listing.title]);
  });

  test.each([
    ['ml', { description: 'A coffee machine and a learning budget' }],
    ['university', { description: 'Explore the universe' }],
    ['.net', { description: 'See [our site](https://example.net/jobs)' }],
    ['%', { description: '100% remote' }],
  ])('%s does not find %j', (q, fields) => {
    expect(titles(indexOf({ title: 'Opening', ...fields }), q)).toEqual([]);
  });

  test('a short word in use is not completed', () => {
    expect(titles(indexOf('UK Analyst', 'Ukrainian Tutor'), 'uk')).toEqual(['UK Analyst']);
  });

  test('a long title outranks a body that repeats the word', () => {
    const long = 'Associate for Python Tooling in the Global Platform Reliability Group of Northern Europe';
    const index = indexOf({ title: 'Developer', description: 'python '.repeat(50) }, long);
    expect(titles(index, 'python')).toEqual([long, 'Developer']);
  });

  test.each([
    ['Dtaa anaylst', 'data analyst'],
    ['data analist', 'data analyst'],
    ['sofwtare enginering', 'software engineering'],
    ['data analy', null],
    ['"data analist"', null],
  ])('%s is understood as %s', (q, corrected) => {
    expect(correctedQuery(q, ask(indexOf('Data Analyst', 'Software Engineering Lead'), { q }))).toBe(
      corrected,
    );
  });

  test('a typo that stems like another word is still mended, and an unused form is not', () => {
    const index = indexOf(
      'Engine Fitter',
      'Engineer',
      'Engineer',
      'Analyst',
      'Analysis Lead',
      'Analysis Lead',
    );
    expect(correctedQuery('enginer', ask(index, { q: 'enginer' }))).toBe('engineer');
    expect(titles(index, 'analysts')[0]).toBe('Analyst');
  });

  test('a common word is found as before once others have taken its place in memory', () => {
    const words = Array.from({ length: 250 }, (_, at) => `w${at}x`);
    const index = indexOf(
      ...[0, 1, 2].map((third) => ({
        title: `Third ${third}`,
        description: words.filter((_, at) => at % 3 === third).join(' '),
      })),
    );
    for (const [at, word] of [...words.entries(), ...words.entries()]) {
      expect(titles(index, `"${word}"`)).toEqual([`Third ${at % 3}`]);
    }
  });

  test('quotes ask for the words in order, and minus leaves out every form', () => {
    const index = indexOf('Data Science Lead', 'Science Data Manager', 'Full-time Data Clerk');
    expect(titles(index, '"data science"')).toEqual(['Data Science Lead']);
    expect(titles(index, 'science -managers')).toEqual(['Data Science Lead']);
    expect(titles(index, 'science -"data science"')).toEqual(['Science Data Manager']);
    expect(titles(index, 'full-time - clerk')).toEqual(['Full-time Data Clerk']);
  });

  test('near matches follow the full ones, and only when those are few', () => {
    const others = ['Data Engineer', 'Plumber'];
    expect(titles(indexOf('Junior Data Analyst', ...others), 'data analyst')).toEqual([
      'Junior Data Analyst',
      '~Data Engineer',
    ]);
    expect(ask(indexOf(...Array(10).fill('Data Analyst'), ...others), { q: 'data analyst' }).nearTotal).toBe(
      0,
    );
    expect(titles(indexOf('Vertriebsmitarbeiter', 'Koch'), 'mitarbeiter')).toEqual(['~Vertriebsmitarbeiter']);
  });

  test('junior finds first jobs before those that mentor juniors, and does not resemble senior', () => {
    const index = indexOf(
      { title: 'Data Analyst', description: 'You will mentor junior analysts' },
      { title: 'Senior Data Analyst', description: 'A graduate degree' },
      { title: 'Data Analyst, Graduate Scheme', entryLevel: true },
      'Jr Data Analyst',
    );
    const found = titles(index, 'junior data analyst');
    expect(found.slice(2)).toEqual(['~Data Analyst', '~Senior Data Analyst']);
    expect(titles(indexOf('Senior Chef'), 'junior')).toEqual([]);
  });

  test.each([
    ['デザナイー', 'デザイナー', 'ドライバー'],
    ['看師護', '看護師', '運転手'],
    ['개자발', '개발자', '간호사'],
  ])('%s, with two characters swapped, is near %s', (q, meant, other) => {
    expect(titles(indexOf(meant, other), q)).toEqual([`~${meant}`]);
  });

  test.each([
    ['zurich anal', 'Analyst, Zürich office', ['Analyst', 'Zürich']],
    ['ml', 'İş: Machine Learning', ['Machine', 'Learning']],
    ['エンジニア', 'バックエンドエンジニア募集', ['エンジニア']],
  ])('%s is highlighted in %s', (q, title, parts) => {
    const ranges = highlighter(ask(indexOf(title), { q }))(title);
    expect(ranges.map(({ start, end }) => title.slice(start, end))).toEqual(parts);
  });

  test('a query of too many words is refused', () => {
    expect(() => ask(indexOf(), { q: 'a b '.repeat(20) })).toThrow('at most 32 words');
  });
});

describe('filters and order', () => {
  test('25.50 an hour passes 53,000 a year and fails 54,000', () => {
    const index = indexOf({ title: 'Hourly', ...pay(25.5, 'USD', 'hour') }, 'Unstated');
    expect(titles(index, { minPay: 53_000 })).toEqual(['Hourly']);
    expect(titles(index, { minPay: 54_000 })).toEqual([]);
  });

  test('pay is compared across currencies, with the unstated last', () => {
    const index = indexOf(
      'Unstated',
      { title: 'Rupees', ...pay(80_000, 'PKR', 'month') },
      { title: 'Pounds', ...pay(45_000, 'GBP', 'year') },
      { title: 'Dollars', ...pay(50_000, 'USD', 'year') },
    );
    expect(titles(index, {}, { sort: 'pay' })).toEqual(['Pounds', 'Dollars', 'Rupees', 'Unstated']);
    expect(titles(index, { minPay: 45_000, currency: 'GBP' })).toEqual(['Pounds']);
  });

  test('tuition for a whole program is spread over its years', () => {
    const tuition = { min: 30_000, max: 30_000, currency: 'USD', period: 'total' };
    const index = indexOf(
      { title: 'Two years', tuition, durationMonths: 24 },
      { title: 'One', tuition, durationMonths: 12 },
      'Unstated',
    );
    expect(titles(index, { maxTuition: 15_000 })).toEqual(['Two years']);
    expect(titles(index, { minTuition: 15_001 })).toEqual(['One']);
    expect(titles(index, {}, { sort: 'tuition' })).toEqual(['Two years', 'One', 'Unstated']);
  });

  test('remote from anywhere, and a scholarship for anyone, pass every country', () => {
    const index = indexOf(
      { title: 'Anywhere', workMode: 'remote', remoteAnywhere: true },
      { title: 'Remote in France', workMode: 'remote', countries: ['FR'] },
      { title: 'For all', kind: 'scholarship' },
      { title: 'For Kenyans', kind: 'scholarship', countries: ['KE'] },
    );
    expect(titles(index, { workMode: ['remote'], country: ['US'] })).toEqual(['Anywhere']);
    expect(titles(index, { kind: 'scholarship', country: ['US'] })).toEqual(['For all']);
  });

  test('an empty result names the filter whose removal brings back the most', () => {
    const remote = { title: 'Analyst', workMode: 'remote', countries: ['FR'] };
    const index = indexOf(remote, remote, { title: 'Analyst', countries: ['DE'] });
    expect(ask(index, { workMode: ['remote'], country: ['DE'] }).dropFilter).toEqual({
      name: 'country',
      count: 2,
    });
    expect(ask(index, { q: 'plumber', country: ['DE'] }).dropFilter).toBeNull();
  });
});

describe('help with a search', () => {
  const index = indexOf(
    { title: 'Data Analyst', orgId: 'db', orgName: 'Databox', ...at('Dar es Salaam', 'TZ') },
    { title: 'Data analyst', subject: 'data', ...at('Reading', 'GB') },
    { title: 'Big Data Engineer', ...at('Berlin', 'DE') },
    { title: 'Statistician', subject: 'data' },
    { title: 'Data Analyst Intern', kind: 'internship', expiresAt: NOW },
    'Update Manager',
  );

  test('filters already in use are not offered', () => {
    const criteria = { q: 'design intern', kind: 'internship' };
    expect(impliedCriteria(criteria, ask(index, criteria))).toBeNull();
  });

  test('suggestions begin a word, and count open listings', () => {
    expect(
      suggest(index, 'da', index.openAt(NOW)).map(({ type, label, count }) => [type, label, count]),
    ).toEqual([
      ['title', 'Data Analyst', 2],
      ['title', 'Big Data Engineer', 1],
      ['organisation', 'Databox', 1],
      ['place', 'Dar es Salaam', 1],
    ]);
  });

  test('similar listings share the title, then the field', () => {
    const similar = similarTo(index, index.entries[1].traits, index.openAt(NOW));
    expect(similar.map(({ title }) => title)).toEqual(['Data Analyst', 'Big Data Engineer', 'Statistician']);
  });
});
