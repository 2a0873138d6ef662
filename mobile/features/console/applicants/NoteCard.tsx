import { MAX_REVIEW_NOTE_LENGTH, reviewSchema } from '@student-career/contract/console/applicants';
import type { Applicant } from '@student-career/contract/console/applicants';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { saveReview } from '@/api/applicants';
import Card from '@/common/content/Card';
import Row from '@/common/content/Row';
import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import AppText from '@/common/text/AppText';

const noteSchema = reviewSchema.pick(['note']);

interface NoteCardProps {
  applicant: Applicant;
}

const NoteSheet = ({
  applicant: { id, note },
  onClose,
}: NoteCardProps & { onClose: () => void }): ReactElement => {
  const form = useSchemaForm(noteSchema, { note });
  const [noteWas, setNoteWas] = useState(note);

  const save = async (values: { note: string }): Promise<void> => {
    const { note: stored } = await saveReview(id, { ...values, noteWas });
    if (stored === values.note) return;
    setNoteWas(stored);
    throw new Error(
      `Not saved, since the note changed meanwhile to “${stored}”. Save again to replace that.`,
    );
  };

  return (
    <FormSheet title="Private note" form={form} submitLabel="Save note" onSubmit={save} onClose={onClose}>
      <TextField
        multiline
        autoFocus
        control={form.control}
        name="note"
        label="Note"
        hint="Only your organisation’s owners see it."
        limit={MAX_REVIEW_NOTE_LENGTH}
      />
    </FormSheet>
  );
};

const NoteCard = ({ applicant }: NoteCardProps): ReactElement => {
  const [editing, setEditing] = useState(false);
  const { note } = applicant;

  return (
    <Card title={note ? 'Private note' : undefined} className={note ? 'pb-2' : 'py-2'}>
      {note ? <AppText selectable>{note}</AppText> : null}
      <Row
        bare
        chevron
        icon="create-outline"
        title={note ? 'Edit the note' : 'Add a private note'}
        onPress={() => setEditing(true)}
      />
      {editing && <NoteSheet applicant={applicant} onClose={() => setEditing(false)} />}
    </Card>
  );
};

export default NoteCard;
