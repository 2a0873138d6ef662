import { useState } from 'react';
import type { ReactElement } from 'react';

import Button from '@/common/controls/Button';
import Chip from '@/common/controls/Chip';
import type { Option } from '@/common/controls/options';
import OptionSearch from '@/common/controls/OptionSearch';
import Sheet from '@/common/overlays/Sheet';

interface OptionChipProps {
  label: string;
  /** What the chip says while nothing is chosen. Left out, the label. */
  placeholder?: string;
  options: readonly Option[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** A chip that opens a list of options, of which one or none is chosen. */
const OptionChip = ({ label, placeholder, options, value, onChange }: OptionChipProps): ReactElement => {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? placeholder;
  const pick = (next: string | undefined): void => {
    setOpen(false);
    onChange(next);
  };

  return (
    <>
      <Chip
        label={chosen ?? label}
        accessibilityLabel={`${label}: ${chosen ?? 'any'}`}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet
        tall
        open={open}
        title={label}
        onClose={() => setOpen(false)}
        footer={<Button variant="secondary" label="Clear" onPress={() => pick(undefined)} />}
      >
        <OptionSearch options={options} chosen={value ? [value] : []} onPick={pick} />
      </Sheet>
    </>
  );
};

export default OptionChip;
