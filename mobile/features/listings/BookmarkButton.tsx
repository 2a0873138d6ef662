import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import { memo } from 'react';
import type { ReactElement } from 'react';

import { setSaved } from '@/api/saved';
import IconButton from '@/common/controls/IconButton';
import { tapFeedback } from '@/utils/device/haptics';

interface BookmarkButtonProps extends Pick<ListingSummary, 'id' | 'title'> {
  /** Undefined while that is not known. */
  saved: boolean | undefined;
}

/** The bookmark of a row or a card. */
const BookmarkButton = ({ id, title, saved }: BookmarkButtonProps): ReactElement => (
  <IconButton
    icon={saved ? 'bookmark' : 'bookmark-outline'}
    label={`${saved ? 'Unsave' : 'Save'} ${title}`}
    color={saved ? 'accent' : 'muted'}
    size={20}
    disabled={saved === undefined}
    onPress={() => {
      tapFeedback();
      setSaved({ id }, !saved);
    }}
  />
);

export default memo(BookmarkButton);
