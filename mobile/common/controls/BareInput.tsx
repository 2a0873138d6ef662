import { createContext, use } from 'react';
import type { ReactElement, Ref } from 'react';
import { Platform, TextInput } from 'react-native';
import type { TextInputProps, TextStyle } from 'react-native';

import { SheetInput } from '@/common/controls/sheetInput';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/typography';
import { usePalette } from '@/stores/theme';

export const InsideSheet = createContext(false);

const BASE: TextStyle = {
  // Below 16 px, Safari on a phone zooms the page on focus.
  fontSize: Platform.select({ web: '1rem' as never, default: 16 }),
  fontFamily: Platform.select({
    web: `${FONT_FAMILIES.regular}, sans-serif`,
    default: FONT_FAMILIES.regular,
  }),
  minHeight: 44,
  minWidth: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

export interface BareInputProps extends Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
}

/** A themed input with no frame, which also lifts a Sheet above the keyboard. Size it with `style`. */
const BareInput = ({ style, ...rest }: BareInputProps): ReactElement => {
  const { ink, muted } = usePalette();
  const Input = use(InsideSheet) ? (SheetInput as unknown as typeof TextInput) : TextInput;
  return (
    <Input
      placeholderTextColor={muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[BASE, { color: ink }, style]}
      {...rest}
    />
  );
};

export default BareInput;
