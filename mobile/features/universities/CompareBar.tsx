import { MAX_COMPARED } from '@student-career/contract/discovery/organisations';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import Button from '@/common/controls/Button';
import { showCompare, useCompared } from '@/features/universities/compared';

/** Under a list of universities, once any is in Compare. */
const CompareBar = (): ReactElement | null => {
  const universities = useCompared((state) => state.universities);
  if (universities.length === 0) return null;

  return (
    <View className="flex-row items-center gap-1.5 border-t border-line px-5 py-2">
      {universities.map(({ id, name }) => (
        <Avatar key={id} square name={name} size={36} />
      ))}
      <Button
        small
        label={`Compare ${universities.length} of ${MAX_COMPARED}`}
        onPress={showCompare}
        className="ml-1.5 flex-1"
      />
    </View>
  );
};

export default CompareBar;
