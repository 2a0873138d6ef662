import type { Role } from '@student-career/contract/people/accounts';

import type { Context } from '../../platform/context';
import { toJson } from '../../platform/database/tables';
import { createAccount } from './create';
import type { NewAccount } from './create';
import type { Account } from './tables';

const student = (name: string, country: string, interests: string[]): NewAccount => ({
  name,
  country,
  interests,
  educationLevel: 'undergrad',
  // Answers to their old applications would otherwise be printed as mail on the first start.
  emailApplicationUpdates: false,
});

const studying = (fieldOfStudy: string, headline: string): NewAccount => ({
  university: 'Lakeside University',
  fieldOfStudy,
  headline,
  showStudies: true,
});

/** Invented people. The first four, one for each role, are offered on the Welcome screen. */
const SAMPLE_PEOPLE = {
  student: {
    ...student('Amara Obi', 'DE', ['data', 'software']),
    skills: ['Python', 'Excel'],
    gpa: 3.6,
    ...studying('Data Science', 'Second-year student looking for a data internship'),
    fieldSubject: 'data',
    nationalities: ['DE'],
    city: 'Berlin',
    cityCoordinates: toJson({ latitude: 52.52, longitude: 13.41 }),
    lookingFor: toJson({
      kinds: ['internship', 'scholarship'],
      roles: ['Data analyst'],
      places: ['europe'],
      terms: [],
    }),
    emailApplicationUpdates: true,
    timeZone: 'Europe/Berlin',
  },
  professional: { name: 'Jonas Weber', role: 'professional', country: 'DE', educationLevel: 'graduated' },
  educator: { name: 'Helen Marsh', role: 'educator', country: 'CA', educationLevel: 'doctorate' },
  moderator: { name: 'Noor Haddad', role: 'moderator', country: 'NL', educationLevel: 'graduated' },
  recruiter: { name: 'Lena Fischer', role: 'professional', country: 'CH', educationLevel: 'graduated' },
  mei: {
    ...student('Mei Tanaka', 'JP', ['data']),
    ...studying('Statistics', 'Always up for interview practice'),
  },
  ravi: {
    ...student('Ravi Menon', 'IN', ['software']),
    ...studying('Computer Science', 'Building small Android apps'),
  },
  sade: student('Sade Okafor', 'NG', ['finance', 'business']),
  tomas: student('Tomás Medina', 'MX', ['design']),
  zofia: student('Zofia Nowak', 'PL', ['engineering']),
  minjun: student('Min-jun Park', 'KR', ['science', 'health']),
} satisfies Record<string, NewAccount>;

export type SamplePerson = keyof typeof SAMPLE_PEOPLE;

const sampleEmail = (person: string): string => `${person}@sample.example`;

const OFFERED: SamplePerson[] = ['student', 'professional', 'educator', 'moderator'];

export const seedAccounts = async (ctx: Context): Promise<void> => {
  for (const [person, values] of Object.entries(SAMPLE_PEOPLE)) {
    await createAccount(ctx, { ...values, email: sampleEmail(person), isSample: true });
  }
};

export const sampleAccount = (ctx: Context, person: SamplePerson): Promise<Account> =>
  ctx.db.selectFrom('users').selectAll().where('email', '=', sampleEmail(person)).executeTakeFirstOrThrow();

export const listSignInSamples = async (
  ctx: Context,
): Promise<{ email: string; name: string; role: Role }[]> => {
  const emails = OFFERED.map(sampleEmail);
  const found = await ctx.db
    .selectFrom('users')
    .select(['email', 'name', 'role'])
    .where('email', 'in', emails)
    .where('isSample', '=', true)
    .$narrowType<{ email: string }>()
    .execute();
  return found.sort((a, b) => emails.indexOf(a.email) - emails.indexOf(b.email));
};
