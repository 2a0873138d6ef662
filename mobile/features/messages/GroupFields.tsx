import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';

import PictureField from '@/common/form/PictureField';
import TextField from '@/common/form/TextField';
import type { GroupForm } from '@/features/messages/groupForm';

interface GroupFieldsProps {
  control: Control<GroupForm>;
}

const GroupFields = ({ control }: GroupFieldsProps): ReactElement => (
  <>
    <TextField control={control} name="name" label="Group name" placeholder="Interview practice" />
    <PictureField
      control={control}
      name="pictureUrl"
      label="Picture"
      monogram={useWatch({ control, name: 'name' })}
    />
  </>
);

export default GroupFields;
