import type { InboxNotification } from '@student-career/contract/platform/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { markNotificationsRead, useNotificationInbox } from '@/api/notifications';
import Row from '@/common/content/Row';
import IconButton from '@/common/controls/IconButton';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import AppText from '@/common/text/AppText';
import { attempt } from '@/utils/input/useAction';
import { rowTime } from '@/utils/wording/dates';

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
    {notification.body !== '' && (
      <AppText variant="detail" color="muted">
        {notification.body}
      </AppText>
    )}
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
            message="Answers to your applications, matches for your saved searches and reactions to your posts arrive here."
            action={{ label: 'Search listings', onPress: () => router.dismissTo('/search') }}
          />
        }
      />
    </Screen>
  );
};

export default NotificationsScreen;
