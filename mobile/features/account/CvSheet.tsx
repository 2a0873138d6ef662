import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import CheckMark from '@/common/content/CheckMark';
import Row from '@/common/content/Row';
import Button from '@/common/controls/Button';
import Chip from '@/common/controls/Chip';
import { toggled } from '@/common/controls/options';
import FieldFrame from '@/common/form/FieldFrame';
import Sheet from '@/common/overlays/Sheet';
import AppText from '@/common/text/AppText';
import type { Suggestion } from '@/features/account/cvSuggestions';

interface CvSheetProps {
  suggestions: Suggestion[];
  onAccept: (chosen: Suggestion[]) => void;
  onClose: () => void;
}

const CvSheet = ({ suggestions, onAccept, onClose }: CvSheetProps): ReactElement => {
  const [chosen, setChosen] = useState(suggestions);
  const studies = suggestions.filter(({ field }) => field !== 'skills');
  const skills = suggestions.filter(({ field }) => field === 'skills');
  const footer = <Button label="Use these" disabled={chosen.length === 0} onPress={() => onAccept(chosen)} />;

  return (
    <Sheet open title="Found in your CV" footer={footer} onClose={onClose}>
      <AppText variant="detail" color="muted">
        Tap anything that is wrong to leave it out.
      </AppText>
      {studies.length > 0 && (
        <View>
          {studies.map((each) => (
            <Row
              key={each.field}
              bare
              role="checkbox"
              aria-checked={chosen.includes(each)}
              title={each.label}
              detail={each.detail}
              trailing={<CheckMark checked={chosen.includes(each)} />}
              onPress={() => setChosen(toggled(chosen, each))}
            />
          ))}
        </View>
      )}
      {skills.length > 0 && (
        <FieldFrame label="Skills">
          <View className="flex-row flex-wrap gap-x-2">
            {skills.map((each) => (
              <Chip
                key={each.label}
                label={each.label}
                selected={chosen.includes(each)}
                onPress={() => setChosen(toggled(chosen, each))}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </Sheet>
  );
};

export default CvSheet;
