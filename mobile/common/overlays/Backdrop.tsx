import { useGuardedPress } from '@/utils/input/useGuardedPress';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

interface BackdropProps {
  onPress: () => void;
}

/** The shade behind a sheet or a menu. */
const Backdrop = ({ onPress }: BackdropProps): ReactElement => (
  <Pressable
    accessible={false}
    // With any index, -1 included, a dialog would give it the focus.
    tabIndex={null as never}
    onPress={useGuardedPress(onPress)}
    className="absolute inset-0 bg-black/50"
  />
);

export default Backdrop;
