import type { ReactElement, ReactNode } from 'react';

import ConfirmDialog from '@/features/shell/ConfirmDialog';
import MenuDialog from '@/features/shell/MenuDialog';

interface DialogProviderProps {
  children: ReactNode;
}

const DialogProvider = ({ children }: DialogProviderProps): ReactElement => (
  <>
    {children}
    <MenuDialog />
    <ConfirmDialog />
  </>
);

export default DialogProvider;
