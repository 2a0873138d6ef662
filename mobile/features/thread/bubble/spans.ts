import { findLinks } from '@student-career/contract/chat/links';

export interface Span {
  text: string;
  url?: string;
  isMention?: boolean;
}

export interface Named {
  id: string;
  name: string;
}

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** By most of its words, since a Hebrew sentence may well begin with "Zoom". A tie goes to the first word. */
export const directionOf = (text: string): 'ltr' | 'rtl' => {
  if (!RIGHT_TO_LEFT_LETTER.test(text)) return 'ltr';
  const votes = text
    .split(/\s+/)
    .filter((word) => /\p{L}/u.test(word))
    .map((word) => (RIGHT_TO_LEFT_LETTER.test(word) ? 1 : -1));
  const lead = votes.reduce((sum, vote) => sum + vote, 0) || (votes[0] ?? 0);
  return lead > 0 ? 'rtl' : 'ltr';
};

/** The longest name wins, so "@Mei Lin" does not name a member who is called "Mei". */
const withMentions = (text: string, people: Named[]): Span[] => {
  if (people.length === 0) return [{ text }];
  const longestFirst = [...people].sort((a, b) => b.name.length - a.name.length);
  const spans: Span[] = [];
  let done = 0;
  for (let at = text.indexOf('@'); at >= 0; at = text.indexOf('@', Math.max(at + 1, done))) {
    const rest = text.slice(at + 1);
    const person = longestFirst.find(
      ({ name }) => rest.startsWith(name) && !/^[\p{L}\p{N}]/u.test(rest.slice(name.length)),
    );
    if (!person) continue;
    spans.push({ text: text.slice(done, at) }, { text: `@${person.name}`, isMention: true });
    done = at + 1 + person.name.length;
  }
  return [...spans, { text: text.slice(done) }];
};

/** Cuts a text into plain stretches, links and @mentions of `people`. Joined, they are the text again. */
export const spansOf = (text: string, people: Named[] = []): Span[] => {
  const spans: Span[] = [];
  let done = 0;
  for (const { start, end, url } of findLinks(text)) {
    spans.push(...withMentions(text.slice(done, start), people), { text: text.slice(start, end), url });
    done = end;
  }
  return [...spans, ...withMentions(text.slice(done), people)].filter((span) => span.text);
};

/** Whom a text names. Of people who share a name, only those last `picked` for it count. */
export const mentionsIn = (text: string, people: Named[], picked: string[] = []): string[] => {
  const names = spansOf(text, people).flatMap((span) => (span.isMention ? span.text.slice(1) : []));
  return [...new Set(names)].flatMap((name) => {
    const bearers = people.filter((person) => person.name === name).map(({ id }) => id);
    const times = names.filter((other) => other === name).length;
    return bearers.length === 1 ? bearers : picked.filter((id) => bearers.includes(id)).slice(-times);
  });
};
