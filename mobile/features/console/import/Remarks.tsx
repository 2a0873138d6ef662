import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';

const FIRST_SHOWN = 5;
const STEP = 50;

interface RemarksProps {
  remarks: { row: number | null; reason: string }[];
}

const Remarks = ({ remarks }: RemarksProps): ReactElement => {
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <View className="gap-1.5">
      {remarks.slice(0, shown).map(({ row, reason }, index) => (
        <AppText key={index} selectable variant="small">
          {row !== null && <AppText weight="bold">{`Row ${row}. `}</AppText>}
          {reason}
        </AppText>
      ))}
      {remarks.length > shown && (
        <Button small variant="plain" label="Show more" onPress={() => setShown(shown + STEP)} />
      )}
    </View>
  );
};

export default Remarks;
