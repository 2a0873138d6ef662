/** One case-insensitive pattern that matches any of the given ones, so that each can have a line of its own. */
export const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'i');

/** Words that make something a wish and not a requirement. */
export const WISHED_FOR = anyOf(
  /\b(?:preferred|desirable|desired|advantage(?:ous)?|beneficial|helpful|an asset|a (?:\w+ )?plus)\b/,
  /\b(?:(?:nice|good|great).to.haves?|a bonus|bonus (?:points|if|skills|qualifications)|not required)\b/,
  /wünschenswert|von vorteil|\bun (?:plus|atout)\b|apprécié/,
);

/** The name of a degree or diploma of any level. */
export const QUALIFICATION = anyOf(
  /\b(?:degree|diploma|bachelor|master|doctora|ph\.?d|high school|grade 12)/,
  /\b(?:[bm]\.?sc?|[bm]\.?a|mba)\b/,
);
