import type { Fact, ListingContent } from '@student-career/contract/catalogue/listings';
import { listingFormSchema } from '@student-career/contract/console/listings';
import type { ListingForm } from '@student-career/contract/console/listings';

import { readListing } from '../../catalogue/facts/read';
import { statedContent } from '../../catalogue/listings/interpret';
import type { Interpreted } from '../../catalogue/listings/interpret';
import { consistent } from '../../catalogue/listings/rules';
import { editableMarkdown, safeMarkdown } from '../../catalogue/markdown/typed';

/** A value that came from the text is left empty. Saved back, it would outlive the sentence that gave it. */
export const formOf = (listing: Interpreted): ListingForm => {
  const texts = {
    description: editableMarkdown(listing.description),
    requirements: editableMarkdown(listing.requirements),
  };
  return listingFormSchema.cast({ ...statedContent(listing), ...texts }, { stripUnknown: true });
};

/** A closing date that the text gives, while the owner has set none. */
export const deadlineHint = ({ deadline, facts }: Interpreted): Fact | null =>
  deadline ? null : (facts.find(({ topic }) => topic === 'deadline') ?? null);

/** `before` gives what the form does not hold. */
export const contentOfForm = (form: ListingForm, before: ListingContent): ListingContent =>
  consistent({
    ...form,
    timeZone: before.timeZone,
    postedAt: before.postedAt,
    description: safeMarkdown(form.description),
    requirements: safeMarkdown(form.requirements),
  });

/** The text counts even where the field says less, since applicants read both. */
export const experienceWarning = (content: ListingContent): string | null => {
  if (!content.entryLevel) return null;
  const reading = readListing({ ...content, minYears: null });
  const years = Math.max(content.minYears ?? 0, reading.minYears ?? 0);
  if (years < 1) return null;
  const sentence =
    years === reading.minYears && reading.facts.find(({ topic }) => topic === 'years')?.sentence;
  const asked = `${years}+ ${years === 1 ? 'year' : 'years'}`;
  return `This is marked entry level, but asks for ${asked} of experience${sentence ? `: “${sentence}”` : '.'}`;
};
