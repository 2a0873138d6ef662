import type { updateMe } from '@student-career/contract/people/accounts';
import { countryName } from '@student-career/contract/platform/countries';
import type { BodyOf } from '@student-career/contract/platform/endpoint';

import { subjectNamed } from '../catalogue/facts/subject';
import { coordinatesOf } from '../catalogue/places/locate';
import { toUser } from '../people/accounts/present';
import { changeRole } from '../people/accounts/role';
import { lockAccount, updateAccount } from '../people/accounts/store';
import type { AccountChanges } from '../people/accounts/store';
import type { Account } from '../people/accounts/tables';
import { refuseConflicts } from '../platform/changes';
import type { Context } from '../platform/context';
import { toJson } from '../platform/database/tables';
import { publishOwnMedia } from '../platform/media/access';
import { Refusal } from '../platform/refusal';

type Edit = BodyOf<typeof updateMe>;

/** The columns that say where they live after an edit. */
const locateCity = (account: Account, edit: Edit): AccountChanges => {
  const country = edit.country ?? account.country;
  if (edit.city === undefined && country === account.country) return {};
  const city = edit.city === undefined ? account.city : edit.city;
  const nowhere = { city: null, cityCoordinates: null };
  if (!city) return nowhere;
  if (!country) throw new Refusal('INVALID_INPUT', 'Choose your country before your town.');

  // Its state may follow a comma: "Portland, Maine".
  const [town = '', region] = city.split(',').map((part) => part.trim());
  const coordinates = coordinatesOf({ city: town, region, country });
  // The country is written with its town, so that two edits at once cannot part them.
  if (coordinates) return { country, city, cityCoordinates: toJson(coordinates) };
  // Only the country was sent, so they have moved and left the town behind.
  if (edit.city === undefined) return nowhere;
  throw new Refusal(
    'UNKNOWN_TOWN',
    `“${city}” was not found in ${countryName(country)}. Check the spelling, or give the nearest larger town.`,
  );
};

const gradeColumns = ({ gpa, grade }: Edit): AccountChanges => {
  if (typeof gpa === 'number' && grade) throw new Refusal('INVALID_INPUT', 'Give gpa or grade, not both.');
  if (grade) return { gpa: null, grade: toJson(grade) };
  return { gpa, grade: typeof gpa === 'number' ? null : grade };
};

export const updateProfile = async (
  ctx: Context,
  account: Account,
  { previous, ...edit }: Edit,
): Promise<Account> => {
  if (previous) refuseConflicts(toUser(ctx, await lockAccount(ctx, account.id)), { ...edit, previous });
  const { role, gpa, grade, lookingFor, ...plain } = edit;
  // Profile setup always sends a role, and must not undo what the operator granted.
  if (role && account.role !== 'moderator') await changeRole(ctx, account, role);
  if (edit.avatarUrl) await publishOwnMedia(ctx, account.id, edit.avatarUrl, ['image']);
  return updateAccount(ctx, account.id, {
    ...plain,
    ...locateCity(account, edit),
    ...gradeColumns({ gpa, grade }),
    lookingFor: lookingFor && toJson(lookingFor),
    fieldSubject: edit.fieldOfStudy === undefined ? undefined : (subjectNamed(edit.fieldOfStudy) ?? null),
  });
};
