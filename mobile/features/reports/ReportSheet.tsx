import { MAX_REASON_LENGTH } from '@student-career/contract/console/reports';
import type { ReportTarget } from '@student-career/contract/console/reports';
import { text, typed } from '@student-career/contract/platform/fields';
import type { ReactElement } from 'react';
import { object } from 'yup';
import type { InferType } from 'yup';

import { fileReport } from '@/api/reports';
import ChoiceField from '@/common/form/ChoiceField';
import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import AppText from '@/common/text/AppText';
import { OTHER_REASON, REPORT_REASONS } from '@/features/reports/reasons';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';

/** Leaves room for the chosen reason, which is sent in front of the details. */
const MAX_DETAILS_LENGTH = MAX_REASON_LENGTH - 100;

const formSchema = object({
  reason: text.required('Choose a reason'),
  details: typed('Details', MAX_DETAILS_LENGTH).when('reason', ([reason], details) =>
    reason === OTHER_REASON ? details.required('Say what is wrong') : details,
  ),
});

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

const ReportSheet = ({ target, onClose }: ReportSheetProps): ReactElement => {
  const form = useSchemaForm(formSchema, { reason: '', details: '' });
  const send = async ({ reason, details }: InferType<typeof formSchema>): Promise<void> => {
    await fileReport(target, details ? `${reason}: ${details}` : reason);
    showToast('Reported. A moderator will look at it');
  };
  const confirmLeave = async (): Promise<boolean> =>
    !form.getValues('details').trim() ||
    confirm({ title: 'Discard this report?', confirmLabel: 'Discard', destructive: true });

  const { targetType } = target;
  const options = [...REPORT_REASONS[targetType], OTHER_REASON].map((value) => ({ value, label: value }));

  return (
    <FormSheet
      title={`Report this ${targetType === 'user' ? 'person' : targetType}`}
      form={form}
      submitLabel="Send report"
      onSubmit={send}
      onClose={onClose}
      confirmLeave={confirmLeave}
    >
      <AppText variant="detail" color="muted">
        {targetType === 'message' && 'A moderator sees this message and no other. '}
        Only moderators learn who sent a report.
      </AppText>
      <ChoiceField control={form.control} name="reason" label="What is wrong?" options={options} />
      <TextField multiline control={form.control} name="details" label="Details" limit={MAX_DETAILS_LENGTH} />
    </FormSheet>
  );
};

export default ReportSheet;
