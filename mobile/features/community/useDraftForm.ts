import type { postTextSchema } from '@student-career/contract/community/posts';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';

import { endIntent } from '@/api/intents';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { saveDraft, useDraft } from '@/stores/drafts';

interface DraftForm {
  form: UseFormReturn<{ text: string }>;
  text: string;
  /** Call it once the draft is published. */
  clear: () => void;
}

/**
 * A form of one text, which is kept on the device. `key` also names the draft's idempotency key, which ends when
 * the draft is emptied. `hasMore` says that the draft holds something beside its text.
 */
export const useDraftForm = (key: string, schema: typeof postTextSchema, hasMore = false): DraftForm => {
  const [draft] = useDraft(key);
  const form = useSchemaForm(schema, { text: draft });
  const text = useWatch({ control: form.control, name: 'text' });

  useEffect(() => saveDraft(key, text), [key, text]);
  const isEmpty = !text && !hasMore;
  useEffect(() => void (isEmpty && endIntent(key)), [key, isEmpty]);

  return { form, text, clear: () => saveDraft(key, '') };
};

/** For a sheet's `confirmLeave`: closing loses nothing, so it needs no question. */
export const keepDraft = (): Promise<boolean> => Promise.resolve(true);
