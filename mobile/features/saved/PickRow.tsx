import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import type { ReactElement } from 'react';

import Avatar from '@/common/content/Avatar';
import CheckMark from '@/common/content/CheckMark';
import Row from '@/common/content/Row';
import { placeText } from '@/features/listings/wording';
import { dotted } from '@/utils/wording/words';

interface PickRowProps {
  listing: ListingSummary;
  picked: boolean;
  onPress: () => void;
}

const PickRow = ({ listing, picked, onPress }: PickRowProps): ReactElement => (
  <Row
    role="checkbox"
    aria-checked={picked}
    leading={<Avatar square name={listing.orgName} url={listing.orgLogoUrl} />}
    title={listing.title}
    detail={dotted(listing.orgName, placeText(listing), listing.status === 'closed' && 'Closed')}
    trailing={<CheckMark checked={picked} />}
    onPress={onPress}
  />
);

export default PickRow;
