/** "A, B and C". More than four are cut short: "A, B, C and 2 others". */
export const inWords = (names: string[]): string => {
  const shown = names.length > 4 ? [...names.slice(0, 3), `${names.length - 3} others`] : names;
  return [shown.slice(0, -1).join(', '), shown.at(-1)].filter(Boolean).join(' and ');
};
