import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import AnswerButtons from '@/features/console/applicants/AnswerButtons';

interface SelectionBarProps {
  ids: string[];
  onSelectAll: () => void;
  onDone: () => void;
}

const SelectionBar = ({ ids, onSelectAll, onDone }: SelectionBarProps): ReactElement => (
  <>
    <View className="flex-row flex-wrap items-center justify-between">
      <AppText variant="label" aria-live="polite">{`${ids.length} selected`}</AppText>
      <Button small variant="plain" className="shrink" label="Select all undecided" onPress={onSelectAll} />
    </View>
    <AnswerButtons ids={ids} onAnswered={onDone} />
  </>
);

export default SelectionBar;
