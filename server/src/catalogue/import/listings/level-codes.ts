import type { MappedRow } from '../columns/row';
import { addTo } from '../text';

const MIN_TITLES = 5;
/** A few titles with a level, among many without, may be courses that only prepare for it. */
const MIN_NAMED_SHARE = 0.25;
const AGREEING_SHARE = 0.95;

/** A source's own number for a level or a type of course, or ''. */
export const levelCodeOf = (row: MappedRow): string =>
  [row.text('level'), row.text('employmentType')].find((text) => /^\d{1,3}$/.test(text)) ?? '';

/** What a file's codes mean, learned from the rows whose titles name their level: "Biology (MSc)" has code 2. */
export const levelsByCode = <Level extends string>(
  rows: MappedRow[],
  levelIn: (title: string) => Level | null,
): Map<string, Level> => {
  const titles = new Map<string, string[]>();
  for (const row of rows) if (levelCodeOf(row)) addTo(titles, levelCodeOf(row), row.text('title'));

  const levels = new Map<string, Level>();
  for (const [code, group] of titles) {
    const named = group.flatMap((title) => levelIn(title) ?? []);
    if (named.length < Math.max(MIN_TITLES, group.length * MIN_NAMED_SHARE)) continue;
    for (const level of new Set(named)) {
      if (named.filter((each) => each === level).length >= AGREEING_SHARE * named.length)
        levels.set(code, level);
    }
  }
  return levels;
};
