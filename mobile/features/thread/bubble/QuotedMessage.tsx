import type { Quote } from '@student-career/contract/chat/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { useThreadScope } from '@/features/thread/threadContext';

interface QuotedMessageProps {
  quote: Quote;
  mine: boolean;
  onLongPress: () => void;
}

const QuotedMessage = ({ quote, mine, onLongPress }: QuotedMessageProps): ReactElement => {
  const { viewerId, reveal } = useThreadScope();
  const author = quote.authorId === viewerId ? 'You' : quote.authorName;
  const color = mine ? 'white' : 'muted';

  return (
    <Touchable
      aria-label={`In reply to ${author}: ${quote.preview}`}
      onPress={() => reveal(quote.seq)}
      onLongPress={onLongPress}
      className="-mb-1 min-h-11 flex-row gap-2 py-1"
    >
      <View className={`w-[3px] ${mine ? 'bg-white' : 'bg-accent'}`} />
      <View className="shrink">
        <AppText variant="detail" weight="semibold" color={color} numberOfLines={1}>
          {author}
        </AppText>
        <AppText variant="detail" color={color} numberOfLines={1}>
          {quote.preview}
        </AppText>
      </View>
    </Touchable>
  );
};

export default QuotedMessage;
