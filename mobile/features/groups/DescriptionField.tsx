import { MAX_GROUP_DESCRIPTION_LENGTH } from '@student-career/contract/chat/groups';
import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';

import TextField from '@/common/form/TextField';

interface DescriptionFieldProps<Values extends { description: string }> {
  control: Control<Values>;
}

const DescriptionField = <Values extends { description: string }>({
  control,
}: DescriptionFieldProps<Values>): ReactElement => (
  <TextField
    multiline
    control={control}
    name={'description' as Path<Values>}
    label="Description"
    placeholder="Who it is for, and what you do together"
    limit={MAX_GROUP_DESCRIPTION_LENGTH}
  />
);

export default DescriptionField;
