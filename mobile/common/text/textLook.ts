import { createContext, use } from 'react';
import type { TextProps, TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TYPE_SCALE } from '@/constants/typography';
import type { FontWeight, TextVariant } from '@/constants/typography';
import { useLargeText } from '@/utils/device/largeText';

export type TextColor = Extract<
  ColorName,
  'ink' | 'muted' | 'surface' | 'white' | 'info' | 'good' | 'warn' | 'danger'
>;

// Written out, because Tailwind builds only the class names that it finds in the source.
const SIZES: Record<TextVariant, string> = {
  display: 'text-display',
  title: 'text-title',
  header: 'text-header',
  heading: 'text-heading',
  control: 'text-control',
  label: 'text-label',
  body: 'text-body',
  small: 'text-small',
  detail: 'text-detail',
  caption: 'text-caption',
  micro: 'text-micro',
};
const WEIGHTS: Record<FontWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};
const COLORS: Record<TextColor, string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  surface: 'text-surface',
  white: 'text-white',
  info: 'text-info',
  good: 'text-good',
  warn: 'text-warn',
  danger: 'text-danger',
};

export const InsideText = createContext(false);

/** Only what both a phone and a browser draw. */
export interface AppTextProps extends Pick<
  TextProps,
  | 'children'
  | 'className'
  | 'numberOfLines'
  | 'selectable'
  | 'maxFontSizeMultiplier'
  | 'role'
  | 'aria-hidden'
  | 'aria-label'
  | 'aria-live'
> {
  variant?: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
  style?: Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight' | 'textAlign' | 'writingDirection'>;
  'aria-level'?: number;
  onPress?: () => void;
  /** In a browser, makes the text an anchor that opens in a new tab. */
  href?: string;
}

interface TextLook {
  nested: boolean;
  size: TextVariant | undefined;
  classes: string;
  lines: number | undefined;
}

export const useTextLook = (props: AppTextProps): TextLook => {
  const { variant, color, weight, className, numberOfLines, maxFontSizeMultiplier } = props;
  const nested = use(InsideText);
  const size = variant ?? (nested ? undefined : 'body');
  const family = weight ?? (size && TYPE_SCALE[size].weight);
  const shade = color ?? (nested ? undefined : 'ink');
  const classes = [size && SIZES[size], family && WEIGHTS[family], shade && COLORS[shade], className];
  // Large text gets twice the lines, so that it says as much.
  const lines = useLargeText() && numberOfLines && !maxFontSizeMultiplier ? numberOfLines * 2 : numberOfLines;
  return { nested, size, classes: classes.filter(Boolean).join(' '), lines };
};
