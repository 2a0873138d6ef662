import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { Control, DefaultValues } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { changeEntry } from '@/api/tracker';
import type { EntryChange } from '@/api/tracker';
import FormSheet from '@/common/form/FormSheet';
import { useSchemaForm } from '@/common/form/useSchemaForm';

interface EntrySheetProps<Schema extends AnyObjectSchema> {
  id: string;
  title: string;
  schema: Schema;
  values: DefaultValues<InferType<Schema>>;
  onSaved?: (values: EntryChange) => void;
  onClose: () => void;
  children: (control: Control<InferType<Schema>>) => ReactNode;
}

/** Edits some of an entry's fields. It sends only those that were changed, so another device's edits stay. */
const EntrySheet = <Schema extends AnyObjectSchema>(props: EntrySheetProps<Schema>): ReactElement => {
  const { id, title, schema, values, onSaved, onClose, children } = props;
  const form = useSchemaForm(schema, values);
  const { dirtyFields } = useFormState({ control: form.control });
  const save = async (edited: EntryChange): Promise<void> => {
    await changeEntry(id, Object.fromEntries(Object.entries(edited).filter(([name]) => name in dirtyFields)));
    onSaved?.(edited);
  };

  return (
    <FormSheet title={title} form={form} submitLabel="Save" onSubmit={save} onClose={onClose}>
      {children(form.control)}
    </FormSheet>
  );
};

export default EntrySheet;
