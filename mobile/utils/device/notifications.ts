import { createAccountStore } from '@/stores/createAccountStore';
import { notifier } from '@/utils/device/notifier';

/** iOS drops every scheduled notification past this many. */
const MAX_SCHEDULED = 64;

export interface LocalAlert {
  title: string;
  body: string;
  /** The route that a tap opens. */
  link?: string;
}

export interface Reminder extends LocalAlert {
  /** Milliseconds since 1970. */
  at: number;
}

/** What a platform supplies. */
export interface Notifier {
  isAllowed: () => Promise<boolean>;
  ask: () => Promise<boolean>;
  post: (alert: LocalAlert, at?: number) => Promise<void>;
  cancelScheduled: () => Promise<void>;
  onOpen: (listener: (link: string) => void) => () => void;
}

const useReminders = createAccountStore<Record<string, Reminder[]>>('reminders', {});

const useSilence = createAccountStore('silence', { silenced: false });

/** The system permits it, and the user has not turned it off in Settings. */
export const notificationsAllowed = async (): Promise<boolean> =>
  !useSilence.getState().silenced && notifier.isAllowed();

const soonest = (reminders: Reminder[]): Reminder[] =>
  reminders
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED);

// Two overlapping runs would each schedule the whole set.
let lastRun = Promise.resolve();

const reschedule = (): void => {
  const run = async (): Promise<void> => {
    await notifier.cancelScheduled();
    if (!(await notificationsAllowed())) return;
    for (const reminder of soonest(Object.values(useReminders.getState()).flat())) {
      await notifier.post(reminder, reminder.at);
    }
  };
  lastRun = lastRun.then(run, run);
};

// A change of account swaps the store's contents, which clears the last account's reminders too.
useReminders.subscribe(reschedule);
useSilence.subscribe(reschedule);

export const silenceNotifications = (silenced: boolean): void => useSilence.setState({ silenced });

/** Shows the system's prompt if it never was. Call it from the tap that turns a reminder on. */
export const askToNotify = async (): Promise<boolean> => {
  const allowed = await notifier.ask();
  if (allowed) reschedule();
  return allowed;
};

/** Does nothing without permission. */
export const notifyNow = async (alert: LocalAlert): Promise<void> => {
  if (await notificationsAllowed()) await notifier.post(alert);
};

/** Replaces one group's reminders. The soonest 64 of all groups are scheduled, and none without permission. */
export const replaceReminders = (group: string, reminders: Reminder[]): void => {
  const next = soonest(reminders);
  const changed = JSON.stringify(next) !== JSON.stringify(useReminders.getState()[group] ?? []);
  if (changed) useReminders.setState({ [group]: next });
};
