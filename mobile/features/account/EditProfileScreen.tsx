import { CHOOSABLE_ROLES } from '@student-career/contract/people/accounts';
import type { ReactElement } from 'react';

import { fetchMe, saveProfile, useFreshMe } from '@/api/account';
import ChoiceField from '@/common/form/ChoiceField';
import ConflictNotice from '@/common/form/ConflictNotice';
import FormScreen from '@/common/form/FormScreen';
import NumberField from '@/common/form/NumberField';
import PictureField from '@/common/form/PictureField';
import { useEditForm } from '@/common/form/useEditForm';
import WordsField from '@/common/form/WordsField';
import TitleBar from '@/common/frame/TitleBar';
import { ROLE_LABELS } from '@/constants/labels';
import ProfileFields from '@/features/account/ProfileFields';
import { profileFormSchema, profileOf } from '@/features/account/profileForm';
import type { ProfileValues } from '@/features/account/profileForm';
import { goBack } from '@/utils/navigation/routes';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';

const ROLES = CHOOSABLE_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));
const LABELS = { avatarUrl: 'photo', gpa: 'grade', needFlag: 'financial need' };

const confirmRoleChange = (): Promise<boolean> =>
  confirm({
    title: 'Change your role?',
    message: 'This ends your verification, and you lose access to your organisation’s page and applicants.',
    confirmLabel: 'Change role',
    destructive: true,
  });

const EditProfileScreen = (): ReactElement => {
  const me = useFreshMe();
  const { form, save, conflict } = useEditForm(profileFormSchema, {
    saved: profileOf(me),
    send: async (changes) => {
      if (changes.role && me.orgId && !(await confirmRoleChange())) throw new Error('Nothing was saved');
      await saveProfile(changes);
    },
    reload: async () => profileOf(await fetchMe()),
  });
  const { control } = form;
  const isModerator = me.role === 'moderator';

  const saveAndLeave = async (values: ProfileValues): Promise<void> => {
    await save(values);
    showToast('Profile saved');
    goBack('/more');
  };

  return (
    <FormScreen
      header={<TitleBar title="Edit profile" backTo="/more" />}
      form={form}
      submitLabel="Save"
      onSubmit={saveAndLeave}
      notice={<ConflictNotice conflict={conflict} labels={LABELS} />}
    >
      <PictureField control={control} name="avatarUrl" label="Photo" monogram={me.name} />
      <ProfileFields control={control} />
      <WordsField
        control={control}
        name="skills"
        label="Skills (optional)"
        placeholder="SQL, Figma, German"
        hint="Listings show which of these they ask for."
      />
      <NumberField control={control} name="graduationYear" label="Graduation year (optional)" />
      {!isModerator && <ChoiceField control={control} name="role" label="Role" options={ROLES} />}
    </FormScreen>
  );
};

export default EditProfileScreen;
