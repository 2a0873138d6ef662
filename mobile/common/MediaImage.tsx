import { Image } from 'expo-image';
import type { ImageProps } from 'expo-image';
import { useMemo } from 'react';
import type { ReactElement } from 'react';

import { mediaSource } from '@/api/media';

interface MediaImageProps extends Omit<ImageProps, 'source' | 'className'> {
  /** A /media path, private or not, or a picked file's uri. */
  url: string;
}

/** Size it with `style`. */
const MediaImage = ({ url, alt = '', ...rest }: MediaImageProps): ReactElement => {
  // In a browser, a new source object would download the image again.
  const source = useMemo(() => mediaSource(url), [url]);
  // In a browser, expo-image gives its `alt` only to the placeholder.
  return <Image source={source} recyclingKey={url} contentFit="cover" accessibilityLabel={alt} {...rest} />;
};

export default MediaImage;
