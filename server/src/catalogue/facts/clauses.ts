// How a sentence stands towards something that it mentions: whether it asserts, denies, doubts or wishes it.
import { anyOf, WISHED_FOR } from './patterns';
import type { Mention } from './prose';

type Surroundings = Pick<Mention, 'before' | 'after'>;

const CLAUSE_BREAK = /;|\b(?:but|however|although|though|whereas|aber|mais|pero)\b/;

/** Only the words of the mention's own clause. */
export const clauseOf = <T extends Surroundings>(mention: T): T => ({
  ...mention,
  before: mention.before.split(CLAUSE_BREAK).at(-1) ?? '',
  after: mention.after.split(CLAUSE_BREAK)[0] ?? '',
});

const DENIAL =
  /(?:\b(?:not|no|never|cannot|unable|neither|nor|without|nicht|keine?n?|pas de|sin)|n't)\b(?! only| just| limited)/;
const DENIED_AFTER = anyOf(
  /^[\w /-]{0,40}?\b(?:(?:is|are|will|can|does) ?(?:not|n't)|not|un)(?: be| currently| being)? ?(?:available|offered|provided|possible|supported|permitted|allowed|required|needed|necessary|eligible|an option)/,
  /^[\w /-]{0,30}?[:?–-] ?(?:no|none|not|n\/a)\b/,
);

/** "We do not offer remote work", "Remote work is not available", "Remote: no". */
export const isDenied = (mention: Surroundings, withinWords = 6): boolean => {
  const { before, after } = clauseOf(mention);
  const nearby = before.split(' ').slice(-withinWords - 1);
  return DENIAL.test(nearby.join(' ')) || DENIED_AFTER.test(after);
};

/** "Students of law are not eligible", "It may not be used for study in France". */
export const isRuledOut = (mention: Surroundings): boolean => {
  const { before, after } = clauseOf(mention);
  return (
    /\b(?:(?:are|is) (?:not |in)eligible|(?:cannot|may not) apply|are excluded)/.test(after) ||
    /\b(?:not|cannot) (?:be used|available|open|intended|awarded)/.test(before)
  );
};

const CONDITION =
  /\b(?:may|might|could|if|unless|whether|once|depending|potential(?:ly)?|possib(?:le|ly|ility)|case.by.case|eventually|in the future)\b(?! \d)/;

/** "Some roles may be remote", "If you work remotely". */
export const isConditional = (mention: Surroundings): boolean => CONDITION.test(clauseOf(mention).before);

/** Application forms ask what postings state: "Will you need sponsorship?" */
export const isQuestion = ({ sentence }: Pick<Mention, 'sentence'>): boolean =>
  /\?\W{0,3}$|^(?:are|do|will|can|have|would) you\b/i.test(sentence.text);

const WISH_OPENS =
  /\b(?:ideally|preferably|prefer(?:ence)?|bonus (?:points|if|for)|(?:nice|good|great).to.have|idealerweise|idéalement)\b/;
const WISH_BREAK =
  /[;(]|\. |,? but |, (?:with|and)\b|\b(?:required|essential|a must|ideally|preferably)\b(?<!not required)/;

/** "Ideally" looks forward to the end of its bracket. "Preferred" and "a plus" look back over their clause. */
export const isWished = ({ before, after, sentence }: Surroundings & Pick<Mention, 'sentence'>): boolean => {
  if (sentence.section === 'preferred') return true;
  if (WISH_OPENS.test(before.split(/[;)]/).at(-1) ?? '')) return true;
  const rest = after
    .replace(/\((?![^()]{0,12}(?:prefer|asset|plus|nice|desir))[^()]*\)/g, '')
    .replace('(', '');
  return WISHED_FOR.test(rest.split(WISH_BREAK)[0] ?? '');
};

/** Equal-opportunity notices name citizenship, languages and much else that they do not ask for. */
export const isNotice = ({ before, after }: Surroundings): boolean =>
  /regard(?:less| to)|discriminat|protected (?:by|class|status|charact|veteran)|equal (?:employment )?opportunit|e-verify/.test(
    before + after,
  );
