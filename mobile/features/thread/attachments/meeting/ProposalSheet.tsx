import { MAX_MEETING_SLOTS } from '@student-career/contract/chat/attachments/meeting';
import type { SharedApplication } from '@student-career/contract/chat/conversations';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import IconButton from '@/common/controls/IconButton';
import ChoiceField from '@/common/form/ChoiceField';
import DateField from '@/common/form/DateField';
import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import AppText from '@/common/text/AppText';
import { proposalFormSchema, toMeeting } from '@/features/thread/attachments/meeting/proposalForm';
import { zoneName } from '@/features/thread/attachments/meeting/wording';
import type { FormProps } from '@/features/thread/attachments/view';
import { today } from '@/utils/wording/dates';

const LENGTHS = [15, 30, 45, 60, 90, 120].map((minutes) => ({
  value: String(minutes),
  label: `${minutes} min`,
}));

const dayAfter = (date?: string): string => dayjs(date).add(1, 'day').format('YYYY-MM-DD');

interface ProposalSheetProps extends FormProps {
  /** With any, the times are for an interview about one of them. */
  applications?: SharedApplication[];
}

const ProposalSheet = ({
  conversation,
  applications = [],
  onSend,
  onClose,
}: ProposalSheetProps): ReactElement => {
  const isInterview = applications.length > 0;
  const options = applications.map(({ id, title }) => ({ value: id, label: title }));
  const form = useSchemaForm(proposalFormSchema, {
    applicationId: options[0]?.value,
    slots: [{ date: dayAfter(), time: '10:00' }],
    title: '',
    minutes: isInterview ? '30' : '60',
    place: '',
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'slots' });

  const addSlot = (): void => {
    const last = form.getValues('slots').at(-1);
    append({ date: dayAfter(last?.date ?? undefined), time: last?.time ?? '' }, { shouldFocus: false });
  };

  return (
    <FormSheet
      title={isInterview ? 'Propose interview times' : 'Find a time'}
      form={form}
      submitLabel="Send times"
      onSubmit={(values) => onSend(toMeeting(values, applications))}
      onClose={onClose}
    >
      <AppText variant="detail" color="muted">
        Write the times in {zoneName()}. {conversation.isGroup ? 'Everyone' : conversation.title} sees them in
        their own time zone, and {isInterview ? 'picks one' : 'marks those that suit'}.
      </AppText>
      {!isInterview && (
        <TextField control={control} name="title" label="What for" placeholder="Revision session" />
      )}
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
      {fields.length < MAX_MEETING_SLOTS && (
        <Button small variant="tinted" icon="add" label="Add another time" onPress={addSlot} />
      )}
      <ChoiceField control={control} name="minutes" label="Length" options={LENGTHS} />
      <TextField control={control} name="place" label="Place" placeholder="An address, or a link to a call" />
    </FormSheet>
  );
};

export default ProposalSheet;
