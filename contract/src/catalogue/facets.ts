// A facet is a listing's fact with one of a few values. Its field, filter and cell on Detail all follow from here.
import type { ArraySchema, StringSchema } from 'yup';

import { choice, repeated } from '../platform/fields';
import type { ListingKind } from './listings';

interface Facet {
  title: string;
  kinds: ListingKind[];
  /** Each reads alone, as on a chip above the results. */
  labels: Record<string, string>;
}

export const FACETS = {
  employmentType: {
    title: 'Employment type',
    kinds: ['job', 'internship'],
    labels: { fulltime: 'Full-time', parttime: 'Part-time' },
  },
  qualification: {
    title: 'Qualification',
    kinds: ['program'],
    labels: {
      bachelor: "Bachelor's",
      master: "Master's",
      doctorate: 'Doctorate',
      certificate: 'Certificate or diploma',
    },
  },
  basis: {
    title: 'Basis',
    kinds: ['scholarship'],
    labels: { merit: 'Merit-based', need: 'Need-based', other: 'Other criteria' },
  },
} satisfies Record<string, Facet>;

export type FacetName = keyof typeof FACETS;
export type FacetValue<Name extends FacetName> = keyof (typeof FACETS)[Name]['labels'] & string;

export const FACET_NAMES = Object.keys(FACETS) as FacetName[];

export const facet = (name: FacetName): Facet => FACETS[name];

export const facetsOf = (kind: ListingKind): FacetName[] =>
  FACET_NAMES.filter((name) => facet(name).kinds.includes(kind));

/** An object with an entry for each facet. */
export const byFacet = <Entry>(
  entryFor: (facet: Facet, name: FacetName) => Entry,
): Record<FacetName, Entry> =>
  Object.fromEntries(FACET_NAMES.map((name) => [name, entryFor(facet(name), name)])) as Record<
    FacetName,
    Entry
  >;

export const facetFields = byFacet<unknown>(({ labels }) =>
  choice(Object.keys(labels)).nullable().default(null),
) as {
  [Name in FacetName]: StringSchema<FacetValue<Name> | null, object, null, 'd'>;
};

export const facetFilters = byFacet<unknown>(({ labels }) => repeated(choice(Object.keys(labels)))) as {
  [Name in FacetName]: ArraySchema<FacetValue<Name>[] | undefined, object>;
};
