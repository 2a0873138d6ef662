/** A browser keeps no copy of a picked file, and asks the server again before it shows a private picture. */
export const clearDeviceFiles = (): Promise<void> => Promise.resolve();
