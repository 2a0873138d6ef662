import { Readable } from 'node:stream';

/** Works on several items at once and gives the results in order, never far ahead of whoever takes them. */
export const inOrder = <Item, Result>(
  items: Iterable<Item>,
  concurrency: number,
  work: (item: Item) => Promise<Result>,
): AsyncIterable<Result> => Readable.from(items).map(work, { concurrency });
