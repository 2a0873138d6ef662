import type { SharedKind } from '@student-career/contract/chat/messages';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useConversation } from '@/api/inbox';
import { optionsFrom } from '@/common/controls/options';
import UnderlineTabs from '@/common/controls/UnderlineTabs';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import ConversationActions from '@/features/conversation-info/ConversationActions';
import Members from '@/features/conversation-info/Members';
import SharedMessages from '@/features/conversation-info/SharedMessages';

type Tab = 'details' | SharedKind;

const TABS = optionsFrom<Tab>({
  details: 'Details',
  pinned: 'Pinned',
  images: 'Images',
  files: 'Files',
  links: 'Links',
  listings: 'Listings',
});

const ConversationInfoScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useConversation(id);
  const [tab, setTab] = useState<Tab>('details');

  return (
    <Screen header={<TitleBar title={read.data?.title} backTo={`/conversations/${id}`} />}>
      <ReadView read={read} skeleton={<Skeleton />}>
        {(conversation) => (
          <>
            <UnderlineTabs options={TABS} value={tab} onChange={setTab} />
            {tab === 'details' ? (
              <ScrollView contentContainerClassName="pb-6">
                <Members conversation={conversation} />
                <ConversationActions conversation={conversation} />
              </ScrollView>
            ) : (
              <SharedMessages key={tab} conversationId={id} kind={tab} />
            )}
          </>
        )}
      </ReadView>
    </Screen>
  );
};

export default ConversationInfoScreen;
