import type { Activity, Attempt } from '@student-career/contract/applying/learning';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Card from '@/common/content/Card';
import Tag from '@/common/content/Tag';
import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import AppText from '@/common/text/AppText';
import AnswerReview from '@/features/learn/AnswerReview';
import { goBack } from '@/utils/navigation/routes';
import { plural } from '@/utils/wording/words';

interface AttemptResultProps {
  activity: Activity;
  answers: number[];
  attempt: Attempt;
  onRestart: () => void;
}

const AttemptResult = ({ activity, answers, attempt, onRestart }: AttemptResultProps): ReactElement => {
  const { review, coinsAwarded, xpAwarded, newLevel, isRetake } = attempt;
  const right = review.filter(({ correctIndex }, index) => correctIndex === answers[index]).length;

  const footer = (
    <View className="flex-row gap-2.5">
      <Button variant="tinted" label="Try again" onPress={onRestart} />
      <Button label="Done" className="flex-1" onPress={() => goBack('/learn')} />
    </View>
  );

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<TitleBar title="Result" subtitle={activity.title} backTo="/learn" />}
      footer={footer}
    >
      <Card className="items-center gap-3 py-6">
        <AppText role="heading" variant="display" className="text-center">
          {activity.type === 'questionnaire' ? 'Your next steps' : `${right} of ${review.length} right`}
        </AppText>
        <View className="flex-row flex-wrap justify-center gap-1.5">
          <Tag
            label={`${plural(coinsAwarded, 'coin')} earned`}
            tone={coinsAwarded > 0 ? 'good' : 'neutral'}
          />
          {xpAwarded > 0 && <Tag label={`+${xpAwarded} XP`} tone="info" />}
          {newLevel !== null && <Tag label={`Level ${newLevel} reached`} tone="warn" icon="arrow-up" />}
        </View>
        {isRetake && (
          <AppText variant="detail" color="muted">
            Only the first attempt pays.
          </AppText>
        )}
      </Card>
      {review.map((line, index) => (
        <AnswerReview
          key={index}
          question={activity.questions[index]}
          chosen={answers[index]}
          review={line}
        />
      ))}
    </Screen>
  );
};

export default AttemptResult;
