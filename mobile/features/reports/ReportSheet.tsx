import { text, typed } from '@student-career/contract/fields';
import { MAX_REASON_LENGTH } from '@student-career/contract/reports';
import type { ReportTarget } from '@student-career/contract/reports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { object } from 'yup';

import { sendReport } from '@/api/reports';
import AppText from '@/common/AppText';
import Button from '@/common/Button';
import ChoiceField from '@/common/form/ChoiceField';
import FormError from '@/common/form/FormError';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { useSubmit } from '@/common/form/useSubmit';
import Sheet from '@/common/Sheet';
import { OTHER_REASON, REPORT_REASONS } from '@/features/reports/reasons';
import { confirm } from '@/utils/confirm';
import { showToast } from '@/utils/toast';

/** Leaves room for the chosen reason, which is sent in front of the details. */
const MAX_DETAILS_LENGTH = MAX_REASON_LENGTH - 100;
const BLANK = { reason: '', details: '' };

const formSchema = object({
  reason: text.required('Choose a reason'),
  details: typed('Details', MAX_DETAILS_LENGTH).when('reason', ([reason], details) =>
    reason === OTHER_REASON ? details.required('Say what is wrong') : details,
  ),
});

interface ReportSheetProps {
  /** Null keeps it closed. */
  target: ReportTarget | null;
  onClose: () => void;
}

const ReportSheet = ({ target, onClose }: ReportSheetProps): ReactElement | null => {
  const form = useSchemaForm(formSchema, BLANK);
  const close = (): void => {
    form.reset(BLANK);
    onClose();
  };
  const { submit, busy, failure } = useSubmit(form, async ({ reason, details }) => {
    if (target) await sendReport(target, details ? `${reason}: ${details}` : reason);
    close();
    showToast('Reported. A moderator will look at it');
  });
  const cancel = async (): Promise<void> => {
    const question = { title: 'Discard this report?', confirmLabel: 'Discard', destructive: true };
    if (!form.getValues('details').trim() || (await confirm(question))) close();
  };

  if (!target) return null;
  const { targetType } = target;
  const options = [...REPORT_REASONS[targetType], OTHER_REASON].map((value) => ({ value, label: value }));

  return (
    <Sheet
      open
      guarded
      title={`Report this ${targetType === 'user' ? 'person' : targetType}`}
      onClose={() => void cancel()}
      footer={
        <>
          <FormError message={failure} />
          <Button label="Send report" busy={busy} onPress={submit} />
        </>
      }
    >
      <View className="gap-4">
        <AppText variant="detail" color="muted">
          {targetType === 'message' && 'A moderator sees this message and no other. '}
          Only moderators learn who sent a report.
        </AppText>
        <ChoiceField control={form.control} name="reason" label="What is wrong?" options={options} />
        <TextField
          multiline
          control={form.control}
          name="details"
          label="Details"
          limit={MAX_DETAILS_LENGTH}
        />
      </View>
    </Sheet>
  );
};

export default ReportSheet;
