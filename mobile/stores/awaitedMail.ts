import AsyncStorage from '@react-native-async-storage/async-storage';
import { SIGN_IN_MINUTES } from '@student-career/contract/people/auth';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface SentMail {
  email: string;
  /** The link's token, which only a server in local mode gives back. It is never stored. */
  token?: string;
}

interface AwaitedMail {
  mail: SentMail | null;
  sentAt: number;
}

/** The sign-in mail whose code is awaited. It outlives a reload, or the app being closed while the mail is read. */
export const useAwaitedMail = create<AwaitedMail>()(
  persist((): AwaitedMail => ({ mail: null, sentAt: 0 }), {
    name: 'awaited-mail',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ mail, sentAt }) => ({ mail: mail && { email: mail.email }, sentAt }),
    onRehydrateStorage: () => (stored) => {
      if (stored?.mail && Date.now() - stored.sentAt > SIGN_IN_MINUTES * 60_000) awaitMail(null);
    },
  }),
);

export const awaitMail = (mail: SentMail | null): void =>
  void useAwaitedMail.setState({ mail, sentAt: Date.now() });
