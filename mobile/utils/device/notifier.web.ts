import { DAY_MS } from '@student-career/contract/platform/time';

import type { LocalAlert, Notifier } from '@/utils/device/notifications';

// A page cannot schedule anything, so reminders fire only while it is open. Timers overflow after 24 days.
const FURTHEST_TIMER_MS = 20 * DAY_MS;

// Browsers on phones have no Notification constructor that a page may call.
const supported = 'Notification' in window && !/Android/.test(navigator.userAgent);
const timers: ReturnType<typeof setTimeout>[] = [];
const listeners = new Set<(link: string) => void>();

const show = ({ title, body, link }: LocalAlert): void => {
  new Notification(title, { body }).onclick = () => {
    window.focus();
    if (link) listeners.forEach((listener) => listener(link));
  };
};

export const notifier: Notifier = {
  isAllowed: () => Promise.resolve(supported && Notification.permission === 'granted'),
  ask: async () => supported && (await Notification.requestPermission()) === 'granted',
  post: (alert, at) => {
    if (!at) show(alert);
    else if (at - Date.now() < FURTHEST_TIMER_MS) timers.push(setTimeout(() => show(alert), at - Date.now()));
    return Promise.resolve();
  },
  cancelScheduled: () => Promise.resolve(timers.splice(0).forEach(clearTimeout)),
  onOpen: (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
