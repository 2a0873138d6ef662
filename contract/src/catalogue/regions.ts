const codes = (list: string): string[] => list.trim().split(/\s+/);

const EU = codes('AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK');
const EUROPE = [...EU, ...codes('AD AL BA BY CH GB IS LI MC MD ME MK NO RS SM UA VA')];
const MIDDLE_EAST = codes('AE BH IL IQ IR JO KW LB OM PS QA SA SY TR YE');
const NORTH_AFRICA = codes('DZ EG LY MA TN');
const AFRICA = [
  ...NORTH_AFRICA,
  ...codes(`AO BF BI BJ BW CD CF CG CI CM CV DJ ER ET GA GH GM GN GQ GW KE KM LR LS MG ML MR MU MW MZ NA NE NG RW
    SC SD SL SN SO SS ST SZ TD TG TZ UG ZA ZM ZW`),
];
const SOUTHEAST_ASIA = codes('BN ID KH LA MM MY PH SG TH TL VN');
const ASIA = [...SOUTHEAST_ASIA, ...codes('AF BD BT CN HK IN JP KG KR KZ LK MN MO MV NP PK TJ TM TW UZ')];
const OCEANIA = codes('AU FJ FM KI MH NR NZ PG PW SB TO TV VU WS');
const SOUTH_AMERICA = codes('AR BO BR CL CO EC GY PE PY SR UY VE');
const LATIN_AMERICA = [...SOUTH_AMERICA, ...codes('BZ CR CU DO GT HN HT MX NI PA PR SV')];

interface WorldRegion {
  label: string;
  /** What postings and students also call it, in lower case. */
  names: string[];
  countries: string[];
}

const region = (label: string, countries: string[], ...names: string[]): WorldRegion => ({
  label,
  names: [label.toLowerCase(), ...names],
  countries,
});

/** Groups of countries, as employers and students use them. */
export const WORLD_REGIONS = {
  europe: region('Europe', EUROPE, 'europa'),
  eu: region('European Union', EU, 'eu'),
  eea: region('EEA', [...EU, 'IS', 'LI', 'NO'], 'european economic area'),
  dach: region('DACH', codes('AT CH DE')),
  benelux: region('Benelux', codes('BE LU NL')),
  nordics: region('Nordics', codes('DK FI IS NO SE'), 'nordic countries', 'scandinavia'),
  'middle-east': region('Middle East', MIDDLE_EAST),
  mena: region('MENA', [...MIDDLE_EAST, ...NORTH_AFRICA]),
  africa: region('Africa', AFRICA),
  emea: region('EMEA', [...EUROPE, ...MIDDLE_EAST, ...AFRICA]),
  asia: region('Asia', ASIA),
  'southeast-asia': region('Southeast Asia', SOUTHEAST_ASIA, 'south east asia', 'asean'),
  oceania: region('Oceania', OCEANIA),
  apac: region('Asia-Pacific', [...ASIA, ...OCEANIA], 'apac', 'asia pacific', 'apj'),
  'north-america': region('North America', codes('CA MX US'), 'namer', 'noram', 'northern america'),
  'south-america': region('South America', SOUTH_AMERICA),
  'latin-america': region('Latin America', LATIN_AMERICA, 'latam'),
  americas: region('Americas', ['CA', 'US', ...LATIN_AMERICA], 'amer'),
} satisfies Record<string, WorldRegion>;

export type WorldRegionId = keyof typeof WORLD_REGIONS;

const BY_NAME = new Map(
  Object.values(WORLD_REGIONS).flatMap((each) => each.names.map((name) => [name, each])),
);

export const worldRegionNamed = (name: string): WorldRegion | undefined =>
  BY_NAME.get(name.toLowerCase().replace(/^the | region$/g, ''));
