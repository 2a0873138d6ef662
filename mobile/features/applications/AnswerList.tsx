import type { ScreeningAnswer } from '@student-career/contract/applying/screening';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';

interface AnswerListProps {
  answers: ScreeningAnswer[];
}

const AnswerList = ({ answers }: AnswerListProps): ReactElement => (
  <>
    {answers.map(({ question, answer }) => (
      <View key={question} className="mt-2.5">
        <AppText variant="detail" color="muted">
          {question}
        </AppText>
        <AppText selectable>{answer}</AppText>
      </View>
    ))}
  </>
);

export default AnswerList;
