import type { Fact } from '@student-career/contract/catalogue/facts';

import { factAt } from '../prose';
import type { Prose } from '../prose';
import { CITIZENSHIP_CUE, demandsCitizenship } from './citizenship';
import { SPONSORSHIP_CUE, sponsorshipAt } from './sponsorship';

/** Whoever needs a sponsor cannot meet these, so they say "no sponsorship" in other words. */
const RULES_OUT_SPONSORS = ['permanent-rights', 'no-student-visas'];

/** What the posting says about visas. One that both offers and refuses sponsorship gets no tag. */
export const readVisa = (prose: Prose, restrictions: Fact[]): Fact | undefined => {
  const statements = prose.mentions(SPONSORSHIP_CUE).flatMap((mention) => {
    const terms = sponsorshipAt(mention);
    return terms ? [factAt('visa', terms, mention)] : [];
  });
  const citizens = prose.mentions(CITIZENSHIP_CUE).find(demandsCitizenship);
  const offer = statements.find(({ value }) => value === 'sponsors');
  const refusal = citizens
    ? factAt('visa', 'citizens', citizens)
    : statements.find(({ value }) => value === 'none');
  if (refusal ?? offer) return refusal && offer ? undefined : (refusal ?? offer);

  const implied = restrictions.find(({ value }) => RULES_OUT_SPONSORS.includes(value));
  return implied && { ...implied, topic: 'visa', value: 'none' };
};
