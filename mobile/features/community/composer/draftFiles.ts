import { createAccountStore } from '@/stores/createAccountStore';
import { dropKeptFile, keepFile, locateFile } from '@/utils/files/keptFiles';
import type { PickedFile } from '@/utils/files/pickFiles';

interface DraftFiles {
  files: PickedFile[];
  poster?: PickedFile;
}

/** The post's files. Like its text, they are still there if the app was closed while it was being written. */
export const useDraftFiles = createAccountStore<DraftFiles>('post-files', { files: [] });

export const addDraftFile = async (file: PickedFile): Promise<PickedFile> => {
  const kept = await keepFile(file);
  useDraftFiles.setState(({ files }) => ({ files: [...files, kept] }));
  return kept;
};

/** The video may have been removed while its frame was being taken. */
export const addPoster = async (video: PickedFile, frame: PickedFile): Promise<void> => {
  const poster = await keepFile(frame);
  if (useDraftFiles.getState().files[0]?.uri === video.uri) useDraftFiles.setState({ poster });
  else dropKeptFile(poster.uri);
};

/** A video is a post's only file, so its poster goes with any removal. */
export const removeDraftFile = ({ uri }: PickedFile): void => {
  const { files, poster } = useDraftFiles.getState();
  useDraftFiles.setState({ files: files.filter((file) => file.uri !== uri), poster: undefined });
  dropKeptFile(uri);
  if (poster) dropKeptFile(poster.uri);
};

export const clearDraftFiles = (): void => useDraftFiles.getState().files.forEach(removeDraftFile);

/** Signing out deletes the copies and keeps the draft. Gives whether any was gone. */
export const removeMissingFiles = async (): Promise<boolean> => {
  const { files } = useDraftFiles.getState();
  const places = await Promise.all(files.map(({ uri }) => locateFile(uri)));
  files.filter((_, at) => !places[at]).forEach(removeDraftFile);
  return places.includes(null);
};
