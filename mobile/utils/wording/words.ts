const NUMERALS = new Intl.NumberFormat('en');

/** "1,200", whatever the device's language. */
export const numeral = (count: number): string => NUMERALS.format(count);

/** "1 coin", "1,200 coins". */
export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${numeral(count)} ${count === 1 ? one : many}`;

/** "Berlin · Hybrid", leaving out what is missing. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
