import { fold } from '@student-career/contract/platform/fold';
import groups from 'unicode-emoji-json/data-by-group.json';

/** Newer ones show as empty boxes on many phones. */
const NEWEST_VERSION = 14;
const MAX_FOUND = 96;

export interface Emoji {
  emoji: string;
  name: string;
}

export const EMOJI_GROUPS = groups.map(({ name }) => name);

const emojiIn = (group?: string): Emoji[] =>
  groups
    .flatMap(({ name, emojis }) => (!group || name === group ? emojis : []))
    .filter(({ emoji_version: version }) => Number(version) <= NEWEST_VERSION);

/** Those of `group` or, with a query, those whose names match. One typed as itself is offered as it is. */
export const findEmoji = (query: string, group: string): Emoji[] => {
  const typed = query.trim();
  if (!typed) return emojiIn(group);
  if (/\ufe0f|[\u2300-\u2bff\u{1f000}-\u{1faff}]/u.test(typed)) return [{ emoji: typed, name: typed }];
  const words = fold(typed).split(/\s+/);
  return emojiIn()
    .filter(({ name }) => words.every((word) => ` ${fold(name)}`.includes(` ${word}`)))
    .slice(0, MAX_FOUND);
};
