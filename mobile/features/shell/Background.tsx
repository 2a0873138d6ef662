import { useAccountSync } from '@/api/account';
import { useNotificationUpdates } from '@/features/notifications/useNotificationUpdates';

/** Mounted above the screens for as long as an account is signed in. Each feature's background work starts here. */
const Background = (): null => {
  useAccountSync();
  useNotificationUpdates();
  return null;
};

export default Background;
