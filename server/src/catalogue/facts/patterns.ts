/** One case-insensitive pattern that matches any of the given ones, so that each can have a line of its own. */
export const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'i');

/** `matchAll` without its cost of copying the pattern, which would be paid for every sentence. */
export const matchesIn = (text: string, pattern: RegExp): RegExpExecArray[] => {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
};

/** Lower case with plain apostrophes. Keeps the length, so that a position in the result is one in the original. */
export const lowered = (text: string): string => text.replaceAll('İ', 'I').toLowerCase().replaceAll('’', "'");

/** The text just before and after a match. Rules look no further, which keeps them linear on any input. */
export const around = (
  text: string,
  match: RegExpExecArray,
  reach: number,
): { before: string; after: string } => {
  const end = match.index + match[0].length;
  return {
    before: text.slice(Math.max(0, match.index - reach), match.index),
    after: text.slice(end, end + reach),
  };
};

/** Words that make something a wish and not a requirement. */
export const WISHED_FOR = anyOf(
  /\b(?:preferred|desirable|desired|advantage(?:ous)?|beneficial|helpful|an? (?:\w+ ){0,2}(?:asset|plus))\b/,
  /\b(?:(?:nice|good|great).to.haves?|a bonus|bonus (?:points|if|skills|qualifications)|not required|or (?:a )?willing(?:ness)? to learn)\b/,
  /wünschenswert|von vorteil|\bun (?:plus|atout)\b|apprécié|deseable|se valora/,
);

/** The name of a degree or diploma of any level. */
export const QUALIFICATION = anyOf(
  /\b(?:degree|diploma|bachelor|baccalaureate|post.secondary|master|doctora|ph\.?d|high school|grade 12)/,
  /\b(?:[bm]\.?sc?|[bm]\.?a|mba)\b/,
);

/** A pattern for words that begin with any of the stems. A stem that ends in `$` is a whole word. */
export const stems = (list: string): RegExp =>
  new RegExp(`\\b(?:${list.trim().replaceAll('$', '\\b').replace(/,\s+/g, '|')})`, 'gi');
