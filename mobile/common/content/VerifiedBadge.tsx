import type { ReactElement } from 'react';

import Icon from '@/common/content/Icon';

const VerifiedBadge = (): ReactElement => (
  <Icon name="checkmark-circle" size={16} color="accent" label="Verified" />
);

export default VerifiedBadge;
