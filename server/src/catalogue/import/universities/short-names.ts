import { usualSpelling } from '../../places/spellings';
import { nameKey, unique } from '../text';
import { partsOf } from './names';

const SMALL_WORD = /^(the|of|at|in|and|for|de|di|del|der|zu|fur|und)$/;
/** Words that many universities' names share. */
const COMMON_WORD =
  /^(universi\w+|college|institut\w*|school|academy|hochschule|national|state|technology|technical|sciences?|arts?)$/;
const LEADS_WITH_INITIALS = /^\p{Lu}{2,6},? (?![-–(])\p{L}.*\p{Ll}/u;
const MAX_INITIALS = 6;

const wordsOf = (name: string): string[] =>
  nameKey(name.replace(/\([^()]*\)/g, ''))
    .split(' ')
    .filter((word) => word && !SMALL_WORD.test(word))
    .map(usualSpelling);

/** The keys of a name that is written as initials and a place: "IIT Bombay", "ETHZ - ETH Zurich". */
export const shortKeys = (name: string): string[] =>
  unique(
    [name, ...partsOf(name)]
      .filter((part) => LEADS_WITH_INITIALS.test(part))
      .map((part) =>
        wordsOf(part)
          .join(' ')
          .replace(/(?<= \S+) university$/, ''),
      ),
  );

/** The short keys that a full name could have: "University of California, Berkeley" gives "uc berkeley". */
export const shortenedKeys = (name: string): string[] => {
  const words = wordsOf(name);
  return words.flatMap((_, at) => {
    const [lead, place] = [words.slice(0, at), words.slice(at)];
    const canBeShortened = at >= 2 && at <= MAX_INITIALS && !place.some((word) => COMMON_WORD.test(word));
    return canBeShortened ? [lead.map((word) => word[0]).join(''), ...place].join(' ') : [];
  });
};

export const wordsKey = (name: string): string => wordsOf(name).join(' ');

/** The keys of a name without its last words: "Carnegie Mellon University" gives "carnegie mellon". */
export const openingKeys = (name: string): string[] =>
  wordsOf(name).flatMap((_, at, words) => (at >= 2 ? words.slice(0, at).join(' ') : []));

const SUBJECT =
  /\b(tech|tecn|scien|cienc|appl|art|educa|pedagog|teach|normal|medic|health|nurs|pharm|vet|agr|engin|econom|financ|business|manag|commerc|law|music|design|sport|foreign|lang|theolog|mining|marit|poli|poly|open|online|wom|inter|state|city|communit|college|school|hospital|campus|system)/;

/** "Flinders University" is that of South Australia, but "Hefei University" is not that of Technology. */
export const addsNoSubject = (short: string, full: string): boolean =>
  !SUBJECT.test(wordsOf(full).slice(wordsOf(short).length).join(' '));

/** "ucla" for the university at ucla.edu. A school on its university's domain does not share its first letter. */
export const domainKeys = (name: string, domain: string): string[] =>
  wordsKey(name)[0] === domain[0] ? domain.split('.', 1) : [];

/** Whether the words of one name are all in the other, as in "Alamo Colleges" and "Alamo Colleges District". */
export const namesOverlap = (first: string, second: string): boolean => {
  const [fewer = [], more = []] = [first, second].map(wordsOf).sort((a, b) => a.length - b.length);
  return fewer.length > 0 && fewer.every((word) => more.includes(word));
};

const HOME_PAGE = /^\/(\w\w(-\w\w)?\/?|english\/?)?((index|home|default)(\.\w+)?\/?)?(\.html?)?$/i;

/** The host of a home page. A deeper page may be on a site that many share. */
export const domainOf = (website: string | null | undefined): string | undefined => {
  const url = URL.parse(website ?? '');
  return url && !url.search && HOME_PAGE.test(url.pathname)
    ? url.hostname.replace(/^(www\d?|en|web)\./, '')
    : undefined;
};
