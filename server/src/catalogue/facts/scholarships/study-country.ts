import type { Fact } from '@student-career/contract/catalogue/facts';

import { isDenied, isQuestion, isRuledOut } from '../clauses';
import { distinct, factAt } from '../prose';
import type { Mention, Prose } from '../prose';
import { countriesMentioned } from './countries';

const CUE =
  /\b(?:stud(?:y|ies|ying|ents?)|research|universit(?:y|ies)|colleges?|institut(?:ion|e)s?|academy|schools?|program(?:me)?s?|degrees?|master'?s?|ph\.?d|courses?|education|training|enrolled|campus(?:es)?|(?:fellow|scholar|intern)ships?|taught|held|tenable|stay|abroad|come|tak(?:es?|ing) place)\b/g;
const INSTITUTION = /^(?:univ|coll|inst|academy|school|campus)/;
const REACH = 170;

// Names count only with their capitals, so these patterns are for the sentence as written.
const NAMES = String.raw`(?:(?:\p{Lu}[\p{L}.]*|the|or|and|of|both|either)(?:[ ,/&]+|$)){1,14}`;
/** "A degree in law in Spain" has two such places, and the first is none. */
const PLACE_AFTER = new RegExp(String.raw` (?:[Ii]n|within|across|throughout|at an?) (?=(${NAMES}))`, 'gu');
const GOAL = new RegExp(`^ to (${NAMES})`, 'u');
/** "University of Otago, New Zealand", "Lund University (Sweden)". */
const ADDRESS =
  /^(?: (?:of|for|and|at|\p{Lu}\p{L}+)){0,5}(?:, | \()((?:\p{Lu}[\p{L}.]*(?:,? |(?=[),])|$)){1,6})/u;
const PLACE_BEFORE =
  /\b(?:at|in|[Aa]ttend\w*|to|with|across) (?:an? |any |this )?(?:(?:accredited|recogni[sz]ed|\w+.year|eligible|participating|prestigious|leading|top|public),? )*((?:(?:\p{Lu}[\p{L}.]*|or|and)[ /-]+){1,4})(?:(?:accredited|based|public|high school,|higher education|educational|academic|post.?secondary|(?:under)?graduate|host) )?$/u;

/** Between the study and a place, these make it the topic or the applicant's home. */
const CHANGES_SUBJECT =
  /\b(?:on|about|into|concerning|relat\w+|from|who|which|that|to|for|with|by|resid\w+|liv\w+|born|domiciled|citizens?|not|work\w*|careers?|interest\w*|among|represent\w*|is|are|was|has|have)\b|[;:!?]|^ of (?!higher)/;
const STATES_LOCATION = /\b(?:must be|is|are) (?:located|based|held)$/;
const LENGTH_OF_STAY = / for (?:up to )?\S+ (?:academic )?(?:week|month|semester|year)s?/;
const MAX_GAP = 60;
/** Earlier study, a comparison, or the sponsor's own home. */
const NOT_THE_DESTINATION =
  /\b(?:outside|not be|grade|graduated|graduates? of|completed|previous|obtained|from|equivalent|home|largest|leading|oldest|embassy|office)\b(?![^.;]* to (?:stud|pursu|attend|undertak|$))[^.;]{0,45}$/;
const ORIGIN =
  /\b(?:students|applicants|candidates|scholars) from (?!an? |any |other |the )\S+ (?:who are )?$/;
/** "The American School" and "Indian Institute" are names, and may be anywhere. */
const NAME_OR_TOPIC =
  /School|College|University\b|Institute|Academy|Studies|\b\p{Lu}\p{Ll}+(?:an|ish|ese|ch|eek)\b(?<!Japan|Iran|Taiwan|stan|Jordan|Oman|Sudan|Milan|Tehran|Munich|Zurich)(?! Univ)/u;
const OR_ELSEWHERE =
  /\b(?:or|and) (?:abroad|overseas|elsewhere|another country|internationally|(?:around|across) the)/;

const placesAfter = ({ word }: Mention, rest: string): string[] =>
  [...rest.replace(/[!?;:)](?= |$)|--/g, ' ').matchAll(PLACE_AFTER)].flatMap(({ 1: place = '', index }) => {
    const gap = rest.slice(0, index).toLowerCase().replace(LENGTH_OF_STAY, '');
    // Anything may be said of students, so their place must follow at once.
    const isNear = word.startsWith('student') ? gap === '' : gap.length <= MAX_GAP;
    return isNear && (!CHANGES_SUBJECT.test(gap) || STATES_LOCATION.test(gap)) ? place : [];
  });

/** "At a Swiss university", but not "at the American University". */
const adjectiveBefore = ({ word, before, sentence: { text }, position }: Mention): string => {
  const isCommonNoun =
    text.startsWith(word, position) || /\b(?:an?|any) \S+ $/.test(before) || word === 'universities';
  const isPlaceOfStudy =
    INSTITUTION.test(word) || (word.startsWith('program') && before.endsWith('graduate '));
  if (!isCommonNoun || !isPlaceOfStudy) return '';
  return PLACE_BEFORE.exec(text.slice(Math.max(0, position - 70), position))?.[1] ?? '';
};

const countriesAt = (mention: Mention): string[] => {
  const { before, word, after, sentence, position } = mention;
  const rest = sentence.text.slice(position + word.length, position + REACH);
  // After a town, Georgia is more often the state.
  const address = INSTITUTION.test(word) ? (ADDRESS.exec(rest)?.[1]?.replace('Georgia', '') ?? '') : '';
  const goal = word === 'come' ? (GOAL.exec(rest)?.[1] ?? '') : '';
  const places = [address, goal, ...placesAfter(mention, rest)].filter((place) => !NAME_OR_TOPIC.test(place));
  const codes = [adjectiveBefore(mention), ...places].flatMap(countriesMentioned);
  if (
    codes.length === 0 ||
    NOT_THE_DESTINATION.test(before.replace(ORIGIN, '')) ||
    /\bmust not\b/.test(before) ||
    OR_ELSEWHERE.test(after)
  )
    return [];
  return isDenied(mention, 5) || isRuledOut(mention) || isQuestion(mention) ? [] : codes;
};

/** Where the funded study takes place. */
export const readStudyCountries = (prose: Prose): Fact[] =>
  distinct(
    prose
      .mentions(CUE)
      .flatMap((mention) => countriesAt(mention).map((code) => factAt('studyCountry', code, mention))),
  );
