import { useEffect, useEffectEvent, useLayoutEffect } from 'react';

import type { UseDesktopInput } from './useDesktopInput';

/** Safari ends a composition before the key that confirmed it arrives, and marks that key with this code. */
const COMPOSING = 229;

/** Gives the text area what a browser's lacks: shortcuts, pasted files and a height that follows its text. */
export const useDesktopInput: UseDesktopInput = (input, { text, keys, onPasteFiles }) => {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const run = keys[event.key];
    if (!run || event.shiftKey || event.isComposing || event.keyCode === COMPOSING) return;
    event.preventDefault();
    run();
  });

  const onPaste = useEffectEvent((event: ClipboardEvent) => {
    const { files = [], types = [] } = event.clipboardData ?? {};
    // Word processors and spreadsheets put a picture of the copied text beside the text.
    if (types.includes('text/rtf') || files.length === 0) return;
    event.preventDefault();
    onPasteFiles([...files]);
  });

  useEffect(() => {
    const area = input.current as unknown as HTMLTextAreaElement;
    const listening = new AbortController();
    area.addEventListener('keydown', (event) => onKeyDown(event), listening);
    area.addEventListener('paste', (event) => onPaste(event), listening);
    // On a touch screen, focus would raise the keyboard over what was to be read.
    if (matchMedia('(pointer: fine)').matches) area.focus();
    return () => listening.abort();
  }, [input]);

  useLayoutEffect(() => {
    const area = input.current as unknown as HTMLTextAreaElement;
    area.style.height = '0';
    area.style.height = `${area.scrollHeight}px`;
  }, [input, text]);
};
