import { getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useEffect, useState } from 'react';

import { onForeground } from '@/utils/device/foreground';
import { pickFromLibrary } from '@/utils/files/pickFiles';
import type { PickedFile } from '@/utils/files/pickFiles';
import { showToast } from '@/utils/overlays/toast';

interface PhotoLibrary {
  /** When true, hide the attach control and show PhotoAccessNote. */
  refused: boolean;
  /** Both give an empty list when the user cancels or refuses. */
  pickImages: (limit?: number) => Promise<PickedFile[]>;
  pickVideo: () => Promise<PickedFile[]>;
}

export const usePhotoLibrary = (): PhotoLibrary => {
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    const check = (): void =>
      void getMediaLibraryPermissionsAsync().then(({ granted, canAskAgain }) =>
        setRefused(!granted && !canAskAgain),
      );
    check();
    return onForeground(check);
  }, []);

  const pick = async (kind: 'images' | 'videos', limit: number): Promise<PickedFile[]> => {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    setRefused(!granted);
    if (!granted) return [];
    return pickFromLibrary(kind, limit).catch(() => {
      showToast('That file could not be read. Choose another.');
      return [];
    });
  };

  return { refused, pickImages: (limit = 1) => pick('images', limit), pickVideo: () => pick('videos', 1) };
};
