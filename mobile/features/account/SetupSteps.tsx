import { claimFormSchema } from '@student-career/contract/console/claims';
import type { Profile, User } from '@student-career/contract/people/accounts';
import { flag, text } from '@student-career/contract/platform/fields';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import type { InferType } from 'yup';

import { completeProfile } from '@/api/account';
import { signOut } from '@/api/auth';
import FormScreen from '@/common/form/FormScreen';
import SwitchField from '@/common/form/SwitchField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import TitleBar from '@/common/frame/TitleBar';
import ClaimFields from '@/features/account/ClaimFields';
import ProfileFields from '@/features/account/ProfileFields';
import { profileFormSchema, profileOf } from '@/features/account/profileForm';
import type { ProfileValues } from '@/features/account/profileForm';
import RoleStep from '@/features/account/RoleStep';
import { deviceTimeZone } from '@/utils/wording/dates';

/** The profile, and the claim that can be made with it. */
const setupSchema = profileFormSchema.shape({
  claiming: flag,
  orgName: text.when('claiming', ([claiming], unused) =>
    claiming ? (claimFormSchema.fields.orgName as typeof text) : unused,
  ),
  orgId: text.nullable(),
  evidenceUrl: text.nullable(),
});

interface SetupStepsProps {
  user: User;
  /** Called before saving, with whether the optional step follows. */
  onSaving: (hasNextStep: boolean) => void;
}

const SetupSteps = ({ user, onSaving }: SetupStepsProps): ReactElement => {
  const form = useSchemaForm(setupSchema, {
    ...profileOf(user),
    claiming: false,
    orgName: '',
    orgId: null,
    evidenceUrl: null,
  });
  const { control } = form;
  const [role, claiming] = useWatch({ control, name: ['role', 'claiming'] });
  // The operator may have made the account a moderator or an owner already, which a change of role would undo.
  const roleIsGiven = user.role === 'moderator' || user.verified;
  const [choosingRole, setChoosingRole] = useState(!roleIsGiven);
  const hasNextStep = !roleIsGiven && !claiming;

  const chooseRole = (chosen: Profile['role']): void => {
    form.setValue('role', chosen);
    form.setValue('claiming', chosen === 'educator');
    form.clearErrors();
    setChoosingRole(false);
  };

  const save = (values: InferType<typeof setupSchema>): Promise<void> => {
    const { claiming, orgName, orgId, evidenceUrl, role, ...profile } = values;
    onSaving(hasNextStep);
    return completeProfile(
      { ...profile, timeZone: deviceTimeZone(), role: roleIsGiven ? undefined : role },
      claiming ? { orgName, orgId, evidenceUrl } : undefined,
    );
  };

  if (choosingRole) return <RoleStep onChoose={chooseRole} />;

  const onBack = roleIsGiven ? () => void signOut() : () => setChoosingRole(true);
  return (
    <FormScreen
      header={<TitleBar title="Your profile" onBack={onBack} />}
      form={form}
      submitLabel={hasNextStep ? 'Continue' : 'Finish'}
      onSubmit={save}
    >
      <ProfileFields control={control as unknown as Control<ProfileValues>} />
      {role === 'professional' && !roleIsGiven && (
        <SwitchField control={control} name="claiming" label="I post jobs for my organisation" />
      )}
      {claiming && <ClaimFields control={control} role={role} />}
    </FormScreen>
  );
};

export default SetupSteps;
