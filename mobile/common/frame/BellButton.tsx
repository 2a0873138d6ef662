import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useUnreadNotifications } from '@/api/notifications';
import IconButton from '@/common/controls/IconButton';

const BellButton = (): ReactElement => {
  const unread = useUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      badge={unread > 0}
      onPress={() => router.push('/notifications')}
    />
  );
};

export default BellButton;
