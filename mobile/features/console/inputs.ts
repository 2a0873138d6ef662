export const PROSE_INPUT = {
  multiline: true,
  style: { minHeight: 220 },
  hint: 'Start a line with ## for a heading, or with - for a list.',
} as const;

export const ADDRESS_INPUT = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'www.example.org',
} as const;

export const CURRENCY_INPUT = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  placeholder: 'Code',
} as const;
