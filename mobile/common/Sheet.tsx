import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { InsideSheet } from '@/common/BareInput';
import SheetPanel from '@/common/SheetPanel';
import type { SheetPanelProps } from '@/common/SheetPanel';
import ToastHost from '@/common/ToastHost';

interface SheetProps extends SheetPanelProps {
  open: boolean;
}

/**
 * A bottom sheet, whose children exist only while it is open. The Modal around it brings Android's back
 * button and, in a browser, Escape, the dialog role and a focus trap.
 */
const Sheet = ({ open, ...panel }: SheetProps): ReactElement | null => {
  // A Modal would otherwise cover a screen that was pushed from inside it.
  const focused = useIsFocused();
  if (!open || !focused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <InsideSheet value>
          <SheetPanel {...panel} />
        </InsideSheet>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
};

export default Sheet;
