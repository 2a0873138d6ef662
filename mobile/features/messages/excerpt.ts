import { fold } from '@student-career/contract/platform/fold';

const WORDS_BEFORE = 4;

/** The text from a few words before the first match, so that a long message shows why it was found. */
export const excerpt = (text: string, query: string): string => {
  const [wanted = ''] = fold(query).trim().split(/\s+/);
  const words = text.split(/\s+/);
  const start = words.findIndex((word) => fold(word).includes(wanted)) - WORDS_BEFORE;
  return start > 0 ? `…${words.slice(start).join(' ')}` : words.join(' ');
};
