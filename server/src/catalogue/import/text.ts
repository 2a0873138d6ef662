import { stripVTControlCharacters } from 'node:util';

import { fold } from '@student-career/contract/platform/fold';
import { decodeHTMLStrict } from 'entities';

import { printable } from '../markdown/characters';

/** Lower-case words without accents or punctuation, for comparing names. Keeps C, C++ and C# apart. */
export const nameKey = (name: string): string =>
  fold(name)
    .replace(/['’.]/g, '')
    .replaceAll('&', ' and ')
    .replace(/[^\p{L}\p{M}\p{N}+#]+/gu, ' ')
    .trim();

const MAY_NEED_TIDYING = /[^ -~]|[&<]| {2}/;

const tidied = (value: string): string =>
  printable(stripVTControlCharacters(decodeHTMLStrict(value)).replace(/\p{Cc}/gu, ' '))
    .normalize()
    .replace(/[０-９．]/g, (char) => char.normalize('NFKC'))
    .replace(/<\/?(?:a|b|i|u|p|br|em|strong|span|div|ul|ol|li|su[bp]|h\d)\b[^<>]{0,500}>/gi, ' ')
    .replace(/[\s\u200b]+/gu, ' ');

/** A cell as one line of plain text. */
export const oneLine = (value: string): string =>
  (MAY_NEED_TIDYING.test(value) ? tidied(value) : value).trim();

export const clipped = (value: string, limit: number): string =>
  value.length > limit ? `${value.slice(0, limit - 1).replace(/\p{Cs}$/u, '')}…` : value;

export const unique = <T>(values: Iterable<T>): T[] => [...new Set(values)];

export const uniqueBy = <T>(values: T[], keyOf: (value: T) => string): T[] => {
  const seen = new Set<string>();
  return values.filter((value) => !seen.has(keyOf(value)) && seen.add(keyOf(value)));
};

/** Remembers the answers of `read`, since a column repeats its values many times. */
export const remembered = <T>(read: (value: string) => T): ((value: string) => T) => {
  const answers = new Map<string, T>();
  return (value) => {
    if (!answers.has(value)) answers.set(value, read(value));
    return answers.get(value) as T;
  };
};

export const addTo = <K, T>(groups: Map<K, T[]>, key: K, value: T): void => {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
};
