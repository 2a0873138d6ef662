import { STAGES } from '@student-career/contract/tracker/tracked';
import type { Entry, Stage } from '@student-career/contract/tracker/tracked';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { changeEntry } from '@/api/tracker';
import Card from '@/common/content/Card';
import Chip from '@/common/controls/Chip';
import AppText from '@/common/text/AppText';
import { STAGE_LABELS } from '@/features/tracker/wording';
import { useAction } from '@/utils/input/useAction';

interface StageCardProps {
  entry: Entry;
}

const StageCard = ({ entry: { id, stage, source, organisation } }: StageCardProps): ReactElement => {
  const { run } = useAction((next: Stage) => changeEntry(id, { stage: next }));

  return (
    <Card title="Stage">
      <View role="radiogroup" aria-label="Stage" className="flex-row flex-wrap gap-x-2">
        {STAGES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={STAGE_LABELS[each]}
            selected={each === stage}
            onPress={() => run(each)}
          />
        ))}
      </View>
      {source === 'here' && (
        <AppText variant="detail" color="muted" className="mt-1">
          {`Only you see this. Changing it does not tell ${organisation}, or withdraw your application.`}
        </AppText>
      )}
    </Card>
  );
};

export default StageCard;
