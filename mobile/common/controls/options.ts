export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** Other names by which a search finds it. */
  aliases?: readonly string[];
}

/** Turns `{ job: 'Jobs' }` into options for tabs, chips and choice fields. */
export const optionsFrom = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

/** The list with `value` added, or removed if it was there. */
export const toggled = <Value>(list: readonly Value[], value: Value): Value[] =>
  list.includes(value) ? list.filter((other) => other !== value) : [...list, value];
