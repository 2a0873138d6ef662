import type { PendingMessage } from '@student-career/chat-sync/types';
import type { ReactElement } from 'react';

import { chatEngine } from '@/api/chatEngine';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { OFFLINE_MESSAGE } from '@/utils/network/errors';

interface SendStateProps {
  pending: PendingMessage;
  endsRun: boolean;
}

const SendState = ({ pending: { clientId, state, error }, endsRun }: SendStateProps): ReactElement | null => {
  if (state === 'sending' || state === 'uploading') {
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
