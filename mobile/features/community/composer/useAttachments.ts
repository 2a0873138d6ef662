import { MAX_POST_IMAGES } from '@student-career/contract/community/posts';
import type { NewPost } from '@student-career/contract/community/posts';
import { MAX_VIDEO_SECONDS } from '@student-career/contract/platform/media';
import { useEffect, useRef, useState } from 'react';

import { uploadFile } from '@/api/media';
import {
  addDraftFile,
  addPoster,
  clearDraftFiles,
  removeDraftFile,
  removeMissingFiles,
  useDraftFiles,
} from '@/features/community/composer/draftFiles';
import { frameAt } from '@/features/community/composer/videoFrame';
import { shrinkImage } from '@/utils/files/pickFiles';
import type { PickedFile } from '@/utils/files/pickFiles';
import { usePhotoLibrary } from '@/utils/files/usePhotoLibrary';
import { messageOf } from '@/utils/network/errors';

/** Far enough in to pass a fade from black. */
const POSTER_SECOND = 1;

type PostFiles = Pick<NewPost, 'mediaUrls' | 'posterUrl'>;

export interface Attachments {
  files: PickedFile[];
  /** A frame of the video, where this device could take one. */
  poster: PickedFile | undefined;
  accessRefused: boolean;
  /** Picked files are still on their way from the picker. */
  preparing: boolean;
  /** Why the last pick was not taken. */
  problem: string | undefined;
  /** From 0 to 1, over all the files. */
  progress: number;
  /** Each is missing while the post has no room for that. */
  addImages?: () => Promise<void>;
  addVideo?: () => Promise<void>;
  remove: (file: PickedFile) => void;
  /** Gives the files' addresses. After a failure, only those that did not arrive are sent again. */
  upload: (signal: AbortSignal) => Promise<PostFiles>;
  /** A file can be in one post only, so a second post must send its own copies. */
  forgetUploads: () => void;
}

const posterOf = async ({ uri, durationSec = 0 }: PickedFile): Promise<PickedFile> =>
  shrinkImage(await frameAt(uri, Math.min(POSTER_SECOND, durationSec / 2)));

export const useAttachments = (): Attachments => {
  const library = usePhotoLibrary();
  const { files, poster } = useDraftFiles();
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [progress, setProgress] = useState(0);
  const uploaded = useRef(new Map<PickedFile, string>());
  const room = files[0]?.kind === 'video' ? 0 : MAX_POST_IMAGES - files.length;

  useEffect(() => {
    void removeMissingFiles().then(
      (any) => any && setProblem('Your files are no longer on this device. Add them again.'),
    );
    return clearDraftFiles;
  }, []);

  const add = async (pick: () => Promise<PickedFile[]>): Promise<void> => {
    setPreparing(true);
    setProblem(undefined);
    try {
      for (const file of await pick()) {
        if (Math.round(file.durationSec ?? 0) > MAX_VIDEO_SECONDS) {
          throw new Error(`A video can last ${MAX_VIDEO_SECONDS / 60} minutes at most.`);
        }
        const kept = await addDraftFile(file);
        // A video that this device cannot decode is still posted, without a picture.
        if (file.kind === 'video')
          posterOf(file)
            .then((frame) => addPoster(kept, frame))
            .catch(() => undefined);
      }
    } catch (error) {
      setProblem(messageOf(error));
    } finally {
      setPreparing(false);
    }
  };

  const uploadOnce = async (
    file: PickedFile,
    signal: AbortSignal,
    onProgress?: (share: number) => void,
  ): Promise<string> => {
    const url = uploaded.current.get(file) ?? (await uploadFile(file, onProgress, signal)).url;
    uploaded.current.set(file, url);
    return url;
  };

  const upload = async (signal: AbortSignal): Promise<PostFiles> => {
    const mediaUrls: string[] = [];
    const showProgress = (share: number): void => setProgress((mediaUrls.length + share) / files.length);
    showProgress(0);
    for (const file of files) mediaUrls.push(await uploadOnce(file, signal, showProgress));
    return { mediaUrls, posterUrl: poster && (await uploadOnce(poster, signal)) };
  };

  return {
    files,
    poster,
    accessRefused: library.refused,
    preparing,
    problem,
    progress,
    addImages: room > 0 ? () => add(() => library.pickImages(room)) : undefined,
    addVideo: files.length === 0 ? () => add(library.pickVideo) : undefined,
    remove: removeDraftFile,
    upload,
    forgetUploads: () => uploaded.current.clear(),
  };
};
