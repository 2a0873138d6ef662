import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import MediaImage from '@/common/content/MediaImage';
import { TONES } from '@/common/content/tones';
import AppText from '@/common/text/AppText';

const MONOGRAM_TONES = [TONES.info, TONES.good, TONES.warn, TONES.danger];

const initialsOf = (name: string): string =>
  (name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? ['?'])
    .filter((word, index) => index === 0 || !/^(of|and|the|for|de)$/.test(word))
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

const toneOf = (name: string): typeof TONES.info =>
  MONOGRAM_TONES[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % MONOGRAM_TONES.length] ??
  TONES.info;

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
  /** Organisations are square; people and groups are round. */
  square?: boolean;
}

/** A picture or a monogram. Screen readers skip it, since the name is always beside it. */
const Avatar = ({ name, url, size = 44, square }: AvatarProps): ReactElement => {
  const { ground, text } = toneOf(name);
  const monogram = (
    <AppText
      weight="bold"
      color={text}
      maxFontSizeMultiplier={1}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {initialsOf(name)}
    </AppText>
  );
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${ground}`}
      style={{ width: size, height: size, borderRadius: size * (square ? 0.27 : 0.5) }}
    >
      {url ? (
        <MediaImage
          url={url}
          fallback={monogram}
          // A logo is shown whole, on the white that most are drawn for.
          contentFit={square ? 'contain' : 'cover'}
          style={{ width: size, height: size, backgroundColor: square ? 'white' : undefined }}
        />
      ) : (
        monogram
      )}
    </View>
  );
};

export default memo(Avatar);
