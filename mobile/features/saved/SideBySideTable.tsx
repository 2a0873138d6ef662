import { totalText } from '@student-career/contract/catalogue/costs';
import { howYouFit } from '@student-career/contract/catalogue/fit';
import type { Listing } from '@student-career/contract/catalogue/listings';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useMe } from '@/api/account';
import { useProgramCosts } from '@/api/listings';
import ComparisonTable from '@/common/content/ComparisonTable';
import type { ComparedRow } from '@/common/content/ComparisonTable';
import Icon from '@/common/content/Icon';
import AppText from '@/common/text/AppText';
import { FIT_MARKS } from '@/features/listings/detail/FitLines';
import type { KeyFact } from '@/features/listings/detail/keyFact';
import { KEY_FACTS } from '@/features/listings/detail/keyFacts';
import { openListing } from '@/features/listings/openListing';
import { answersText, placeText } from '@/features/listings/wording';
import { dotted } from '@/utils/wording/words';

const NOT_ITS_KIND = '–';

const factNamed = ({ kind }: Listing, label: string): KeyFact | undefined =>
  KEY_FACTS[kind].find((fact) => fact.label === label);

const EstimatedCost = ({ id }: Pick<Listing, 'id'>): ReactNode => {
  const { data, error } = useProgramCosts(id);
  if (data?.total) return totalText(data.total);
  return data || error ? 'Not known' : '…';
};

/** What tells a column from the others: its organisation or, where they share one, its place or its number. */
const subtitleAmong = (listings: Listing[], listing: Listing): string => {
  const siblings = listings.filter((other) => other !== listing && other.orgName === listing.orgName);
  if (siblings.length === 0) return listing.orgName;
  const place = placeText(listing);
  const isOwnPlace = !!place && siblings.every((other) => placeText(other) !== place);
  return dotted(isOwnPlace ? place : `No. ${listings.indexOf(listing) + 1}`, listing.orgName);
};

interface SideBySideTableProps {
  listings: Listing[];
}

const SideBySideTable = ({ listings }: SideBySideTableProps): ReactElement => {
  const me = useMe();
  const labels = new Set(listings.flatMap(({ kind }) => KEY_FACTS[kind].map(({ label }) => label)));
  const row = (label: string, cell: (listing: Listing) => ReactNode, long?: boolean): ComparedRow => ({
    label,
    cells: listings.map(cell),
    long,
  });

  const factText = (listing: Listing, label: string): string | null | undefined => {
    const cell = factNamed(listing, label)?.read(listing, me);
    return cell?.value || cell?.note;
  };
  const fit = (listing: Listing): ReactNode =>
    howYouFit(listing, me).map(({ verdict, text }) => (
      <AppText key={text}>
        <Icon {...FIT_MARKS[verdict]} size={13} /> {`${text}\n`}
      </AppText>
    ));

  const rows = [
    row('Title', ({ title }) => title),
    row('Organisation', ({ orgName }) => orgName),
    ...[...labels]
      .filter((label) =>
        listings.some((listing) => factText(listing, label) || factNamed(listing, label)?.missing),
      )
      .map((label) =>
        row(label, (listing) =>
          factNamed(listing, label) ? factText(listing, label) || 'Not found' : NOT_ITS_KIND,
        ),
      ),
    labels.has('Tuition') &&
      row('Tuition and living', ({ id, kind }) =>
        kind === 'program' ? <EstimatedCost id={id} /> : NOT_ITS_KIND,
      ),
    listings.some(({ answers }) => answers) &&
      row('Answer record', ({ answers }) => (answers ? answersText(answers) : 'None yet')),
    row('How you fit', fit, true),
  ];

  const columns = listings.map((listing) => ({
    id: listing.id,
    title: dotted(listing.status === 'closed' && 'Closed', listing.title),
    subtitle: subtitleAmong(listings, listing),
    orgName: listing.orgName,
    logoUrl: listing.orgLogoUrl,
    onOpen: () => openListing(listing.id),
    onRemove: () =>
      router.setParams({ ids: listings.flatMap((other) => (other === listing ? [] : other.id)).join() }),
  }));

  return <ComparisonTable columns={columns} rows={rows.filter((shown) => !!shown)} />;
};

export default SideBySideTable;
