import type { Ref } from 'react';
import type { View } from 'react-native';

/** On phones the navigator moves the focus. */
export const useScreenFocus = (): Ref<View> => null;
