import { MAX_NOTE_LENGTH, trackingSchema } from '@student-career/contract/discovery/saved';
import type { SavedListing } from '@student-career/contract/discovery/saved';
import type { ReactElement } from 'react';

import { trackListing } from '@/api/saved';
import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';

const noteSchema = trackingSchema.pick(['note']);

interface NoteSheetProps {
  listing: Pick<SavedListing, 'id' | 'title' | 'note'>;
  onClose: () => void;
}

const NoteSheet = ({ listing: { id, title, note }, onClose }: NoteSheetProps): ReactElement => {
  const form = useSchemaForm(noteSchema, { note });
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel="Save note"
      onSubmit={(values) => trackListing(id, values)}
      onClose={onClose}
    >
      <TextField
        multiline
        control={form.control}
        name="note"
        label="Private note"
        hint="Only you can see it."
        limit={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
};

export default NoteSheet;
