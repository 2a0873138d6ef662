import {
  createExportLink,
  deleteMe,
  findDeletedAccounts,
  getOperator,
} from '@student-career/contract/people/privacy';
import type { ResponseOf } from '@student-career/contract/platform/endpoint';
import { useEffect } from 'react';

import { manageSubscription } from '@/api/plan';
import { useRead } from '@/api/useRead';
import { onReconnect } from '@/stores/connection';
import { currentSession, endSession, useSession } from '@/stores/session';
import { onForeground } from '@/utils/device/foreground';
import { clearDeviceFiles } from '@/utils/files/clearDeviceFiles';
import { downloadLink } from '@/utils/files/downloadLink';
import { request } from '@/utils/network/http';
import { SERVER_URL } from '@/utils/network/serverUrl';
import { showToast } from '@/utils/overlays/toast';
import { eraseAccountStorage, storedAccountIds } from '@/utils/storage/accountStorage';

export const DELETED_MESSAGE = 'Your account is deleted';

export const useOperator = (): ResponseOf<typeof getOperator> | undefined =>
  useRead(getOperator, {}, { offline: true }).data;

export const downloadMyData = async (): Promise<void> => {
  const { url } = await request(createExportLink);
  await downloadLink(new URL(url, SERVER_URL).href);
};

/** False too when the server cannot be asked. */
const isDeleted = (userId: string): Promise<boolean> =>
  request(findDeletedAccounts, { query: { id: [userId] } }).then(
    ({ ids }) => ids.includes(userId),
    () => false,
  );

const eraseFromDevice = async (userId: string): Promise<void> => {
  await eraseAccountStorage(userId);
  // Once another account has signed in, the picked files may be in its drafts.
  if (!currentSession()) await clearDeviceFiles(userId);
};

export const deleteAccount = async (userId: string, confirm: string): Promise<void> => {
  // Only the store can stop its own billing.
  if (!(await manageSubscription())) throw new Error('Nothing was deleted, since you kept Premium.');
  await request(deleteMe, { body: { confirm } }).catch(async (error: unknown) => {
    // The answer may have been lost, or overtaken by the end of the session.
    if (!(await isDeleted(userId))) throw error;
  });
  await endSession();
  await eraseFromDevice(userId);
};

/** Drafts and queued edits outlive a session, so the device asks about each account that has left some. */
const eraseDeletedAccounts = async (justSignedOut?: string): Promise<void> => {
  for (const userId of await storedAccountIds()) {
    if (userId === currentSession()?.user.id || !(await isDeleted(userId))) continue;
    await eraseFromDevice(userId);
    if (userId === justSignedOut) showToast(DELETED_MESSAGE);
  }
};

/** Erases what the device holds for an account that was deleted, here or elsewhere, as soon as the server says so. */
export const useDeletionWatch = (): void =>
  useEffect(() => {
    const check = (): void => void eraseDeletedAccounts();
    const stops = [
      onReconnect(check),
      onForeground(check),
      useSession.subscribe(({ session }, { session: before }) => {
        if (session?.token !== before?.token) void eraseDeletedAccounts(before?.user.id);
      }),
    ];
    check();
    return () => stops.forEach((stop) => stop());
  }, []);
