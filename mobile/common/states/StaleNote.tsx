import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReadState } from '@/api/readState';
import Notice from '@/common/content/Notice';
import { timeAgo } from '@/utils/wording/dates';

interface StaleNoteProps {
  read: ReadState<unknown>;
  className?: string;
}

/** Says so when what is on screen could not be refreshed, and otherwise draws nothing. */
const StaleNote = ({ read, className = '' }: StaleNoteProps): ReactElement | null =>
  read.error && read.data !== undefined ? (
    <View className={`py-2 ${className}`}>
      <Notice action={{ label: 'Refresh', onPress: () => void read.refresh() }}>
        {read.savedAt ? `Last updated ${timeAgo(read.savedAt)}` : 'This may be out of date'}
      </Notice>
    </View>
  ) : null;

export default StaleNote;
