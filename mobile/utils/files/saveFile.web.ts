import type { GeneratedFile } from './saveFile';

export const saveFile = ({ name, mimeType, text }: GeneratedFile): Promise<void> => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
};
