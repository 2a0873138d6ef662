import type { Message } from '@student-career/contract/chat/messages';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { setReaction } from '@/api/messages';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { useThreadScope } from '@/features/thread/threadContext';
import { attempt } from '@/utils/input/useAction';

interface ReactionsProps {
  message: Message;
}

/** Small pills inside 44 px targets. Pressing one joins it, or takes one's own back. */
const Reactions = ({ message: { id, reactions } }: ReactionsProps): ReactElement => {
  const { viewerId } = useThreadScope();
  return (
    <View className="-mb-2.5 -mt-1.5 flex-row flex-wrap gap-x-1">
      {reactions.map(({ emoji, userIds }) => {
        const own = userIds.includes(viewerId);
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={own}
            aria-label={`${emoji} ${userIds.length}`}
            onPress={() => attempt(() => setReaction(id, own ? null : emoji))}
            className="min-h-11 min-w-11 justify-center"
          >
            <View
              className={`rounded-full border bg-info-ground px-2 ${own ? 'border-accent' : 'border-info-ground'}`}
            >
              <AppText variant="detail" weight="semibold" color="info">
                {emoji} {userIds.length}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default Reactions;
