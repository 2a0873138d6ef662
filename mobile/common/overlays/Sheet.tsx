import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { InsideSheet } from '@/common/controls/BareInput';
import ModalLayer from '@/common/overlays/ModalLayer';
import SheetPanel from '@/common/overlays/SheetPanel';
import type { SheetPanelProps } from '@/common/overlays/SheetPanel';
import ToastHost from '@/common/overlays/ToastHost';

interface SheetProps extends SheetPanelProps {
  open: boolean;
}

/** A bottom sheet, whose children exist only while it is open. */
const Sheet = ({ open, ...panel }: SheetProps): ReactElement | null => {
  // The layer would otherwise cover a screen that was pushed from inside it.
  const focused = useIsFocused();
  if (!open || !focused) return null;

  return (
    <ModalLayer label={panel.title} onClose={panel.onClose}>
      <InsideSheet value>
        <SheetPanel {...panel} />
      </InsideSheet>
      <ToastHost />
    </ModalLayer>
  );
};

export default Sheet;
