import { getMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { useEffect, useState } from 'react';

import { onForeground } from '@/utils/device/foreground';
import { pickFromLibrary } from '@/utils/files/pickFiles';
import type { PickedFile } from '@/utils/files/pickFiles';
import { showToast } from '@/utils/overlays/toast';
import { plural } from '@/utils/wording/words';

interface PhotoLibrary {
  /** When true, hide the attach control and show PhotoAccessNote. */
  refused: boolean;
  /** From opening the picker until its photos are shrunk. A form must not be sent meanwhile. */
  preparing: boolean;
  /** Both give an empty list when the user cancels. */
  pickImages: (limit?: number) => Promise<PickedFile[]>;
  pickVideo: () => Promise<PickedFile[]>;
}

/** The system's picker needs no permission, so none is asked for. The phone's settings can still refuse access. */
export const usePhotoLibrary = (): PhotoLibrary => {
  const [refused, setRefused] = useState(false);
  const [preparing, setPreparing] = useState(false);

  useEffect(() => {
    const check = (): void =>
      void getMediaLibraryPermissionsAsync().then(({ granted, canAskAgain }) =>
        setRefused(!granted && !canAskAgain),
      );
    check();
    return onForeground(check);
  }, []);

  const pick = async (kind: 'images' | 'videos', limit: number): Promise<PickedFile[]> => {
    setPreparing(true);
    try {
      const { files, surplus } = await pickFromLibrary(kind, limit);
      if (surplus > 0)
        showToast(`${plural(surplus, 'photo was', 'photos were')} left out. There is room for ${limit}.`);
      return files;
    } catch {
      showToast('That file could not be read. Choose another.');
      return [];
    } finally {
      setPreparing(false);
    }
  };

  return {
    refused,
    preparing,
    pickImages: (limit = 1) => pick('images', limit),
    pickVideo: () => pick('videos', 1),
  };
};
