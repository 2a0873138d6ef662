import { getApplyContext } from '@student-career/contract/applying/applications';
import { getWallet } from '@student-career/contract/applying/wallet';
import { getMe } from '@student-career/contract/people/accounts';

import { invalidate } from '@/api/invalidate';
import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';

export const useWallet = (): ListOf<typeof getWallet> => useList(getWallet, {}, { offline: 'own' });

/** After any write that moves coins. */
export const refreshCoins = (): void => invalidate(getMe, getWallet, getApplyContext);
