const light = {
  ink: '#181F29',
  muted: '#626D7B',
  /** Too pale for text. */
  faint: '#B0B9C2',
  canvas: '#F3F4F6',
  surface: '#FFFFFF',
  fill: '#F3F4F6',
  press: '#F2F3F5',
  line: '#ECEEF1',
  accent: '#3182F6',
  button: '#1B64DA',
  white: '#FFFFFF',
  info: '#1A61D4',
  'info-ground': '#DEEBFE',
  good: '#0B7245',
  'good-ground': '#E2F6EC',
  warn: '#935700',
  'warn-ground': '#FFF5E1',
  danger: '#C9222F',
  'danger-ground': '#FFEEEE',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;
export type Scheme = 'light' | 'dark';
export type Tone = 'neutral' | 'info' | 'good' | 'warn' | 'danger';

const dark: Palette = {
  ink: '#FFFFFF',
  muted: '#A1A0A6',
  faint: '#62626E',
  canvas: '#101012',
  surface: '#18171D',
  fill: '#2C2C36',
  press: '#202028',
  line: '#2C2C36',
  accent: '#3485FA',
  button: '#1B64DA',
  white: '#FFFFFF',
  info: '#449BFF',
  'info-ground': '#1B283F',
  good: '#4FD69C',
  'good-ground': '#17332A',
  warn: '#FFC259',
  'warn-ground': '#3C3322',
  danger: '#FF7B85',
  'danger-ground': '#3C2020',
};

/** Every name is also a nativewind colour: `bg-surface`, `border-line`, `bg-info-ground`. */
export const PALETTES: Record<Scheme, Palette> = { light, dark };

export const cssVariables = (scheme: Scheme): Record<string, string> =>
  Object.fromEntries(Object.entries(PALETTES[scheme]).map(([name, value]) => [`--${name}`, value]));
