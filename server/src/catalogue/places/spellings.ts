import { nameKey, unique } from '../import/text';

const entries = (list: string): string[][] => list.split(/,\s*/).map((entry) => entry.split('='));

/** Short forms that postings use, which are shown spelled out. */
const SHORT_FORMS = new Map(
  entries(`sf=San Francisco, sfo=San Francisco, sf bay=San Francisco, bay=San Francisco,
  san francisco bay=San Francisco, nyc=New York, ny=New York, new york city=New York, la=Los Angeles,
  sea=Seattle, chi=Chicago, atl=Atlanta, dc=Washington, washington dc=Washington, dub=Dublin, cdmx=Mexico City,
  tampa bay=Tampa`).map(([short = '', name = '']) => [short, name]),
);

/** Towns with several names, by country. The first is the one that is shown. */
const NAMES: Record<string, string> = {
  AT: 'Vienna=Wien',
  BE: 'Brussels=Bruxelles, Antwerp=Antwerpen=Anvers, Ghent=Gent=Gand, Bruges=Brugge',
  CH: 'Geneva=Genève=Genf, Lucerne=Luzern, Zürich=Zuerich, Basel=Bâle, Bern=Berne, St. Gallen=Sankt Gallen',
  CN: 'Beijing=北京, Shanghai=上海, Shenzhen=深圳',
  CZ: 'Prague=Praha=Prag',
  DE: `Munich=München=Muenchen, Cologne=Köln=Koeln, Nuremberg=Nürnberg=Nuernberg, Hanover=Hannover,
    Frankfurt=Frankfurt am Main=Frankfurt a. M., Freiburg=Freiburg im Breisgau, Düsseldorf=Duesseldorf,
    Braunschweig=Brunswick, Ludwigshafen=Ludwigshafen am Rhein, Konstanz=Constance, Münster=Muenster,
    Göttingen=Goettingen, Tübingen=Tuebingen, Würzburg=Wuerzburg`,
  DK: 'Copenhagen=København, Aarhus=Århus',
  ES: 'Seville=Sevilla, Zaragoza=Saragossa',
  FI: 'Helsinki=Helsingfors',
  GR: 'Athens=Athina=Αθήνα',
  IL: 'Tel Aviv=Tel Aviv-Yafo',
  IN: `Bengaluru=Bangalore, Mumbai=Bombay, Chennai=Madras, Kolkata=Calcutta, Gurugram=Gurgaon, Kochi=Cochin,
    Thiruvananthapuram=Trivandrum, Mysuru=Mysore`,
  IT: `Rome=Roma, Milan=Milano, Turin=Torino, Naples=Napoli, Padua=Padova, Florence=Firenze, Venice=Venezia,
    Genoa=Genova`,
  JP: 'Tokyo=東京, Osaka=大阪',
  KR: 'Seoul=서울',
  MX: 'Mexico City=Ciudad de México',
  NL: "The Hague=Den Haag='s-Gravenhage",
  PL: 'Warsaw=Warszawa, Kraków=Cracow',
  PT: 'Lisbon=Lisboa, Porto=Oporto',
  RO: 'Bucharest=București',
  RS: 'Belgrade=Beograd',
  RU: 'Moscow=Moskva=Москва',
  SE: 'Gothenburg=Göteborg',
  UA: 'Kyiv=Kiev=Київ',
  US: 'New York=New York City',
  CA: 'Québec=Quebec City=Ville de Québec',
  VN: 'Ho Chi Minh City=Saigon, Hanoi=Ha Noi',
};

/** Equal for spellings that differ in case, accents, punctuation or a shortened "Saint", "Fort" or "Mount". */
export const townKey = (name: string): string =>
  nameKey(name).replace(
    /^(?:(saint)|(fort)|mount) /,
    (_all, saint?: string, fort?: string) => (saint && 'st ') || (fort ? 'ft ' : 'mt '),
  );

const BY_KEY = new Map(
  Object.entries(NAMES).flatMap(([country, list]) =>
    entries(list).flatMap((names) => names.map((name) => [`${country} ${townKey(name)}`, names] as const)),
  ),
);

/** Every name of a town, the one to show first. Hanover in Germany is also Hannover; the one in the US is not. */
export const townNames = (name: string, country: string | null): string[] =>
  BY_KEY.get(`${country ?? ''} ${townKey(name)}`) ?? [name];

const USUAL_WORDS = new Map(
  [...BY_KEY].flatMap(([key, [usual = '']]) =>
    usual.includes(' ') ? [] : [[key.slice(3), townKey(usual)] as const],
  ),
);

/** One spelling for a word that may name a town, as within a university's name. Takes and gives a `nameKey`. */
export const usualSpelling = (word: string): string => USUAL_WORDS.get(word) ?? word;

export const spelledOut = (name: string): string => SHORT_FORMS.get(nameKey(name)) ?? name;

const capitalised = (name: string): string =>
  /^\P{Ll}{4,}$/u.test(name) ? name.replace(/(?<=\p{L})\p{L}+/gu, (rest) => rest.toLowerCase()) : name;

/** The one name under which a town is shown and filtered. */
export const usualName = (name: string, country: string | null): string =>
  capitalised(townNames(name, country)[0] ?? name);

/** This name, and the usual name of any town that is also known by it. */
export const usualNames = (name: string): string[] =>
  unique([name, ...Object.keys(NAMES).map((country) => usualName(name, country))]);
