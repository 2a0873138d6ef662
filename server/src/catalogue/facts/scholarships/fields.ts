import type { Fact } from '@student-career/contract/catalogue/facts';
import type { Subject } from '@student-career/contract/catalogue/subjects';

import { isDenied, isQuestion, isRuledOut, isWished } from '../clauses';
import { anyOf } from '../patterns';
import { distinct, factAt } from '../prose';
import type { Mention, Prose } from '../prose';
import { disciplinesIn } from './disciplines';

/** The field follows these: "a degree in", "research that focuses on". */
const LEADS_TO_FIELD = anyOf(
  /\b(?:major(?:ing|s)?|degrees?|diploma|stud(?:y|ies|ying|ents?)|research|careers?|program(?:me)?s?|ph\.?d\.?|master'?s?|m\.?sc\.?|ma|education|courses?|fellowships?|training|scholars(?:hips?)?|awarded|projects|work|candidates|fields?|areas?|any aspect)(?: (?:in|of|on)| (?:that )?(?:focus\w+ on|related to|relevant to|dealing with|involving|such as)|(?: in)?:) /,
  /\b(?:studying|to study|pursuing) (?!in |at |an? |for |or |abroad)|\b(?:subjects|disciplines): |\bstudents (?:who are )?interested in /,
);
/** It comes before these: "nursing students", "a science-related field". */
const FOLLOWS_FIELD =
  /\b(?:majors?|students?|research|studies|degrees?|fields?|disciplines?|careers?|program(?:me)?s?)\b/;
const CUE = new RegExp(`${LEADS_TO_FIELD.source}|${FOLLOWS_FIELD.source}`, 'g');

const ANY_FIELD =
  /\b(?:any|all|every|regardless of|no matter what) (?:\w+ ){0,2}(?:fields?|majors?|disciplines?|subjects?|areas? of study)\b(?! (?:of|related|relevant|in)\b(?! study))/g;
const LIST_ENDS = /[.;(]| (?:at|who|that|which|from|for|is|are|will|during|by|through)\b/;
const LIST_BEFORE = /\b(?:for|to|an?|any|only|supports?|conduct|two|of) ((?:\S+ ){1,4})$/;
/** What applicants have done or must write, and what the donor does. */
const OTHER_SUBJECT = anyOf(
  /\b(?:hold\w*|ha(?:ve|s)(?! been| an? (?:\w+ )?interest)|obtained|completed|earned|background|experience|contributions?)\b[^.;]{0,40}$/,
  /\b(?:leading|company|provider|speciali[sz]ed|founder|he|she|his|it is|priority|also offers|essay|topic|write|article|we (?:believe|know|are an?)|offers (?:\S+ ){0,3}$)/,
);
const NAME_OF_A_BODY =
  /\b(?:school|college|university|institute|academy|faculty|department|ministry|society|foundation|association) (?:of|for) \S+(?: (?:and|&) \S+)?/g;
/** Without one of these, a trade in a title is the donor's: "Smith Dental Scholarship". */
const ACADEMIC_TITLE =
  /\b(?:in|for|research|fellowships?|grants?|studies|students?|ph\.?d|doctoral|dissertation|masters?|m\.?sc|ma|mba|llm|bachelor|(?:under|post)?graduate|degree|diploma)\b/;

const subjectsIn = (words: string): Subject[] => disciplinesIn(words.replace(NAME_OF_A_BODY, ''));

const fieldsAt = (mention: Mention): Subject[] => {
  const { before, word, after, sentence } = mention;
  const list = word.endsWith(' ')
    ? word + after.split(LIST_ENDS)[0]
    : LIST_BEFORE.exec(before.slice(-70))?.[1];
  const subjects = list && sentence.section !== 'title' ? subjectsIn(list) : [];
  if (subjects.length === 0 || OTHER_SUBJECT.test(before.slice(-70))) return [];
  return isDenied(mention, 4) || isRuledOut(mention) || isWished(mention) || isQuestion(mention)
    ? []
    : subjects;
};

/** The subjects that are funded. None is read where any subject will do. */
export const readFields = (prose: Prose, title: string): Fact[] => {
  if (prose.mentions(ANY_FIELD).some(({ word }) => subjectsIn(word).length === 0)) return [];
  const words = title.toLowerCase().replaceAll('’', "'");
  const inTitle = ACADEMIC_TITLE.test(words) ? subjectsIn(words) : [];
  return distinct([
    ...prose
      .mentions(CUE)
      .flatMap((mention) => fieldsAt(mention).map((subject) => factAt('field', subject, mention))),
    ...inTitle.map((value): Fact => ({ topic: 'field', value, sentence: title })),
  ]);
};
