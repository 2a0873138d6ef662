import { useDialogs } from '@/stores/dialogs';

import type { ShowMenu } from './useMenu';

// In a browser the action sheet is a dialog with no name, which ignores reduced motion and early key presses.
const showMenu: ShowMenu = (candidates, title) =>
  useDialogs.setState({ menu: { title, items: candidates.filter((item) => !!item) } });

export const useMenu = (): ShowMenu => showMenu;
