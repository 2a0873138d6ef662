import { formatsOf, nameFormats } from '@student-career/contract/platform/media-formats';

import { shrinkImage } from '@/utils/files/pickFiles';
import type { PickedFile } from '@/utils/files/pickFiles';
import { showToast } from '@/utils/overlays/toast';

const read = async (file: File): Promise<PickedFile[]> => {
  const { name, type, size } = file;
  if (type.startsWith('image/')) return [await shrinkImage(URL.createObjectURL(file), type)];
  const extension = name.toLowerCase().replace(/.*\./, '');
  const format = formatsOf('file', 'video').find(({ extensions }) => extensions.includes(extension));
  if (format)
    return [
      { uri: URL.createObjectURL(file), name, bytes: size, kind: format.kind, mimeType: format.mimeType },
    ];
  showToast(`${name} cannot be sent. Use a photo, a video, ${nameFormats('file')}.`);
  return [];
};

/** Files that were pasted or dropped in a browser, as a picker would give them. */
export const readBrowserFiles = async (files: File[]): Promise<PickedFile[]> =>
  (await Promise.all(files.map(read))).flat();
