import type { Profile, User } from '@student-career/contract/people/accounts';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { completeProfile } from '@/api/account';
import { signOut } from '@/api/auth';
import FormScreen from '@/common/form/FormScreen';
import SwitchField from '@/common/form/SwitchField';
import TitleBar from '@/common/frame/TitleBar';
import ClaimFields from '@/features/account/ClaimFields';
import ProfileFields from '@/features/account/ProfileFields';
import { useProfileForm } from '@/features/account/profileForm';
import type { ProfileValues } from '@/features/account/profileForm';
import RoleStep from '@/features/account/RoleStep';

interface SetupStepsProps {
  user: User;
}

const SetupSteps = ({ user }: SetupStepsProps): ReactElement => {
  const form = useProfileForm(user);
  const { control } = form;
  const [role, claiming] = useWatch({ control, name: ['role', 'claiming'] });
  // The operator may have made the account a moderator or an owner already, which a change of role would undo.
  const roleIsGiven = user.role === 'moderator' || user.verified;
  const [choosingRole, setChoosingRole] = useState(!roleIsGiven);

  const chooseRole = (chosen: Profile['role']): void => {
    form.setValue('role', chosen);
    form.setValue('claiming', chosen === 'educator');
    setChoosingRole(false);
  };

  const save = ({ claiming, orgName, evidenceUrl, role, ...profile }: ProfileValues): Promise<void> =>
    completeProfile(
      roleIsGiven ? profile : { ...profile, role },
      claiming ? { orgName, evidenceUrl } : undefined,
    );

  if (choosingRole) return <RoleStep onChoose={chooseRole} />;

  const onBack = roleIsGiven ? () => void signOut() : () => setChoosingRole(true);
  return (
    <FormScreen
      header={<TitleBar title="Your profile" onBack={onBack} />}
      form={form}
      submitLabel="Finish"
      onSubmit={save}
    >
      <ProfileFields control={control} />
      {role === 'professional' && !roleIsGiven && (
        <SwitchField control={control} name="claiming" label="I post jobs for my organisation" />
      )}
      {claiming && <ClaimFields control={control} role={role} />}
    </FormScreen>
  );
};

export default SetupSteps;
