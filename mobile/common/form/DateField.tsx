import { useState } from 'react';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';

import Button from '@/common/controls/Button';
import DayPicker from '@/common/controls/calendar/DayPicker';
import FieldFrame from '@/common/form/FieldFrame';
import PickerBox from '@/common/form/PickerBox';
import type { FieldProps } from '@/common/form/useSchemaForm';
import Sheet from '@/common/overlays/Sheet';
import { longDate } from '@/utils/wording/dates';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  minDate?: string;
}

/** Holds YYYY-MM-DD, or null. */
const DateField = <Values extends FieldValues>(props: DateFieldProps<Values>): ReactElement => {
  const { control, name, label, hint, minDate } = props;
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const day = field.value as string | null | undefined;

  const pick = (next: string | null): void => {
    field.onChange(next);
    setOpen(false);
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <PickerBox
        label={label}
        text={day ? longDate(day) : undefined}
        placeholder="No date"
        icon="calendar-outline"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <DayPicker value={day} minDate={minDate} onChange={pick} />
        {day ? <Button variant="secondary" label="Remove date" onPress={() => pick(null)} /> : null}
      </Sheet>
    </FieldFrame>
  );
};

export default DateField;
