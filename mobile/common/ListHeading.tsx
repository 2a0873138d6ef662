import type { ReactElement } from 'react';

import AppText from '@/common/AppText';

interface ListHeadingProps {
  title: string;
}

/** Names a run of flat rows. */
const ListHeading = ({ title }: ListHeadingProps): ReactElement => (
  <AppText role="heading" variant="small" weight="semibold" color="muted" className="px-5 pb-1 pt-4">
    {title}
  </AppText>
);

export default ListHeading;
