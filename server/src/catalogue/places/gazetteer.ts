import { readFileSync } from 'node:fs';

import { allCountries } from 'country-region-data';

import { shippedFile } from '../../platform/files';
import { addTo, nameKey } from '../import/text';
import { spelledOut, townKey } from './spellings';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Town extends Coordinates {
  country: string;
  /** The code of its state or province, in the United States, Canada and Australia. */
  state: string | undefined;
  population: number;
}

export interface Region {
  country: string;
  code: string;
  name: string;
}

export interface Gazetteer {
  /** Towns of this name, largest first. */
  towns: (name: string) => Town[];
  /** States and provinces with this name or code. */
  regions: (name: string) => Region[];
}

const [TAB, NEWLINE] = [9, 10];

/** Where the first line with this key, or else a later one, begins. */
const firstLineFrom = (table: Buffer, key: string): number => {
  let [low, high] = [0, table.length];
  while (low < high) {
    const start = table.lastIndexOf(NEWLINE, (low + high - 1) >> 1) + 1;
    if (table.toString('utf8', start, table.indexOf(TAB, start)) >= key) high = start;
    else low = table.indexOf(NEWLINE, start) + 1;
  }
  return low;
};

const townsIn = (table: Buffer, key: string): Town[] => {
  const towns: Town[] = [];
  for (let start = firstLineFrom(table, key); start < table.length;) {
    const end = table.indexOf(NEWLINE, start);
    const [own, country = '', state, ...figures] = table.toString('utf8', start, end).split('\t');
    if (own !== key) break;
    const [population = 0, latitude = 0, longitude = 0] = figures.map(Number);
    towns.push({ country, state: state || undefined, population, latitude, longitude });
    start = end + 1;
  }
  return towns;
};

const regionsByName = (): Map<string, Region[]> => {
  const regions = new Map<string, Region[]>();
  for (const [, country, list] of allCountries) {
    for (const [name, code] of list) {
      addTo(regions, nameKey(name), { country, code, name });
      if (code) addTo(regions, nameKey(code), { country, code, name });
    }
  }
  return regions;
};

let table: Buffer | undefined;
let regions: Map<string, Region[]> | undefined;

/** 135,000 towns from GeoNames. As objects they would take 80 MB and over a second to load, so they stay a sorted file. */
export const GAZETTEER: Gazetteer = {
  towns: (name) =>
    townsIn((table ??= readFileSync(shippedFile('dist/towns.tsv'))), townKey(spelledOut(name))),
  regions: (name) => (regions ??= regionsByName()).get(nameKey(name)) ?? [],
};
