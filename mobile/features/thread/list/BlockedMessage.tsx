import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';

interface BlockedMessageProps {
  children: ReactElement;
}

/** Stands in for a blocked person's message until the reader asks for it. */
const BlockedMessage = ({ children }: BlockedMessageProps): ReactNode => {
  const [shown, setShown] = useState(false);
  if (shown) return children;

  return (
    <Touchable
      feedback="tint"
      onPress={() => setShown(true)}
      className="min-h-11 justify-center pl-[54px] pr-4"
    >
      <AppText variant="detail" color="muted">
        Message from somebody you blocked · <AppText weight="semibold">Show</AppText>
      </AppText>
    </Touchable>
  );
};

export default BlockedMessage;
