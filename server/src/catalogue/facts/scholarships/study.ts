import type { Fact } from '@student-career/contract/catalogue/facts';
import type { Subject } from '@student-career/contract/catalogue/subjects';

import { isDenied, isWished } from '../clauses';
import { distinct, factAt } from '../prose';
import type { Mention, Prose } from '../prose';
import { subjectNamed } from '../subject';
import { countriesMentioned } from './countries';

const FIELD_CUE =
  /\b(?:major(?:ing|s)?|degrees?|stud(?:y|ies|ying|ents?)|research|careers?|program(?:me)?s?|ph\.?d\.?|master'?s?|msc|education|courses?|fellowships?|training|scholars|awarded|projects|interest(?:ed)?) (?:in|of) |\b(?:fields?|areas?) of |\bresearch on |\b(?:studying|to study|pursuing) (?!in |at |an? |for |or |abroad)|\b(?:majors?|students)\b/g;
const ANY_FIELD =
  /\b(?:any|all|every|regardless of|no matter what) (?:\w+ ){0,2}(?:fields?|majors?|disciplines?|subjects?|areas? of study)/g;
const LIST_ENDS =
  /[.;:(]| (?:at|who|that|which|with|from|for|to|is|are|will|during|by|on|as|through|in(?! the field))\b/;
const HELD_BEFORE =
  /\b(?:hold\w*|have|has|obtained|completed|earned|background)\b[^.;]{0,40}$|\b(?:leading|company|provider|speciali[sz]ed|we|our|founder|he|she)\b/;
/** Job titles use these words for a trade, where a scholarship uses them in passing. */
const PASSING_WORDS =
  /\b(?:(?:higher|further|continuing|post.secondary|international|college|their|your|an?) education\w*|education(?:al)? (?:fund|found|grant|award|schol)\w*|support\w*|financial\w*|writing|legal|essay|policy|customer\w*|brand\w*|strateg\w+|operations|management|personal|staff|it|net|web|lab|sports?|school of \w+|college of \w+|university of \w+)\b/gi;

const subjectsIn = (list: string): Subject[] =>
  list.split(/,|\/| and | or | & /).flatMap((item): Subject[] => {
    if (/\bstem\b/i.test(item)) return ['science', 'engineering', 'software', 'data'];
    const subject =
      subjectNamed(item.replace(PASSING_WORDS, '')) ??
      (/\bmanagement\b/i.test(item) ? 'business' : /\bsciences?\b/i.test(item) ? 'science' : undefined);
    return subject ? [subject] : [];
  });

const fieldsAt = (mention: Mention): Subject[] => {
  const { before, word, after, sentence } = mention;
  if (
    sentence.section === 'title' ||
    HELD_BEFORE.test(before.slice(-70)) ||
    isDenied(mention, 4) ||
    isWished(mention)
  )
    return [];
  // "For nursing students" names the field first.
  if (!word.endsWith(' '))
    return subjectsIn(
      /\b(?:for|to|be an?|only|supports?) ((?:(?!recruit)\S+ ){1,3})$/.exec(before)?.[1] ?? '',
    );
  // The name of a degree comes before its field: "Master of Science in Finance".
  return subjectsIn(after.replace(/^(?:science|arts|engineering) in /, '').split(LIST_ENDS)[0] ?? '');
};

/** The subjects that are funded. A donor's trade in a title is not one, so there a name counts only after "in" or before "research". */
export const readFields = (prose: Prose, title: string): Fact[] => {
  if (
    prose.mentions(ANY_FIELD).some(({ after }) => !/^\w* (?:of|related|relevant|in)\b(?! study)/.test(after))
  )
    return [];
  const named = /\b(?:in|for|of) (.+)|((?:\S+ ){1,2})(?:research|fellowship|grant|studies)/i.exec(
    title.replace(
      /.*\b(?:foundation|society|association|university|college|institute|school)\b(?: of \w+)?/i,
      '',
    ),
  );
  const inText = prose
    .mentions(FIELD_CUE)
    .flatMap((mention) => fieldsAt(mention).map((subject) => factAt('field', subject, mention)));
  const inTitle = subjectsIn(named?.[1] ?? named?.[2] ?? '').map((value): Fact => ({
    topic: 'field',
    value,
    sentence: title,
  }));
  return distinct([...inText, ...inTitle]);
};

const PLACE_CUE =
  /\b(?:stud(?:y|ies|ying)|research|universit(?:y|ies)|colleges?|institutions?|schools?|program(?:me)?s?|degree|campus)\b/g;
const PLACE_AFTER =
  /^(?: (?:abroad|opportunities|located|based|full.time))? (?:in|within|at an?|at) ((?:(?:\p{Lu}[\p{L}.]*|the|or|and|of)[ ,/]*){1,8})/u;
const PLACE_BEFORE =
  /\b(?:at|in|attend\w*|to) (?:an? |any )?(?:(?:accredited|recogni[sz]ed|four.year|eligible),? )*((?:(?:\p{Lu}[\p{L}.]*|or|and)[ /]+){1,4})(?:accredited |high school, )?$/u;
const NOT_THE_DESTINATION =
  /\b(?:outside|not be|grade|graduated?|completed|previous|obtained|from|top|best|leading|largest|oldest|first|most|one of|only private)\b[^.;]{0,45}$/;

/** Where the funded study takes place. */
export const readStudyCountries = (prose: Prose): Fact[] =>
  distinct(
    prose.mentions(PLACE_CUE).flatMap((mention) => {
      const { before, word, sentence, position } = mention;
      if (NOT_THE_DESTINATION.test(before) || isDenied(mention, 5)) return [];
      const after = PLACE_AFTER.exec(sentence.text.slice(position + word.length, position + 120))?.[1] ?? '';
      const isCommonNoun = /^(?:univ|coll|inst|school)/.test(sentence.text.slice(position, position + 6));
      const adjective = isCommonNoun
        ? (PLACE_BEFORE.exec(sentence.text.slice(Math.max(0, position - 70), position))?.[1] ?? '')
        : '';
      // "The American School" and "Indian Institute" are names, and may be anywhere.
      const place =
        /School|College|University\b|Institute|Academy|Studies/.test(after) ||
        /^\p{Lu}\p{Ll}+(?:an|ish|ese|ch)\b(?<!Japan|Iran|Taiwan|stan|Jordan|Oman|Sudan)(?! Univ)/u.test(after)
          ? ''
          : after;
      return countriesMentioned(`${adjective}, ${place}`).map((code) =>
        factAt('studyCountry', code, mention),
      );
    }),
  );
