import type { Row } from '@/features/thread/list/rows';

// The list is upside down: offsets count from the end of the thread, and grow towards older messages.

/** This close to the end, the view follows new messages. */
export const AT_END_WITHIN = 60;

/** How much of a row must show before it counts as read. */
const GLIMPSE = 16;

/** The unread divider and a day's heading are part of the row below them. Each is about this high. */
const HEADING_HEIGHT = 36;

/** How far below its top edge a row's message starts. */
export const headingsOf = ({ unread, startsDay }: Row): number =>
  HEADING_HEIGHT * (Number(unread > 0) + Number(startsDay));

export type Heights = ReadonlyMap<string, number>;

/** The offset of a row's top edge, or NaN while a row on the way to it has not been measured. */
export const topOf = (rows: Row[], heights: Heights, index: number): number =>
  rows.slice(0, index + 1).reduce((sum, { rowKey }) => sum + (heights.get(rowKey) ?? NaN), 0);

/** The `seq` of the newest stored message that shows at this offset, once that can be told. */
export const newestInView = (rows: Row[], heights: Heights, offset: number): number | undefined => {
  let top = 0;
  return rows.find((row) => {
    top += heights.get(row.rowKey) ?? NaN;
    return !row.pending && (offset === 0 || top - headingsOf(row) > offset + GLIMPSE);
  })?.message.seq;
};
