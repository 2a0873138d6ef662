import type { ImportRemark } from '@student-career/contract/catalogue/imports';
import { useState } from 'react';
import type { ReactElement } from 'react';

import Card from '@/common/content/Card';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';

const FIRST_SHOWN = 5;
const STEP = 50;

interface RemarksCardProps {
  title: string;
  remarks: ImportRemark[];
}

const RemarksCard = ({ title, remarks }: RemarksCardProps): ReactElement | null => {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (remarks.length === 0) return null;
  return (
    <Card title={title} className="gap-1.5">
      {remarks.slice(0, shown).map(({ row, reason }, index) => (
        <AppText key={index} selectable variant="small">
          <AppText weight="bold">{`Row ${row}. `}</AppText>
          {reason}
        </AppText>
      ))}
      {remarks.length > shown && (
        <Button small variant="plain" label="Show more" onPress={() => setShown(shown + STEP)} />
      )}
    </Card>
  );
};

export default RemarksCard;
