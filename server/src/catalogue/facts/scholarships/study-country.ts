import type { Fact } from '@student-career/contract/catalogue/facts';

import { isDenied, isQuestion, isRuledOut } from '../clauses';
import { distinct, factAt } from '../prose';
import type { Mention, Prose } from '../prose';
import { countriesMentioned } from './countries';

const CUE =
  /\b(?:stud(?:y|ies|ying)|research|universit(?:y|ies)|colleges?|institutions?|schools?|program(?:me)?s?|degrees?|courses?|education|campus(?:es)?|(?:fellow|scholar|intern)ships?|taught|held|tak(?:es?|ing) place)\b/g;
/** Names count only with their capitals, so these two are for the sentence as written. */
const PLACE_AFTER =
  /^,?(?: (?:abroad|opportunities|is|must be|located|based|full.time|of higher (?:education|learning)))* (?:in|within|at an?|at) ((?:(?:\p{Lu}[\p{L}.]*|the|or|and|of|both)(?:[ ,/&]+|$)){1,12})/u;
const PLACE_BEFORE =
  /\b(?:at|in|attend\w*|to|with) (?:an? |any )?(?:(?:accredited|recogni[sz]ed|four.year|eligible),? )*((?:(?:\p{Lu}[\p{L}.]*|or|and)[ /-]+){1,4})(?:(?:accredited|based|high school,|higher education|post.secondary|graduate|host) )?$/u;
/** Earlier study, a comparison, or the sponsor's own home. */
const NOT_THE_DESTINATION =
  /\b(?:outside|not be|grade|graduated|graduates? of|completed|previous|obtained|from|equivalent|home|largest|leading|oldest|embassy|office)\b[^.;]{0,45}$/;
/** "The American School" and "Indian Institute" are names, and may be anywhere. */
const NAME_OR_TOPIC =
  /School|College|University\b|Institute|Academy|Studies|\b\p{Lu}\p{Ll}+(?:an|ish|ese|ch)\b(?<!Japan|Iran|Taiwan|stan|Jordan|Oman|Sudan|Milan|Tehran|Munich|Zurich)(?! Univ)/u;

const countriesAt = (mention: Mention): string[] => {
  const { before, word, after, sentence, position } = mention;
  const { text } = sentence;
  const place =
    PLACE_AFTER.exec(text.slice(position + word.length, position + 120).replace(/[!;:)-].*/, ''))?.[1] ?? '';
  const isCommonNoun = /^(?:univ|coll|inst|school|Universities|University\/)/.test(
    text.slice(position, position + 12),
  );
  const adjective = isCommonNoun
    ? PLACE_BEFORE.exec(text.slice(Math.max(0, position - 70), position))?.[1]
    : '';
  if (!place && !adjective) return [];
  if (
    NOT_THE_DESTINATION.test(before) ||
    /\b(?:or|and) (?:abroad|overseas|elsewhere|another country)/.test(after)
  )
    return [];
  if (isDenied(mention, 5) || isRuledOut(mention) || isQuestion(mention)) return [];
  return countriesMentioned(`${adjective ?? ''}, ${NAME_OR_TOPIC.test(place) ? '' : place}`);
};

/** Where the funded study takes place. */
export const readStudyCountries = (prose: Prose): Fact[] =>
  distinct(
    prose
      .mentions(CUE)
      .flatMap((mention) => countriesAt(mention).map((code) => factAt('studyCountry', code, mention))),
  );
