import type { Fact } from '@student-career/contract/catalogue/facts';
import { isEntryLevel } from '@student-career/contract/catalogue/listings';
import type { ListingContent, ListingLevel } from '@student-career/contract/catalogue/listings';

import { isDenied, isWished } from '../clauses';
import { anyOf, QUALIFICATION } from '../patterns';
import { factAt, wordsAround } from '../prose';
import type { Mention, Prose } from '../prose';
import { FIRST_JOB, FOR_STUDENTS, JUNIOR, MANAGER, MID_LEVEL, SENIOR, titleWords } from './titles';

const [ENTRY_UP_TO, BEYOND_ENTRY_FROM, SENIOR_FROM] = [1, 3, 5];
/** That a posting asks for no years means something only if it is a whole posting. */
const MIN_SENTENCES = 10;

const OPENING =
  /entry.level|(?:new|recent|fresh) (?:college |university )?grad|early.career|will train|training (?:is |will be )?provided|high.school|\bged\b|grade 12|berufseinst|quereinst|débutant|sin experiencia/g;
const ABOUT_OTHERS =
  /mentor|coach|supervis|manag|\blead|recruit|hir(?:e|ing) and|train(?:ing)? (?:and|new)|support|\bfrom $|teach|students/;
const DEMANDS_A_RECORD =
  /(?:extensive|significant|substantial|proven|deep|demonstrated|several years|many years)(?: \w+){0,2} (?:experience|track record|expertise)|seasoned|mehrjährig|langjährig/g;
const SCHOOL_ONLY = anyOf(/^ (?:diploma|degree|education|graduat|or equiv)|^\/|^ ?$/);

const opensToBeginners = (mention: Mention): boolean => {
  const { before, word, after, sentence } = mention;
  if (isDenied(mention, 4) || sentence.section === 'about') return false;
  if (/school|ged|grade/.test(word)) {
    const asksForMore =
      QUALIFICATION.test(after.replace(/^.{0,22}/, '')) && !isWished({ ...mention, before: '' });
    return (
      (word !== 'high school' || SCHOOL_ONLY.test(after)) &&
      !asksForMore &&
      !/experience/.test(wordsAround(mention))
    );
  }
  return !ABOUT_OTHERS.test(before.slice(-45)) && !/^\w* (?:employees|staff|engineers|team)/.test(after);
};

/** An assistant to the director is no director, and "Junior/Senior Developer" takes both. */
const isSeniorTitle = (words: string): boolean =>
  SENIOR.test(words) && !/\b(?:assistant|secretary|advis[eo]r) (?:to|for)\b|\b(?:junior|jr)\b/.test(words);

const levelByYears = (years: number): ListingLevel =>
  years <= ENTRY_UP_TO ? 'entry' : years < SENIOR_FROM ? 'experienced' : 'senior';

/** From the title, then the years asked, then the wording. */
export const readLevel = (
  prose: Prose,
  { kind, title, minYears }: ListingContent,
  years: Fact | undefined,
): Fact | undefined => {
  const words = titleWords(title);
  const byTitle = (value: ListingLevel): Fact => ({ topic: 'level', value, sentence: title });
  if (kind === 'internship') return byTitle('student');

  const asked = minYears ?? (years && Number(years.value));
  if (isSeniorTitle(words)) return byTitle('senior');
  if ((asked ?? 0) < BEYOND_ENTRY_FROM) {
    if (FOR_STUDENTS.test(words) && !MANAGER.test(words)) return byTitle('student');
    if (JUNIOR.test(words) && !SENIOR.test(words)) return byTitle('entry');
  }

  if (asked !== undefined) {
    const hasLed = MANAGER.test(words) && /manag|supervis|lead/i.test(years?.sentence ?? '');
    const level = asked <= ENTRY_UP_TO && asked > 0 && hasLed ? 'experienced' : levelByYears(asked);
    return { topic: 'level', value: level, sentence: years?.sentence ?? title };
  }
  if (MID_LEVEL.test(words)) return byTitle('experienced');

  const opening = prose.mentions(OPENING).find(opensToBeginners);
  const isNamedOutright = opening !== undefined && /entry|grad(?!e)|einst|début/.test(opening.word);
  if (isNamedOutright) return factAt('level', 'entry', opening);
  if (MANAGER.test(words) || prose.mentions(DEMANDS_A_RECORD).some((mention) => !isWished(mention)))
    return undefined;
  if (opening) return factAt('level', 'entry', opening);
  return FIRST_JOB.test(words) && prose.sentences.length >= MIN_SENTENCES ? byTitle('entry') : undefined;
};

/** A poster's level gives way only to a senior or junior title, or, for a beginner's job, to several years asked. */
export const contradicts = (stated: ListingLevel, title: string, years: number): boolean => {
  const words = titleWords(title);
  if (isEntryLevel(stated)) return years >= BEYOND_ENTRY_FROM || isSeniorTitle(words);
  return isSeniorTitle(words) || (JUNIOR.test(words) && years <= ENTRY_UP_TO);
};
