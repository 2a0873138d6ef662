import type { ReactElement } from 'react';

import Tag from '@/common/content/Tag';

const PremiumBadge = (): ReactElement => <Tag label="Premium" tone="warn" icon="star" />;

export default PremiumBadge;
