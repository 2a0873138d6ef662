export { ActionSheetProvider as default } from '@expo/react-native-action-sheet';
