// The pickers and the image manipulator each leave their result in a folder of the cache.
import { extname } from 'node:path';
import sharp from 'sharp';

import type { Device } from '../device/Device';
import type { AppProcess } from '../engine/AppProcess';
import type { Modules } from './registry';

const pick = ({ toPick, disk }: Device, folder: string): Promise<object> => {
  const assets = toPick.splice(0).map(({ name, mimeType, content }) => ({
    uri: disk.cache(folder, extname(name), content),
    mimeType,
    ...(folder === 'DocumentPicker'
      ? { name, size: content.length }
      : { fileName: name, fileSize: content.length }),
  }));
  return Promise.resolve(assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null });
};

const manipulate = (app: AppProcess, uri: string): object => {
  const { disk } = app.device;
  let size: { width?: number; height?: number } = {};

  const render = async (): Promise<object> => {
    const image = sharp(disk.read(disk.pathOf(uri))).resize(size);
    const { width, height } = (await image.toBuffer({ resolveWithObject: true })).info;
    const save = async (format: 'jpeg' | 'png'): Promise<object> => ({
      uri: disk.cache('ImageManipulator', `.${format}`, await image.toFormat(format).toBuffer()),
      width,
      height,
    });
    return app.strict('ImageRef', {
      width,
      height,
      saveAsync: ({ format }: { format: 'jpeg' | 'png' }) => app.loop.deliver(save(format)),
    });
  };

  const context: object = app.strict('ImageManipulatorContext', {
    resize: (wanted: typeof size) => {
      size = wanted;
      return context;
    },
    renderAsync: () => app.loop.deliver(render()),
  });
  return context;
};

export const pickerModules = (app: AppProcess): Modules => {
  const { device } = app;
  return {
    ExpoDocumentPicker: { getDocumentAsync: () => pick(device, 'DocumentPicker') },
    ExpoImageManipulator: { manipulate: (uri: string) => manipulate(app, uri) },
    // Asking for access has no stand-in, since the app must never ask.
    ExponentImagePicker: {
      launchImageLibraryAsync: () => pick(device, 'ImagePicker'),
      getMediaLibraryPermissionsAsync: () =>
        Promise.resolve({
          status: device.photoAccess,
          granted: false,
          canAskAgain: device.photoAccess !== 'denied',
        }),
    },
  };
};
