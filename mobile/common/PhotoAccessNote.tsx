import type { ReactElement } from 'react';

import Notice from '@/common/Notice';
import { openSystemSettings } from '@/utils/links';

/** Stands where an attach control would, when `usePhotoLibrary().refused`. */
const PhotoAccessNote = (): ReactElement => (
  <Notice action={{ label: 'Open settings', onPress: openSystemSettings }}>Photo access is off.</Notice>
);

export default PhotoAccessNote;
