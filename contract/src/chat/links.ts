import { linkifyit } from 'linkify-it';

export interface Link {
  start: number;
  end: number;
  url: string;
}

const finder = linkifyit({ fuzzyLink: true });

const MAY_HOLD_LINK = /\S\.\S\S|:\/\//;

/** Thai, Chinese, Japanese and Korean put no space around a link. Their letters belong to one only inside its path. */
const UNSPACED_TEXT =
  /([/=#_-]?)[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+|[\u3000-\u303f\uff00-\uff65]/g;

/** Countries' domains that are far more often the ending of a file's name. */
const FILE_NAME = /^[^/@]+\.(py|md|sh|rs|pl|pm|so|cc|ml|tf|ps|mk|sv|gz|mm|la)$/i;

const masked = (text: string): string =>
  text.replace(UNSPACED_TEXT, (run, pathMark?: string) => (pathMark ? run : ' '.repeat(run.length)));

/** The web and email addresses in a text, with or without "https://". */
export const findLinks = (text: string): Link[] =>
  ((MAY_HOLD_LINK.test(text) && finder.match(masked(text))) || [])
    .filter(({ schema, raw }) => schema || /^www\./i.test(raw) || !FILE_NAME.test(raw))
    .map(({ index, lastIndex, url, schema }) => ({
      start: index,
      end: lastIndex,
      url: schema ? url : url.replace('http:', 'https:'),
    }))
    .filter(({ url }) => /^(https?|mailto):/i.test(url));
