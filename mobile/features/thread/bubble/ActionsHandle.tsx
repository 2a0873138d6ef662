import type { ReactElement } from 'react';
import { View } from 'react-native';

export interface ActionsHandleProps {
  onPress: () => void;
}

/** On phones a long press opens a message's actions. This invisible button is for screen readers. */
const ActionsHandle = ({ onPress }: ActionsHandleProps): ReactElement => (
  <View
    accessible
    role="button"
    aria-label="Message actions"
    accessibilityActions={[{ name: 'activate' }]}
    onAccessibilityAction={onPress}
    className="absolute h-11 w-11"
  />
);

export default ActionsHandle;
