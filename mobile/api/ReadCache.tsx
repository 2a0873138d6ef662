import type { ReactElement, ReactNode } from 'react';
import { SWRConfig } from 'swr';

import { upgradeReads } from '@/api/upgradeReads';
import { onAccountChange } from '@/utils/storage/accountStorage';

onAccountChange(upgradeReads);

const CONFIG = { provider: () => new Map() };

interface ReadCacheProps {
  children: ReactNode;
}

/** Holds the answers of the reads below it, and forgets them when it unmounts. */
const ReadCache = ({ children }: ReadCacheProps): ReactElement => (
  <SWRConfig value={CONFIG}>{children}</SWRConfig>
);

export default ReadCache;
