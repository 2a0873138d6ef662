import { describe, expect, test } from 'vitest';

import { read, valuesOf } from '../testing';

const POSTED = { postedAt: '2030-02-01T12:00:00.000Z' };

describe('pay', () => {
  test.each([
    ['The salary is £31,000 to £34,500, with a £500 travel budget.', '£31,000–£34,500 a year'],
    ['## Compensation\n\n$90k-110k + equity', '$90,000–$110,000 a year'],
    ['On-target earnings: $150,000. Base salary: $80,000.', '$80,000 a year'],
    ['Hourly rate\n\n- Undergraduates: $24 an hour\n- Graduates: $29 an hour', '$24–$29 an hour'],
    ['Wage: $18.215, $18.904, $19.551', '$18.21–$19.55 an hour'],
    ['Interns are paid $2,400 every two weeks.', '$1,200 a week'],
    ['Pay starts at $17/hr.', 'From $17 an hour'],
    ['Jahresgehalt zwischen 42.000 € und 48.000 € brutto.', '€42,000–€48,000 a year'],
    ['Rémunération : 1 200 € brut par mois.', '€1,200 a month'],
    ['Salario: 24.000 € brutos anuales.', '€24,000 a year'],
    ['Join our team.Salary: $52 - $58K per year', '$52,000–$58,000 a year'],
    ['Interns get housing help, $31 - $36 per hour, and a mentor.', '$31–$36 an hour'],
    ['Gehalt zwischen 2800-3100€ mtl.', '€2,800–€3,100 a month'],
    ['Salary: RM 3,500 per month', 'MYR\u00a03,500 a month'],
    ['Good team.Salary up to £48kHybrid working', 'Up to £48,000 a year'],
    ['The pay is a minimum of $60,000 and a maximum of $80,000.', '$60,000–$80,000 a year'],
    ['Base salary plus commission: $50,000 - $70,000', '$50,000–$70,000 a year'],
    ['This position offers $55,000 annually.', '$55,000 a year'],
    ['CTC: 4-5 LPA', '₹400,000–₹500,000 a year'],
    ['This is an unpaid placement.', 'Unpaid'],
  ])('%j is %s', (text, pay) => {
    expect(valuesOf('pay', text)).toEqual([pay]);
  });

  test.each([
    'Budgetary responsibility\n\n- 0 - $100,000\n- $500,001 - $1,500,000',
    'A signing bonus of $20,000.',
    'You will close deals of $50,000 to $90,000.',
    'We pay $16,000 towards tuition.',
    'Competitive salary plus up to $25,000.',
    'A wellness stipend of $400 a month.',
    'Base pay range: $0.00 - $0.00',
    'Three weeks of unpaid leave.',
  ])('%j is not pay', (text) => {
    expect(valuesOf('pay', text)).toEqual([]);
  });
});

describe('dates', () => {
  test.each([
    ['## Closing date\n\nFriday 15th March', '2030-03-15'],
    ['Send your CV by March 4, 2030.', '2030-03-04'],
    ['Bewerbungsfrist: 15. März 2030', '2030-03-15'],
    ['Date limite de candidature : 2 avril 2030', '2030-04-02'],
    ['Fecha límite: 9 de abril de 2030', '2030-04-09'],
    ['We accept applications through Sunday, March, 17, 2030.', '2030-03-17'],
    ['Last date to apply: 14-Mar-2030', '2030-03-14'],
    ['Application window: February 5 - March 14, 2030', '2030-03-14'],
    ['Closing date: 01/04/2030', '2030-04-01'],
    ['Closing date: 03/04/2030', null],
    ['Application deadline: 5 May 2029', null],
    ['Priority goes to applications received by 1 March 2030.', null],
    ['The contract runs until 30 June 2030.', null],
  ])('the deadline in %j is %s', (text, deadline) => {
    expect(read(text, POSTED).deadline).toBe(deadline);
  });

  test('the country settles the order of figures, and only a date of posting lends a year', () => {
    expect(read('Closing date: 03/04/2030', { countries: ['GB'] }).deadline).toBe('2030-04-03');
    expect(read('Closing date: 03/04/2030', { countries: ['US'] }).deadline).toBe('2030-03-04');
    expect(read('Closing date: 15 March').deadline).toBeNull();
  });

  test.each([
    ['The program runs from June 3 to August 23, 2030.', ['2030-06-03'], ['2.5']],
    ['A six-month placement starting in September 2030.', ['2030-09'], ['6']],
    ['Praktikum für 6 Monate, Beginn: 01.04.2030', ['2030-04-01'], ['6']],
    ['Stage de 4 mois à partir du 2 mai 2030.', ['2030-05-02'], ['4']],
    ['The internship starts in May or June 2030.', ['2030-05'], []],
    ['You will work from May 27 - December 6.', ['2030-05-27'], ['6.5']],
    ['This is a 2-year term position.', [], ['24']],
    ['Placements are 12 weeks in length.', [], ['3']],
    ['Summer internship (June 3 - August 23, 2030)', ['2030-06-03'], ['2.5']],
    ['Die Praktikumsdauer beträgt 6 Monate.', [], ['6']],
    ['Duration: 10-12 weeks', [], ['2.5']],
    ['For students graduating between December 2030 and June 2031.', [], []],
    ['You get 16 weeks of parental leave after a 3 month probation.', [], []],
    ['You are enrolled in a two-year program.', [], []],
  ])('start and length in %j', (text, start, months) => {
    expect([valuesOf('start', text, POSTED), valuesOf('duration', text, POSTED)]).toEqual([start, months]);
  });

  test.each([
    ['2030 Summer Analyst', '', ['summer-2030']],
    ['Co-op (Summer/Fall 2030)', '', ['summer-2030', 'autumn-2030']],
    ['Summer Intern', 'Start date: 3 June 2030', ['summer-2030']],
    ['Intern', 'An internship for winter 2031. You graduate in spring 2032.', ['winter-2031']],
  ])('the terms of %j', (title, text, terms) => {
    expect(read(text, { title }).terms).toEqual(terms);
  });
});

test.each([
  ['## Location\n\nRemote', 'remote'],
  ['You will spend three (3) days a week in our Leeds office.', 'hybrid'],
  ['This role is on-site and is not remote.', 'onsite'],
  ['We are a remote-first company, but this is an in-person role.', 'onsite'],
  ['2 jours de télétravail par semaine.', 'hybrid'],
  ['Die Stelle ist 100% remote.', 'remote'],
  ['Puesto 100% remoto.', 'remote'],
  ['We are hiring a remote bookkeeper.', 'remote'],
  ['Location: Leeds or remote', 'remote'],
  ['We do not offer remote work.', null],
  ['Experience working in a remote-first team.', null],
  ['This role may be remote after a year.', null],
  ['- On-site parking', null],
])('the work mode of %j is %s', (text, mode) => {
  expect(read(text).workMode).toBe(mode);
});

test.each([
  ['This is a part-time weekend role.', 'parttime'],
  ['Job type: Full-time', 'fulltime'],
  ['You work 15-20 hours per week.', 'parttime'],
  ['Job types: Full-time, Part-time', null],
  ['You must be a full-time student. Full-time employees get a pension.', null],
])('the hours of %j are %s', (text, type) => {
  expect(read(text).employmentType).toBe(type);
});

test.each([
  ["We can't sponsor.", 'none'],
  ['We do not hold a sponsor licence.', 'none'],
  ['Applicants who need a visa to work here cannot be considered.', 'none'],
  ['Leider können wir kein Visa-Sponsoring anbieten.', 'none'],
  ['This post qualifies for sponsorship under the Skilled Worker route.', 'sponsors'],
  ['USC or GC only.', 'citizens'],
  ['We do not sponsor football teams.', null],
])('the visa terms of %j are %s', (text, visa) => {
  expect(read(text).visa).toBe(visa);
});

describe('level', () => {
  test.each([
    ['Analyst', 'One year of experience in an office.', 'entry'],
    ['Analyst', 'This job suits recent graduates.', 'entry'],
    ['Packer', 'A high school diploma or equivalent.', 'entry'],
    ['Analyst', '3 years of experience.', 'experienced'],
    ['Junior Analyst', '4 years of experience.', 'experienced'],
    ['Senior Analyst', 'One year of experience.', 'senior'],
    ['Staff Accountant', 'You will mentor new graduates.', null],
    ['Assistant to the Director', '', null],
    ['Graduate Engineer', '', 'entry'],
    ['Student Ambassador', '', 'student'],
  ])('%j with %j is %s', (title, text, level) => {
    expect(read(text, { title }).level).toBe(level);
  });

  test('a poster’s level stays unless the text plainly contradicts it', () => {
    expect(read('2 years of experience.', { level: 'entry' })).toMatchObject({
      level: 'entry',
      entryLevel: true,
    });
    expect(read('6 years of experience.', { level: 'entry' })).toMatchObject({
      level: 'senior',
      entryLevel: false,
    });
    expect(read('One year of experience.', { level: 'experienced' }).level).toBe('experienced');
  });
});

describe('visa terms', () => {
  test.each([
    ['We sponsor work visas for new graduates.', 'sponsors'],
    ['Visa sponsorship is available.', 'sponsors'],
    ['We cannot sponsor visas for this role.', 'none'],
    ['Sadly this post\n**does not**\noffer visa sponsorship.', 'none'],
    ['You must be able to work here without sponsorship, now or later.', 'none'],
    ['Sponsorship available?\n\nNo', 'none'],
    ['Applicants must be U.S. citizens.', 'citizens'],
    ['Open only to Irish citizens. We cannot sponsor visas.', 'citizens'],
    ['You must be authorised to work in Ireland.', null],
    ['You will reconcile Visa and Mastercard statements.', null],
    ['Find sponsors for our regatta. We do not sponsor political events.', null],
    ['Visa sponsorship may be available for some roles.', null],
    ['You must be a Canadian citizen or hold a valid work permit.', null],
    ['We hire without regard to race or citizenship.', null],
    ['Our firm will arrange your work permit.', 'sponsors'],
    ['We don’t offer visa support.', 'none'],
    ['Holders of a student visa are not eligible.', 'none'],
    ['Sponsorship is offered to exceptional candidates only.', null],
    ['## Responsibilities\n- Help students with visa applications', null],
    ['We sponsor visas in Oslo. We cannot sponsor visas in Bergen.', null],
  ])('%j is %s', (text, terms) => {
    expect(read(text).visa).toBe(terms);
  });
});

test.each([
  ['You must be eligible for DV clearance.', ['clearance']],
  ['You must have the right to work in Ireland.', ['work-rights']],
  ['You need a permanent right to work here.', ['permanent-rights']],
  ['We cannot hire people on OPT or CPT.', ['no-student-visas']],
  ['This work is subject to export controls.', ['export-rules']],
  ['A security clearance is a plus. You can opt out of the pension.', []],
  ['Clearance required: None', []],
  ['Knowledge of ITAR and of customs clearance is required.', []],
])('%j restricts by %j', (text, restrictions) => {
  expect(valuesOf('restriction', text)).toEqual(restrictions);
});

test.each([
  ['Fluent German and English.', ['German', 'English']],
  ['Sehr gute Deutschkenntnisse.', ['German']],
  ['You speak English; French is a plus.', ['English']],
  ['Fluent Dutch or Danish.', []],
  ['You write and polish copy for the German market.', []],
])('%j requires the languages %j', (text, languages) => {
  expect(valuesOf('language', text)).toEqual(languages);
});

test('benefits are what is offered to this applicant', () => {
  const text =
    '## Duties\n- Run the pension plan\n## Perks\n- Free lunch\n- No relocation support\n\nBenefits for full-time employees:\n- Stock options';
  expect(valuesOf('benefit', text)).toEqual(['meals', 'equity']);
  expect(valuesOf('benefit', text, { kind: 'internship' })).toEqual(['meals']);
});

test('of several ways to qualify, the easiest is what a posting asks', () => {
  expect(
    read('Post-secondary education in engineering OR minimum of 5 years’ experience.').minYears,
  ).toBeNull();
  expect(valuesOf('degree', "A master's degree in law; or a baccalaureate degree in law.")).toEqual([
    'bachelor',
  ]);
});

test('years may follow the experience in brackets', () => {
  expect(read('Experience in an analytics role (typically 3+ years).').minYears).toBe(3);
});

test.each([
  ['degree', 'She left a PhD program in 2022 to build this.'],
  ['restriction', 'We need to know your eligibility to work here, so please indicate it.'],
] as const)('no %s is asked in %j', (topic, text) => {
  expect(valuesOf(topic, text)).toEqual([]);
});

test.each([
  ['Pay: 18.50', ['$18.50 an hour']],
  ['Earn 25/hr on weekends.', ['$25 an hour']],
  ['The salary range for this role is between 85,000 and 95,000.', ['$85,000–$95,000 a year']],
  ['Annual Salary\n\n55,000 - 60,000', ['$55,000–$60,000 a year']],
  ['Salary: $80 - 100,000', ['$80,000–$100,000 a year']],
  ['Min: $50,000 Mid: $60,000 Max: $70,000', ['$50,000–$70,000 a year']],
  ['Minimum Salary\n\n$50,000\n\nMaximum Salary\n\n$70,000', ['$50,000–$70,000 a year']],
  ['Tuition help and $22/hour', ['$22 an hour']],
  ['You will pack 60 per hour.', []],
  ['Pay\n\n20-30 hours a week', []],
  ['Tuition help, $5,000 a year', []],
])('pay without its usual signs in %j', (text, pay) => {
  expect(valuesOf('pay', text, { countries: ['US'] })).toEqual(pay);
});
