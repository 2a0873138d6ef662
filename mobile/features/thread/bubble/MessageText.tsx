import { blocksOf } from '@student-career/contract/chat/formatting';
import type { Message } from '@student-career/contract/chat/messages';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useChat } from '@/api/chatEngine';
import AppText from '@/common/text/AppText';
import LinkedText, { CODE_FONT, codeGround } from '@/features/thread/bubble/LinkedText';
import { directionOf } from '@/features/thread/bubble/spans';

interface MessageTextProps {
  message: Message;
  mine: boolean;
}

const MessageText = ({
  message: { conversationId, text, mentions },
  mine,
}: MessageTextProps): ReactElement[] => {
  // Members change with every receipt, so only a text that names somebody follows them.
  const members = useChat((state) =>
    mentions.length > 0 ? state.conversations[conversationId]?.members : undefined,
  );
  const mentioned = members?.filter(({ id }) => mentions.includes(id));
  const color = mine ? 'white' : 'ink';

  return useMemo(() => blocksOf(text), [text]).map((block, index) => {
    if (block.kind === 'code') {
      return (
        <View key={index} className={`my-0.5 rounded-lg px-2.5 py-2 ${codeGround(mine)}`}>
          <AppText variant="detail" color={color} style={CODE_FONT}>
            {block.text}
          </AppText>
        </View>
      );
    }
    const content = (
      <LinkedText key={index} text={block.text} runs={block.runs} onBlue={mine} mentioned={mentioned} />
    );
    if (!block.marker) return content;
    return (
      <View
        key={index}
        className={`-my-0.5 gap-2 ${directionOf(text) === 'rtl' ? 'flex-row-reverse' : 'flex-row'}`}
      >
        <AppText color={color} className="shrink-0">
          {block.marker}
        </AppText>
        <View className="shrink">{content}</View>
      </View>
    );
  });
};

export default MessageText;
