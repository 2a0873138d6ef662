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
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
