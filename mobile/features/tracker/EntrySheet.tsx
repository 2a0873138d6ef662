import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { changeEntry, fetchEntry } from '@/api/tracker';
import type { EntryChange } from '@/api/tracker';
import ConflictNotice from '@/common/form/ConflictNotice';
import FormSheet from '@/common/form/FormSheet';
import { useEditForm } from '@/common/form/useEditForm';

const LABELS = { cvUrl: 'CV', nextStepOn: 'date', remind: 'reminder', url: 'link' };

interface EntrySheetProps<Schema extends AnyObjectSchema> {
  id: string;
  title: string;
  schema: Schema;
  values: InferType<Schema> & object;
  onSaved?: (values: EntryChange) => void;
  onClose: () => void;
  children: (control: Control<InferType<Schema> & object>) => ReactNode;
}

/** Edits some of an entry's fields. It sends only those that were changed, so another device's edits stay. */
const EntrySheet = <Schema extends AnyObjectSchema>(props: EntrySheetProps<Schema>): ReactElement => {
  const { id, title, schema, values, onSaved, onClose, children } = props;
  const { form, save, conflict } = useEditForm(schema, {
    saved: values,
    send: (changes) => changeEntry(id, changes),
    reload: async () => schema.cast(await fetchEntry(id), { stripUnknown: true }) as typeof values,
  });
  const submit = async (edited: typeof values): Promise<void> => {
    await save(edited);
    onSaved?.(edited);
  };

  return (
    <FormSheet title={title} form={form} submitLabel="Save" onSubmit={submit} onClose={onClose}>
      <ConflictNotice conflict={conflict} labels={LABELS} />
      {children(form.control)}
    </FormSheet>
  );
};

export default EntrySheet;
