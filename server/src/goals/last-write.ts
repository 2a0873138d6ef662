/** When each field was last edited, for those that have been. */
export type EditTimes = Record<string, string>;

/** A device whose clock runs ahead would otherwise win every conflict until that time came. */
export const clampToNow = (editedAt: string | undefined, now: Date): string =>
  new Date(Math.min(now.getTime(), editedAt ? Date.parse(editedAt) : Infinity)).toISOString();

/** Keeps the fields of an edit that no later edit has set already. */
export const winningFields = <Fields extends object>(
  fields: Fields,
  editedAt: string,
  editTimes: EditTimes,
): { won: Partial<Fields>; editTimes: EditTimes } => {
  const won = Object.entries(fields).filter(([name]) => editedAt >= (editTimes[name] ?? ''));
  return {
    won: Object.fromEntries(won) as Partial<Fields>,
    editTimes: { ...editTimes, ...Object.fromEntries(won.map(([name]) => [name, editedAt])) },
  };
};
