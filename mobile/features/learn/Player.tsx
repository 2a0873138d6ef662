import type { Activity, Attempt } from '@student-career/contract/applying/learning';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { handIn } from '@/api/learning';
import ProgressBar from '@/common/content/ProgressBar';
import Button from '@/common/controls/Button';
import FormError from '@/common/form/FormError';
import { useLeaveGuard } from '@/common/form/useLeaveGuard';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import AttemptResult from '@/features/learn/AttemptResult';
import QuestionView from '@/features/learn/QuestionView';
import { successFeedback } from '@/utils/device/haptics';
import { useAction } from '@/utils/input/useAction';
import { messageOf } from '@/utils/network/errors';

interface PlayerProps {
  activity: Activity;
  onRestart: () => void;
}

const Player = ({ activity, onRestart }: PlayerProps): ReactElement => {
  const { id, title, questions } = activity;
  const [answers, setAnswers] = useState<number[]>([]);
  const [step, setStep] = useState(0);
  const [attempt, setAttempt] = useState<Attempt>();
  useLeaveGuard(answers.length > 0 && !attempt);

  const finish = useAction(
    async () => {
      setAttempt(await handIn(id, answers));
      successFeedback();
    },
    { inline: true },
  );
  if (attempt)
    return <AttemptResult activity={activity} answers={answers} attempt={attempt} onRestart={onRestart} />;

  const question = questions[step];
  const isLast = step === questions.length - 1;
  const position = `${step + 1} of ${questions.length}`;
  const choose = (index: number): void => {
    if (!finish.busy) setAnswers([...answers.slice(0, step), index, ...answers.slice(step + 1)]);
  };

  const footer = (
    <>
      {finish.error ? <FormError message={messageOf(finish.error)} /> : null}
      <View className="flex-row gap-2.5">
        {step > 0 && <Button variant="secondary" label="Previous" onPress={() => setStep(step - 1)} />}
        <Button
          label={isLast ? 'Finish' : 'Next'}
          className="flex-1"
          disabled={answers[step] === undefined}
          busy={finish.busy}
          onPress={isLast ? finish.run : () => setStep(step + 1)}
        />
      </View>
    </>
  );

  return (
    <Screen
      scroll
      className="gap-5"
      header={<TitleBar title={position} subtitle={title} backTo="/learn" />}
      footer={footer}
    >
      <ProgressBar value={(step + 1) / questions.length} label={`Question ${position}`} className="mt-2" />
      {question && <QuestionView question={question} chosen={answers[step]} onChoose={choose} />}
    </Screen>
  );
};

export default Player;
