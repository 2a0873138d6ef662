import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import FieldFrame from '@/common/form/FieldFrame';
import InputBox from '@/common/form/InputBox';
import type { FieldProps } from '@/common/form/useSchemaForm';

/** Groups of digits, then up to two decimals: "50,000", "50.000,50", "1,00,000". */
const GROUPED = /^([1-9]\d{0,2}(?:[\s'.,]\d{2,3})*[\s'.,]\d{3})([.,]\d{0,2})?$/;

/** Keypads in much of the world offer only a decimal comma, so either mark can be either thing. */
const parse = (typed: string, hasThousands: boolean): number | null => {
  const text = typed.trim();
  const [, groups, decimals = ''] = (hasThousands && GROUPED.exec(text)) || [];
  return text ? Number((groups ? groups.replace(/\D/g, '') + decimals : text).replace(',', '.')) : null;
};

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** A small number, in which "3.875" is less than four. */
  decimal?: boolean;
  /** It can have decimals too, but "50.000" is fifty thousand. */
  money?: boolean;
}

/** Holds a number, or null when it is empty. */
const NumberField = <Values extends FieldValues>(props: NumberFieldProps<Values>): ReactElement => {
  const { control, name, label, hint, decimal, money } = props;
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
        inputMode={decimal || money ? 'decimal' : 'numeric'}
        value={Object.is(parse(typed, !decimal), value) ? typed : String(value ?? '')}
        onBlur={field.onBlur}
        onChangeText={(text) => {
          setTyped(text);
          field.onChange(parse(text, !decimal));
        }}
      />
    </FieldFrame>
  );
};

export default NumberField;
