import { selectRequestCount } from '@student-career/chat-sync/select';
import type { InboxFilter } from '@student-career/contract/chat/conversations';
import { UUID_PATTERN } from '@student-career/contract/platform/fields';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';

import { useChat } from '@/api/chatEngine';
import IconButton from '@/common/controls/IconButton';
import { optionsFrom } from '@/common/controls/options';
import UnderlineTabs from '@/common/controls/UnderlineTabs';
import LargeTitleBar from '@/common/frame/LargeTitleBar';
import Screen from '@/common/frame/Screen';
import SplitView from '@/common/frame/SplitView';
import EmptyState from '@/common/states/EmptyState';
import Inbox from '@/features/messages/Inbox';
import Undelivered from '@/features/messages/Undelivered';
import Thread from '@/features/thread/Thread';
import { useIsWide } from '@/utils/device/useIsWide';
import { dotted } from '@/utils/wording/words';

type Tab = Exclude<InboxFilter, 'archived'>;

const ACTIONS = (
  <>
    <IconButton icon="compass-outline" label="Discover groups" onPress={() => router.push('/groups')} />
    <IconButton icon="archive-outline" label="Archived" onPress={() => router.push('/messages/archived')} />
    <IconButton icon="search" label="Search messages" onPress={() => router.push('/messages/search')} />
    <IconButton icon="create-outline" label="New message" onPress={() => router.push('/messages/new')} />
  </>
);

/** The thread that a wide window shows beside the list. The address holds it, so a reload keeps it. */
const useOpenThread = (): [string | undefined, (id: string | undefined) => void] => {
  const { open = '' } = useLocalSearchParams<{ open?: string }>();
  const navigation = useNavigation<NavigationProp<{ messages: { open?: string } }, 'messages'>>();
  const change = useCallback((id: string | undefined) => navigation.setParams({ open: id }), [navigation]);
  return [UUID_PATTERN.test(open) ? open : undefined, change];
};

const MessagesScreen = (): ReactElement => {
  const [tab, setTab] = useState<Tab>('all');
  const [openId, setOpenId] = useOpenThread();
  const requests = useChat(selectRequestCount);
  const isWide = useIsWide();

  const tabs = optionsFrom<Tab>({
    all: 'All',
    unread: 'Unread',
    groups: 'Groups',
    requests: dotted('Requests', requests > 0 && String(requests)),
  });

  const list = (
    <>
      <LargeTitleBar title="Messages" actions={ACTIONS} />
      <UnderlineTabs options={tabs} value={tab} onChange={setTab} />
      <Undelivered />
      <Inbox key={tab} filter={tab} {...(isWide && { selectedId: openId, onOpen: setOpenId })} />
    </>
  );
  const detail = openId ? (
    <Thread key={openId} conversationId={openId} onLeave={() => setOpenId(undefined)} />
  ) : (
    <EmptyState icon="chatbubbles-outline" title="Choose a conversation" />
  );

  return (
    <Screen wide={isWide}>
      <SplitView list={list} detail={detail} />
    </Screen>
  );
};

export default MessagesScreen;
