import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import type { BareInputProps } from '@/common/controls/BareInput';
import FieldFrame from '@/common/form/FieldFrame';
import InputBox from '@/common/form/InputBox';
import type { FieldProps } from '@/common/form/useSchemaForm';
import { numeral } from '@/utils/wording/words';

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, BareInputProps {
  /** Shows a counter. The schema refuses longer text, so a long paste is never cut short in silence. */
  limit?: number;
}

/** One line, or a paragraph with `multiline`. */
const TextField = <Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement => {
  const { control, name, label, hint, limit, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const text = (field.value as string | null | undefined) ?? '';
  const counter = limit ? `${numeral(text.length)} / ${numeral(limit)}` : undefined;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} aside={counter}>
      <InputBox
        ref={field.ref}
        label={label}
        invalid={fieldState.invalid}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...input}
      />
    </FieldFrame>
  );
};

export default TextField;
