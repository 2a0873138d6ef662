import type { onForeground as onPhone } from './foreground';

/** A window that lies beside another stays visible, so regaining the focus counts as a return too. */
export const onForeground: typeof onPhone = (listener) => {
  const listening = new AbortController();
  const { signal } = listening;
  let away = !document.hasFocus();

  const comeBack = (): void => {
    away = false;
    listener();
  };
  window.addEventListener('blur', () => (away = true), { signal });
  window.addEventListener('focus', () => away && comeBack(), { signal });
  document.addEventListener('visibilitychange', () => !document.hidden && comeBack(), { signal });
  return () => listening.abort();
};
