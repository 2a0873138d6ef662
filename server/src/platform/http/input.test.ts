import { searchListings } from '@student-career/contract/discovery/search';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { object, string } from 'yup';

import { parseInput, queryParser } from './input';

const outcome = (parse) => {
  try {
    return parse();
  } catch {
    return 'refused';
  }
};

const CONDITIONAL = object({
  kind: string().required(),
  q: string().when('kind', ([kind], q) => (kind === 'job' ? q.required() : q)),
});

test.each([searchListings.query, CONDITIONAL])('skipping absent fields changes no outcome (%#)', (schema) => {
  const parse = queryParser(schema);
  const names = fc.constantFrom(...Object.keys(schema.fields), 'unknown');
  const values = fc.constantFrom('', '7', 'true', 'job', 'de', ['DE', 'NL']);
  fc.assert(
    fc.property(fc.dictionary(names, values, { maxKeys: 3 }), (query) => {
      expect(outcome(() => parse(query))).toEqual(outcome(() => parseInput(schema, query)));
    }),
  );
});
