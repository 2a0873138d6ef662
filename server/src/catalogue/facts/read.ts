import { isWork } from '@student-career/contract/catalogue/listings';
import type { Fact, ListingContent, VisaTerms } from '@student-career/contract/catalogue/listings';

import { readDegree, readGraduation, readMinGpa } from './education';
import { sentencesOf } from './sentences';
import { readSkills } from './skills';
import { classifySubject } from './subject';
import { readVisa } from './visa';
import { readYears } from './years';

export type Reading = Pick<ListingContent, 'minYears' | 'visa' | 'minGpa' | 'subject'> & { facts: Fact[] };

/**
 * Reads a listing's text for what its fields leave unsaid. A value that the source states wins,
 * and a sentence that disagrees with it is not shown.
 */
export const readListing = (content: ListingContent): Reading => {
  const requirements = sentencesOf(content.requirements, 'required');
  const body = [...requirements, ...sentencesOf(content.description, 'other')];
  // A course's description tells what it teaches and awards, so only its requirements say what it asks.
  const asking = isWork(content.kind)
    ? [...body, { text: content.title, section: 'required' as const }]
    : requirements;

  const years = readYears(asking);
  const terms = isWork(content.kind) ? readVisa(asking) : undefined;
  const minYears = content.minYears ?? (years ? Number(years.value) : null);
  const visa = content.visa ?? (terms?.value as VisaTerms | undefined) ?? null;

  const facts = [
    Number(years?.value) === minYears ? years : undefined,
    terms?.value === visa ? terms : undefined,
    readDegree(asking),
    readGraduation(asking),
    ...readSkills(asking),
  ].filter((fact) => fact !== undefined);

  return {
    minYears,
    visa,
    minGpa: content.minGpa ?? (isWork(content.kind) ? null : readMinGpa(body)),
    subject: content.subject ?? classifySubject(content),
    facts,
  };
};
