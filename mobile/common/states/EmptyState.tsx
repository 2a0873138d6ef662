import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import type { IconName } from '@/common/content/Icon';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

const EmptyState = ({ icon, title, message, action }: EmptyStateProps): ReactElement => (
  <View className="grow items-center justify-center gap-2 px-8 py-14">
    <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-line">
      <Icon name={icon} size={28} color="muted" />
    </View>
    <AppText role="heading" variant="heading" className="text-center">
      {title}
    </AppText>
    {message ? (
      <AppText color="muted" className="max-w-[340px] text-center">
        {message}
      </AppText>
    ) : null}
    {action && <Button small variant="tinted" className="mt-3" {...action} />}
  </View>
);

export default EmptyState;
