import type { Fact } from '@student-career/contract/catalogue/facts';
import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { factFrom, sentencesOf } from '../facts/sentences';
import type { Sentence } from '../facts/sentences';
import { currencyOfCountries } from '../values/currencies';
import { DEGREE_LEVEL_OF, qualificationIn } from './awards';
import { readFees } from './fees';
import { readTeachingLanguages, usualLanguageOf } from './teaching-language';
import { readTestScores } from './test-scores';

type Reading = Partial<ListingContent> & { facts: Fact[] };

const ABOUT_FEES =
  /\b(?:tuition|(?:course|programm?e?|home|international|overseas|UK|EU|EEA) (?:students?’? )?fees?)\b|^(?:fees?|home|UK|international|overseas|(?:non-)?EU)\b[^.]{0,20}:/i;
const ABOUT_FUNDING = /scholarship|bursar|discount|loan|waiv|grant|towards|reduc|fund|salar/i;
const HAS_AMOUNT = /[£€$]\s?\d|\d ?(?:[£€$]|[A-Z]{3}\b|euros?)|\b[A-Z]{3} ?\d/;
const MAX_FEE_SENTENCES = 4;

const qualificationOf = ({ title, qualification, degreeLevel }: ListingContent): Reading => {
  const named = qualificationIn(title);
  const settled = qualification ?? named;
  return {
    qualification: settled,
    degreeLevel: degreeLevel ?? (settled && DEGREE_LEVEL_OF[settled]),
    facts: named && named === settled ? [{ topic: 'qualification', value: named, sentence: title }] : [],
  };
};

/** The note on fees can say more than the stated figure: who pays which, or that it was an instalment. */
const feesOf = (content: ListingContent, sentences: Sentence[]): Reading => {
  const { tuition, homeTuition, internationalTuition, moneyNote, countries } = content;
  if (homeTuition ?? internationalTuition) return { facts: [] };
  const units = {
    currency: tuition?.currency,
    period: tuition?.period ?? undefined,
    local: currencyOfCountries(countries),
  };

  const noted = moneyNote ? readFees(moneyNote, units, countries[0]) : undefined;
  if (noted?.tuition && (tuition ?? noted.homeTuition ?? noted.internationalTuition))
    return { ...noted, facts: [] };
  if (tuition) return { facts: [] };

  const text = sentences
    .map((sentence) => sentence.text)
    .filter((words) => ABOUT_FEES.test(words) && HAS_AMOUNT.test(words) && !ABOUT_FUNDING.test(words))
    .slice(0, MAX_FEE_SENTENCES)
    .join(' ');
  const fees = readFees(text, units, countries[0]);
  return { ...fees, facts: fees.tuition ? [factFrom('tuition', '', text, 0)] : [] };
};

const languagesOf = ({ languages, locations }: ListingContent, sentences: Sentence[]): Reading => {
  const named = readTeachingLanguages(sentences);
  if (languages.length > 0) return { facts: named.filter(({ value }) => languages.includes(value)) };
  const facts = named.length > 0 ? named : [usualLanguageOf(locations) ?? []].flat();
  return { languages: facts.map(({ value }) => value), facts };
};

/** Reads what is particular to a program: its award, fees, teaching language and test scores. */
export const readProgram = (content: ListingContent): Reading => {
  const sentences = [
    ...sentencesOf(content.requirements, 'required'),
    ...sentencesOf(content.description, 'other'),
  ];
  const readings = [qualificationOf(content), feesOf(content, sentences), languagesOf(content, sentences)];
  return {
    ...readings.reduce((all, reading) => ({ ...all, ...reading })),
    facts: [...readings.flatMap(({ facts }) => facts), ...readTestScores(sentences)],
  };
};
