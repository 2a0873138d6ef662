import { CHOOSABLE_ROLES } from '@student-career/contract/people/accounts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';

import { useMe } from '@/api/account';
import ChoiceField from '@/common/form/ChoiceField';
import PictureField from '@/common/form/PictureField';
import { ROLE_LABELS } from '@/constants/labels';
import CvCard from '@/features/account/CvCard';
import ProfileFields from '@/features/account/ProfileFields';
import type { ProfileValues } from '@/features/account/profileForm';
import RightsFields from '@/features/account/RightsFields';
import StudyFields from '@/features/account/StudyFields';
import WishFields from '@/features/account/WishFields';

const ROLES = CHOOSABLE_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

interface AllProfileFieldsProps {
  form: UseFormReturn<ProfileValues>;
}

const AllProfileFields = ({ form }: AllProfileFieldsProps): ReactElement => {
  const me = useMe();
  const { control } = form;
  const isEducator = useWatch({ control, name: 'role' }) === 'educator';

  return (
    <>
      <PictureField control={control} name="avatarUrl" label="Photo" monogram={me.name} />
      {!isEducator && <CvCard form={form} />}
      <ProfileFields control={control} />
      {me.role !== 'moderator' && <ChoiceField control={control} name="role" label="Role" options={ROLES} />}
      <StudyFields control={control} />
      {!isEducator && <RightsFields control={control} />}
      {!isEducator && <WishFields control={control} />}
    </>
  );
};

export default AllProfileFields;
