import type { Subject } from '@student-career/contract/catalogue/subjects';
import type { EducationLevel, Preferences, Role, User } from '@student-career/contract/people/accounts';
import type { Grade } from '@student-career/contract/people/grades';
import type { LookingFor } from '@student-career/contract/people/looking-for';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';

import type { Json, Timestamp } from '../../platform/database/tables';

type PreferenceColumns = { [Name in keyof Preferences]: Generated<Preferences[Name]> };

interface UsersTable extends PreferenceColumns {
  id: Generated<string>;
  /** Null where Apple gave no verified address. */
  email: string | null;
  unsubscribeToken: Generated<string>;
  appleSubject: string | null;
  role: Generated<Role>;
  name: Generated<string>;
  country: string | null;
  city: string | null;
  cityCoordinates: Json<NonNullable<User['cityCoordinates']>> | null;
  nationalities: Generated<string[]>;
  workRights: Generated<string[]>;
  university: Generated<string>;
  fieldOfStudy: Generated<string>;
  fieldSubject: Subject | null;
  headline: Generated<string>;
  showStudies: Generated<boolean>;
  lookingFor: ColumnType<LookingFor, string | undefined, string>;
  educationLevel: EducationLevel | null;
  interests: Generated<string[]>;
  skills: Generated<string[]>;
  graduationYear: number | null;
  gpa: number | null;
  grade: Json<Grade> | null;
  needFlag: Generated<boolean>;
  timeZone: Generated<string>;
  avatarUrl: string | null;
  premiumUntil: Timestamp | null;
  /** Kept by a trigger on the ledger. */
  coins: GeneratedAlways<number>;
  xp: Generated<number>;
  /** The organisation that the console shows. */
  orgId: string | null;
  /** Owns at least one organisation. */
  verified: Generated<boolean>;
  isSample: Generated<boolean>;
  suspendedAt: Timestamp | null;
  createdAt: Timestamp;
}

/** A user as stored. It holds private fields, so answers go through `toUser` or `toPerson`. */
export type Account = Selectable<UsersTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    users: UsersTable;
  }
}
