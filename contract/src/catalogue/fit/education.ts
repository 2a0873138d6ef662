import type { EducationLevel } from '../../people/accounts';
import { approximateGpa, gradeLabel } from '../../people/grades';
import { inWords } from '../../platform/words';
import { isWork } from '../listings';
import { check, factsOn, no, unlikely, valuesOf, yes } from './rule';
import type { Condition, Conditions, FitLine, Rule } from './rule';

const DEGREES = {
  bachelor: { rank: 1, name: "a bachelor's degree", students: 'undergraduates' },
  master: { rank: 2, name: "a master's degree", students: "master's students" },
  doctorate: { rank: 3, name: 'a doctorate', students: 'doctoral students' },
};
/** The rank of the degree being studied for. A graduate has a first degree, and may have more. */
const STUDYING_FOR = { school: 0, undergrad: 1, postgrad: 2, doctorate: 3 };

const degreeAsked = ({ kind }: Conditions, fact: Condition, level: EducationLevel): FitLine => {
  const { rank, name, students } = DEGREES[fact.value as keyof typeof DEGREES];
  const met = yes(`Asks for ${name}, and you have a degree`, fact, 'You have a degree');
  if (level === 'graduated') {
    if (rank === 1) return met;
    const wording = [`Asks for ${name}`, fact, 'Check the level'] as const;
    return rank === 2 ? check(...wording) : unlikely(`Needs ${name}`, ...wording);
  }
  if (STUDYING_FOR[level] > rank) return met;
  if (STUDYING_FOR[level] < rank)
    return no(`Needs ${name}`, `Asks for ${name}, which is above your level`, fact, 'Above your level');
  return kind === 'internship'
    ? yes(`Open to ${students}`, fact, 'Your level of study')
    : check(`Asks for ${name}, which you are still studying for`, fact, 'You are still studying for it');
};

export const degree: Rule = (listing, { educationLevel }) => {
  const [fact] = factsOn(listing, 'degree');
  return fact && educationLevel && listing.kind !== 'scholarship'
    ? degreeAsked(listing, fact, educationLevel)
    : undefined;
};

/** The level that a listing is for, where its text has said nothing more exact. */
export const degreeLevel: Rule = (listing, { educationLevel }) => {
  const exact = factsOn(listing, listing.kind === 'scholarship' ? 'studyLevel' : 'degree');
  if (!educationLevel || !listing.degreeLevel || exact.length > 0) return undefined;
  const beforeFirstDegree = educationLevel === 'school' || educationLevel === 'undergrad';
  if (listing.degreeLevel === 'undergrad') {
    return beforeFirstDegree
      ? yes('Open to undergraduates')
      : unlikely('For undergraduates', 'For undergraduates, and you have a degree');
  }
  if (educationLevel === 'school')
    return no('Needs a degree', 'For postgraduates, so it needs a first degree');
  if (listing.qualification === 'doctorate' && educationLevel !== 'doctorate') {
    return check("A doctorate, which usually follows a master's degree");
  }
  if (beforeFirstDegree) return check('For postgraduates, so it follows your current degree');
  return yes(isWork(listing.kind) ? 'Open to postgraduates' : 'For postgraduates, and you have a degree');
};

export const graduation: Rule = (listing, { graduationYear }) => {
  const [fact] = factsOn(listing, 'graduation');
  if (!fact) return undefined;
  const years = fact.value.split('-').map(Number);
  const wanted = `For those graduating in ${years.join('–')}`;
  if (graduationYear === null)
    return check(`${wanted}; your profile has no year`, fact, 'Your profile has no year');
  const brief = `You graduate in ${graduationYear}`;
  return graduationYear >= Math.min(...years) && graduationYear <= Math.max(...years)
    ? yes(`${wanted}, as you are`, fact, brief)
    : no(`For the class of ${years.join('–')}`, `${wanted}; your year is ${graduationYear}`, fact, brief);
};

export const gradeText = (gpa: number): string => (Number.isInteger(gpa) ? gpa.toFixed(1) : String(gpa));

export const grades: Rule = (listing, { gpa, grade }) => {
  const { minGpa } = listing;
  if (minGpa === null) return undefined;
  const [fact] = factsOn(listing, 'gpa');
  const asked = `Asks for a GPA of ${gradeText(minGpa)}`;
  if (grade) {
    const converted = `${gradeLabel({ gpa, grade })} is roughly ${gradeText(approximateGpa(grade))}`;
    return check(`${asked}; your ${converted}, so ask how they convert it`, fact, `Your ${converted}`);
  }
  if (gpa === null) return check(`${asked}; your profile has none`, fact, 'Your profile has no GPA');
  const brief = `Your GPA is ${gradeText(gpa)}`;
  return gpa >= minGpa
    ? yes(`Your GPA meets the ${gradeText(minGpa)} minimum`, fact, brief)
    : no(`Needs a GPA of ${gradeText(minGpa)}`, `${asked}; yours is ${gradeText(gpa)}`, fact, brief);
};

export const testScores: Rule = (listing) => {
  const tests = factsOn(listing, 'testScore');
  return tests.length > 0 ? check(`Names scores of ${inWords(valuesOf(tests))}`, tests[0]) : undefined;
};
