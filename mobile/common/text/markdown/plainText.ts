import { parseMarkdown } from '@student-career/contract/platform/markdown';
import type { MarkedToken, Token } from 'marked';

const joined = (tokens: Token[]): string => (tokens as MarkedToken[]).map(textOf).join('');

const textOf = (token: MarkedToken): string => {
  if (token.type === 'list') return `\n${token.items.map((item) => `• ${joined(item.tokens)}\n`).join('')}`;
  if (token.type === 'space' || token.type === 'br') return '\n';
  const inner = 'tokens' in token && token.tokens ? joined(token.tokens) : 'text' in token ? token.text : '';
  return token.type === 'heading' ? `${inner}\n` : inner;
};

/** Markdown without its marks, for a place too narrow for formatting. */
export const plainText = (source: string): string =>
  joined(parseMarkdown(source)).replace(/\n+/g, '\n').trim();
