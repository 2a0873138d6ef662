import type { InboxNotification } from '@student-career/contract/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { markNotificationsRead, useNotificationInbox } from '@/api/notifications';
import AppText from '@/common/AppText';
import EmptyState from '@/common/EmptyState';
import IconButton from '@/common/IconButton';
import PagedList from '@/common/PagedList';
import Row from '@/common/Row';
import Screen from '@/common/Screen';
import TitleBar from '@/common/TitleBar';
import { rowTime } from '@/utils/dates';
import { attempt } from '@/utils/useAction';

const open = ({ id, read, link }: InboxNotification): void => {
  if (!read) attempt(() => markNotificationsRead(id));
  if (link) router.navigate(link);
};

const drawRow = (notification: InboxNotification): ReactElement => (
  <Row
    whole
    title={notification.title}
    onPress={() => open(notification)}
    trailing={
      <View className="items-end gap-2 self-start pt-0.5">
        <AppText variant="caption" color="muted">
          {rowTime(notification.createdAt)}
        </AppText>
        {!notification.read && (
          <View role="img" aria-label="Unread" className="h-2 w-2 rounded-full bg-danger" />
        )}
      </View>
    }
  >
    <AppText variant="detail" color="muted">
      {notification.body}
    </AppText>
  </Row>
);

const NotificationsScreen = (): ReactElement => {
  const list = useNotificationInbox();
  const markAll = !!list.data?.unread && (
    <IconButton
      icon="checkmark-done"
      label="Mark all as read"
      onPress={() => attempt(() => markNotificationsRead())}
    />
  );

  return (
    <Screen header={<TitleBar title="Notifications" actions={markAll} />}>
      <PagedList
        list={list}
        renderItem={drawRow}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            message="Answers to your applications and new matches for your saved searches arrive here."
            action={{ label: 'Search listings', onPress: () => router.dismissTo('/search') }}
          />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
