/** Unlike a new window, this is not blocked when it follows a request instead of a tap. */
export const downloadLink = (href: string): Promise<void> => {
  Object.assign(document.createElement('a'), { href, download: '' }).click();
  return Promise.resolve();
};
