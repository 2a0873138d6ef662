import { conflictingFields } from '@student-career/contract/platform/changes';
import type { Changes } from '@student-career/contract/platform/changes';
import type { Schema } from 'yup';

import { parseInput } from './http/input';
import { Refusal } from './refusal';

/** Read `current` under a lock, or two edits at once would both pass. */
export const refuseConflicts = <Form extends object>(current: Form, changes: Changes<Form>): void => {
  const fields = conflictingFields(current, changes);
  if (fields.length > 0) {
    throw new Refusal(
      'CHANGED_MEANWHILE',
      `Nothing was saved, because these have changed meanwhile: ${fields.join(', ')}.`,
    );
  }
};

/** The whole form after an edit to some of its fields, checked by its schema. */
export const applyChanges = <Form extends object>(
  schema: Schema<Form>,
  current: Form,
  changes: Changes<Form>,
): Form => {
  refuseConflicts(current, changes);
  return parseInput(schema, { ...current, ...changes });
};
