import type { PendingMessage } from '@student-career/chat-sync/types';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { chatEngine } from '@/api/chatEngine';
import ProgressBar from '@/common/content/ProgressBar';
import Button from '@/common/controls/Button';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { OFFLINE_MESSAGE } from '@/utils/network/errors';

/** Stops the upload, and gives what was typed with it back to the composer. */
const cancel = ({ clientId, conversationId: id, text }: PendingMessage): void => {
  const engine = chatEngine();
  engine.discard(clientId);
  if (text)
    engine.setDraft(id, { text: [text, engine.getSnapshot().drafts[id]?.text].filter(Boolean).join('\n') });
};

interface SendStateProps {
  pending: PendingMessage;
  endsRun: boolean;
}

const SendState = ({ pending, endsRun }: SendStateProps): ReactElement | null => {
  const { clientId, state, progress, error } = pending;
  if (state === 'uploading') {
    return (
      <View className="w-64 max-w-full flex-row items-center">
        <ProgressBar value={progress} label="Uploading" className="flex-1" />
        <Button small variant="plain" label="Cancel" onPress={() => cancel(pending)} />
      </View>
    );
  }
  if (state === 'sending') {
    return endsRun ? (
      <AppText variant="detail" color="muted" className="pt-0.5">
        Sending…
      </AppText>
    ) : null;
  }

  return (
    <Touchable
      onPress={() => chatEngine().retry(clientId)}
      className="-mb-3 -mt-2.5 min-h-11 justify-center py-3"
    >
      <AppText variant="detail" color="danger" className="text-right">
        {state === 'offline' ? OFFLINE_MESSAGE : (error?.message ?? 'Not sent')} ·{' '}
        <AppText weight="bold">Retry</AppText>
      </AppText>
    </Touchable>
  );
};

export default SendState;
