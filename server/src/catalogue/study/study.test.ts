import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import { formatMoney } from '@student-career/contract/catalogue/money';
import { feeStatusIn } from '@student-career/contract/catalogue/tuition';
import { describe, expect, test } from 'vitest';

import { qualificationIn } from './awards';
import { readFees } from './fees';
import { monthsIn } from './length';
import { readProgram } from './read';

describe('fees', () => {
  const feesIn = (text: string, country = 'GB') => {
    const { tuition, homeTuition, internationalTuition } = readFees(text, { local: 'GBP' }, country);
    const fees = (homeTuition ?? internationalTuition) ? [homeTuition, internationalTuition] : [tuition];
    return fees.map((fee) => (fee ? formatMoney(fee) : 'none')).join(' | ');
  };

  test.each([
    ['Home £9,100, overseas £19,200', '£9,100 | £19,200'],
    ['UK: £9,100 (total) EU/International: £19,200 (total)', '£9,100 in total | £19,200 in total'],
    ['£9,100 for home students and £19,200 for international students', '£9,100 | £19,200'],
    ['£9,100 UK / £19,200 International', '£9,100 | £19,200'],
    ['Yearly fee: £9,100. International fee: £19,200', '£9,100 a year | £19,200 a year'],
    ['Home full time £9,100 Home part time £4,550 Overseas full time £19,200', '£9,100 | £19,200'],
    ['Home: £9,100 Overseas: £19,200 Deposits Home: £1,500 Overseas: £1,500', '£9,100 | £19,200'],
    ['UK full-time: £9,100 Per taught credit: £60', '£9,100 | none'],
    ['£9,100 for UK and international students alike', '£9,100'],
    ['The total fee is £9,000. Over two years the split is £6,000/£4,500 a year.', '£9,000 in total'],
    ['Six instalments of £1,500 per 30 credits, totalling £9,000', '£9,000 in total'],
    ['£9,000 full MA £4,000 MA top-up', '£9,000 in total'],
    ['Fees for the academic year 2027/28 MA: £9,000 PGDip: £6,000', '£9,000'],
    ['£900 or £1,500 per 20 credit module', 'none'],
    ['A loan of £11,000 is available, rising to £12,000', 'none'],
  ])('%s', (text, expected) => expect(feesIn(text)).toBe(expected));

  test('"EU" is home within the EEA, and international in Britain', () => {
    expect(feesIn('EU students €2,500, non-EU students €17,000', 'NL')).toBe('€2,500 | €17,000');
    expect(feesIn('€2,500 (statutory rate: EEA) €17,000 (non-EEA)', 'NL')).toBe('€2,500 | €17,000');
    expect(feesIn('EU citizens: no tuition. Non-EU: €17,000', 'FI')).toBe('€0 | €17,000');
    expect(feesIn('UK students £9,100 EU students £19,200')).toBe('£9,100 | £19,200');
  });

  test.each([
    ['GB', { country: 'GB' }, 'home'],
    ['GB', { country: 'GB', nationalities: ['NG'] }, 'international'],
    ['GB', { country: 'NG', nationalities: ['GB'] }, 'international'],
    ['NL', { country: 'NG', nationalities: ['NG', 'PT'] }, 'home'],
    ['NL', { country: 'GB' }, 'international'],
  ])('in %s, %o pays the %s fee', (place, payer, status) => expect(feeStatusIn(place, payer)).toBe(status));
});

test.each([
  ['Geology MSc/PGDip/PGCert', 'master'],
  ['Geology (PgCert)', 'certificate'],
  ['BSc (Hons) Geology', 'bachelor'],
  ['Doctoral Programme in Geology', 'doctorate'],
  ['Pre-Master’s in Geology', null],
  ['Summer masterclass', null],
])('%s awards %s', (title, qualification) => expect(qualificationIn(title)).toBe(qualification));

test.each([
  ['PGCert: 6 months, PGDip: 9 months, MSc: 14 months', 'MSc/PGDip/PGCert Geology', 14],
  ['1 year (PGCert), 2 years (PGDip), 3 years (MSc)', 'Geology MSc', 36],
  ['MSc 3 years, PG Dip 2 years', 'Geology PGDip', 24],
  ['1 year full-time, PGDip: 9 months', 'Geology MSc', 12],
  ['Part-time: 3 years; full-time: 1 year', '', 12],
  ['4-12 months full-time', 'Geology MSc/PGDip/PGCert', 12],
  ['Two and a half years', '', 30],
])('the length of "%s" for %s', (cell, title, months) => expect(monthsIn(cell, '', title)).toBe(months));

describe('a program', () => {
  const read = (description: string, country = 'NL', more = {}) =>
    readProgram({
      ...BLANK_LISTING,
      kind: 'program',
      description,
      countries: [country],
      locations: [{ city: null, country }],
      ...more,
    });
  const values = (description: string) => read(description).facts.map(({ value }) => value);

  test('is in the language that its text names', () => {
    expect(read('Classes are taught in German and English.').languages).toEqual(['German', 'English']);
    expect(read('It is taught entirely in Welsh.', 'GB').languages).toEqual(['Welsh']);
    expect(read('Ask about our English-taught programmes.').languages).toEqual([]);
  });

  test('that names no language is in English where that is mainly spoken, and says why', () => {
    expect(read('', 'GB')).toMatchObject({ languages: ['English'], facts: [{ topic: 'usualLanguage' }] });
    expect(read('', 'CA', { locations: [{ city: 'Montréal', country: 'CA' }] }).languages).toEqual([]);
  });

  test('asks for the overall scores that its text gives', () => {
    expect(values('You need IELTS 6.5 (5.5 in each part) or TOEFL iBT 90.')).toEqual([
      'IELTS 6.5',
      'TOEFL 90',
    ]);
    expect(values('We ask for 7.0 in IELTS.')).toEqual(['IELTS 7.0']);
    expect(values('IELTS results from the last 2 years count. No GRE is needed for 300 places.')).toEqual([]);
  });

  test('has fees from its description, but not from a scholarship', () => {
    expect(read('Tuition is €14,000 a year. A tuition waiver of €3,000 exists.').tuition).toMatchObject({
      min: 14_000,
      max: 14_000,
      period: 'year',
    });
  });

  test('stored with one range has it taken apart by its note', () => {
    const tuition = { min: 9100, max: 19_200, currency: 'GBP', period: null };
    expect(read('', 'GB', { tuition, moneyNote: 'Home £9,100, overseas £19,200' })).toMatchObject({
      tuition,
      internationalTuition: { min: 19_200 },
    });
  });
});
