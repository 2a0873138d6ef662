import { create } from 'zustand';

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 7000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastState {
  toast: { id: number; message: string; action?: ToastAction } | null;
  /** The open sheets, in order. A sheet covers the app, so the topmost one draws the toast. */
  hosts: string[];
}

export const useToast = create<ToastState>(() => ({ toast: null, hosts: [] }));

let lastId = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

export const hideToast = (): void => {
  clearTimeout(timer);
  useToast.setState({ toast: null });
};

export const showToast = (message: string, action?: ToastAction): void => {
  clearTimeout(timer);
  timer = setTimeout(hideToast, action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
  useToast.setState({ toast: { id: ++lastId, message, action } });
};
