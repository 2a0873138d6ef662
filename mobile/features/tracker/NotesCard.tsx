import { MAX_NOTES_LENGTH, progressSchema } from '@student-career/contract/tracker/tracked';
import type { Entry } from '@student-career/contract/tracker/tracked';
import { useState } from 'react';
import type { ReactElement } from 'react';

import Card from '@/common/content/Card';
import PrivateFileRow from '@/common/content/PrivateFileRow';
import Row from '@/common/content/Row';
import FileField from '@/common/form/FileField';
import TextField from '@/common/form/TextField';
import AppText from '@/common/text/AppText';
import EntrySheet from '@/features/tracker/EntrySheet';

const notesSchema = progressSchema.pick(['notes', 'cvUrl']);

interface NotesCardProps {
  entry: Entry;
}

const NotesCard = ({ entry: { id, source, notes, cvUrl } }: NotesCardProps): ReactElement => {
  const [editing, setEditing] = useState(false);
  // An application made here shows its CV with the rest of what was sent.
  const keepsCv = source !== 'here';
  const what = keepsCv ? 'notes and CV' : 'notes';

  return (
    <Card title="Your notes" className="pb-2">
      {notes ? <AppText selectable>{notes}</AppText> : null}
      {keepsCv && cvUrl ? <PrivateFileRow title="Open the CV that you sent" url={cvUrl} /> : null}
      <Row
        bare
        chevron
        icon="create-outline"
        title={`${notes ? 'Edit' : 'Add'} ${what}`}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <EntrySheet
          id={id}
          title="Your notes"
          schema={notesSchema}
          values={{ notes, cvUrl }}
          onClose={() => setEditing(false)}
        >
          {(control) => (
            <>
              <TextField
                multiline
                control={control}
                name="notes"
                label="Notes"
                hint="Only you can see them."
                limit={MAX_NOTES_LENGTH}
              />
              {keepsCv && <FileField control={control} name="cvUrl" label="The CV that you sent" />}
            </>
          )}
        </EntrySheet>
      )}
    </Card>
  );
};

export default NotesCard;
