import type { Benefit, Fact } from '@student-career/contract/catalogue/facts';

import { isConditional, isDenied, isQuestion } from '../clauses';
import { lowered } from '../patterns';
import { factAt, Prose } from '../prose';
import type { Mention } from '../prose';

const BENEFITS: Record<Benefit, RegExp> = {
  health:
    /(?:health|medical)(?:,? (?:and |& )?(?:dental|vision)|\/dental| ?(?:care )?(?:insurance|cover|benefits|plans?))|(?:extended|private) (?:health|medical)|krankenversicherung|mutuelle|seguro médico/,
  retirement:
    /401 ?\(?k|403 ?\(?b|pension|retirement (?:plan|saving|benefit|contrib|program|match)|rrsp|superannuation|altersvorsorge/,
  leave:
    /paid (?:time.off|vacation|holidays|leave)|\bpto\b|annual leave|(?:days|weeks)'? (?:of )?(?:paid )?(?:holiday|vacation)|unlimited (?:vacation|holiday|time off)|tage urlaub|urlaubstage|congés payés/,
  parental: /(?:parental|maternity|paternity|family) (?:leave|pay)|elternzeit/,
  equity:
    /(?:stock|share) (?:options?|purchase|plan|scheme|units)|\brsus?\b|\bespp\b|(?<!(?:diversity|pay|internal|employment|private|health),? (?:and )?)equity(?!,? (?:and |& )?(?:incl|div))/,
  bonus: /(?<!referral )bonus(?! points| if| skills|:)|profit.shar|weihnachtsgeld/,
  learning:
    /tuition (?:reimb|assist)|(?:learning|training|education|development) (?:budget|stipend|allowance|reimb|fund|assistance)|paid training|weiterbildung/,
  relocation: /relocation (?:assist|support|package|allowance|stipend|bonus|benefit|reimb)/,
  housing:
    /housing (?:stipend|allowance|assist|support|is provided|provided)|(?:free|paid|corporate|subsidi[sz]ed) (?:housing|accommodation)/,
  travel:
    /commuter|cycle.to.work|season ticket|transit (?:pass|benefit|subsid)|jobticket|deutschlandticket|jobrad/,
  meals:
    /(?:free|catered|daily|subsidi[sz]ed) (?:lunch|meals?|breakfast|food|dinner)|(?:meal|lunch) (?:allowance|stipend|voucher)|(?:tickets?|titres?).restaurant|essenszuschuss/,
  flexible:
    /flexible (?:work(?:ing)? )?(?:hours|schedul)|flexi.?time|flexible arbeitszeit|gleitzeit|horario flexible/,
  wellbeing:
    /\bgym\b|(?:wellness|well-?being|fitness) (?:program|stipend|allowance|benefit|reimb|budget)|employee assistance/,
  mentoring: /mentorship|mentoring (?:program|scheme|from)|(?:dedicated|assigned|personal) mentor/,
};
const NAMES = Object.keys(BENEFITS) as Benefit[];
const CUE = new RegExp(
  Object.values(BENEFITS)
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** Outside a section of benefits, a pension may be what the job administers. */
const OFFERING =
  /benefits|perks|we offer|we provide|package|eligible for|(?:'ll|will) (?:receive|get|enjoy)|bieten/g;
const FOR_OTHER_STAFF =
  /full.time (?:\w+ )?(?:employees|staff|team)|regular employees|permanent (?:employees|staff)/;

const isOffered = (mention: Mention): boolean =>
  !isDenied(mention, 5) &&
  !isQuestion(mention) &&
  !isConditional(mention) &&
  !/\bexperience (?:in|with)|administ/.test(mention.before);

/** The main benefits. An intern does not get those listed for full-time staff, which usually come last. */
export const readBenefits = (prose: Prose, isInternship: boolean): Fact[] => {
  const offering = new Set(prose.sentencesWith(OFFERING).filter(({ section }) => section !== 'duties'));
  const sentences = prose.sentences.filter(
    (sentence) => sentence.section === 'benefits' || offering.has(sentence),
  );
  const staffOnly = isInternship
    ? sentences.findIndex(({ text }) => FOR_OTHER_STAFF.test(lowered(text)))
    : -1;

  const facts = new Map<Benefit, Fact>();
  for (const mention of new Prose(staffOnly < 0 ? sentences : sentences.slice(0, staffOnly)).mentions(CUE)) {
    const benefit = NAMES.find((name) => BENEFITS[name].test(mention.word));
    if (benefit && !facts.has(benefit) && isOffered(mention))
      facts.set(benefit, factAt('benefit', benefit, mention));
  }
  return [...facts.values()];
};
