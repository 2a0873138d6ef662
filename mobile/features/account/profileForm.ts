import { profileSchema } from '@student-career/contract/people/accounts';
import type { User } from '@student-career/contract/people/accounts';
import type { Control } from 'react-hook-form';
import { mixed } from 'yup';
import type { InferType, Schema } from 'yup';

const NOT_FOR_EDUCATORS = [
  'gpa',
  'grade',
  'city',
  'nationalities',
  'workRights',
  'lookingFor',
  'skills',
  'graduationYear',
] as const;

/** A field that educators are not shown must not hold up their form with what was typed under another role. */
const unlessEducator = (name: (typeof NOT_FOR_EDUCATORS)[number]): [string, Schema] => [
  name,
  (profileSchema.fields[name] as Schema).when('role', ([role], shown) =>
    role === 'educator' ? mixed().nullable().strip() : shown,
  ),
];

/** The time zone is missing because it follows the device. */
const wholeProfile = profileSchema.omit(['timeZone']);

export const profileFormSchema = wholeProfile.shape(
  Object.fromEntries(NOT_FOR_EDUCATORS.map(unlessEducator)),
) as unknown as typeof wholeProfile;

export type ProfileValues = InferType<typeof profileFormSchema>;

/** The props of each group of the profile's fields. */
export interface ProfileControl {
  control: Control<ProfileValues>;
}

/** Whether somebody is here to find listings, and not to post or moderate them. */
export const isSeeker = ({ role, orgId }: User): boolean =>
  role === 'student' || (role === 'professional' && !orgId);

/** Until Profile setup has ended, some values that the form requires are null. */
export const profileOf = (user: User): ProfileValues =>
  ({
    ...Object.fromEntries(
      Object.keys(profileFormSchema.fields).map((field) => [field, user[field as keyof User]]),
    ),
    role: user.role === 'moderator' ? 'professional' : user.role,
  }) as ProfileValues;
