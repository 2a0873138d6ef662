import { MAX_POST_IMAGES } from '@student-career/contract/community';
import { MAX_VIDEO_SECONDS } from '@student-career/contract/media';
import { useRef, useState } from 'react';

import { uploadFile } from '@/api/media';
import type { PickedFile } from '@/utils/pickFiles';
import { usePhotoLibrary } from '@/utils/usePhotoLibrary';

export interface Attachments {
  files: PickedFile[];
  accessRefused: boolean;
  /** Why the last pick was not taken. */
  problem: string | undefined;
  /** From 0 to 1, over all the files. */
  progress: number;
  /** Each is missing while the post has no room for that. */
  addImages?: () => Promise<void>;
  addVideo?: () => Promise<void>;
  remove: (file: PickedFile) => void;
  /** Gives the files' addresses. After a failure, only those that did not arrive are sent again. */
  upload: () => Promise<string[]>;
}

export const useAttachments = (): Attachments => {
  const library = usePhotoLibrary();
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [problem, setProblem] = useState<string>();
  const [progress, setProgress] = useState(0);
  const uploaded = useRef(new Map<PickedFile, string>());
  const room = files[0]?.kind === 'video' ? 0 : MAX_POST_IMAGES - files.length;

  const add = (picked: PickedFile[]): void => {
    const tooLong = picked.some(({ durationSec = 0 }) => Math.round(durationSec) > MAX_VIDEO_SECONDS);
    setProblem(tooLong ? `A video can last ${MAX_VIDEO_SECONDS / 60} minutes at most.` : undefined);
    if (!tooLong) setFiles((held) => [...held, ...picked].slice(0, MAX_POST_IMAGES));
  };

  const upload = async (): Promise<string[]> => {
    const urls: string[] = [];
    const showProgress = (share: number): void => setProgress((urls.length + share) / files.length);
    for (const file of files) {
      const url = uploaded.current.get(file) ?? (await uploadFile(file, showProgress)).url;
      uploaded.current.set(file, url);
      urls.push(url);
    }
    return urls;
  };

  return {
    files,
    accessRefused: library.refused,
    problem,
    progress,
    addImages: room > 0 ? () => library.pickImages(room).then(add) : undefined,
    addVideo: files.length === 0 ? () => library.pickVideo().then(add) : undefined,
    remove: (file) => setFiles(files.filter((other) => other !== file)),
    upload,
  };
};
