import type { ownEntrySchema } from '@student-career/contract/tracker/tracked';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import type { InferType } from 'yup';

import TextField from '@/common/form/TextField';

type OwnEntry = InferType<typeof ownEntrySchema>;

interface OwnEntryFieldsProps<Values extends OwnEntry> {
  control: Control<Values>;
  /** Further fields, which go above the long one. */
  children?: ReactNode;
}

const OwnEntryFields = <Values extends OwnEntry>({
  control,
  children,
}: OwnEntryFieldsProps<Values>): ReactElement => {
  const field = (name: keyof OwnEntry): { control: Control<Values>; name: FieldPath<Values> } => ({
    control,
    name: name as FieldPath<Values>,
  });
  return (
    <>
      <TextField {...field('title')} label="Title" placeholder="Data analyst intern" />
      <TextField {...field('organisation')} label="Organisation" />
      <TextField
        {...field('url')}
        label="Link (optional)"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {children}
      <TextField
        multiline
        {...field('posting')}
        label="The posting’s text (optional)"
        hint="Paste it here to keep it after the page is gone."
      />
    </>
  );
};

export default OwnEntryFields;
