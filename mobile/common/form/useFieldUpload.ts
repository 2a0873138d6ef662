import type { Media } from '@student-career/contract/platform/media';
import { useEffect } from 'react';

import { useUpload } from '@/api/useUpload';
import type { Upload } from '@/api/useUpload';

/** The uploads under way in each form, by its `control`. */
const busyUploads = new Set<{ control: object }>();

export const isUploading = (control: object): boolean =>
  [...busyUploads].some((upload) => upload.control === control);

/** An upload that stops its form from being saved without the file while it is under way. */
export const useFieldUpload = (control: object, onUploaded: (media: Media) => void): Upload => {
  const upload = useUpload(onUploaded);
  useEffect(() => {
    if (!upload.busy) return;
    const entry = { control };
    busyUploads.add(entry);
    return () => void busyUploads.delete(entry);
  }, [control, upload.busy]);
  return upload;
};
