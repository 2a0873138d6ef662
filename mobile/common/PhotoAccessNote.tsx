import type { ReactElement } from 'react';

import Notice from '@/common/Notice';
import { openPermissionSettings } from '@/utils/links';

/** Stands where an attach control would, when `usePhotoLibrary().refused`. */
const PhotoAccessNote = (): ReactElement => (
  <Notice action={{ label: 'Open settings', onPress: openPermissionSettings }}>Photo access is off.</Notice>
);

export default PhotoAccessNote;
