import type { Fact } from '@student-career/contract/catalogue/facts';
import type { Subject } from '@student-career/contract/catalogue/subjects';

import { isDenied, isQuestion, isRuledOut, isWished } from '../clauses';
import { anyOf } from '../patterns';
import { distinct, factAt } from '../prose';
import type { Mention, Prose } from '../prose';
import { disciplinesIn } from './disciplines';

/** The field follows these: "a degree in", "research that focuses on". */
const LEADS_TO_FIELD = anyOf(
  /\b(?:major(?:ing|s)?|degrees?|diploma|stud(?:y|ies|ying|ents?)|research|careers?|program(?:me)?s?|ph\.?d\.?|master'?s?|m\.?sc\.?|ma|education|courses?|fellowships?|training|scholars(?:hips?)?|awarded|projects|work|candidates|researchers|bachelor'?s?(?= in )|doctorate|assistantships?|fields?|areas?|any aspect)(?: (?:in|of|on)| (?:that )?(?:focus\w+ on|relat(?:ed|ing) to|relevant to|concerning|into|speciali[sz]ing in|includes?:?|dealing with|involving|such as)|(?: in)?:) /,
  /\b(?:studying|to study|pursuing) (?!in |at |an? |for |or |abroad)|\b(?:subjects|disciplines): |\bstudents (?:who are )?interested in /,
  /\b(?:major (?:is|must be)|(?:further|advance|advancement of)(?: the)? (?:knowledge|understanding) of) |\bthe m\.?sc (?!in )|\benrolled in (?!an? |the |any |one )|\b(?:pursu\w+|for|covers) (?:an|the) (?=mba\b|llm\b)/,
  /\b(?:enrolled (?:in|at)|attending|admitted to|accept\w+ (?:in)?to|study for|follow) (?=(?:\S+ ){0,3}(?:(?:law|medical|nursing|dental|pharmacy) school|mba\b))/,
);
/** It comes before these: "nursing students", "a science-related field". */
const FOLLOWS_FIELD =
  /\b(?:majors?|students?|research(?! (?:cent|institut|found))|studies|degrees?|fields?|disciplines?|careers?|program(?:me)?s?|professions?|study|(?:under|post)?graduates?)\b/;
const CUE = new RegExp(`${LEADS_TO_FIELD.source}|${FOLLOWS_FIELD.source}`, 'g');

const ANY_FIELD =
  /\b(?:any|all|every|regardless of|no matter what) (?:\w+ ){0,2}(?:fields?|majors?|disciplines?|subjects?|areas? of study)\b(?! (?:of|related|relevant|in|within|that are)\b(?! study))/g;
const LIST_ENDS =
  /[.;]|\((?![^)]*,)|^(?:memory|honou?r) | with (?![^.;]{0,50}(?:emphasis|focus|concentration|speciali|major|interest))| (?:at|who|that|which|from|for|is|are|will|during|by|through)\b/;
const LIST_BEFORE =
  /\b(?:for|to|an?|any|only|supports?|conduct|two|of|among(?:st)?|pursue) ((?:\S+ ){1,4})(?<! (?:at|by|from|with) )$/;
/** What applicants have done or must write, and what the donor does. */
const OTHER_SUBJECT = anyOf(
  /\b(?:hold\w*|ha(?:ve|s)(?! been| an? (?:\w+ )?interest| (?:declared )?an? (?:declared )?$)|obtained|completed|earned|background|experience|contributions?)\b[^.;]{0,40}$/,
  /\b(?:leading|company|provider|speciali[sz]ed|founder|(?:he|she|his)\b|it is|priority|also offers|essay|topic|write|article|we (?:believe|know|are an?)|offers (?:\S+ ){0,3}$)/,
);
const NAME_OF_A_BODY =
  /\S+ (?:law (?:firm|group|offices?)|union)\b|\b(?:school|colleges?|university|institute|academy|faculty|department|ministry|society|foundation|association) (?:of|for) \S+(?: (?:and|&) \S+)?/g;
/** Without one of these, a trade in a title is the donor's: "Smith Dental Scholarship". */
const ACADEMIC_TITLE =
  /\b(?:in|for|research|fellowships?|grants?|studies|students?|ph\.?d|doctoral|dissertation|masters?|m\.?sc|ma|mba|llm|bachelor|(?:under|post)?graduate|degree|diploma)\b/;

/** No donor trades in these, so "Ames Music Scholarship" is for music. */
const FIELD_AS_TITLE =
  /\b(?:arts?|music|literature|history|journalism|theat(?:re|er)|dance|nursing|chemistry|physics|mathematics|economics|stem)(?= (?:scholarship|award|prize|bursary))/;

const subjectsIn = (words: string): Subject[] => disciplinesIn(words.replace(NAME_OF_A_BODY, ''));

/** In "outstanding civil engineering students", the name ends right at the noun. */
const nameEnding = (before: string): string => {
  const [first = '', last = ''] = ['', ...before.trim().split(' ')].slice(-2);
  if (!/[a-z] $/.test(before) || ['and', 'or', '/'].includes(first)) return '';
  return subjectsIn(first).length === 0 || subjectsIn(last).length > 0 ? `${first} ${last}` : '';
};

const fieldsAt = (mention: Mention): Subject[] => {
  const { before, word, after, sentence } = mention;
  const list = word.endsWith(' ')
    ? word + after.split(LIST_ENDS)[0]
    : (LIST_BEFORE.exec(before.slice(-70))?.[1] ?? nameEnding(before.replace(NAME_OF_A_BODY, '.')));
  const subjects = list && sentence.section !== 'title' ? subjectsIn(list) : [];
  if (subjects.length === 0 || OTHER_SUBJECT.test(before.slice(-70))) return [];
  return isDenied(mention, 4) || isRuledOut(mention) || isWished(mention) || isQuestion(mention)
    ? []
    : subjects;
};

const PROFESSIONS: Record<string, Subject> = {
  engineers: 'engineering',
  teachers: 'education',
  lawyers: 'law',
  architects: 'design',
  designers: 'design',
  accountants: 'finance',
  economists: 'society',
  nurses: 'health',
  physicians: 'health',
  journalists: 'arts',
  artists: 'arts',
  musicians: 'arts',
  composers: 'arts',
  singers: 'arts',
  filmmakers: 'arts',
  historians: 'arts',
};
const PROFESSION = new RegExp(`\\b(?:${Object.keys(PROFESSIONS).join('|')})\\b`, 'g');
const FUNDS_PEOPLE =
  /\b(?:future|aspiring|become|(?:for|open to|supports?|help|assist|enable|encourage|develop)(?: (?!and|or|of)[\w-]+){0,2}) $/;

/** "For young composers". One profession in a list, as in "teachers and students", limits nothing. */
const fieldsByProfession = (prose: Prose): Fact[] =>
  prose.mentions(PROFESSION).flatMap((mention) => {
    const { before, word, after } = mention;
    const subject = PROFESSIONS[word];
    const next = /^(?:,| and| or) (\w+)/.exec(after)?.[1];
    const isAlone = next === undefined || PROFESSIONS[next] === subject;
    const isFunded = FUNDS_PEOPLE.test(before) && !OTHER_SUBJECT.test(before) && !isDenied(mention);
    return subject && isAlone && isFunded ? factAt('field', subject, mention) : [];
  });

/** The subjects that are funded. None is read where any subject will do. */
export const readFields = (prose: Prose, title: string): Fact[] => {
  if (prose.mentions(ANY_FIELD).some(({ word }) => subjectsIn(word).length === 0)) return [];
  const words = title.toLowerCase().replaceAll('’', "'");
  const inTitle = subjectsIn(
    ACADEMIC_TITLE.test(words) ? words : (FIELD_AS_TITLE.exec(words.replace(NAME_OF_A_BODY, ''))?.[0] ?? ''),
  );
  const named = [
    ...prose
      .mentions(CUE)
      .flatMap((mention) => fieldsAt(mention).map((subject) => factAt('field', subject, mention))),
    ...inTitle.map((value): Fact => ({ topic: 'field', value, sentence: title })),
  ];
  return distinct(named.length > 0 ? named : fieldsByProfession(prose));
};
