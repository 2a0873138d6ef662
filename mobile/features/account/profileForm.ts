import { claimFormSchema } from '@student-career/contract/console/claims';
import { profileSchema } from '@student-career/contract/people/accounts';
import type { User } from '@student-career/contract/people/accounts';
import { flag, text } from '@student-career/contract/platform/fields';
import type { UseFormReturn } from 'react-hook-form';
import type { InferType } from 'yup';

import { useSchemaForm } from '@/common/form/useSchemaForm';
import { deviceTimeZone } from '@/utils/wording/dates';

/** The profile, and the claim that Profile setup can make with it. */
const profileFormSchema = profileSchema.shape({
  claiming: flag,
  orgName: text.when('claiming', ([claiming], unused) =>
    claiming ? (claimFormSchema.fields.orgName as typeof text) : unused,
  ),
  evidenceUrl: text.nullable(),
});

export type ProfileValues = InferType<typeof profileFormSchema>;
export type ProfileForm = UseFormReturn<ProfileValues>;

export const useProfileForm = (user: User): ProfileForm =>
  useSchemaForm(profileFormSchema, {
    role: user.role === 'moderator' ? 'professional' : user.role,
    name: user.name,
    country: user.country ?? undefined,
    educationLevel: user.educationLevel ?? undefined,
    interests: user.interests,
    skills: user.skills,
    graduationYear: user.graduationYear,
    gpa: user.gpa,
    needFlag: user.needFlag,
    avatarUrl: user.avatarUrl,
    timeZone: deviceTimeZone(),
    claiming: false,
    orgName: '',
    evidenceUrl: null,
  });
