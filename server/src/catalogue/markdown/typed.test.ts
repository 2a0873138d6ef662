import { parseMarkdown } from '@student-career/contract/platform/markdown';
import fc from 'fast-check';
import { marked } from 'marked';
import type { MarkedToken, Token } from 'marked';
import { describe, expect, test } from 'vitest';

import { importedMarkdown } from './imported';
import { editableMarkdown, safeMarkdown } from './typed';

const shown = (tokens: Token[]): string =>
  (tokens as MarkedToken[])
    .map((token) => {
      if (token.type === 'br') return '\n';
      if ('tokens' in token && token.tokens) return shown(token.tokens);
      return 'text' in token ? token.text : token.raw;
    })
    .join('');

const WORDS =
  `pandas.Series sessionStorage useEffect OverviewLearn <script> </script> <b> List<String> <10 >3 R&D C++
  C# __init__ snake_case ~5 5*3*2 a[i](x) ![x] [1]: \`npm\` Note:This end.The Responsibilities Weâ€™re Łódź 東京 👩‍🔬
  https://example.org/a_b_c (50%) C:\\Users the and we`.split(/\s+/);

describe('typed text', () => {
  test('prose comes back as typed, in the editor and on the page', () => {
    const word = fc.constantFrom(...WORDS);
    const gap = fc.constantFrom(' ', ' ', ' ', ', ', '. ', '\n', '\n\n');
    const prose = fc
      .tuple(fc.array(fc.tuple(word, gap), { maxLength: 60, size: 'max' }), word)
      .map(([start, last]) => `Use ${start.flat().join('')}${last}`);
    fc.assert(
      fc.property(prose, (typed) => {
        const stored = safeMarkdown(typed);
        expect(editableMarkdown(stored)).toBe(typed);
        expect(shown(parseMarkdown(stored))).toBe(typed);
        expect(safeMarkdown(stored)).toBe(stored);
      }),
      { numRuns: 300 },
    );
  });

  test('headings, lists, bold and links are stored as typed', () => {
    const typed = '# Role\n\nWork **hard**.\n\n* One\n    * [Two](https://example.org)\n\n3) Three';
    expect(safeMarkdown(typed)).toBe(typed);
  });

  test('a text that is all HTML is converted, without repairs', () => {
    expect(safeMarkdown('<p>Use pandas.Series well</p><script>x()</script>')).toBe('Use pandas.Series well');
  });
});

describe.each([safeMarkdown, importedMarkdown])('$name', (store) => {
  test('leaves no HTML, image or unsafe link for any Markdown reader', () => {
    const piece = fc.constantFrom(
      ...'<p> </p> <b> </b> <i> <li> <ul> <h2> </a> <br> <img <x> < > &lt; &gt; &amp; ! [ ] ( ) : * ** _ ` \\ # - a b'.split(
        ' ',
      ),
      ...[' ', '\n', '<a href="https://e.org/(x)">', '<a href="javascript:x">', '<javascript:x>'],
      ...['](javascript:x)', '](https://e.org)', 'https://e.org'],
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 20, size: 'max' }), (pieces) => {
        void marked.walkTokens(marked.lexer(store(pieces.join(''))), (token) => {
          expect(['html', 'image', 'def']).not.toContain(token.type);
          if (token.type === 'link') expect(token.href).toMatch(/^(https?|mailto):/);
        });
      }),
      { numRuns: 1000 },
    );
  });

  test('bounds stacked accents, nesting and the width of tables', () => {
    expect(store(`x${'\u0301'.repeat(49_980)}`)).toHaveLength(31);
    expect(() => parseMarkdown(store(`${'- > '.repeat(5000)}a`))).not.toThrow();
    expect(() => parseMarkdown(store(`${'- '.repeat(5000)}a`))).not.toThrow();
    const wide = `${'a|'.repeat(500)}\n${'-|'.repeat(500)}\n${'b\n'.repeat(500)}`;
    expect(parseMarkdown(store(wide)).map(({ type }) => type)).not.toContain('table');
  });
});
