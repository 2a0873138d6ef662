import type { ListingContent } from './listings';
import type { Fee } from './money';

export type FeeStatus = 'home' | 'international';
export type Fees = Pick<ListingContent, 'tuition' | 'homeTuition' | 'internationalTuition'>;

export interface FeePayer {
  /** Where they live. */
  country: string | null;
  nationalities?: readonly string[];
}

/** The European Economic Area, and Switzerland, whose citizens pay one another's home fees. */
export const EEA: readonly string[] =
  'AT BE BG CH CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(' ');
const BRITISH_ISLES = ['GB', 'IE', 'IM', 'JE', 'GG'];

/** The usual rule. Only the university can settle a person's status, so it is shown as likely. */
export const feeStatusIn = (place: string, { country, nationalities = [] }: FeePayer): FeeStatus => {
  const passports = nationalities.length > 0 ? nationalities : [country ?? ''];
  if (EEA.includes(place)) return passports.some((code) => EEA.includes(code)) ? 'home' : 'international';
  const area = place === 'GB' ? BRITISH_ISLES : [place];
  const isHome = area.includes(country ?? '') && passports.some((code) => area.includes(code));
  return isHome ? 'home' : 'international';
};

type Program = Fees & Pick<ListingContent, 'countries'>;

export const hasTwoFees = ({ homeTuition, internationalTuition }: Fees): boolean =>
  Boolean(homeTuition ?? internationalTuition);

/** Null where the program has one fee for all, or where too little is known to tell. */
export const feeStatusOf = (program: Program, payer: FeePayer): FeeStatus | null => {
  const [place] = program.countries;
  return hasTwoFees(program) && place && payer.country ? feeStatusIn(place, payer) : null;
};

export const tuitionWithStatus = (fees: Fees, status: FeeStatus | null): Fee | null =>
  status && hasTwoFees(fees) ? fees[`${status}Tuition`] : fees.tuition;

/** What this person would pay. Null also where the program gives a fee only for others. */
export const tuitionFor = (program: Program, payer: FeePayer): Fee | null =>
  tuitionWithStatus(program, feeStatusOf(program, payer));
