import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import Button from '@/common/controls/Button';
import { toggled } from '@/common/controls/options';
import type { Option } from '@/common/controls/options';
import OptionSearch from '@/common/controls/OptionSearch';
import FieldFrame from '@/common/form/FieldFrame';
import PickerBox from '@/common/form/PickerBox';
import type { FieldProps } from '@/common/form/useSchemaForm';
import Sheet from '@/common/overlays/Sheet';

export interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
  /** The value is then a list. */
  multiple?: boolean;
  /** Offers Clear, which sets null. */
  clearable?: boolean;
  placeholder?: string;
}

/** A choice among too many options for chips. */
const SelectField = <Values extends FieldValues>(props: SelectFieldProps<Values>): ReactElement => {
  const { control, name, label, hint, options, multiple, clearable, placeholder = 'Choose' } = props;
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = [(field.value as string | string[] | null | undefined) ?? []].flat();
  const text = chosen
    .map((value) => options.find((option) => option.value === value)?.label ?? value)
    .join(', ');

  const close = (): void => setOpen(false);
  const pickOne = (value: string | null): void => {
    field.onChange(value);
    close();
  };
  const clear = clearable && <Button variant="secondary" label="Clear" onPress={() => pickOne(null)} />;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <PickerBox
        label={label}
        text={text}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      <Sheet
        tall
        open={open}
        title={label}
        onClose={close}
        footer={multiple ? <Button label="Done" onPress={close} /> : clear}
      >
        <OptionSearch
          options={options}
          chosen={chosen}
          multiple={multiple}
          onPick={multiple ? (value) => field.onChange(toggled(chosen, value)) : pickOne}
        />
      </Sheet>
    </FieldFrame>
  );
};

export default SelectField;
