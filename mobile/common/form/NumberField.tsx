import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import FieldFrame from '@/common/form/FieldFrame';
import InputBox from '@/common/form/InputBox';
import type { FieldProps } from '@/common/form/useSchemaForm';

/** Keypads in much of the world offer only a decimal comma. "1,200" could mean either, so it is no number. */
const parse = (text: string): number | null =>
  text.trim() ? Number(text.replace(/,(\d{0,2})$/, '.$1')) : null;

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  decimal?: boolean;
}

/** Holds a number, or null when it is empty. */
const NumberField = <Values extends FieldValues>(props: NumberFieldProps<Values>): ReactElement => {
  const { control, name, label, hint, decimal } = props;
  const { field, fieldState } = useController({ control, name });
  const value = (field.value as number | null | undefined) ?? null;
  // "3." and "3" are the same number, so the typed text is shown for as long as it means the value.
  const [typed, setTyped] = useState('');

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <InputBox
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        inputMode={decimal ? 'decimal' : 'numeric'}
        value={Object.is(parse(typed), value) ? typed : String(value ?? '')}
        onBlur={field.onBlur}
        onChangeText={(text) => {
          setTyped(text);
          field.onChange(parse(text));
        }}
      />
    </FieldFrame>
  );
};

export default NumberField;
