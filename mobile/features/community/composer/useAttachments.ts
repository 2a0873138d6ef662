import { MAX_POST_IMAGES } from '@student-career/contract/community/posts';
import type { NewPost } from '@student-career/contract/community/posts';
import { MAX_VIDEO_SECONDS } from '@student-career/contract/platform/media';
import { useRef, useState } from 'react';

import { uploadFile } from '@/api/media';
import { frameAt } from '@/features/community/composer/videoFrame';
import { shrinkImage } from '@/utils/files/pickFiles';
import type { PickedFile } from '@/utils/files/pickFiles';
import { usePhotoLibrary } from '@/utils/files/usePhotoLibrary';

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

export const useAttachments = (): Attachments => {
  const library = usePhotoLibrary();
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [posters, setPosters] = useState(new Map<PickedFile, PickedFile>());
  const [problem, setProblem] = useState<string>();
  const [progress, setProgress] = useState(0);
  const uploaded = useRef(new Map<PickedFile, string>());
  const poster = files[0] && posters.get(files[0]);
  const room = files[0]?.kind === 'video' ? 0 : MAX_POST_IMAGES - files.length;

  const takePoster = async (video: PickedFile): Promise<void> => {
    const frame = await shrinkImage(
      await frameAt(video.uri, Math.min(POSTER_SECOND, (video.durationSec ?? 0) / 2)),
    );
    setPosters((earlier) => new Map(earlier).set(video, frame));
  };

  const add = (picked: PickedFile[]): void => {
    const tooLong = picked.some(({ durationSec = 0 }) => Math.round(durationSec) > MAX_VIDEO_SECONDS);
    setProblem(tooLong ? `A video can last ${MAX_VIDEO_SECONDS / 60} minutes at most.` : undefined);
    if (tooLong) return;
    setFiles((earlier) => [...earlier, ...picked].slice(0, MAX_POST_IMAGES));
    // A video that this device cannot decode is still posted, without a picture.
    if (picked[0]?.kind === 'video') takePoster(picked[0]).catch(() => undefined);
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
    preparing: library.preparing,
    problem,
    progress,
    addImages: room > 0 ? () => library.pickImages(room).then(add) : undefined,
    addVideo: files.length === 0 ? () => library.pickVideo().then(add) : undefined,
    remove: (file) => setFiles(files.filter((other) => other !== file)),
    upload,
    forgetUploads: () => uploaded.current.clear(),
  };
};
