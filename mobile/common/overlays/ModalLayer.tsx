import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface ModalLayerProps {
  label: string;
  /** Called by Android's back button, and by Escape. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole app for as long as it is mounted. In a browser it is a dialog, which traps the focus. */
const ModalLayer = ({ label, onClose, children }: ModalLayerProps): ReactElement => {
  // iOS refuses to present a layer while it dismisses another, as when one sheet leads to the next.
  const [visible, setVisible] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const frame = requestAnimationFrame(() => setVisible(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // An iPhone would otherwise turn upright for it.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>{children}</GestureHandlerRootView>
    </Modal>
  );
};

export default ModalLayer;
