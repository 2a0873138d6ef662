import type { PendingMessage } from '@student-career/chat-sync/types';
import { previewOf } from '@student-career/contract/chat/rules';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { chatEngine, useChat } from '@/api/chatEngine';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import { copyText } from '@/utils/device/links';

const drawMessage = ({
  clientId,
  conversationTitle,
  text = '',
  attachments = [],
  error,
}: PendingMessage): ReactElement => (
  <View key={clientId} role="alert" className="mx-5 my-1.5 rounded-xl bg-danger-ground px-3.5 pt-3">
    <AppText variant="small" weight="semibold" color="danger">
      Not sent to {conversationTitle ?? 'a conversation'}.{' '}
      {error?.code === 'NOT_FOUND' ? 'You are no longer in it.' : error?.message}
    </AppText>
    <AppText variant="small" numberOfLines={2}>
      {previewOf({ text, attachments, deleted: false })}
    </AppText>
    <View className="flex-row justify-end">
      {text !== '' && <Button small variant="plain" label="Copy" onPress={() => void copyText(text)} />}
      <Button small variant="plain" label="Discard" onPress={() => chatEngine().discard(clientId)} />
    </View>
  </View>
);

interface UndeliveredProps {
  /** Left out, those of every conversation. */
  conversationId?: string;
}

/** Refused messages that have no thread to show them, as after their author was removed from a group. */
const Undelivered = ({ conversationId }: UndeliveredProps): ReactElement | null => {
  const conversations = useChat((state) => state.conversations);
  const refused = useChat((state) => state.outbox).filter(
    ({ state, conversationId: id }) =>
      state === 'failed' && !conversations[id] && id === (conversationId ?? id),
  );
  if (refused.length === 0) return null;

  return (
    <View className="max-h-64">
      <ScrollView>{refused.map(drawMessage)}</ScrollView>
    </View>
  );
};

export default Undelivered;
