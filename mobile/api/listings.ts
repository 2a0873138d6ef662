import { getProgramCosts } from '@student-career/contract/catalogue/costs';
import { HEADLINE_FIELDS, pickFields } from '@student-career/contract/catalogue/listing-fields';
import { BLANK_LISTING, getListing } from '@student-career/contract/catalogue/listings';
import type { Listing, ListingSummary } from '@student-career/contract/catalogue/listings';
import { comparePay } from '@student-career/contract/catalogue/pay';
import type { PayComparison } from '@student-career/contract/catalogue/pay';
import { listListingCards } from '@student-career/contract/chat/messages';
import { listForYou } from '@student-career/contract/discovery/for-you';
import { listSaved, markSeen } from '@student-career/contract/discovery/saved';
import { listScholarshipMatches } from '@student-career/contract/discovery/scholarships';
import { listSimilar, searchListings } from '@student-career/contract/discovery/search';
import type { ResponseOf } from '@student-career/contract/platform/endpoint';
import { useMemo } from 'react';
import { create } from 'zustand';

import { patchReads } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useRead } from '@/api/useRead';
import { request } from '@/utils/network/http';
import { onAccountChange } from '@/utils/storage/accountStorage';

/** Every read whose `items` are listing rows. */
const ROW_LISTS = [
  searchListings,
  listSimilar,
  listSaved,
  listForYou,
  listScholarshipMatches,
  listListingCards,
] as const;

type Marks = Partial<Pick<ListingSummary, 'saved' | 'applied' | 'seen'>>;

const useTappedRow = create<{ row?: ListingSummary }>(() => ({}));
onAccountChange(() => useTappedRow.setState({ row: undefined }));

/** Call it before opening a listing, so that Detail paints from the row while the rest loads. */
export const rememberSummary = (row: ListingSummary): void =>
  useTappedRow.setState({ row: withAllFields(row) });

export const useRememberedSummary = (id: string): ListingSummary | undefined =>
  useTappedRow(({ row }) => (row?.id === id ? row : undefined));

/** A copy that an earlier release saved lacks the fields added since. */
export const withAllFields = <Row extends ListingSummary>(row: Row): Row => ({
  ...pickFields(BLANK_LISTING, HEADLINE_FIELDS),
  ...row,
});

const ADDED_TO_DETAIL = {
  readFields: [],
  source: null,
  outline: [],
  converted: null,
  orgWebsite: null,
  sponsorLicence: null,
  note: '',
};

export const useListing = (id: string | undefined): ReadState<Listing> => {
  const read = useRead(getListing, id ? { params: { id } } : null, { offline: true });
  const data = useMemo(() => read.data && { ...ADDED_TO_DETAIL, ...withAllFields(read.data) }, [read.data]);
  return { ...read, data };
};

export const usePayComparison = (id: string): PayComparison | null | undefined =>
  useRead(comparePay, { params: { id } }).data?.comparison;

export const useProgramCosts = (id: string): ReadState<ResponseOf<typeof getProgramCosts>> =>
  useRead(getProgramCosts, { params: { id } }, { offline: true });

export const useSimilarListings = (id: string): ListingSummary[] =>
  useRead(listSimilar, { params: { id } }).data?.items ?? [];

/** Shows the marks on the listing wherever it is on screen. */
export const markListing = (id: string, marks: Marks): void => {
  const mark = <Row extends ListingSummary>(row: Row): Row => (row.id === id ? { ...row, ...marks } : row);
  const markPage = <Page extends { items: ListingSummary[] }>(page: Page): Page => ({
    ...page,
    items: page.items.map(mark),
  });
  for (const list of ROW_LISTS) patchReads(list, markPage);
  patchReads(getListing, mark);
  useTappedRow.setState(({ row }) => ({ row: row && mark(row) }));
};

/** A failure is not worth a message: the listing is marked when it is next opened. */
export const recordSeen = (id: string): void => {
  request(markSeen, { params: { id } }).then(
    () => markListing(id, { seen: true }),
    () => undefined,
  );
};
