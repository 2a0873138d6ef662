import type { PendingMessage } from '@student-career/chat-sync/types';
import type { Message } from '@student-career/contract/chat/messages';
import { previewOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import AppText from '@/common/text/AppText';
import ListingCard from '@/features/thread/bubble/ListingCard';
import MessageText from '@/features/thread/bubble/MessageText';
import Photo from '@/features/thread/bubble/Photo';
import QuotedMessage from '@/features/thread/bubble/QuotedMessage';
import InterviewCard from '@/features/thread/interview/InterviewCard';

const LONG_PRESS_MS = 350;

interface BubbleProps {
  message: Message;
  pending: PendingMessage | undefined;
  mine: boolean;
  onLongPress: () => void;
}

const Bubble = ({ message, pending, mine, onLongPress }: BubbleProps): ReactElement => {
  const { text, imageUrl, listing, interview, replyTo, forwarded, deleted } = message;

  if (deleted || !(text || imageUrl || listing || interview)) {
    return (
      <View className="shrink rounded-[18px] border border-line px-[13px] py-2">
        <AppText color="muted" className="italic">
          {previewOf(message)}
        </AppText>
      </View>
    );
  }

  const stuck = pending?.state === 'offline' || pending?.state === 'failed';
  const padding = imageUrl && !replyTo && !forwarded ? 'p-[3px]' : 'px-[13px] py-2';
  const parts = { message, mine, onLongPress };

  return (
    // Not a button itself, since it holds links and buttons.
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onLongPress}
      className={`max-w-[480px] shrink gap-1.5 rounded-[18px] web:cursor-auto web:outline-none ${padding} ${mine ? 'bg-button' : 'bg-fill'}`}
      style={{ opacity: stuck ? 0.6 : 1 }}
    >
      {forwarded && (
        <AppText variant="caption" color={mine ? 'white' : 'muted'} className="italic">
          Forwarded
        </AppText>
      )}
      {replyTo && <QuotedMessage quote={replyTo} mine={mine} onLongPress={onLongPress} />}
      {imageUrl ? (
        <Photo {...parts} url={imageUrl} progress={pending?.state === 'uploading' ? pending.progress : null}>
          {text ? <MessageText {...parts} /> : null}
        </Photo>
      ) : text ? (
        <MessageText {...parts} />
      ) : null}
      {listing && <ListingCard listing={listing} onLongPress={onLongPress} />}
      {interview && <InterviewCard messageId={message.id} interview={interview} mine={mine} />}
    </Pressable>
  );
};

export default Bubble;
