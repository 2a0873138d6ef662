import { expect, test } from 'vitest';

import { findLinks } from './links';

test.each([
  ['请看https://example.org/a，谢谢', ['https://example.org/a']],
  ['请看example.org谢谢', ['https://example.org']],
  ['https://zh.example.org/wiki/大学', ['https://zh.example.org/wiki/大学']],
  ['Edit main.py, README.md and run.sh', []],
  [
    'See www.uni.pl, https://docs.rs or docs.rs/serde.',
    ['https://www.uni.pl', 'https://docs.rs', 'https://docs.rs/serde'],
  ],
  ['mei@example.org (ftp://example.org)', ['mailto:mei@example.org']],
])('the links in %s', (text, urls) => {
  expect(findLinks(text).map(({ url }) => url)).toEqual(urls);
});
