import type { ReactElement } from 'react';

import { useAccountSync } from '@/api/account';
import { useOfflineCopies } from '@/api/useOfflineCopies';
import { useGoalUpkeep } from '@/features/goals/useGoalUpkeep';
import { useChatConnection } from '@/features/messages/useChatConnection';
import { useNotificationUpdates } from '@/features/notifications/useNotificationUpdates';
import { useDeadlineReminders } from '@/features/saved/useDeadlineReminders';
import MessageBanner from '@/features/thread/MessageBanner';
import { useStepReminders } from '@/features/tracker/useStepReminders';

/** Mounted above the screens for as long as an account is signed in. Each feature's background work starts here. */
const Background = (): ReactElement => {
  useAccountSync();
  useNotificationUpdates();
  useChatConnection();
  useDeadlineReminders();
  useStepReminders();
  useOfflineCopies();
  useGoalUpkeep();
  return <MessageBanner />;
};

export default Background;
