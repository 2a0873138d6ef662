import { profileSchema } from '@student-career/contract/people/accounts';
import type { User } from '@student-career/contract/people/accounts';
import { mixed } from 'yup';
import type { InferType, Schema } from 'yup';

/** A field that educators are not shown must not hold up their form with what was typed under another role. */
const unlessEducator = <Field extends Schema>(field: Field): Field =>
  field.when('role', ([role], shown) => (role === 'educator' ? mixed().nullable().strip() : shown)) as Field;

/** The time zone is missing because it follows the device. */
export const profileFormSchema = profileSchema.omit(['timeZone']).shape({
  gpa: unlessEducator(profileSchema.fields.gpa as Schema<number | null>),
});

export type ProfileValues = InferType<typeof profileFormSchema>;

/** Until Profile setup has ended, some values that the form requires are null. */
export const profileOf = (user: User): ProfileValues =>
  ({
    ...Object.fromEntries(
      Object.keys(profileFormSchema.fields).map((field) => [field, user[field as keyof User]]),
    ),
    role: user.role === 'moderator' ? 'professional' : user.role,
  }) as ProfileValues;
