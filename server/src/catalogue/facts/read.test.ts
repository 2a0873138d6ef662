import { listingSchema } from '@student-career/contract/catalogue/listings';
import { SKILLS } from '@student-career/contract/catalogue/skills';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sectionOf } from './headings';
import { read, valuesOf } from './testing';

describe('years asked', () => {
  test('an entry-level listing that asks for "at least five years" is tagged with that sentence', () => {
    const text =
      'Join our bakery. You have **at least five years** of [pastry](https://example.org) experience.';
    expect(read(text, { entryLevel: true })).toMatchObject({
      minYears: 5,
      facts: expect.arrayContaining([
        { topic: 'years', value: '5', sentence: 'You have at least five years of pastry experience.' },
      ]),
    });
  });

  test.each([
    ['- 3\\+ years of experience with kilns', 3],
    ['Three to five (3-5) years’ experience as a glazier.', 3],
    ['- 4+ years in harbour logistics', 4],
    ['Minimum two (2) years of beekeeping.', 2],
    ['Experience repairing clocks for 6+ years', 6],
    ['**Experience**\n\n- 1 year to less than 2 years', 1],
    ['Six months of experience on a till.', 0.5],
    ['We seek a cartographer with 3 years of experience.', 3],
    ['7 years of experience, including 2 years leading a crew.', 7],
    ['- 2+ years of SQL experience\n- 5+ years of audit experience', 5],
    ['A BS and 4 years of experience, or an MS and 2 years of experience.', 2],
    ["- Bachelor's degree and 6 years of experience\n- Master's degree and 3 years of experience", 3],
    ['4 years of experience, preferably in a museum.', 4],
    ['2 years of experience in coding, Rust preferred.', 2],
    ['5+ years of retail experience; 8+ years is a plus.', 5],
    ['at least five years', 5],
    ['An entry-level role. We ask for at least five years.', 5],
    ['Minimum 3 years required.', 3],
    ['Up to 2 years of experience.', 0],
    ['No prior experience is needed.', 0],
    ['Du hast mindestens drei Jahre Berufserfahrung.', 3],
    ['Vous avez 2 ans d’expérience en boulangerie.', 2],
  ])('%j asks for %d', (text, years) => {
    expect(read(text).minYears).toBe(years);
  });

  test.each([
    '3 years of experience in a florist’s preferred.',
    'Ideally 4+ years of experience with ferries.',
    '## Nice to have\n- 5+ years of experience with looms',
    'Carpentry: 2 years (preferred)',
    'We have 15 years of experience in roofing.',
    'Pinecone Mills is a family company with 20 years of experience.',
    'You must be 18 years of age and have experience with dogs.',
    'A four-year degree and some experience of teaching.',
    'This 12 month contract gives experience of every department.',
    'You will gain 2 years of experience in our kitchens.',
    'A sabbatical after 5 years, for the experience of a lifetime.',
    'Vetting needs at least 5 years of UK residency.',
    'At least two years of academic experience.',
    'The contract runs for at least two years.',
    'You will stay at least two years.',
    'A degree in botany or 4 years of experience.',
    'No experience with lathes is needed.',
  ])('%j asks for none', (text) => {
    expect(read(text).minYears).toBeNull();
  });
});

describe('education', () => {
  test.each([
    ["Pursuing a bachelor's or master's degree in geology.", ['bachelor']],
    ["A master's degree is required; a PhD is preferred.", ['master']],
    ['Enrolled in a PhD program.', ['doctorate']],
    ['## Requirements\n- PhD or MS', ['master']],
    ['You know MS Office and work with our Scrum Master in Boston, MA.', []],
    ['Our founder has a PhD in optics.', []],
  ])('degree in %j', (text, degrees) => {
    expect(valuesOf('degree', text)).toEqual(degrees);
  });

  test.each([
    ['Graduating between December 2027 and June 2028.', ['2027-2028']],
    ['Graduating in 2028 and able to start in May 2027.', ['2028']],
    ['Graduating in 2027 or later.', []],
    ['Join our 2027 graduate scheme.', []],
  ])('graduation in %j', (text, windows) => {
    expect(valuesOf('graduation', text)).toEqual(windows);
  });

  test.each([
    ['A minimum GPA of 3.25 on a 4.0 scale.', 3.25],
    ['You need a 3.0 cumulative GPA.', 3],
    ['A GPA of 3.5 out of 5.', null],
    ['A GPA of 3.8 is preferred.', null],
  ])('GPA in %j is %s', (text, gpa) => {
    expect(read(text, { kind: 'scholarship' }).minGpa).toBe(gpa);
  });

  test('a program is not tagged with the degree that it awards or the skills that it teaches', () => {
    const { facts } = read("This master's degree in ecology builds skills in Python.", {
      kind: 'program',
      requirements: "- A bachelor's degree",
    });
    expect(facts).toEqual([{ topic: 'degree', value: 'bachelor', sentence: "A bachelor's degree" }]);
  });
});

describe('skills', () => {
  test.each([
    ['Experience with C/C++, C# and ASP.NET.', ['C', 'C++', 'C#', '.NET']],
    ['Knowledge of postgres, Golang and React Native.', ['PostgreSQL', 'Go', 'React Native']],
    ['Skilled people excel here, react quickly and join our Series C R&D team.', []],
    ['Our customers include Salesforce and Figma.', []],
    ['## Bonus points\n- Experience with Kafka', []],
    ['## Requirements\n- We work mostly in Java and Ruby', []],
    ['## Requirements\n- A degree in accounting or statistics', []],
    [
      '## Requirements\n- Phlebotomy, wound care and a driver’s license',
      ['Phlebotomy', 'Wound care', 'Driving licence'],
    ],
    [
      '## What you bring\n- Lesson planning, GIS and legal research',
      ['Lesson planning', 'GIS', 'Legal research'],
    ],
    ['Experience with Rust is not required, and you will learn Terraform.', []],
  ])('%j', (text, skills) => {
    expect(valuesOf('skill', text)).toEqual(skills);
  });

  test.each([
    ['## Requirements\n- SQL\n## Nice to have\n- SQL and Tableau', ['SQL'], ['Tableau']],
    ['Experience with Excel, ideally also Power BI.', ['Excel'], ['Power BI']],
    ['## Requirements\n- AutoCAD is essential; Revit is a plus', ['AutoCAD'], ['Revit']],
    [
      '## Requirements\n- Bookkeeping (preferred)\n- Bonus: payroll\n- Xero',
      ['Xero'],
      ['Bookkeeping', 'Payroll'],
    ],
  ])('required stand apart from preferred in %j', (text, required, preferred) => {
    expect([valuesOf('skill', text), valuesOf('preferredSkill', text)]).toEqual([required, preferred]);
  });

  test('every skill that a profile offers can be found', () => {
    for (const skill of SKILLS)
      expect(
        valuesOf('skill', `Experience with ${skill} (programming languages, office or design software).`),
      ).toEqual([skill]);
  });
});

test.each([
  ['Sales Engineer', 'sales'],
  ['Software Engineer, Payments', 'software'],
  ['Data Center Electrical Engineer', 'engineering'],
  ['Technical Recruiter, Engineering', 'operations'],
  ['MSc Health Data Science', 'data'],
  ['Summer Intern', null],
])('the subject of %j is %s', (title, subject) => {
  expect(read('We are a bank that does finance, credit, tax and audit.', { title }).subject).toBe(subject);
});

test.each([
  ['What you’ll be doing', 'duties'],
  ['What you bring to the role', 'required'],
  ['Required and preferred qualifications', 'required'],
  ['Nice to have, but not essential', 'preferred'],
  ['🌟 What we have to offer', 'benefits'],
  ['Dein Profil', 'required'],
  ['About Pinecone Mills', 'about'],
  ['Equal opportunity statement', 'legal'],
  ['Kiln maintenance', undefined],
])('the heading %j opens %s', (heading, section) => {
  expect(sectionOf(heading)).toBe(section);
});

test('text that lost its line breaks reads as it was meant', () => {
  const text =
    'Location: RemoteDuration: 6 monthsPay: $30 per hourRequirements:Knowledge of PowerPoint and JavaScript';
  expect(read(text)).toMatchObject({ workMode: 'remote', durationMonths: 6, pay: { min: 30 } });
  expect(valuesOf('skill', text)).toEqual(['PowerPoint', 'JavaScript']);
});

test('a value that the source states wins, and a sentence against it is dropped', () => {
  const stated = { minYears: 1, visa: 'sponsors', subject: 'arts' } as const;
  expect(read('4 years of experience. We cannot sponsor visas.', stated)).toMatchObject({
    ...stated,
    facts: [{ topic: 'level' }],
  });
});

test('any text gives valid facts, each quoting words that the text holds', () => {
  const phrases = fc.constantFrom(
    ...[
      '3+ years',
      'of experience',
      'or',
      'preferred',
      'cannot sponsor visas',
      'must be a US citizen',
      'SQL',
    ],
    ...[
      "bachelor's degree",
      'graduating in 2028',
      '99 months',
      '$20 an hour',
      'apply by 3 May 2030',
      'fully remote',
      '.',
      ',',
      '\n',
      '\n- ',
      '(',
      ')',
      '日本語',
    ],
  );
  fc.assert(
    fc.property(fc.array(phrases, { maxLength: 120, size: 'max' }), (parts) => {
      const text = parts.join(' ');
      const { facts, minYears } = read(text);
      listingSchema.pick(['facts', 'minYears']).validateSync({ facts, minYears }, { strict: true });
      for (const { sentence } of facts.filter(({ sentence }) => sentence !== 'Assistant')) {
        expect(sentence.length).toBeLessThanOrEqual(325);
        expect(`Assistant ${text}`.replace(/\n- /g, ' ').replace(/\s+/g, ' ')).toContain(
          sentence.replace(/^… | …$/g, ''),
        );
      }
    }),
    { seed: 7 },
  );
});
