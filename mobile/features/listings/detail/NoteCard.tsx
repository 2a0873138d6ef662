import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';

interface NoteCardProps {
  note: string;
  onEdit: () => void;
}

const NoteCard = ({ note, onEdit }: NoteCardProps): ReactElement => (
  <Touchable onPress={() => onEdit()} className="gap-1 rounded-2xl bg-warn-ground p-4">
    <View className="flex-row items-center gap-1.5">
      <Icon name="lock-closed" size={13} color="warn" />
      <AppText variant="detail" weight="semibold" color="warn" className="flex-1">
        Your private note
      </AppText>
      <Icon name="create-outline" size={17} color="warn" label="Edit" />
    </View>
    <AppText variant="small" weight="regular" numberOfLines={6}>
      {note}
    </AppText>
  </Touchable>
);

export default NoteCard;
