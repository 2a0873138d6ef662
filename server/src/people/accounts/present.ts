import { levelForXp } from '@student-career/contract/applying/economy';
import type { Person, Preferences, User } from '@student-career/contract/people/accounts';

import type { Context } from '../../platform/context';
import type { Account } from './tables';

/** The columns that `toPerson` needs. */
export const PERSON_COLUMNS = [
  'users.id',
  'users.name',
  'users.role',
  'users.avatarUrl',
  'users.verified',
  'users.premiumUntil',
  'users.xp',
  'users.isSample',
] as const;

export type PersonRow = Pick<
  Account,
  'id' | 'name' | 'role' | 'avatarUrl' | 'verified' | 'premiumUntil' | 'xp' | 'isSample'
>;

/** The plan is derived, so premium ends on time with no job. */
export const isPremium = (ctx: Context, { premiumUntil }: Pick<Account, 'premiumUntil'>): boolean =>
  premiumUntil !== null && new Date(premiumUntil) > ctx.now();

export const toPerson = (ctx: Context, row: PersonRow): Person => ({
  id: row.id,
  name: row.name,
  role: row.role,
  avatarUrl: row.avatarUrl,
  verified: row.verified,
  plan: isPremium(ctx, row) ? 'premium' : 'free',
  level: levelForXp(row.xp),
  isSample: row.isSample,
});

/** The people among `ids` who still exist, in one query. */
export const readPeople = async (ctx: Context, ids: readonly string[]): Promise<Map<string, Person>> => {
  const rows = await ctx.db
    .selectFrom('users')
    .select(PERSON_COLUMNS)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val([...ids]))))
    .execute();
  return new Map(rows.map((row) => [row.id, toPerson(ctx, row)]));
};

/** An account as its own holder sees it. */
export const toUser = (ctx: Context, account: Account): User => ({
  ...toPerson(ctx, account),
  email: account.email,
  country: account.country,
  city: account.city,
  cityCoordinates: account.cityCoordinates,
  nationalities: account.nationalities,
  workRights: account.workRights,
  university: account.university,
  fieldOfStudy: account.fieldOfStudy,
  fieldSubject: account.fieldSubject,
  headline: account.headline,
  showStudies: account.showStudies,
  lookingFor: account.lookingFor,
  educationLevel: account.educationLevel,
  interests: account.interests,
  skills: account.skills,
  graduationYear: account.graduationYear,
  gpa: account.gpa,
  grade: account.grade,
  needFlag: account.needFlag,
  timeZone: account.timeZone,
  premiumUntil: account.premiumUntil,
  coins: account.coins,
  xp: account.xp,
  orgId: account.orgId,
  profileComplete: account.name !== '' && account.country !== null,
  createdAt: account.createdAt,
});

export const toPreferences = (account: Account): Preferences => ({
  emailEnabled: account.emailEnabled,
  emailApplicationUpdates: account.emailApplicationUpdates,
  emailUnreadMessages: account.emailUnreadMessages,
  communityNotifications: account.communityNotifications,
  readReceipts: account.readReceipts,
  groupInvites: account.groupInvites,
  openToUniversities: account.openToUniversities,
});
