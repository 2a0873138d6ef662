import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export const tapFeedback = (): void => {
  if (Platform.OS !== 'web') void selectionAsync();
};

export const successFeedback = (): void => {
  if (Platform.OS !== 'web') void notificationAsync(NotificationFeedbackType.Success);
};
