import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import SearchField from '@/common/controls/SearchField';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import SearchResults from '@/features/messages/SearchResults';
import { useDebounced } from '@/utils/input/useDebounced';

const SearchMessagesScreen = (): ReactElement => {
  const { in: conversationId } = useLocalSearchParams<{ in?: string }>();
  const [text, setText] = useState('');
  const query = useDebounced(text.trim());
  const label = conversationId ? 'Search this conversation' : 'Search people and messages';

  return (
    <Screen header={<TitleBar title="Search" backTo="/messages" />}>
      <SearchField
        autoFocus
        label={label}
        maxLength={100}
        value={text}
        onChangeText={setText}
        className="mx-5"
      />
      {query ? (
        <SearchResults query={query} conversationId={conversationId} />
      ) : (
        <EmptyState
          icon="search"
          title="Find what was said"
          message="Type a name, or a word from a message."
          action={{ label: 'Starred messages', onPress: () => router.push('/messages/starred') }}
        />
      )}
    </Screen>
  );
};

export default SearchMessagesScreen;
