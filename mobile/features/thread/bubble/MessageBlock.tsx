import type { ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import ActionsHandle from '@/features/thread/bubble/ActionsHandle';
import AuthorLine from '@/features/thread/bubble/AuthorLine';
import AuthorPicture from '@/features/thread/bubble/AuthorPicture';
import Bubble from '@/features/thread/bubble/Bubble';
import Footnote from '@/features/thread/bubble/Footnote';
import Reactions from '@/features/thread/bubble/Reactions';
import SendState from '@/features/thread/bubble/SendState';
import SwipeToReply from '@/features/thread/bubble/SwipeToReply';
import type { Row } from '@/features/thread/list/rows';
import { useThreadScope } from '@/features/thread/threadContext';
import { tapFeedback } from '@/utils/device/haptics';

// On phones, nativewind would turn a group into a pressable.
const HOVER_GROUP = Platform.OS === 'web' ? 'group' : '';

interface MessageBlockProps {
  row: Row;
  highlighted: boolean;
}

/** A bubble on its author's side, with the name above it and its reactions and state below. */
const MessageBlock = ({ row, highlighted }: MessageBlockProps): ReactElement => {
  const { message, pending, startsRun, endsRun } = row;
  const { viewerId, isGroup, show, compose } = useThreadScope();
  const mine = message.authorId === viewerId;
  const named = isGroup && !mine;

  const showActions = (): void => {
    if (message.deleted) return;
    tapFeedback();
    Keyboard.dismiss();
    show({ kind: 'actions', messageId: message.id });
  };

  return (
    <View
      role="article"
      aria-label={mine ? 'You' : message.authorName}
      className={`flex-row gap-2 px-4 py-0.5 ${HOVER_GROUP} ${startsRun ? 'mt-2' : ''} ${highlighted ? 'bg-info-ground' : ''}`}
    >
      {named && <View className="w-[30px]">{startsRun && <AuthorPicture message={message} />}</View>}
      <View className={`flex-1 ${mine ? 'items-end' : 'items-start'}`}>
        {named && startsRun && <AuthorLine message={message} />}
        <SwipeToReply
          enabled={!pending && !message.deleted}
          onReply={() => compose({ kind: 'reply', message })}
        >
          <View className={`w-full ${mine ? 'flex-row-reverse' : 'flex-row'}`}>
            <Bubble message={message} pending={pending} mine={mine} onLongPress={showActions} />
            <View className="w-11 justify-center">
              {!message.deleted && <ActionsHandle onPress={showActions} />}
            </View>
          </View>
        </SwipeToReply>
        {message.reactions.length > 0 && <Reactions message={message} />}
        {pending ? (
          <SendState pending={pending} endsRun={endsRun} />
        ) : (
          <Footnote message={message} timed={endsRun && !named} mine={mine} />
        )}
      </View>
    </View>
  );
};

export default MessageBlock;
