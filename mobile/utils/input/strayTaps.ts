// The second tap of a double tap lands on whatever the first one opened, moved or swapped. Such a tap is a stray.

export const DOUBLE_TAP_MS = 900;
/** Half of the smallest control, so that a tap on the middle of a neighbour is never a stray. */
const SAME_SPOT_PX = 22;

export interface Tap {
  x: number;
  y: number;
  /** The event's own time, since drawing what the first tap opened can hold up the second. */
  at: number;
  /** Stays the same for as long as the control is on screen. */
  control: unknown;
  /** One control can change its meaning, as when Next becomes Finish. */
  label: string | null | undefined;
}

let last: (Tap & { handledAt: number }) | undefined;

/** For how many more milliseconds this tap would be a stray. 0 if it is not one. */
export const strayFor = ({ x, y, at, control, label }: Tap): number => {
  if (!last || (control === last.control && label === last.label)) return 0;
  if (Math.hypot(x - last.x, y - last.y) >= SAME_SPOT_PX) return 0;
  return Math.max(0, last.at + DOUBLE_TAP_MS - at);
};

/** Whether to act on the tap. */
export const acceptTap = (tap: Tap): boolean => {
  if (strayFor(tap) > 0) return false;
  last = { ...tap, handledAt: Date.now() };
  return true;
};

/** For the system's alerts and menus, which do not say where they were tapped. */
export const followsTapClosely = (): boolean => !!last && Date.now() - last.handledAt < DOUBLE_TAP_MS;
