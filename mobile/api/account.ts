import { createClaim, listClaims } from '@student-career/contract/console/claims';
import type { Claim, ClaimForm } from '@student-career/contract/console/claims';
import { getMe, getPreferences, updateMe, updatePreferences } from '@student-career/contract/people/accounts';
import type { Preferences, Profile, User } from '@student-career/contract/people/accounts';
import { readCv } from '@student-career/contract/people/cv';
import type { CvReading } from '@student-career/contract/people/cv';
import type { BodyOf } from '@student-career/contract/platform/endpoint';
import { useEffect } from 'react';

import { invalidate, invalidateAll, patchReads } from '@/api/invalidate';
import type { ReadState } from '@/api/readState';
import { useRead } from '@/api/useRead';
import { setSessionUser, useSession } from '@/stores/session';
import { onForeground } from '@/utils/device/foreground';
import { request } from '@/utils/network/http';
import { deviceTimeZone } from '@/utils/wording/dates';

/** The signed-in account, at once and offline too. After a write that changes it, `invalidate(getMe)`. */
export const useMe = (): User => {
  const user = useSession((state) => state.session?.user);
  if (!user) throw new Error('useMe needs a screen under app/(signed-in)');
  return user;
};

/** `useMe` for a screen about the account, which fetches it whenever the screen comes into view. */
export const useFreshMe = (): User => {
  useRead(getMe, {});
  return useMe();
};

export const fetchMe = async (): Promise<User> => {
  const user = await request(getMe);
  setSessionUser(user);
  return user;
};

export const saveProfile = async (body: BodyOf<typeof updateMe>): Promise<void> => {
  setSessionUser(await request(updateMe, { body }));
  // Matches, rankings and every row with the user's name depend on the profile.
  invalidateAll();
};

export const suggestFromCv = (cvUrl: string): Promise<CvReading> => request(readCv, { body: { cvUrl } });

/** Daily limits and reminders go by the account's zone. After a failure, the next return to the app tries again. */
const followDeviceZone = (): void => {
  const timeZone = deviceTimeZone();
  if (useSession.getState().session?.user.timeZone !== timeZone)
    saveProfile({ timeZone }).catch(() => undefined);
};

/** Keeps `useMe` in step with the server, and the account's time zone with the device. */
export const useAccountSync = (): void => {
  const { data } = useRead(getMe, {});
  useEffect(() => {
    if (data) setSessionUser(data);
  }, [data]);
  useEffect(() => {
    followDeviceZone();
    return onForeground(followDeviceZone);
  }, []);
};

export const usePreferences = (): ReadState<Preferences> => useRead(getPreferences, {}, { offline: true });

export const savePreferences = async (body: Partial<Preferences>): Promise<void> => {
  const saved = await request(updatePreferences, { body });
  patchReads(getPreferences, () => saved);
};

export const claimOrganisation = async (body: ClaimForm): Promise<Claim> => {
  const claim = await request(createClaim, { body });
  invalidate(listClaims, getMe);
  return claim;
};

/** A complete profile ends Profile setup, so the session hears of it only once the claim is made too. */
export const completeProfile = async (body: Partial<Profile>, claim?: ClaimForm): Promise<void> => {
  const user = await request(updateMe, { body });
  if (claim) await claimOrganisation(claim);
  setSessionUser(claim ? await request(getMe).catch(() => user) : user);
};
