import type { Conversation } from '@student-career/contract/chat/conversations';
import { MAX_INTERVIEW_SLOTS } from '@student-career/contract/chat/messages';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { proposeInterview } from '@/api/messages';
import Button from '@/common/controls/Button';
import IconButton from '@/common/controls/IconButton';
import ChoiceField from '@/common/form/ChoiceField';
import DateField from '@/common/form/DateField';
import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import AppText from '@/common/text/AppText';
import { interviewable, proposalFormSchema, toProposal } from '@/features/thread/interview/proposalForm';
import type { ProposalForm } from '@/features/thread/interview/proposalForm';
import { useThreadScope } from '@/features/thread/threadContext';
import { zoneName } from '@/features/thread/wording';
import { today } from '@/utils/wording/dates';

const LENGTHS = [15, 30, 45, 60].map((minutes) => ({ value: String(minutes), label: `${minutes} min` }));

const dayAfter = (date?: string): string => dayjs(date).add(1, 'day').format('YYYY-MM-DD');

interface ProposalSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

const ProposalSheet = ({ conversation, onClose }: ProposalSheetProps): ReactElement => {
  const { viewerId, reveal } = useThreadScope();
  const options = interviewable(conversation, viewerId).map(({ id, title }) => ({ value: id, label: title }));
  const form = useSchemaForm(proposalFormSchema, {
    applicationId: options[0]?.value,
    slots: [{ date: dayAfter(), time: '10:00' }],
    minutes: '30',
    place: '',
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'slots' });

  const send = async (values: ProposalForm): Promise<void> => {
    await proposeInterview(conversation.id, toProposal(values));
    reveal();
  };

  const addSlot = (): void => {
    const last = form.getValues('slots').at(-1);
    append({ date: dayAfter(last?.date ?? undefined), time: last?.time ?? '' }, { shouldFocus: false });
  };

  return (
    <FormSheet
      title="Propose interview times"
      form={form}
      submitLabel="Send times"
      onSubmit={send}
      onClose={onClose}
    >
      <AppText variant="detail" color="muted">
        Write them in {zoneName()}. {conversation.title} sees them in their own time zone, and picks one.
      </AppText>
      {options.length > 1 && (
        <ChoiceField control={control} name="applicationId" label="For" options={options} />
      )}
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row gap-2">
          <View className="flex-[3]">
            <DateField
              control={control}
              name={`slots.${index}.date`}
              label={`Day ${index + 1}`}
              minDate={today()}
            />
          </View>
          <View className="flex-[2]">
            <TextField
              control={control}
              name={`slots.${index}.time`}
              label={`Time ${index + 1}`}
              keyboardType="numbers-and-punctuation"
            />
          </View>
          {fields.length > 1 && (
            <IconButton
              icon="close"
              label={`Remove time ${index + 1}`}
              color="muted"
              className="-mr-2 mt-7"
              onPress={() => remove(index)}
            />
          )}
        </View>
      ))}
      {fields.length < MAX_INTERVIEW_SLOTS && (
        <Button small variant="tinted" icon="add" label="Add another time" onPress={addSlot} />
      )}
      <ChoiceField control={control} name="minutes" label="Length" options={LENGTHS} />
      <TextField control={control} name="place" label="Place" placeholder="An address, or a link to a call" />
    </FormSheet>
  );
};

export default ProposalSheet;
