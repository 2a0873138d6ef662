import { isWork } from '@student-career/contract/catalogue/listings';
import type { ListingContent } from '@student-career/contract/catalogue/listings';

import { roleOfTitle } from '../roles/match';
import { readDegree, readGraduation, readMinGpa } from './education';
import { Findings } from './findings';
import type { Reading } from './findings';
import { Prose } from './prose';
import { readScholarship } from './scholarships/read';
import { sentencesOf } from './sentences';
import { readSkills } from './skills/read';
import { classifySubject } from './subject';
import { readTimeframe } from './timeframe';
import { readWork } from './work/read';
import { readYears } from './work/years';

export type { Reading };

/** A course's description tells what it teaches and awards, so only its requirements say what it asks. */
const readEntryRequirements = (requirements: Prose, found: Findings): void => {
  found.fill('minYears', readYears(requirements), Number);
  found.add(readDegree(requirements), readGraduation(requirements), ...readSkills(requirements));
};

/** Reads a listing's text for what its fields leave unsaid. The same content always gives the same reading. */
export const readListing = (content: ListingContent): Reading => {
  const requirements = sentencesOf(content.requirements, 'required');
  const title = { text: content.title, section: 'title' as const };
  const prose = new Prose([title, ...requirements, ...sentencesOf(content.description, 'other')]);
  const found = new Findings(content);
  const role = isWork(content.kind) ? (content.role ?? roleOfTitle(content.title)) : null;
  found.set({ role, subject: content.subject ?? classifySubject({ ...content, role }) });

  if (isWork(content.kind)) {
    readWork(prose, found);
  } else {
    found.fill('minGpa', readMinGpa(prose), Number);
    readEntryRequirements(new Prose(requirements), found);
    if (content.kind === 'scholarship') readScholarship(prose, found);
  }
  found.add(readTimeframe(prose, { ...content, ...found.reading }));
  return found.reading;
};
