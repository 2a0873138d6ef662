import { MAX_NOTE_LENGTH, trackingSchema } from '@student-career/contract/saved';
import type { SavedListing } from '@student-career/contract/saved';
import type { ReactElement } from 'react';

import { trackListing } from '@/api/saved';
import Button from '@/common/Button';
import FormError from '@/common/form/FormError';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { useSubmit } from '@/common/form/useSubmit';
import Sheet from '@/common/Sheet';
import { confirm } from '@/utils/confirm';

const noteSchema = trackingSchema.pick(['note']);

interface NoteSheetProps {
  listing: SavedListing;
  onClose: () => void;
}

const NoteSheet = ({ listing: { id, title, note }, onClose }: NoteSheetProps): ReactElement => {
  const form = useSchemaForm(noteSchema, { note });
  const { submit, busy, failure } = useSubmit(form, async (values) => {
    await trackListing(id, values);
    onClose();
  });
  const cancel = async (): Promise<void> => {
    const question = { title: 'Discard your changes?', confirmLabel: 'Discard', destructive: true };
    if (form.getValues('note') === note || (await confirm(question))) onClose();
  };

  return (
    <Sheet
      open
      guarded
      title={title}
      onClose={() => void cancel()}
      footer={
        <>
          <FormError message={failure} />
          <Button label="Save note" busy={busy} onPress={submit} />
        </>
      }
    >
      <TextField
        multiline
        control={form.control}
        name="note"
        label="Private note"
        hint="Only you can see it."
        limit={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
};

export default NoteSheet;
