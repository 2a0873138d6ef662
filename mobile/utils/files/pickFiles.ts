import { DOCUMENT_MIME_TYPES, MAX_IMAGE_SIDE } from '@student-career/contract/platform/media';
import type { UploadKind } from '@student-career/contract/platform/media-formats';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

const JPEG_QUALITY = 0.85;

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  kind: UploadKind;
  bytes?: number;
  width?: number;
  height?: number;
  durationSec?: number;
}

export const pickDocument = async (mimeTypes: string[] = DOCUMENT_MIME_TYPES): Promise<PickedFile | null> => {
  const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  if (!asset) return null;
  const { uri, name, size, mimeType = 'application/octet-stream' } = asset;
  return { uri, name, mimeType, bytes: size, kind: mimeType.startsWith('image/') ? 'image' : 'document' };
};

/** Re-encodes a picture at no more than 1,600 px on its long side. That also turns HEIC into JPEG. */
export const shrinkImage = async (source: string, mimeType?: string): Promise<PickedFile> => {
  let image = await ImageManipulator.manipulate(source).renderAsync();
  if (Math.max(image.width, image.height) > MAX_IMAGE_SIDE) {
    const size = image.width > image.height ? { width: MAX_IMAGE_SIDE } : { height: MAX_IMAGE_SIDE };
    image = await ImageManipulator.manipulate(source).resize(size).renderAsync();
  }
  // A logo would lose its transparency as a JPEG.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return { uri, width, height, name: `photo.${format}`, mimeType: `image/${format}`, kind: 'image' };
};

const asVideo = ({
  uri,
  fileName,
  mimeType,
  fileSize,
  width,
  height,
  duration,
}: ImagePickerAsset): PickedFile => ({
  uri,
  name: fileName ?? 'video.mp4',
  mimeType: mimeType ?? 'video/mp4',
  kind: 'video',
  bytes: fileSize,
  width,
  height,
  // The picker reports seconds in a browser and milliseconds on phones.
  durationSec: duration ? duration / (Platform.OS === 'web' ? 1 : 1000) : undefined,
});

export interface LibraryPick {
  files: PickedFile[];
  /** How many were chosen beyond the limit, which a browser's dialog cannot enforce. */
  surplus: number;
}

export const pickFromLibrary = async (kind: 'images' | 'videos', limit: number): Promise<LibraryPick> => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kind,
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    // These are for iOS. A minute of its camera's video can pass the size limit, in a codec that some browsers lack.
    videoExportPreset: VideoExportPreset.H264_960x540,
    shouldDownloadFromNetwork: true,
  });
  const chosen = assets?.slice(0, limit) ?? [];
  const files =
    kind === 'videos'
      ? chosen.map(asVideo)
      : await Promise.all(chosen.map(({ uri, mimeType }) => shrinkImage(uri, mimeType)));
  return { files, surplus: (assets?.length ?? 0) - chosen.length };
};
