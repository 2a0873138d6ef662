import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';

interface SavedNoteProps {
  note: string;
}

const SavedNote = ({ note }: SavedNoteProps): ReactElement | null =>
  note ? (
    <View className="mt-1.5 border-l-2 border-accent pl-2.5">
      <AppText variant="detail" numberOfLines={4}>
        {note}
      </AppText>
    </View>
  ) : null;

export default SavedNote;
