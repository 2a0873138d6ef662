import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import FieldFrame from '@/common/form/FieldFrame';
import NumberBox from '@/common/form/NumberBox';
import type { NumberFormat } from '@/common/form/NumberBox';
import type { FieldProps } from '@/common/form/useSchemaForm';

/** Holds a number, or null when it is empty. */
const NumberField = <Values extends FieldValues>(props: FieldProps<Values> & NumberFormat): ReactElement => {
  const { control, name, label, hint, ...format } = props;
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <NumberBox
        {...format}
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        value={field.value ?? null}
        onBlur={field.onBlur}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

export default NumberField;
