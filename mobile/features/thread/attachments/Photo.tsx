import { useState } from 'react';
import type { ReactElement } from 'react';

import MediaImage from '@/common/content/MediaImage';
import Touchable from '@/common/controls/Touchable';

const FILL = { position: 'absolute', inset: 0 } as const;

interface PhotoProps {
  url: string;
  label: string;
  aspectRatio: number;
  onPress: () => void;
  onLongPress: () => void;
}

const Photo = ({ url, label, aspectRatio, ...handlers }: PhotoProps): ReactElement => {
  // The device's copy stays underneath while the server's loads, so a photo does not blink when it is sent.
  const [firstUrl] = useState(url);

  return (
    <Touchable
      feedback="tint"
      aria-label={label}
      className="flex-1 bg-line"
      style={{ aspectRatio }}
      {...handlers}
    >
      <MediaImage url={firstUrl} style={FILL} />
      {url !== firstUrl && <MediaImage url={url} style={FILL} />}
    </Touchable>
  );
};

export default Photo;
