import type { User } from '../../people/accounts';
import type { Fact } from '../facts';
import type { Headline, Listing } from '../listings';

/** `check` is what the profile cannot settle. `no` is a stated condition that the profile does not meet. */
export type Verdict = 'no' | 'yes' | 'check';

export interface FitLine {
  verdict: Verdict;
  text: string;
  /** The posting's sentence that sets the condition, where it was read from the text. */
  sentence?: string;
  /** The same in fewer words, to stand beside that sentence. */
  brief?: string;
  /** What rules this person out, or probably does, in words that fit a row: "Needs citizenship". */
  obstacle?: string;
}

export type FitProfile = Pick<
  User,
  'country' | 'educationLevel' | 'interests' | 'skills' | 'graduationYear' | 'gpa' | 'needFlag'
> &
  Partial<Pick<User, 'nationalities' | 'workRights' | 'grade' | 'fieldSubject' | 'lookingFor'>>;

/** The search index keeps facts without their sentences. */
export type Condition = Omit<Fact, 'sentence'> & { sentence?: string };

/** What the rules read of a listing. A row has no facts, and then gets only the lines that its fields give. */
export type Conditions = Pick<
  Headline,
  | 'kind'
  | 'countries'
  | 'remoteAnywhere'
  | 'visa'
  | 'employmentType'
  | 'degreeLevel'
  | 'qualification'
  | 'basis'
  | 'minGpa'
  | 'level'
  | 'minYears'
  | 'subject'
> & { facts?: readonly Condition[]; sponsorLicence?: Listing['sponsorLicence'] };

export type Rule = (listing: Conditions, profile: FitProfile) => FitLine | FitLine[] | undefined;

const line =
  (verdict: Verdict, obstacle?: string) =>
  (text: string, fact?: Condition, brief?: string): FitLine => ({
    verdict,
    text,
    sentence: fact?.sentence,
    brief,
    obstacle,
  });

type Wording = Parameters<ReturnType<typeof line>>;

export const [yes, check] = [line('yes'), line('check')];

export const no = (obstacle: string, ...wording: Wording): FitLine => line('no', obstacle)(...wording);

/** A condition that most people with this profile fail. It lowers a listing's rank, but is never a cross. */
export const unlikely = (obstacle: string, ...wording: Wording): FitLine =>
  line('check', obstacle)(...wording);

export const factsOn = <Read extends Condition>(
  { facts = [] }: { facts?: readonly Read[] },
  ...topics: Fact['topic'][]
): Read[] => facts.filter(({ topic }) => topics.includes(topic));

export const valuesOf = (facts: Condition[]): string[] => facts.map(({ value }) => value);
