/** Phones need none. */
export const installPolyfills = (): void => undefined;
