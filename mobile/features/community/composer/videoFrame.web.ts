import type { FrameAt } from './videoFrame';

// expo-video takes no thumbnails in a browser.
export const frameAt: FrameAt = async (videoUri, seconds) => {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = () => (video.currentTime = seconds);
    video.onseeked = resolve;
    video.onerror = reject;
    video.src = videoUri;
  });
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
};
