import { Lexer } from 'marked';
import type { Token } from 'marked';
import { Platform } from 'react-native';

export const parse = (source: string): Token[] => Lexer.lex(source, { gfm: true, breaks: true });

const SAMPLE =
  '## Role\n\nSome **bold** text,\nand *more*.\n\n- One [link](https://example.org)\n- Two\n\nThe end';

// A browser compiles each pattern on its first two uses, and again for text beyond Latin-1. That would take
// longer than drawing the first listing, so it is done beforehand.
if (Platform.OS === 'web') {
  for (const ending of ['.', '.', '…', '…']) globalThis.requestIdleCallback?.(() => parse(SAMPLE + ending));
}
