import type { ListingSummary } from '@student-career/contract/listings';
import type { ReactElement } from 'react';

import OpenApplySheet from '@/features/applications/OpenApplySheet';

interface ApplySheetProps {
  listing: ListingSummary;
  visible: boolean;
  onClose: () => void;
}

/** Each opening starts from the listing's own draft and a fresh balance. */
const ApplySheet = ({ listing, visible, onClose }: ApplySheetProps): ReactElement | null =>
  visible ? <OpenApplySheet key={listing.id} listing={listing} onClose={onClose} /> : null;

export default ApplySheet;
