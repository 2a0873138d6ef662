import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';

interface BallotFrameProps {
  title: string;
  detail: string;
  children?: ReactNode;
}

/** The card around a poll or a meeting. */
const BallotFrame = ({ title, detail, children }: BallotFrameProps): ReactElement => (
  <View className="my-[3px] w-[320px] max-w-full gap-2 rounded-xl bg-surface p-3">
    <View>
      <AppText variant="label" weight="semibold">
        {title}
      </AppText>
      <AppText variant="detail" color="muted">
        {detail}
      </AppText>
    </View>
    {children}
  </View>
);

export default BallotFrame;
