import type { PostMedia } from '@student-career/contract/community/posts';

const TALLEST = 4 / 5;
const WIDEST = 2;

/** The media's own shape, within bounds that keep one post from filling the screen. */
export const aspectOf = ({ width, height }: PostMedia): number =>
  Math.min(Math.max((width || 1) / (height || 1), TALLEST), WIDEST);
