import type { Conversation } from '@student-career/contract/chat/conversations';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import Avatar from '@/common/content/Avatar';
import CheckMark from '@/common/content/CheckMark';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import { toggled } from '@/common/controls/options';
import SearchField from '@/common/controls/SearchField';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import { useRecipients } from '@/features/messages/useRecipients';
import { useShared } from '@/features/messages/useShared';
import { useDebounced } from '@/utils/input/useDebounced';
import { goBack } from '@/utils/navigation/routes';
import { showToast } from '@/utils/overlays/toast';
import { plural } from '@/utils/wording/words';

/** Sends a listing, or forwards a message, to the chosen conversations. */
const ShareScreen = (): ReactElement => {
  const { listing } = useLocalSearchParams<{ listing?: string }>();
  const shared = useShared();
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const recipients = useRecipients(useDebounced(text.trim()));

  const send = (): void => {
    shared?.sendTo(chosen);
    showToast(`Sending to ${plural(chosen.length, 'conversation')}`);
    goBack('/messages');
  };

  const drawRow = ({ id, title, pictureUrl, isGroup, members }: Conversation): ReactElement => (
    <Row
      role="checkbox"
      aria-checked={chosen.includes(id)}
      leading={<Avatar name={title} url={pictureUrl} />}
      title={title}
      detail={isGroup && plural(members.length, 'member')}
      trailing={<CheckMark checked={chosen.includes(id)} />}
      onPress={() => setChosen(toggled(chosen, id))}
    />
  );

  const findPeople = (): void => router.replace({ pathname: '/messages/new', params: { listing } });

  return (
    <Screen
      header={<TitleBar title="Send to" subtitle={shared?.summary} backTo="/messages" />}
      footer={<Button label="Send" disabled={!shared || chosen.length === 0} onPress={send} />}
    >
      <SearchField
        label="Search conversations"
        maxLength={100}
        value={text}
        onChangeText={setText}
        className="mx-5"
      />
      <PagedList
        list={recipients}
        header={
          !!listing && <Row chevron icon="person-add-outline" title="Somebody new" onPress={findPeople} />
        }
        renderItem={drawRow}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No conversations found"
            message={text ? 'Try another name.' : 'Those that you start will be listed here.'}
          />
        }
      />
    </Screen>
  );
};

export default ShareScreen;
