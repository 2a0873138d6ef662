/** In a browser, calls `onStep` with -1 for the left arrow key and 1 for the right. Phones have no such keys. */
export const useArrowKeys: (onStep: (by: 1 | -1) => void) => void = () => undefined;
