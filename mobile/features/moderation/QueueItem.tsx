import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';

interface QueueItemProps {
  title: string;
  detail: string;
  /** Small Buttons that grow. */
  actions: ReactNode;
  children: ReactNode;
}

/** One thing to decide, with all that the decision needs. */
const QueueItem = ({ title, detail, actions, children }: QueueItemProps): ReactElement => (
  <View role="group" aria-label={title} className="mx-5 gap-2.5 border-b border-line py-4">
    <View className="gap-0.5">
      <AppText role="heading" variant="control" weight="bold">
        {title}
      </AppText>
      <AppText variant="detail" color="muted">
        {detail}
      </AppText>
    </View>
    {children}
    <View className="flex-row flex-wrap gap-2">{actions}</View>
  </View>
);

export default QueueItem;
