import { create } from 'zustand';

import type { Question } from '@/utils/overlays/confirm';
import type { MenuItem } from '@/utils/overlays/useMenu';

interface Dialogs {
  menu: { title?: string; items: MenuItem[] } | null;
  question: (Question & { cancelLabel: string; answer: (yes: boolean) => void }) | null;
}

/** What `useMenu` and `confirm` have open in a browser, where the app draws both itself. */
export const useDialogs = create<Dialogs>(() => ({ menu: null, question: null }));
