import { followsTapClosely } from '@/utils/input/strayTaps';
import { Alert, Platform } from 'react-native';

import { useDialogs } from '@/stores/dialogs';

export interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Withdraw". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

/** The system's alert. In a browser, where `Alert.alert` does nothing, ConfirmDialog. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((answer) => {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
    if (Platform.OS === 'web') {
      useDialogs.getState().question?.answer(false);
      useDialogs.setState({ question: { ...question, cancelLabel, answer } });
      return;
    }
    // Nobody reads a question that fast, so it is asked again.
    const agree = (): void => answer(followsTapClosely() ? confirm(question) : true);
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: agree },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
