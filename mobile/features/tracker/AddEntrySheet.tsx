import { createTracked } from '@student-career/contract/tracker/tracked';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { addEntry } from '@/api/tracker';
import DateField from '@/common/form/DateField';
import FormSheet from '@/common/form/FormSheet';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import AppText from '@/common/text/AppText';
import OwnEntryFields from '@/features/tracker/OwnEntryFields';
import { showToast } from '@/utils/overlays/toast';
import { today } from '@/utils/wording/dates';

interface AddEntrySheetProps {
  onClose: () => void;
}

const AddEntrySheet = ({ onClose }: AddEntrySheetProps): ReactElement => {
  const form = useSchemaForm(createTracked.body, {
    title: '',
    organisation: '',
    url: '',
    posting: '',
    appliedOn: today(),
  });
  const [intent] = useState(() => `entry:${randomUUID()}`);

  return (
    <FormSheet
      title="Add an application"
      form={form}
      submitLabel="Add"
      onSubmit={(values) => addEntry(intent, values).then(() => showToast('Added'))}
      onClose={onClose}
    >
      <AppText variant="detail" color="muted">
        For one that you made elsewhere. Only you see it, and it costs no coins.
      </AppText>
      <OwnEntryFields control={form.control}>
        <DateField control={form.control} name="appliedOn" label="Applied on" />
      </OwnEntryFields>
    </FormSheet>
  );
};

export default AddEntrySheet;
