export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

/** A browser's default text size. */
export const REM = 16;

/** The largest text setting that the layouts are made for. */
export const MAX_FONT_SCALE = 2;

export const TYPE_SCALE = {
  /** A figure on a card. */
  display: { size: 26, line: 32, weight: 'bold' },
  /** A tab's title, or a listing's. */
  title: { size: 22, line: 28, weight: 'bold' },
  /** An inner screen's title. */
  header: { size: 20, line: 26, weight: 'semibold' },
  /** A card's or a section's title. */
  heading: { size: 18, line: 24, weight: 'bold' },
  /** Top tabs and buttons. */
  control: { size: 16, line: 22, weight: 'semibold' },
  /** A row's title. */
  label: { size: 15, line: 21, weight: 'medium' },
  body: { size: 15, line: 23, weight: 'regular' },
  /** Chips and field labels. */
  small: { size: 14, line: 20, weight: 'medium' },
  /** A row's details. */
  detail: { size: 13, line: 19, weight: 'regular' },
  /** Tags and times. */
  caption: { size: 12, line: 16, weight: 'medium' },
  micro: { size: 11, line: 14, weight: 'medium' },
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type TextVariant = keyof typeof TYPE_SCALE;
