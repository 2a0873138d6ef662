import { object } from 'yup';
import type { ISchema, ObjectSchema } from 'yup';

import { integer, listOf, text } from './fields';

export const MAX_PAGE_SIZE = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit: number;
}

export const pageQuery = object({
  cursor: text.max(500).optional(),
  limit: integer.min(1).max(MAX_PAGE_SIZE).default(20),
});

export const pageOf = <Item>(item: ISchema<Item>): ObjectSchema<Page<Item>> =>
  object({ items: listOf(item), nextCursor: text.nullable() }) as ObjectSchema<Page<Item>>;
