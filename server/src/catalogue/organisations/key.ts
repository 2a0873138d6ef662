import { fold } from '@student-career/contract/platform/fold';

/** Equal for spellings of one name that differ only in case, accents, punctuation or a leading "The". */
export const organisationKey = (name: string): string => {
  const words = fold(name)
    .replaceAll('&', ' and ')
    .replace(/^\s*the\s+/, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  return words.trim() || name.trim();
};
