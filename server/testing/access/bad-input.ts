import fc from 'fast-check';
import type { Schema, SchemaFieldDescription } from 'yup';

import { encodeCursor } from '../../src/platform/paging';

type Path = (string | number)[];

const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e21, 1e308, '1e999', 'NaN'];
const TIMES = ['0000-00-00', '0000-01-01', '2027-02-30', '9999-12-31'].flatMap((day) => [
  day,
  `${day}T23:59:59Z`,
  `${day}T23:59:59-99:99`,
]);
const WORDS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '%',
  '\\',
  "'",
  '"',
  '&|!:*()',
  '__proto__',
  'constructor',
  '😀',
  'İ',
];
const SHAPES = [null, true, [], [null], [[]], ['a', 'b'], {}, { a: {} }, { length: 1 }];

const shape = fc.constantFrom<unknown>(...SHAPES);
const figure = fc.constantFrom<unknown>(...NUMBERS);
const word = fc.oneof(
  fc.constantFrom(...WORDS, ...TIMES),
  fc.string({ unit: 'binary' }),
  fc.nat(3000).map((length) => 'ab'.repeat(length)),
);

/** Cursors are JSON inside, so one that decodes reaches further than noise does. */
const cursor = (id: fc.Arbitrary<string>) => {
  const part = fc.oneof(figure, word, id, fc.boolean());
  return fc.oneof(part, fc.array(part, { minLength: 2, maxLength: 3 })).map(encodeCursor);
};

const fieldsOf = (field: SchemaFieldDescription, path: Path = []): [Path, SchemaFieldDescription][] => [
  [path, field],
  ...Object.entries('fields' in field ? field.fields : {}).flatMap(([name, inner]) =>
    fieldsOf(inner, [...path, name]),
  ),
  ...('innerType' in field ? [field.innerType ?? []].flat() : []).flatMap((inner) =>
    fieldsOf(inner, [...path, 0]),
  ),
];

const replaceAt = (whole: unknown, [key, ...rest]: Path, value: unknown): unknown => {
  if (key === undefined) return value;
  const inner = replaceAt((whole as Record<string, unknown> | undefined)?.[key], rest, value);
  return typeof key === 'number' ? [inner] : { ...(whole as object), [key]: inner };
};

/** For each field of the schema: the valid input with that field at an edge, of another type or left out. */
export const spoiled = (schema: Schema, valid: unknown, id: fc.Arbitrary<string>): fc.Arbitrary<unknown>[] =>
  fieldsOf(schema.describe()).map(([path, field]) => {
    const choices = 'oneOf' in field && field.oneOf.length > 0 ? [fc.constantFrom(...field.oneOf)] : [];
    const ofItsType =
      path.at(-1) === 'cursor' ? [cursor(id)] : field.type === 'number' ? [figure] : [word, id];
    const value = fc.oneof(shape, fc.constant(undefined), ...choices, ...ofItsType, ...ofItsType);
    return value.map((bad) => replaceAt(valid, path, bad));
  });

/** The path's parameters, with one of them naming something else or nothing. */
export const misdirected = (params: Record<string, string>, id: fc.Arbitrary<string>) =>
  Object.keys(params).map((name) =>
    fc
      .oneof(id, fc.constantFrom('x', '\0', '__proto__', 'daily-2027-02-30'))
      .map((bad) => ({ ...params, [name]: bad })),
  );

const MARKS = [
  '<',
  '>',
  '</',
  '<ul><li>',
  '<table><td>',
  '<a href="',
  '&#',
  '[',
  '](',
  '**',
  '`',
  '> ',
  '- ',
  '\n',
  '"',
  ',',
  '{',
  '\\',
];

/** `text` with marks spliced into it, some of them repeated far past any sensible depth. */
export const mangled = (text: string): fc.Arbitrary<string> => {
  const times = fc.constantFrom(1, 1, 2, 500);
  const splice = fc.tuple(fc.nat(text.length), fc.constantFrom(...MARKS, ...WORDS, ...TIMES), times);
  return fc
    .array(splice, { minLength: 1, maxLength: 4 })
    .map((splices) =>
      splices.reduce(
        (whole, [at, mark, count]) => whole.slice(0, at) + mark.repeat(count) + whole.slice(at),
        text,
      ),
    );
};
