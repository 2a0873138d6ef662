import type { ReactElement } from 'react';

import Notice from '@/common/content/Notice';
import { openPermissionSettings } from '@/utils/device/links';

/** Stands where an attach control would, when `usePhotoLibrary().refused`. */
const PhotoAccessNote = (): ReactElement => (
  <Notice action={{ label: 'Open settings', onPress: openPermissionSettings }}>Photo access is off.</Notice>
);

export default PhotoAccessNote;
