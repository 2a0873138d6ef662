import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import Chip from '@/common/controls/Chip';
import { toggled } from '@/common/controls/options';
import type { Option } from '@/common/controls/options';
import FieldFrame from '@/common/form/FieldFrame';
import type { FieldProps } from '@/common/form/useSchemaForm';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
  /** The value is then a list. */
  multiple?: boolean;
  /** Pressing the chosen chip again sets null. */
  clearable?: boolean;
}

const ChoiceField = <Values extends FieldValues>(props: ChoiceFieldProps<Values>): ReactElement => {
  const { control, name, label, hint, options, multiple, clearable } = props;
  const { field, fieldState } = useController({ control, name });
  const chosen = [(field.value as string | string[] | null | undefined) ?? []].flat();

  const press = (value: string): void => {
    if (multiple) field.onChange(toggled(chosen, value));
    else field.onChange(clearable && chosen.includes(value) ? null : value);
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        className="flex-row flex-wrap gap-x-2"
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            role={multiple ? undefined : 'radio'}
            selected={chosen.includes(option.value)}
            onPress={() => press(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

export default ChoiceField;
