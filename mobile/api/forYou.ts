import { listForYou } from '@student-career/contract/discovery/for-you';

import { useList } from '@/api/useList';
import type { ListOf } from '@/api/useList';

export const useForYou = (): ListOf<typeof listForYou> => useList(listForYou, {}, { offline: true });
