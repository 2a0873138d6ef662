import type { ReactElement } from 'react';

import Tag from '@/common/Tag';

const PremiumBadge = (): ReactElement => <Tag label="Premium" tone="warn" icon="star" />;

export default PremiumBadge;
