import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

/** Gives the uri of a picture taken from the video. */
export type FrameAt = (videoUri: string, seconds: number) => Promise<string>;

export const frameAt: FrameAt = async (videoUri, seconds) => {
  const player = createVideoPlayer(videoUri);
  try {
    // On iOS, a player that is still loading gives no frames.
    await new Promise<void>((resolve, reject) =>
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'readyToPlay') resolve();
        if (status === 'error') reject(new Error(error?.message));
      }),
    );
    const [frame] = await player.generateThumbnailsAsync([seconds]);
    if (!frame) throw new Error('The video has no picture');
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    return (await image.saveAsync()).uri;
  } finally {
    player.release();
  }
};
