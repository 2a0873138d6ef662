import { deleteMe, exportMe, getOperator } from '@student-career/contract/people/privacy';
import type { ResponseOf } from '@student-career/contract/platform/endpoint';

import { manageSubscription } from '@/api/plan';
import { useRead } from '@/api/useRead';
import { endSession } from '@/stores/session';
import { saveFile } from '@/utils/files/saveFile';
import { request } from '@/utils/network/http';
import { eraseAccountStorage } from '@/utils/storage/accountStorage';

export const useOperator = (): ResponseOf<typeof getOperator> | undefined =>
  useRead(getOperator, {}, { offline: true }).data;

export const downloadMyData = async (): Promise<void> => {
  const text = JSON.stringify(await request(exportMe), null, 2);
  await saveFile({ name: 'student-career-data.json', mimeType: 'application/json', text });
};

export const deleteAccount = async (confirm: string): Promise<void> => {
  // Only the store can stop its own billing.
  if (!(await manageSubscription())) throw new Error('Nothing was deleted, since you kept Premium.');
  await request(deleteMe, { body: { confirm } });
  eraseAccountStorage();
  await endSession();
};
