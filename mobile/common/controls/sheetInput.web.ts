// The sheet's own input calls a phone-only API when it loses focus.
export { TextInput as SheetInput } from 'react-native';
