import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

export interface DesktopInput {
  text: string;
  /** By the key's name, such as "Enter". With Shift, a key does what it always does. */
  keys: Partial<Record<string, () => void>>;
  onPasteFiles: (files: File[]) => void;
}

export type UseDesktopInput = (input: RefObject<TextInput | null>, options: DesktopInput) => void;

/** A phone's input grows by itself, and its Return key breaks the line. */
export const useDesktopInput: UseDesktopInput = () => {};
