import { MAX_QUESTIONS, protectedTraitIn, questionText } from '@student-career/contract/applying/screening';
import { listOf } from '@student-career/contract/platform/fields';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { object } from 'yup';

import { fetchQuestions, saveQuestions, useQuestions } from '@/api/applications';
import Notice from '@/common/content/Notice';
import ConflictNotice from '@/common/form/ConflictNotice';
import FormScreen from '@/common/form/FormScreen';
import TextField from '@/common/form/TextField';
import { useEditForm } from '@/common/form/useEditForm';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import AppText from '@/common/text/AppText';
import { goBack } from '@/utils/navigation/routes';
import { showToast } from '@/utils/overlays/toast';

const formSchema = object({ questions: listOf(questionText) });

const formOf = (stored: string[]): { questions: string[] } => ({
  questions: Array.from({ length: MAX_QUESTIONS }, (_, index) => stored[index] ?? ''),
});

interface QuestionsFormProps {
  listingId: string;
  stored: string[];
  header: ReactElement;
}

const QuestionsForm = ({ listingId, stored, header }: QuestionsFormProps): ReactElement => {
  const { form, save, conflict } = useEditForm(formSchema, {
    saved: formOf(stored),
    send: ({ questions = [], previous }) =>
      saveQuestions(listingId, {
        questions: questions.filter(Boolean),
        previous: { questions: previous?.questions?.filter(Boolean) },
      }),
    reload: () => fetchQuestions(listingId).then(formOf),
  });
  const typed = useWatch({ control: form.control, name: 'questions' });

  const saveAndLeave = async (values: { questions: string[] }): Promise<void> => {
    await save(values);
    showToast('Questions saved');
    goBack(`/console/listings/${listingId}`);
  };

  return (
    <FormScreen
      header={header}
      form={form}
      submitLabel="Save questions"
      onSubmit={saveAndLeave}
      notice={<ConflictNotice conflict={conflict} />}
    >
      <AppText color="muted">Applicants see these when they apply. Answering is optional.</AppText>
      <Notice tone="info">
        Do not ask about nationality, age, ethnicity, religion, sex, family or health. In many countries that
        is against the law.
      </Notice>
      {typed.map((question, index) => {
        const trait = protectedTraitIn(question);
        return (
          <View key={index} className="gap-2">
            <TextField
              control={form.control}
              name={`questions.${index}`}
              label={`Question ${index + 1}`}
              placeholder={index === 0 ? 'When could you start?' : undefined}
            />
            {trait ? (
              <Notice tone="warn">{`This seems to ask about ${trait}. Ask about the work instead.`}</Notice>
            ) : null}
          </View>
        );
      })}
    </FormScreen>
  );
};

const QuestionsScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useQuestions(id);
  const header = <TitleBar title="Screening questions" backTo={`/console/listings/${id}`} />;

  if (read.data) return <QuestionsForm listingId={id} stored={read.data.questions} header={header} />;
  return (
    <Screen scroll header={header}>
      <ReadView read={read}>{() => null}</ReadView>
    </Screen>
  );
};

export default QuestionsScreen;
