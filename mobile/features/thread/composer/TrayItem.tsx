import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import type { IconName } from '@/common/content/Icon';
import IconButton from '@/common/controls/IconButton';
import AppText from '@/common/text/AppText';

interface TrayItemProps {
  icon: IconName;
  title: string;
  detail: string;
  removeLabel: string;
  onRemove: () => void;
}

/** A line above the input: the message being answered or edited, or an attachment that will go along. */
const TrayItem = ({ icon, title, detail, removeLabel, onRemove }: TrayItemProps): ReactElement => (
  <View className="flex-row items-center gap-1">
    <View className="w-11 items-center">
      <Icon name={icon} size={20} color="accent" />
    </View>
    <View className="flex-1">
      <AppText variant="detail" weight="semibold" color="info" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="detail" color="muted" numberOfLines={1}>
        {detail}
      </AppText>
    </View>
    <IconButton icon="close" label={removeLabel} color="muted" size={20} onPress={onRemove} />
  </View>
);

export default TrayItem;
