import { profileSchema } from '@student-career/contract/people/accounts';
import type { EducationLevel } from '@student-career/contract/people/accounts';
import type { CvReading } from '@student-career/contract/people/cv';

import { subjectNamed } from '../../catalogue/facts/subject';
import { DEGREE_RANKS, degreeIn, leadingName } from './degrees';
import type { Degree } from './degrees';
import type { Line } from './sections';
import { datesIn } from './study-dates';
import type { StudyDates } from './study-dates';

/** One course of study. CVs give its parts in any order. */
interface Entry {
  degree?: Degree;
  institution?: string;
  dates?: StudyDates;
  lines: string[];
}

const PARTS = ['degree', 'institution', 'dates'] as const;
const UNIVERSITY =
  /universi|college|institut|polytechni|hochschule|[ée]cole|school of|business school|\b(?:[IMN]IT|TU|ETH|UCLA?|LSE|NYU)\b/i;
const SCHOOL = /school|academy|sixth form|gymnasium|lycée|colegio/i;
/** A year or a degree in such a line is not that of the course. */
const ASIDE =
  /^(?:relevant |key )?(?:course(?:s|work)|modules)|\b(?:dean's|awards?|prize|scholarship|thesis|dissertation|exchange|abroad|erasmus|president|member|society|club|assistant|won|winner|intern|certified|certification|born|birth)\b/i;
const STATES_END = /\b(?:graduat(?:ion|ed|ing)|expected|anticipated|class of)\b/i;
const MAJOR = /\b(?:major(?:ing)?|field of study)(?: in\b|:)\s*(.+)/i;

const institutionIn = (line: string): string | undefined =>
  line
    .split(/[,|•\t()–—:]|\s-\s|\d{4}|\s(?:at|from)\s(?=.*universi)/i)
    .map((part) => leadingName(part.replace(/^[\d\s./-]+/, '')) ?? '')
    .find((name) => (UNIVERSITY.test(name) || SCHOOL.test(name)) && !degreeIn(name));

/** An aside may follow the course on its line, after a comma or the like. */
const withoutAside = (text: string): string => {
  const aside = text.search(ASIDE);
  return aside < 0 ? text : text.slice(0, aside).replace(/[^,;|(]*$/, '');
};

/** A new entry starts wherever a part comes that the last one has already. */
const entriesIn = (lines: Line[]): Entry[] => {
  const entries: Entry[] = [];
  for (const line of lines) {
    const text = withoutAside(line.text);
    const found = { degree: degreeIn(text), institution: institutionIn(text), dates: datesIn(text) };
    const isDetail = !found.degree && !found.institution;
    const statesEnd = isDetail && STATES_END.test(text);
    if (isDetail && !statesEnd && (line.isBullet || text !== line.text)) found.dates = undefined;

    const last = entries.at(-1);
    if (last && statesEnd && found.dates && !last.dates?.endYear) last.dates = undefined;
    if (!last || PARTS.some((part) => found[part] && last[part])) {
      entries.push({ ...found, lines: [text] });
      continue;
    }
    last.degree ??= found.degree;
    last.institution ??= found.institution;
    last.dates ??= found.dates;
    last.lines.push(text);
  }
  return entries;
};

/** Study at a university ranks above school, even where its degree has a name that is not known here. */
const rankOf = ({ degree, institution = '' }: Entry): number =>
  DEGREE_RANKS.indexOf(degree?.rank ?? (UNIVERSITY.test(institution) ? 'diploma' : 'school'));

const endOf = ({ dates }: Entry): number => (dates ? (dates.endYear ?? Number.MAX_SAFE_INTEGER) : 0);

const fieldOf = ({ degree, lines }: Entry): string | undefined => {
  const isField = (name?: string): name is string => !!name && !institutionIn(name) && !degreeIn(name);
  const degreeAlone = lines.findIndex((line) => line === degree?.name);
  const below = degreeAlone < 0 ? undefined : /^[\p{L}&/ -]+$/u.exec(lines[degreeAlone + 1] ?? '')?.[0];
  const stated = [
    ...lines.map((line) => leadingName(MAJOR.exec(line)?.[1] ?? '')),
    degree?.field,
    below,
  ].find(isField);
  const parts = lines.flatMap((line) => line.replace(degree?.name ?? '\t', '\t').split(/[,|\t–—]/));
  const likely = parts
    .map((part) => leadingName(part))
    .find((name) => isField(name) && name.split(' ').length <= 6 && subjectNamed(name));
  return stated ?? likely ?? / of (?!arts?$|sciences?$|philosophy$)(.+)/i.exec(degree?.name ?? '')?.[1];
};

/** No year is better than a wrong one. */
const trustedDates = (highest: Entry, entries: Entry[]): StudyDates | undefined => {
  const isStray = ({ degree, institution }: Entry): boolean => !degree && !institution;
  // Dates that were set in a column of their own come apart from their courses.
  const areAdrift = entries.some(isStray) && entries.some(({ dates }) => !dates);
  const isOutOfOrder = entries.some(
    (other) =>
      endOf(other) > endOf(highest) &&
      (other.degree ? other.degree.rank !== 'diploma' : /universi/i.test(other.institution ?? '')),
  );
  return areAdrift || isOutOfOrder ? undefined : highest.dates;
};

const WHILE_STUDYING: Record<Degree['rank'], EducationLevel> = {
  school: 'school',
  diploma: 'undergrad',
  bachelor: 'undergrad',
  master: 'postgrad',
  doctorate: 'doctorate',
};

const levelOf = ({ rank }: Degree, { endYear }: StudyDates, thisYear: number): EducationLevel =>
  rank === 'school' || endYear === null || endYear >= thisYear ? WHILE_STUDYING[rank] : 'graduated';

const ifAllowed = (field: 'fieldOfStudy' | 'university', value: string | undefined): string | null =>
  value && profileSchema.pick([field]).isValidSync({ [field]: value }) ? value : null;

/** The highest degree, and of two alike the later. */
export const readEducation = (lines: Line[], thisYear: number): Omit<CvReading, 'skills'> => {
  const entries = entriesIn(lines.filter(({ section }) => section === 'education'));
  const [highest = { lines: [] }] = entries.toSorted(
    (a, b) => rankOf(b) - rankOf(a) || Number(!!b.degree) - Number(!!a.degree) || endOf(b) - endOf(a),
  );
  const { degree, institution } = highest;
  const dates = trustedDates(highest, entries);
  const isSchool = rankOf(highest) === 0;
  return {
    degree: degree?.name ?? null,
    educationLevel: degree && dates ? levelOf(degree, dates, thisYear) : null,
    fieldOfStudy: isSchool ? null : ifAllowed('fieldOfStudy', fieldOf(highest)),
    university: isSchool ? null : ifAllowed('university', institution),
    graduationYear: dates?.endYear ?? null,
  };
};
