import type { Activity } from '@student-career/contract/applying/learning';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';

interface QuestionViewProps {
  question: Activity['questions'][number];
  chosen: number | undefined;
  onChoose: (index: number) => void;
}

const QuestionView = ({ question, chosen, onChoose }: QuestionViewProps): ReactElement => (
  <>
    <AppText role="heading" variant="header" aria-live="polite">
      {question.text}
    </AppText>
    <View role="radiogroup" aria-label={question.text} className="gap-2.5">
      {question.options.map((option, index) => {
        const isChosen = index === chosen;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={option}
            aria-checked={isChosen}
            onPress={() => onChoose(index)}
            className={`min-h-14 flex-row items-center gap-3 rounded-2xl px-4 py-3 ${isChosen ? 'bg-info-ground' : 'bg-fill'}`}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              color={isChosen ? 'info' : 'muted'}
            />
            <AppText variant="label" className="flex-1">
              {option}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  </>
);

export default QuestionView;
