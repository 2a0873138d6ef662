import type { Listing } from '@student-career/contract/catalogue/listings';
import { memo } from 'react';
import type { ReactElement } from 'react';

import { useSimilarListings } from '@/api/listings';
import Notice from '@/common/content/Notice';
import Section from '@/common/content/Section';
import GroupsSection from '@/features/groups/GroupsSection';
import MoreActions from '@/features/listings/detail/MoreActions';
import ProgramCosts from '@/features/listings/detail/ProgramCosts';
import ListingRow from '@/features/listings/ListingRow';
import ProgramFunding from '@/features/scholarships/ProgramFunding';

interface AfterDescriptionProps {
  listing: Listing;
  onNote: (open: boolean) => void;
}

const AfterDescription = ({ listing, onNote }: AfterDescriptionProps): ReactElement => {
  const { id, kind } = listing;
  const isProgram = kind === 'program';
  const similar = useSimilarListings(id);

  return (
    <>
      {isProgram && <ProgramCosts listing={listing} />}
      {isProgram && <ProgramFunding programId={id} />}
      {listing.isSample && <Notice>This is a sample. The organisation and its offer are invented.</Notice>}
      {listing.status !== 'draft' && <GroupsSection under={{ listingId: id }} />}
      <MoreActions listing={listing} onNote={() => onNote(true)} />
      {similar.length > 0 && (
        <Section title="Similar listings">
          {similar.map((other) => (
            <ListingRow key={other.id} bleed listing={other} />
          ))}
        </Section>
      )}
    </>
  );
};

export default memo(AfterDescription);
