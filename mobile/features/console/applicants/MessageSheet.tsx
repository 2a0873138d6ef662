import { MAX_MESSAGE_LENGTH } from '@student-career/contract/chat/messages';
import { bulkMessageSchema } from '@student-career/contract/console/applicants';
import type { ReactElement } from 'react';

import { messageEach } from '@/api/applicants';
import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { showToast } from '@/utils/overlays/toast';
import { plural } from '@/utils/wording/words';

interface MessageSheetProps {
  ids: string[];
  /** With the applications that it did not reach, so that only those stay selected. */
  onSent: (failedIds: string[]) => void;
  onClose: () => void;
}

const MessageSheet = ({ ids, onSent, onClose }: MessageSheetProps): ReactElement => {
  const form = useSchemaForm(bulkMessageSchema, { text: '' });

  const send = async ({ text }: { text: string }): Promise<void> => {
    const { sent, failed } = await messageEach(ids, text);
    onSent(failed.map(({ id }) => id));
    const reached = `Sent to ${plural(sent, 'applicant')}`;
    if (failed.length === 0) return showToast(reached);
    const reasons = [...new Set(failed.map(({ reason }) => reason))].join(' ');
    throw new Error(`${reached}, but not to the ${failed.length} still selected. ${reasons}`);
  };

  return (
    <FormSheet
      title={`Message ${plural(ids.length, 'applicant')}`}
      form={form}
      submitLabel="Send"
      onSubmit={send}
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus
        control={form.control}
        name="text"
        label="Message"
        hint="Each gets it in their own conversation, and does not see the others."
        limit={MAX_MESSAGE_LENGTH}
      />
    </FormSheet>
  );
};

export default MessageSheet;
