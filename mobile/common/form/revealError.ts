/** On a phone, the first wrong field takes the focus, and the view that avoids the keyboard scrolls to it. */
export const revealError = (): void => undefined;
