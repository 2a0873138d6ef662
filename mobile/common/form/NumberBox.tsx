import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';

import InputBox from '@/common/form/InputBox';

/** Groups of digits, then up to two decimals: "50,000", "50.000,50", "1,00,000". */
const GROUPED = /^([1-9]\d{0,2}(?:[\s'.,]\d{2,3})*[\s'.,]\d{3})([.,]\d{0,2})?$/;

/** Keypads in much of the world offer only a decimal comma, so either mark can be either thing. */
const parse = (typed: string, hasThousands: boolean): number | null => {
  const text = typed.trim();
  const [, groups, decimals = ''] = (hasThousands && GROUPED.exec(text)) || [];
  return text ? Number((groups ? groups.replace(/\D/g, '') + decimals : text).replace(',', '.')) : null;
};

export interface NumberFormat {
  /** A small number, in which "3.875" is less than four. */
  decimal?: boolean;
  /** It can have decimals too, but "50.000" is fifty thousand. */
  money?: boolean;
}

interface NumberBoxProps extends NumberFormat, Omit<ComponentProps<typeof InputBox>, 'value' | 'onChange'> {
  value: number | null;
  onChange: (value: number | null) => void;
}

const NumberBox = ({ value, onChange, decimal, money, ...input }: NumberBoxProps): ReactElement => {
  // "3." and "3" are the same number, so the typed text is shown for as long as it means the value.
  const [typed, setTyped] = useState('');
  return (
    <InputBox
      {...input}
      inputMode={decimal || money ? 'decimal' : 'numeric'}
      value={Object.is(parse(typed, !decimal), value) ? typed : String(value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parse(text, !decimal));
      }}
    />
  );
};

export default NumberBox;
