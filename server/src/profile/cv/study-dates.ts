export interface StudyDates {
  /** Null where only the start is given. */
  endYear: number | null;
}

const YEAR = /(?<![\d$€£]|\b[A-Z]{2,4}-)(?:19[5-9]|20[0-4])\d(?!\d)/g;
const OPEN_END =
  /^(?:[./]\d\d?)?\s*(?:[–—-]\s*(?:$|[)\t|])|(?:[–—-]|to|till|until|bis|à)?\s*\(?(?:present|current|now|date|today|ongoing|in progress|pursuing|heute|aujourd|présent|actual))/i;
const START_BEFORE =
  /\b(?:since|from|start\w*|began|enrolled|entered|admitted|entry|seit|ab|depuis|desde)\b\D{0,14}(?:\d\d?[./])?$/i;
/** "2021–24", "2023/24". */
const SHORT_END = /^\s?[–—/-]\s?(\d\d)(?![\d./])/;
const MAX_YEARS_OF_STUDY = 8;

/** The last year in a line is when the study ends, unless the line says that it is when it began. */
export const datesIn = (line: string): StudyDates | undefined => {
  const last = [...line.matchAll(YEAR)].at(-1);
  if (!last) return undefined;
  const year = Number(last[0]);
  const [before, after] = [line.slice(0, last.index), line.slice(last.index + 4)];
  const shortEnd = Number(last[0].slice(0, 2) + (SHORT_END.exec(after)?.[1] ?? ''));
  const hasShortEnd = shortEnd > year && shortEnd <= year + MAX_YEARS_OF_STUDY;
  if (START_BEFORE.test(before) || OPEN_END.test(after)) return { endYear: null };
  return { endYear: hasShortEnd ? shortEnd : year };
};
