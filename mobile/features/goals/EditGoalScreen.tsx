import { goalFieldsSchema, MAX_GOAL_DESCRIPTION_LENGTH } from '@student-career/contract/goals/goals';
import type { GoalFields } from '@student-career/contract/goals/goals';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { useGoals } from '@/api/goals';
import { optionsFrom } from '@/common/controls/options';
import ChoiceField from '@/common/form/ChoiceField';
import DateField from '@/common/form/DateField';
import FormScreen from '@/common/form/FormScreen';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import TitleBar from '@/common/frame/TitleBar';
import { addGoal, changeGoal } from '@/features/goals/edits';
import { CATEGORY_LABELS } from '@/features/goals/labels';
import { goBack } from '@/utils/navigation/routes';

const CATEGORIES = optionsFrom(CATEGORY_LABELS);
const BLANK: GoalFields = {
  title: '',
  category: 'career',
  description: '',
  targetDate: null,
  status: 'active',
};

/** With `id`, edits that goal. Without, starts one. */
const EditGoalScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const me = useMe();
  const goals = useGoals() ?? [];
  // Changes are measured from what the form opened with, whatever has synced since.
  const [goal] = useState(() => goals.find((candidate) => candidate.id === id));
  const form = useSchemaForm(
    goalFieldsSchema,
    goal ? goalFieldsSchema.cast(goal, { stripUnknown: true }) : BLANK,
  );
  const { control } = form;

  const save = (fields: GoalFields): void => {
    if (!goal) return router.replace(`/goals/${addGoal(me.id, goals, fields)}`);
    changeGoal(goal, fields);
    goBack('/goals');
  };

  // The goal's own screen waits for it to sync, or says that it is gone.
  if (id && !goal) return <Redirect href={`/goals/${id}`} />;

  return (
    <FormScreen
      header={<TitleBar title={goal ? 'Edit goal' : 'New goal'} backTo="/goals" />}
      form={form}
      submitLabel="Save goal"
      onSubmit={save}
    >
      <TextField control={control} name="title" label="Title" placeholder="Land a summer internship" />
      <ChoiceField control={control} name="category" label="Category" options={CATEGORIES} />
      <TextField
        multiline
        control={control}
        name="description"
        label="Description (optional)"
        limit={MAX_GOAL_DESCRIPTION_LENGTH}
      />
      <DateField control={control} name="targetDate" label="Target date (optional)" />
    </FormScreen>
  );
};

export default EditGoalScreen;
