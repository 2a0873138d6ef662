import { useEffect, useRef, useState } from 'react';

import { publishPost } from '@/api/community';
import { AlreadySentError } from '@/api/intents';
import type { Attachments } from '@/features/community/composer/useAttachments';

interface Publish {
  /** Uploads the files, then posts. Gives false if it was cancelled. */
  publish: (text: string) => Promise<boolean>;
  /** Given while files are being uploaded. Once the post itself is sent, nothing can call it back. */
  cancel?: () => void;
}

export const usePublish = (draftKey: string, attachments: Attachments): Publish => {
  const upload = useRef<AbortController>(undefined);
  const [uploading, setUploading] = useState(false);
  // Leaving the composer discards its files.
  useEffect(() => () => upload.current?.abort(), []);

  const publish = async (text: string): Promise<boolean> => {
    upload.current = new AbortController();
    const { signal } = upload.current;
    setUploading(attachments.files.length > 0);
    try {
      const files = await attachments.upload(signal).finally(() => setUploading(false));
      if (signal.aborted) return false;
      await publishPost(draftKey, { text, ...files });
      return true;
    } catch (error) {
      if (signal.aborted) return false;
      if (error instanceof AlreadySentError) attachments.forgetUploads();
      throw error;
    }
  };

  return { publish, cancel: uploading ? () => upload.current?.abort() : undefined };
};
