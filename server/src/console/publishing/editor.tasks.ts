// The editor's work on a listing's text, which can be slow and so runs in a thread.
import type { ListingContent } from '@student-career/contract/catalogue/listings';
import type { ListingForm, ManagedListing } from '@student-career/contract/console/listings';

import type { Interpreted } from '../../catalogue/listings/interpret';
import { contentValues } from '../../catalogue/listings/row';
import type { ContentValues } from '../../catalogue/listings/row';
import { contentOfForm, deadlineHint, experienceWarning, formOf } from './listing-form';

export type EditorView = Pick<ManagedListing, 'form' | 'warning' | 'deadlineHint'>;

export const viewListing = (listing: Interpreted): EditorView => ({
  form: formOf(listing),
  warning: experienceWarning(listing),
  deadlineHint: deadlineHint(listing),
});

export interface ReadForm {
  content: ListingContent;
  values: ContentValues;
  view: EditorView;
}

export const readForm = (input: { form: ListingForm; before: ListingContent; now: Date }): ReadForm => {
  const content = contentOfForm(input.form, input.before);
  const values = contentValues(content, { owned: true, typed: true, now: input.now });
  return { content, values, view: viewListing(values) };
};
