import { MAX_POLL_OPTIONS } from '@student-career/contract/chat/attachments/poll';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import Button from '@/common/controls/Button';
import FormSheet from '@/common/form/FormSheet';
import SwitchField from '@/common/form/SwitchField';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { pollFormSchema, toPoll } from '@/features/thread/attachments/poll/pollForm';
import type { FormProps } from '@/features/thread/attachments/view';

const PollSheet = ({ onSend, onClose }: FormProps): ReactElement => {
  const form = useSchemaForm(pollFormSchema, {
    question: '',
    options: [{ text: '' }, { text: '' }],
    multiple: false,
  });
  const { control } = form;
  const { fields, append } = useFieldArray({ control, name: 'options' });

  return (
    <FormSheet
      title="New poll"
      form={form}
      submitLabel="Send poll"
      onSubmit={(values) => onSend(toPoll(values))}
      onClose={onClose}
    >
      <TextField control={control} name="question" label="Question" />
      {fields.map(({ id }, index) => (
        <TextField key={id} control={control} name={`options.${index}.text`} label={`Option ${index + 1}`} />
      ))}
      {fields.length < MAX_POLL_OPTIONS && (
        <Button
          small
          variant="tinted"
          icon="add"
          label="Add an option"
          onPress={() => append({ text: '' })}
        />
      )}
      <SwitchField control={control} name="multiple" label="Allow several answers" />
    </FormSheet>
  );
};

export default PollSheet;
