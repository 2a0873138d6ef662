import type { ReactElement, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { fetchMe, saveProfile, useFreshMe } from '@/api/account';
import ConflictNotice from '@/common/form/ConflictNotice';
import FormScreen from '@/common/form/FormScreen';
import { useEditForm } from '@/common/form/useEditForm';
import { profileFormSchema, profileOf } from '@/features/account/profileForm';
import type { ProfileValues } from '@/features/account/profileForm';
import { hasCode, messageOf } from '@/utils/network/errors';
import { confirm } from '@/utils/overlays/confirm';

const LABELS = {
  avatarUrl: 'photo',
  gpa: 'grade',
  needFlag: 'financial need',
  lookingFor: 'what you are looking for',
  showStudies: 'who sees your studies',
};

const confirmRoleChange = (): Promise<boolean> =>
  confirm({
    title: 'Change your role?',
    message: 'This ends your verification, and you lose access to your organisation’s page and applicants.',
    confirmLabel: 'Change role',
    destructive: true,
  });

export interface ProfileEditorProps {
  header: (form: UseFormReturn<ProfileValues>) => ReactNode;
  submitLabel: string;
  onSaved: () => void;
  children: (form: UseFormReturn<ProfileValues>) => ReactNode;
}

/** A screen that edits any of the profile's fields. */
const ProfileEditor = ({ header, submitLabel, onSaved, children }: ProfileEditorProps): ReactElement => {
  const me = useFreshMe();
  const { form, save, conflict } = useEditForm(profileFormSchema, {
    saved: profileOf(me),
    send: async (changes) => {
      if (changes.role && me.orgId && !(await confirmRoleChange())) throw new Error('Nothing was saved');
      await saveProfile(changes);
    },
    reload: async () => profileOf(await fetchMe()),
    linked: [
      ['country', 'city'],
      ['gpa', 'grade'],
    ],
  });

  const submit = async (values: ProfileValues): Promise<void> => {
    try {
      await save(values);
    } catch (error) {
      if (hasCode(error, 'UNKNOWN_TOWN'))
        form.setError('city', { message: messageOf(error) }, { shouldFocus: true });
      throw error;
    }
    onSaved();
  };

  return (
    <FormScreen
      header={header(form)}
      form={form}
      submitLabel={submitLabel}
      onSubmit={submit}
      notice={<ConflictNotice conflict={conflict} labels={LABELS} />}
    >
      {children(form)}
    </FormScreen>
  );
};

export default ProfileEditor;
