import type { ReactElement } from 'react';

import { useListing } from '@/api/listings';
import AppText from '@/common/AppText';
import Markdown from '@/common/markdown/Markdown';
import ReadView from '@/common/ReadView';
import Screen from '@/common/Screen';
import TitleBar from '@/common/TitleBar';

interface ListingDetailProps {
  id: string;
}

const ListingDetail = ({ id }: ListingDetailProps): ReactElement => (
  <Screen scroll className="gap-4" header={<TitleBar backTo="/search" />}>
    <ReadView read={useListing(id)}>
      {(listing) => (
        <>
          <AppText variant="title">{listing.title}</AppText>
          <Markdown source={listing.description} />
        </>
      )}
    </ReadView>
  </Screen>
);

export default ListingDetail;
