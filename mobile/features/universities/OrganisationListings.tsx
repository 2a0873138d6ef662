import type { ListingKind } from '@student-career/contract/catalogue/listings';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { useListingSearch } from '@/api/search';
import Chip from '@/common/controls/Chip';
import ChipStrip from '@/common/controls/ChipStrip';
import PagedList from '@/common/states/PagedList';
import AppText from '@/common/text/AppText';
import { KIND_LABELS } from '@/features/listings/labels';
import ListingRow from '@/features/listings/ListingRow';
import { dotted, numeral } from '@/utils/wording/words';

interface OrganisationListingsProps {
  orgId: string;
  /** Scrolls above the rows. */
  intro: ReactNode;
}

const OrganisationListings = ({ orgId, intro }: OrganisationListingsProps): ReactElement => {
  const [kind, setKind] = useState<ListingKind>();
  const list = useListingSearch({ orgId, kind });
  const kinds = (list.data?.counts?.kind ?? []).map(({ value, count }) => {
    const name = value as ListingKind;
    return { name, label: dotted(KIND_LABELS[name], numeral(count)) };
  });

  const header = (
    <>
      {intro}
      <AppText role="heading" variant="heading" className="px-5 pt-6">
        {kinds.length === 1 ? kinds[0]?.label : 'Open now'}
      </AppText>
      {kinds.length > 1 && (
        <ChipStrip>
          {kinds.map(({ name, label }) => (
            <Chip
              key={name}
              label={label}
              selected={name === kind}
              onPress={() => setKind(name === kind ? undefined : name)}
            />
          ))}
        </ChipStrip>
      )}
    </>
  );

  return (
    <PagedList
      list={list}
      header={header}
      renderItem={(listing) => <ListingRow listing={listing} />}
      estimatedItemSize={118}
      empty={
        <AppText color="muted" className="px-5 pb-8 pt-2">
          Nothing is listed here at the moment.
        </AppText>
      }
    />
  );
};

export default OrganisationListings;
