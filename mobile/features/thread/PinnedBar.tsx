import { previewOf } from '@student-career/contract/chat/rules';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePinnedMessages } from '@/api/messages';
import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { useThreadScope } from '@/features/thread/threadContext';

/** Shows the newest pinned message. Each press goes to the one shown, and moves on to the next. */
const PinnedBar = (): ReactElement | null => {
  const { conversationId, reveal } = useThreadScope();
  const pins = usePinnedMessages(conversationId);
  const [presses, setPresses] = useState(0);
  const index = presses % pins.length;
  const pin = pins[index];
  if (!pin) return null;

  const label = pins.length > 1 ? `Pinned ${index + 1} of ${pins.length}` : 'Pinned';
  const press = (): void => {
    reveal(pin.seq);
    setPresses(presses + 1);
  };

  return (
    <View className="border-b border-line">
      <Touchable
        feedback="tint"
        aria-label={`${label}: ${previewOf(pin)}`}
        onPress={press}
        className="min-h-11 flex-row items-center gap-2.5 px-4"
      >
        <Icon name="pin" size={18} color="accent" />
        <AppText variant="detail" weight="semibold" color="info">
          {label}
        </AppText>
        <AppText variant="detail" numberOfLines={1} className="flex-1">
          {previewOf(pin)}
        </AppText>
      </Touchable>
    </View>
  );
};

export default PinnedBar;
