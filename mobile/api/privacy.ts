import type { ResponseOf } from '@student-career/contract/endpoint';
import { deleteMe, exportMe, getOperator } from '@student-career/contract/privacy';

import { manageSubscription } from '@/api/plan';
import { useRead } from '@/api/useRead';
import { endSession } from '@/stores/session';
import { eraseAccountStorage } from '@/utils/accountStorage';
import { request } from '@/utils/http';
import { saveFile } from '@/utils/saveFile';

export const useOperator = (): ResponseOf<typeof getOperator> | undefined =>
  useRead(getOperator, {}, { offline: true }).data;

export const downloadMyData = async (): Promise<void> => {
  const text = JSON.stringify(await request(exportMe), null, 2);
  await saveFile({ name: 'student-career-data.json', mimeType: 'application/json', text });
};

export const deleteAccount = async (confirm: string): Promise<void> => {
  // Only the store can stop its own billing.
  await manageSubscription();
  await request(deleteMe, { body: { confirm } });
  eraseAccountStorage();
  await endSession();
};
