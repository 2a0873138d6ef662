const MAX_CHARACTERS = 80;

const characters = new Intl.Segmenter();

/** The start of a text, on one line and in quotation marks. Empty text gives nothing. */
export const quote = (text: string): string | undefined => {
  let start = '';
  for (const { segment, index } of characters.segment(text.trim().replace(/\s+/g, ' '))) {
    if (index + segment.length > MAX_CHARACTERS) return `“${start.trimEnd()}…”`;
    start += segment;
  }
  return start ? `“${start}”` : undefined;
};
