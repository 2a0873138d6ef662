import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import MediaImage from '@/common/content/MediaImage';
import IconButton from '@/common/controls/IconButton';
import ModalLayer from '@/common/overlays/ModalLayer';
import AppText from '@/common/text/AppText';
import { useArrowKeys } from '@/utils/input/useArrowKeys';

/** Further than a zoomed photo needs to start panning, so that panning wins. */
const SWIPE_DISTANCE = 40;

const ON_PHOTO = { color: 'white', className: 'bg-black/60' } as const;

interface PhotoViewerProps {
  urls: string[];
  /** The index of the photo that opens. */
  startAt?: number;
  caption?: string;
  onClose: () => void;
}

/** Fills the screen. Pinch or double-tap to zoom. Swipe, or use the buttons or arrow keys, to step through. */
const PhotoViewer = ({ urls, startAt = 0, caption, onClose }: PhotoViewerProps): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(startAt);
  const url = urls[index];
  const hasSeveral = urls.length > 1;
  const position = `${index + 1} of ${urls.length}`;

  const step = (by: 1 | -1): void => setIndex((shown) => (shown + by + urls.length) % urls.length);
  useArrowKeys(step);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onStart(({ velocityX }) => step(velocityX < 0 ? 1 : -1));

  return (
    <ModalLayer label="Photo" onClose={onClose}>
      <View className="flex-1 justify-center overflow-hidden bg-black">
        <GestureDetector gesture={swipe}>
          <View collapsable={false} style={{ flex: 1 }}>
            {url ? (
              <Zoomable key={url} isDoubleTapEnabled>
                <MediaImage
                  url={url}
                  alt={caption || (hasSeveral ? `Photo ${position}` : 'Photo')}
                  contentFit="contain"
                  style={{ flex: 1 }}
                />
              </Zoomable>
            ) : null}
          </View>
        </GestureDetector>
        <View className="absolute right-3" style={{ top: top + 8 }}>
          <IconButton icon="close" label="Close" onPress={onClose} {...ON_PHOTO} />
        </View>
        {hasSeveral && (
          <>
            <View
              aria-live="polite"
              className="absolute left-3 rounded-full bg-black/60 px-3 py-1.5"
              style={{ top: top + 14 }}
            >
              <AppText variant="detail" weight="medium" color="white">
                {position}
              </AppText>
            </View>
            <View className="absolute left-3">
              <IconButton icon="chevron-back" label="Previous photo" onPress={() => step(-1)} {...ON_PHOTO} />
            </View>
            <View className="absolute right-3">
              <IconButton icon="chevron-forward" label="Next photo" onPress={() => step(1)} {...ON_PHOTO} />
            </View>
          </>
        )}
        {caption ? (
          <View
            className="absolute inset-x-0 bottom-0 bg-black/70 px-5 pt-3"
            style={{ paddingBottom: bottom + 12 }}
          >
            <AppText color="white" numberOfLines={4} className="text-center">
              {caption}
            </AppText>
          </View>
        ) : null}
      </View>
    </ModalLayer>
  );
};

export default PhotoViewer;
