import { useEffect, useRef } from 'react';
import type { DOMAttributes, PointerEvent } from 'react';

const HOLD_MS = 500;
const SLIP_PX = 10;

/** An element's handlers for a long press in a browser. The click that ends one is swallowed. */
export const useLongClick = (onHeld: (() => void) | undefined): DOMAttributes<HTMLElement> | undefined => {
  const press = useRef<{ start: PointerEvent; timer: ReturnType<typeof setTimeout>; held?: boolean }>(null);
  const letGo = (): void => clearTimeout(press.current?.timer);
  useEffect(() => letGo, []);
  if (!onHeld) return undefined;

  return {
    onPointerDown: (start) => {
      letGo();
      press.current = null;
      if (start.button !== 0) return;
      const timer = setTimeout(() => {
        press.current = { start, timer, held: true };
        onHeld();
      }, HOLD_MS);
      press.current = { start, timer };
    },
    onPointerMove: ({ clientX, clientY }) => {
      const start = press.current?.start;
      if (start && Math.hypot(clientX - start.clientX, clientY - start.clientY) > SLIP_PX) letGo();
    },
    onPointerUp: letGo,
    // Also follows a cancel, as when the finger scrolls.
    onPointerLeave: letGo,
    onContextMenu: (event) => {
      if (press.current?.start.pointerType === 'touch') event.preventDefault();
      else letGo();
    },
    // The finger's click would land on whatever has opened beneath it.
    onTouchEnd: (event) => {
      if (press.current?.held) event.preventDefault();
    },
    onClickCapture: (event) => {
      // A key's click has no `detail`.
      if (press.current?.held && event.detail > 0) event.stopPropagation();
    },
  };
};
