import type { Applicant } from '@student-career/contract/console/applicants';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { applicantsAsCsv } from './csv';

test('no cell of an export starts a formula, and every text survives', () => {
  const risky = fc.string({ unit: fc.constantFrom(...'=+-@ \t\r\n",;aé') });
  const applicant = { person: null, createdAt: '', needFlag: null, listingTitle: 'Job', matchedSkills: [] };
  fc.assert(
    fc.property(risky, (answer) => {
      const csv = applicantsAsCsv([
        { ...applicant, answers: [{ question: 'Why?', answer }] } as unknown as Applicant,
      ]);
      const cell = Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[1].at(-1)!;
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect([answer, `'${answer}`]).toContain(cell);
    }),
  );
});
