import type { Activity } from '@student-career/contract/applying/learning';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import AppText from '@/common/text/AppText';
import Markdown from '@/common/text/markdown/Markdown';
import { effortText, termsOfPlay } from '@/features/learn/wording';

const TYPE_LABELS: Record<Activity['type'], string> = {
  module: 'Module',
  quiz: 'Quiz',
  questionnaire: 'Questionnaire',
  challenge: 'Challenge',
};

interface ActivityIntroProps {
  activity: Activity;
  onStart: (activity: Activity) => void;
}

const ActivityIntro = ({ activity, onStart }: ActivityIntroProps): ReactElement => (
  <Screen
    scroll
    className="gap-4"
    header={<TitleBar title={TYPE_LABELS[activity.type]} backTo="/learn" />}
    footer={<Button label="Start the questions" onPress={() => onStart(activity)} />}
  >
    <View className="gap-1 pt-2">
      <AppText role="heading" variant="title">
        {activity.title}
      </AppText>
      <AppText variant="detail" color="muted">
        {effortText(activity)}
      </AppText>
    </View>
    <Notice tone={activity.completed ? 'neutral' : 'good'}>{termsOfPlay(activity)}</Notice>
    {activity.reading ? <Markdown source={activity.reading} /> : null}
  </Screen>
);

export default ActivityIntro;
