/** Phones give their controls the keys of a hardware keyboard by themselves. */
export const bindControlKeys = (): void => {};
