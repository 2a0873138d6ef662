import type { Activity, Attempt } from '@student-career/contract/applying/learning';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Card from '@/common/content/Card';
import Icon from '@/common/content/Icon';
import AppText from '@/common/text/AppText';

const MARKS = {
  right: { name: 'checkmark-circle', color: 'good', label: 'Right answer' },
  wrong: { name: 'close-circle', color: 'danger', label: 'Your answer, which is wrong' },
  own: { name: 'radio-button-on', color: 'info', label: 'Your answer' },
} as const;

interface AnswerReviewProps {
  question: Activity['questions'][number] | undefined;
  chosen: number | undefined;
  review: Attempt['review'][number];
}

const AnswerReview = ({ question, chosen = 0, review }: AnswerReviewProps): ReactElement => {
  const { correctIndex, explanation } = review;
  const drawOption = (index: number, mark: keyof typeof MARKS): ReactElement => (
    <View className="flex-row gap-2">
      <Icon {...MARKS[mark]} size={20} />
      <AppText variant="small" color={MARKS[mark].color} className="flex-1">
        {question?.options[index]}
      </AppText>
    </View>
  );

  return (
    <Card className="gap-2">
      <AppText variant="label" weight="semibold">
        {question?.text}
      </AppText>
      {chosen !== correctIndex && drawOption(chosen, correctIndex === null ? 'own' : 'wrong')}
      {correctIndex !== null && drawOption(correctIndex, 'right')}
      <AppText variant="detail" color="muted">
        {explanation}
      </AppText>
    </Card>
  );
};

export default AnswerReview;
