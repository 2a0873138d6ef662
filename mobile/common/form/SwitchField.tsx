import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import SwitchRow from '@/common/controls/SwitchRow';
import type { FieldProps } from '@/common/form/useSchemaForm';

const SwitchField = <Values extends FieldValues>({
  control,
  name,
  ...text
}: FieldProps<Values>): ReactElement => {
  const { field } = useController({ control, name });
  return <SwitchRow {...text} value={!!field.value} onChange={field.onChange} />;
};

export default SwitchField;
