import type { User } from '../../people/accounts';
import type { Fact } from '../facts';
import type { Listing, ListingSummary } from '../listings';

/** `check` is what the profile cannot settle. `no` is a stated condition that the profile does not meet. */
export type Verdict = 'no' | 'yes' | 'check';

export interface FitLine {
  verdict: Verdict;
  text: string;
  /** The posting's sentence that sets the condition, where it was read from the text. */
  sentence?: string;
  /** The same in fewer words, to stand beside that sentence. */
  brief?: string;
}

export type FitProfile = Pick<
  User,
  'country' | 'educationLevel' | 'interests' | 'skills' | 'graduationYear' | 'gpa' | 'needFlag'
> & { nationalities?: readonly string[]; workRights?: readonly string[] };

/** A row has no facts, and then gets only the lines that its fields give. */
export type Conditions = ListingSummary & Partial<Pick<Listing, 'facts'>>;
export type Rule = (listing: Conditions, profile: FitProfile) => FitLine | FitLine[] | undefined;

const line =
  (verdict: Verdict) =>
  (text: string, fact?: Fact, brief?: string): FitLine => ({
    verdict,
    text,
    sentence: fact?.sentence,
    brief,
  });

export const [no, yes, check] = [line('no'), line('yes'), line('check')];

export const factsOn = ({ facts = [] }: Pick<Conditions, 'facts'>, ...topics: Fact['topic'][]): Fact[] =>
  facts.filter(({ topic }) => topics.includes(topic));

export const valuesOf = (facts: Fact[]): string[] => facts.map(({ value }) => value);
