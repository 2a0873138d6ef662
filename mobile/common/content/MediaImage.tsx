import { Image } from 'expo-image';
import type { ImageProps } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mediaSource } from '@/api/media';
import Icon from '@/common/content/Icon';
import { onReconnect } from '@/stores/connection';
import { useLocatedFile } from '@/utils/files/keptFiles';

interface MediaImageProps extends Pick<ImageProps, 'alt' | 'contentFit' | 'style'> {
  /** A /media path, private or not, or a picked or kept file's uri. */
  url: string;
  /** Stands in for a picture that did not load. Left out, an icon does. */
  fallback?: ReactElement;
}

/** Size it with `style`. One that fails is tried again on reconnecting. */
const MediaImage = ({
  url,
  alt = '',
  contentFit = 'cover',
  style,
  fallback,
}: MediaImageProps): ReactElement => {
  const located = useLocatedFile(url);
  // In a browser, a new source object would download the image again.
  const source = useMemo(() => (located ? mediaSource(located) : undefined), [located]);
  const [failedUrl, setFailedUrl] = useState<string>();
  useEffect(() => onReconnect(() => setFailedUrl(undefined)), []);

  if (failedUrl === url || located === null) {
    return (
      fallback ?? (
        <View style={style} className="items-center justify-center bg-fill">
          <Icon name="cloud-offline-outline" size={28} color="muted" label="The picture did not load" />
        </View>
      )
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={url}
      contentFit={contentFit}
      // In a browser, expo-image gives its `alt` only to the placeholder.
      accessibilityLabel={alt}
      onError={() => setFailedUrl(url)}
      style={style}
    />
  );
};

export default MediaImage;
