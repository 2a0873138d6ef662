import { createContext, use } from 'react';
import type { ReactElement } from 'react';
import { Platform, Text } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, REM, TYPE_SCALE } from '@/constants/typography';
import type { FontWeight, TextVariant } from '@/constants/typography';
import { useLargeText } from '@/utils/largeText';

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

/** react-native-web ignores `maxFontSizeMultiplier`. */
const cappedInBrowser = (variant: TextVariant, multiplier: number): TextStyle => {
  const capped = (px: number): never => `min(${px / REM}rem, ${px * multiplier}px)` as never;
  return { fontSize: capped(TYPE_SCALE[variant].size), lineHeight: capped(TYPE_SCALE[variant].line) };
};

const InsideText = createContext(false);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  weight?: FontWeight;
}

/** All text. Set size, colour and weight by prop, not by class. Nested, it inherits what is not set. */
const AppText = ({
  variant,
  color,
  weight,
  className,
  style,
  numberOfLines,
  ...rest
}: AppTextProps): ReactElement => {
  const largeText = useLargeText();
  const nested = use(InsideText);
  const size = variant ?? (nested ? undefined : 'body');
  const family = weight ?? (size && TYPE_SCALE[size].weight);
  const shade = color ?? (nested ? undefined : 'ink');
  const classes = [size && SIZES[size], family && WEIGHTS[family], shade && COLORS[shade], className];
  // Large text gets twice the lines, so that it says as much.
  const lines = largeText && numberOfLines && !rest.maxFontSizeMultiplier ? numberOfLines * 2 : numberOfLines;
  const cap = Platform.OS === 'web' && rest.maxFontSizeMultiplier;

  return (
    <InsideText value>
      <Text
        className={classes.filter(Boolean).join(' ')}
        style={cap && size ? [cappedInBrowser(size, cap), style] : style}
        maxFontSizeMultiplier={nested ? undefined : MAX_FONT_SCALE}
        numberOfLines={lines}
        {...rest}
      />
    </InsideText>
  );
};

export default AppText;
