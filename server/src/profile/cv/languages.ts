import { PhraseIndex } from '../../catalogue/facts/phrases';

const CODES =
  `af am ar bg bn ca cs cy da de el en es et fa fi fil fr gu ha he hi hr hu id ig it ja kn ko lt lv ml mr ms ne nl no pa pl
  pt ro ru si sk sl so sq sr sv sw ta te th tr uk ur vi yo yue zh zu`.split(/\s+/);

const nameIn = (locale: string): ((code: string) => string) => {
  const names = new Intl.DisplayNames(locale, { type: 'language' });
  return (code) => String(names.of(code));
};
const inEnglish = nameIn('en');

const INDEX = new PhraseIndex<string>([
  ...['en', 'de', 'fr', 'es']
    .map(nameIn)
    .flatMap((name) => CODES.map((code) => [name(code), inEnglish(code)] as const)),
  ['Mandarin', 'Chinese'],
  ['Tagalog', 'Filipino'],
  ['Bengali', inEnglish('bn')],
]);

/** The spoken languages that a text names, by their English names. */
export const languagesIn = (text: string): string[] => INDEX.find(text).map(({ value }) => value);
