import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { setReaction } from '@/api/messages';
import Chip from '@/common/controls/Chip';
import SearchField from '@/common/controls/SearchField';
import Touchable from '@/common/controls/Touchable';
import Sheet from '@/common/overlays/Sheet';
import AppText from '@/common/text/AppText';
import { EMOJI_GROUPS, findEmoji } from '@/features/thread/actions/emoji';
import { attempt } from '@/utils/input/useAction';

interface EmojiSheetProps {
  messageId: string;
  onClose: () => void;
}

const EmojiSheet = ({ messageId, onClose }: EmojiSheetProps): ReactElement => {
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState(EMOJI_GROUPS[0] ?? '');
  const found = findEmoji(useDeferredValue(query), group);

  const react = (emoji: string): void => {
    onClose();
    attempt(() => setReaction(messageId, emoji));
  };

  return (
    <Sheet open title="React" onClose={onClose}>
      <SearchField label="Search emoji" maxLength={32} value={query} onChangeText={setQuery} />
      {query === '' && (
        <ScrollView horizontal className="grow-0" contentContainerClassName="gap-2">
          {EMOJI_GROUPS.map((name) => (
            <Chip key={name} label={name} selected={name === group} onPress={() => setGroup(name)} />
          ))}
        </ScrollView>
      )}
      <View className="min-h-44 flex-row flex-wrap content-start">
        {found.length === 0 && <AppText color="muted">No emoji has that name. Try another word.</AppText>}
        {found.map(({ emoji, name }) => (
          <Touchable
            key={emoji}
            feedback="tint"
            aria-label={name}
            onPress={() => react(emoji)}
            className="h-12 w-12 items-center justify-center rounded-xl"
          >
            <AppText variant="title" maxFontSizeMultiplier={1}>
              {emoji}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
};

export default EmojiSheet;
