import { fold } from '@student-career/contract/platform/fold';

import type { Option } from '@/common/controls/options';

/** So that "U.K.", "Saint Lucia" and "the Gambia" match "UK", "St. Lucia" and "Gambia". */
const plain = (text: string): string =>
  fold(text)
    .replace(/[.'’]/g, '')
    .replace(/&/g, ' and ')
    .replace(/\bsaint\b/g, 'st')
    .replace(/[\s,-]+/g, ' ')
    .trim()
    .replace(/^the /, '');

/** Higher is better, and 0 is no match. */
const closeness = ({ value, label, aliases = [] }: Option, wanted: string): number => {
  const names = [label, ...aliases].map(plain);
  if (names.includes(wanted)) return 5;
  if (fold(value) === wanted) return 4;
  if (plain(label).startsWith(wanted)) return 3;
  if (names.some((name) => ` ${name}`.includes(` ${wanted}`))) return 2;
  return Number(plain(label).includes(wanted));
};

/** The options that match, closest first. With nothing typed it is all of them, led by those in `first`. */
export const searchOptions = (options: readonly Option[], query: string, first: string[]): Option[] => {
  const wanted = plain(query);
  return options
    .map((option) => ({
      option,
      rank: wanted ? closeness(option, wanted) : 1 + Number(first.includes(option.value)),
    }))
    .filter(({ rank }) => rank > 0)
    .sort((a, b) => b.rank - a.rank)
    .map(({ option }) => option);
};
