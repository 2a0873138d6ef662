import type { PendingMessage } from '@student-career/chat-sync/types';
import type { Message } from '@student-career/contract/chat/messages';
import { isEmpty, previewOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import AppText from '@/common/text/AppText';
import { ALBUM_WIDTH } from '@/features/thread/attachments/Album';
import Cards from '@/features/thread/attachments/Cards';
import MessageText from '@/features/thread/bubble/MessageText';
import QuotedMessage from '@/features/thread/bubble/QuotedMessage';

const LONG_PRESS_MS = 350;

interface BubbleProps {
  message: Message;
  pending: PendingMessage | undefined;
  mine: boolean;
  onLongPress: () => void;
}

const Bubble = ({ message, pending, mine, onLongPress }: BubbleProps): ReactElement => {
  const { text, attachments, replyTo, forwarded } = message;

  if (isEmpty(message)) {
    return (
      <View className="shrink rounded-[18px] border border-line px-[13px] py-2">
        <AppText color="muted" className="italic">
          {previewOf(message)}
        </AppText>
      </View>
    );
  }

  const stuck = pending?.state === 'offline' || pending?.state === 'failed';
  const others = attachments.map(({ kind }) => kind).filter((kind) => kind !== 'image');
  const hasPhotos = others.length < attachments.length;
  const isBare = !text && !replyTo && !forwarded && !hasPhotos;
  const padding = isBare ? 'px-[5px] py-0.5' : 'px-[13px] py-2';
  const parts = { message, sent: !pending, onLongPress };

  return (
    // Not a button itself, since it holds links and buttons.
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onLongPress}
      className={`max-w-[480px] shrink gap-1.5 rounded-[18px] web:cursor-auto web:outline-none ${padding} ${mine ? 'bg-button' : 'bg-fill'}`}
      style={{ opacity: stuck ? 0.6 : 1, width: hasPhotos ? ALBUM_WIDTH : undefined }}
    >
      {forwarded && (
        <AppText variant="caption" color={mine ? 'white' : 'muted'} className="italic">
          Forwarded
        </AppText>
      )}
      {replyTo && <QuotedMessage quote={replyTo} mine={mine} onLongPress={onLongPress} />}
      {hasPhotos && (
        // Photos go above the text, and reach almost to the bubble's edge.
        <View
          className={`-mx-2.5 ${replyTo || forwarded ? '' : '-mt-[5px]'} ${text || others[0] ? '' : '-mb-[5px]'}`}
        >
          <Cards kinds={['image']} {...parts} />
        </View>
      )}
      {text ? <MessageText message={message} mine={mine} /> : null}
      {others.length > 0 && <Cards kinds={others} {...parts} />}
    </Pressable>
  );
};

export default Bubble;
