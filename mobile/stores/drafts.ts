import { useCallback } from 'react';

import { createAccountStore } from '@/stores/createAccountStore';

export const useDrafts = createAccountStore<{ byKey: Record<string, string> }>('drafts', { byKey: {} });

/** An empty text removes the draft. */
export const saveDraft = (key: string, text: string): void => {
  const { [key]: previous, ...others } = useDrafts.getState().byKey;
  if (text !== (previous ?? '')) useDrafts.setState({ byKey: text ? { ...others, [key]: text } : others });
};

/** Like `useState('')`, for unsent text that must outlive its screen and a restart. */
export const useDraft = (key: string): [string, (text: string) => void] => [
  useDrafts((state) => state.byKey[key] ?? ''),
  useCallback((text: string) => saveDraft(key, text), [key]),
];
