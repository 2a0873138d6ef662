import { roleNamed, WORK_ROLES } from '@student-career/contract/catalogue/roles';

const familyOf = (name: string): readonly string[] => roleNamed(name)?.family ?? [];

const pairedWith = (name: string): string[] => [
  ...(roleNamed(name)?.near ?? []),
  ...WORK_ROLES.filter(({ near }) => near.includes(name)).map((role) => role.name),
];

const findNeighbours = (name: string): Map<string, number> => {
  const family = familyOf(name);
  const paired = pairedWith(name);
  const rings: [closeness: number, names: readonly string[]][] = [
    [0.8, paired.filter((other) => family.includes(other))],
    [0.7, paired],
    [0.6, family],
    [0.4, paired.flatMap(pairedWith)],
  ];
  const neighbours = new Map<string, number>();
  for (const [closeness, names] of rings) {
    for (const other of names) if (other !== name && !neighbours.has(other)) neighbours.set(other, closeness);
  }
  return neighbours;
};

const cache = new Map<string, ReadonlyMap<string, number>>();

/** Other roles with their closeness to this one, from 0 to 1, the nearest first. */
export const neighboursOf = (name: string): ReadonlyMap<string, number> => {
  const neighbours = cache.get(name) ?? findNeighbours(name);
  if (roleNamed(name)) cache.set(name, neighbours);
  return neighbours;
};
