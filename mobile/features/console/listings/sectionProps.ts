import type { ListingKind } from '@student-career/contract/catalogue/listings';
import type { ListingForm } from '@student-career/contract/console/listings';
import type { Control } from 'react-hook-form';

/** What each group of the listing editor's fields takes. */
export interface SectionProps {
  control: Control<ListingForm>;
  kind: ListingKind;
}
