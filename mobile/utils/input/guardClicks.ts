import { acceptTap, strayFor } from '@/utils/input/strayTaps';
import type { Tap } from '@/utils/input/strayTaps';

const CONTROLS =
  'button, a, [role=switch], [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]';

const controlOf = ({ target }: MouseEvent): HTMLElement | null =>
  target instanceof Element ? target.closest<HTMLElement>(CONTROLS) : null;

const tapOf = (event: MouseEvent): Tap => ({
  x: event.clientX,
  y: event.clientY,
  at: event.timeStamp,
  control: controlOf(event) ?? event.target,
  label: controlOf(event)?.getAttribute('aria-label'),
});

const swallowStrayClick = (event: MouseEvent): void => {
  // A key's click has no `detail`.
  if (event.detail === 0 || acceptTap(tapOf(event))) return;
  event.preventDefault();
  event.stopImmediatePropagation();
};

/** A control that would ignore a click must not light up under the pointer. Browser automation waits for this too. */
const suspendControl = (event: PointerEvent): void => {
  const control = controlOf(event);
  const wait = control ? strayFor(tapOf(event)) : 0;
  if (!control || wait === 0) return;
  control.style.pointerEvents = 'none';
  setTimeout(() => control.style.removeProperty('pointer-events'), wait);
};

/** Makes the whole page ignore stray taps. For browsers only. */
export const guardClicks = (): void => {
  window.addEventListener('click', swallowStrayClick, true);
  window.addEventListener('pointermove', suspendControl, true);
  window.addEventListener('pointerdown', suspendControl, true);
};
