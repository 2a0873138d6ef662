/** The content of a file that was picked in a browser. */
// eslint-disable-next-line no-restricted-syntax -- a blob: or data: address, so nothing leaves the browser
export const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
