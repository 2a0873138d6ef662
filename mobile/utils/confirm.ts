import { Alert, Platform } from 'react-native';
import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Withdraw". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  cancelLabel: string;
  answer: (yes: boolean) => void;
}

/** On the web, where `Alert.alert` does nothing, ConfirmDialog shows what is asked here. */
export const useOpenQuestion = create<{ open: OpenQuestion | null }>(() => ({
  open: null,
}));

export const confirm = (question: Question): Promise<boolean> =>
  new Promise((answer) => {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
    if (Platform.OS === 'web') {
      useOpenQuestion.getState().open?.answer(false);
      useOpenQuestion.setState({ open: { ...question, cancelLabel, answer } });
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
