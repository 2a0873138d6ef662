import type { ReactElement } from 'react';

import TitleBar from '@/common/frame/TitleBar';
import AllProfileFields from '@/features/account/AllProfileFields';
import ProfileEditor from '@/features/account/ProfileEditor';
import { goBack } from '@/utils/navigation/routes';
import { showToast } from '@/utils/overlays/toast';

const leave = (): void => {
  showToast('Profile saved');
  goBack('/more');
};

const EditProfileScreen = (): ReactElement => (
  <ProfileEditor
    header={() => <TitleBar title="Edit profile" backTo="/more" />}
    submitLabel="Save"
    onSaved={leave}
  >
    {(form) => <AllProfileFields form={form} />}
  </ProfileEditor>
);

export default EditProfileScreen;
