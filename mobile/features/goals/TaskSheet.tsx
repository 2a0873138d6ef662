import { taskFieldsSchema } from '@student-career/contract/goals/goals';
import type { Goal, Task } from '@student-career/contract/goals/goals';
import type { ReactElement } from 'react';

import { editGoals } from '@/api/goals';
import Button from '@/common/controls/Button';
import DateField from '@/common/form/DateField';
import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { addTask, changeTask } from '@/features/goals/edits';
import { confirm } from '@/utils/overlays/confirm';

const formSchema = taskFieldsSchema.omit(['done']);

interface TaskSheetProps {
  goal: Goal;
  /** Left out, the sheet adds one. */
  task?: Task;
  onClose: () => void;
}

const TaskSheet = ({ goal, task, onClose }: TaskSheetProps): ReactElement => {
  const form = useSchemaForm(formSchema, {
    description: task?.description ?? '',
    dueDate: task?.dueDate ?? null,
  });

  const remove = async ({ id }: Task): Promise<void> => {
    if (!(await confirm({ title: 'Delete this task?', confirmLabel: 'Delete', destructive: true }))) return;
    editGoals({ type: 'deleteTask', id });
    onClose();
  };

  return (
    <FormSheet
      title={task ? 'Edit task' : 'New task'}
      form={form}
      submitLabel="Save task"
      onSubmit={(fields) => (task ? changeTask(task, fields) : addTask(goal, fields))}
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus={!task}
        control={form.control}
        name="description"
        label="Task"
        style={{ minHeight: 88 }}
      />
      <DateField control={form.control} name="dueDate" label="Due date (optional)" />
      {task && <Button small variant="danger" label="Delete task" onPress={() => void remove(task)} />}
    </FormSheet>
  );
};

export default TaskSheet;
