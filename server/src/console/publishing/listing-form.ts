import type { ListingContent } from '@student-career/contract/catalogue/listings';
import { listingFormSchema } from '@student-career/contract/console/listings';
import type { ListingForm } from '@student-career/contract/console/listings';

import { readListing } from '../../catalogue/facts/read';
import type { Reading } from '../../catalogue/facts/read';
import { editableMarkdown, safeMarkdown } from '../../catalogue/markdown/typed';

const UNSTATED = { minYears: null, visa: null, minGpa: null, subject: null };

/** What the text says when no field speaks over it. */
export const readTextAlone = (content: ListingContent): Reading => readListing({ ...content, ...UNSTATED });

/** A value that came from the text is left empty. Saved back, it would outlive the sentence that gave it. */
export const formOfContent = (content: ListingContent, reading: Reading): ListingForm => {
  const fromText = Object.entries(UNSTATED).filter(([name]) => {
    const field = name as keyof typeof UNSTATED;
    return content[field] === reading[field];
  });
  const texts = {
    description: editableMarkdown(content.description),
    requirements: editableMarkdown(content.requirements),
  };
  return listingFormSchema.cast(
    { ...content, ...texts, ...Object.fromEntries(fromText) },
    { stripUnknown: true },
  );
};

/** `before` gives what the form does not hold. */
export const contentOfForm = (form: ListingForm, before: ListingContent): ListingContent => {
  const locations = form.locations.filter(({ city, region, country }) => city ?? region ?? country);
  const countries =
    form.kind === 'scholarship' ? form.countries : locations.flatMap(({ country }) => country ?? []);
  return {
    ...form,
    timeZone: before.timeZone,
    postedAt: before.postedAt,
    description: safeMarkdown(form.description),
    requirements: safeMarkdown(form.requirements),
    locations,
    countries: [...new Set(countries)],
    remoteAnywhere: form.remoteAnywhere && form.workMode === 'remote',
    deadlineRecurs: form.deadlineRecurs && form.deadline !== null,
    intakes: [...new Set(form.intakes)].sort((a, b) => a - b),
  };
};

/** The text counts even where the field says less, since applicants read both. */
export const experienceWarning = (content: ListingContent, reading: Reading): string | null => {
  const years = Math.max(content.minYears ?? 0, reading.minYears ?? 0);
  if (!content.entryLevel || years < 1) return null;
  const sentence =
    years === reading.minYears && reading.facts.find(({ topic }) => topic === 'years')?.sentence;
  const asked = `${years}+ ${years === 1 ? 'year' : 'years'}`;
  return `This is marked entry level, but asks for ${asked} of experience${sentence ? `: “${sentence}”` : '.'}`;
};
