import { canonicalJson, conflictingFields, sameValue } from '@student-career/contract/platform/changes';
import type { Changes } from '@student-career/contract/platform/changes';
import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { useSchemaForm } from '@/common/form/useSchemaForm';
import { useSteady } from '@/utils/input/useSteady';
import { hasCode } from '@/utils/network/errors';

type Field<Values> = keyof Values & string;

interface EditOptions<Values> {
  /** The record as the server has it. Fields that the user has not touched follow it. */
  saved: Values;
  send: (changes: Changes<Values>) => Promise<unknown>;
  /** Fetches the record afresh, after `send` has met a conflict. */
  reload: () => Promise<Values>;
  /** Fields that mean something only together, such as an amount and its currency. They are sent as one. */
  linked?: Field<Values>[][];
  /** Where the form shows a record otherwise than it is stored. */
  toForm?: (saved: Values) => Values;
}

/** Fields that both the user and somebody else have changed. */
export interface Conflict {
  fields: string[];
  showsTheirs: boolean;
  /** Swaps those fields between the two versions. Saving keeps the one that is shown. */
  toggle: () => void;
}

export interface EditForm<Values extends object> {
  form: UseFormReturn<Values>;
  save: (values: Values) => Promise<void>;
  conflict: Conflict | undefined;
}

const pick = <Values>(values: Values, fields: Field<Values>[]): Partial<Values> =>
  Object.fromEntries(fields.map((field) => [field, values[field]])) as Partial<Values>;

/** A form for a record that another device or person may edit too. It sends only what the user changed. */
export const useEditForm = <Schema extends AnyObjectSchema, Values extends InferType<Schema> & object>(
  schema: Schema,
  { saved, send, reload, linked = [], toForm = (same) => same }: EditOptions<Values>,
): EditForm<Values> => {
  const form = useSchemaForm(schema, toForm(saved) as never) as UseFormReturn<Values>;
  /** For each field, the stored value that the user's edit starts from. */
  const base = useRef(saved);
  const [conflict, setConflict] = useState<{ hidden: Partial<Values>; showsTheirs: boolean }>();

  const editedFields = (values: Values): Field<Values>[] => {
    const tidy = (all: Values): Values => schema.cast(all, { assert: false, stripUnknown: true });
    const [before, after] = [tidy(toForm(base.current)), tidy(values)];
    const edited = (Object.keys(after) as Field<Values>[]).filter(
      (field) => !sameValue(before[field], after[field]),
    );
    const groups = linked.filter((group) => group.some((field) => edited.includes(field)));
    return [...new Set([...edited, ...groups.flat()])];
  };

  const show = (values: Values): void =>
    form.reset(values, { keepDefaultValues: true, keepErrors: true, keepIsSubmitted: true });

  /** Starts from `next`, and keeps what the user has entered in the `edited` fields. */
  const rebase = (next: Values, edited: Field<Values>[]): void => {
    const entered = pick(form.getValues(), edited);
    base.current = next;
    form.reset(toForm(next), { keepValues: true, keepErrors: true, keepIsSubmitted: true });
    show({ ...toForm(next), ...entered });
  };

  const follow = useSteady<void>(() => {
    const edited = editedFields(form.getValues());
    const next = { ...saved, ...pick(base.current, edited) };
    if (!sameValue(next, base.current)) rebase(next, edited);
  });
  const version = canonicalJson(saved);
  useEffect(() => follow(), [follow, version]);

  const save = async (values: Values): Promise<void> => {
    setConflict(undefined);
    const edited = editedFields(values);
    if (edited.length === 0) return;
    const changes = { ...pick(values, edited), previous: pick(base.current, edited) };
    try {
      await send(changes);
    } catch (error) {
      if (!hasCode(error, 'CHANGED_MEANWHILE')) throw error;
      const latest = await reload();
      rebase(latest, editedFields(form.getValues()));
      setConflict({ hidden: pick(toForm(latest), conflictingFields(latest, changes)), showsTheirs: false });
      throw new Error('Nothing was saved yet.');
    }
  };

  const fields = Object.keys(conflict?.hidden ?? {}) as Field<Values>[];
  const toggle = (): void => {
    setConflict({ hidden: pick(form.getValues(), fields), showsTheirs: !conflict?.showsTheirs });
    show({ ...form.getValues(), ...conflict?.hidden });
  };

  return {
    form,
    save,
    conflict:
      conflict && fields.length > 0 ? { fields, showsTheirs: conflict.showsTheirs, toggle } : undefined,
  };
};
