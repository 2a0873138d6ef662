import * as auth from '@student-career/contract/people/auth';
import type { BodyOf, ResponseOf } from '@student-career/contract/platform/endpoint';

import type { ReadState } from '@/api/readState';
import { dropAllReads } from '@/api/savedReads';
import { useRead } from '@/api/useRead';
import { awaitMail } from '@/stores/awaitedMail';
import { currentSession, endSession, startSession } from '@/stores/session';
import { clearDeviceFiles } from '@/utils/files/clearDeviceFiles';
import { request } from '@/utils/network/http';

export type SignInOptions = ResponseOf<typeof auth.getSignInOptions>;

export const useSignInOptions = (): ReadState<SignInOptions> => useRead(auth.getSignInOptions, {});

/** In local mode the link's token comes back, so that no mail is needed. */
export const sendSignInMail = async (email: string): Promise<string | undefined> =>
  (await request(auth.requestEmailLink, { body: { email } })).token;

const enter = async (session: ResponseOf<typeof auth.verifySignIn>): Promise<void> => {
  await startSession(session);
  awaitMail(null);
};

export const signInByMail = async (body: BodyOf<typeof auth.verifySignIn>): Promise<void> =>
  enter(await request(auth.verifySignIn, { body }));

export const signInWithApple = async (body: BodyOf<typeof auth.signInWithApple>): Promise<void> =>
  enter(await request(auth.signInWithApple, { body }));

/** Works offline too. Drafts and queued edits stay for the account's next sign-in; saved reads and files go. */
export const signOut = async (): Promise<void> => {
  const session = currentSession();
  request(auth.signOut).catch(() => undefined);
  dropAllReads();
  await endSession();
  if (session) await clearDeviceFiles(session.user.id);
};
