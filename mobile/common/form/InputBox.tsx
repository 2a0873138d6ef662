import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import BareInput from '@/common/controls/BareInput';
import type { BareInputProps } from '@/common/controls/BareInput';

const LINE = { minHeight: 48, paddingHorizontal: 14 };
const PARAGRAPH = {
  ...LINE,
  minHeight: 132,
  paddingTop: 12,
  paddingBottom: 12,
  textAlignVertical: 'top',
} as const;

interface InputBoxProps extends BareInputProps {
  label: string;
  invalid?: boolean;
}

/** An input in its grey box, outlined while it has focus or an error. */
const InputBox = ({ label, invalid, onBlur, style, ...input }: InputBoxProps): ReactElement => {
  const [focused, setFocused] = useState(false);
  const outline = focused ? 'border-accent' : 'border-fill';

  return (
    <View className={`rounded-xl border bg-fill ${invalid ? 'border-danger' : outline}`}>
      <BareInput
        aria-label={label}
        aria-invalid={invalid}
        style={[input.multiline ? PARAGRAPH : LINE, style]}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
    </View>
  );
};

export default InputBox;
