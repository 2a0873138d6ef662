import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import MediaImage from '@/common/content/MediaImage';
import IconButton from '@/common/controls/IconButton';
import ModalLayer from '@/common/overlays/ModalLayer';
import AppText from '@/common/text/AppText';

interface ImageViewerProps {
  url: string;
  caption?: string;
  onClose: () => void;
}

/** Fills the screen. Pinch or double-tap to zoom. */
const ImageViewer = ({ url, caption, onClose }: ImageViewerProps): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalLayer label="Photo" onClose={onClose}>
      <View className="flex-1 overflow-hidden bg-black">
        <Zoomable isDoubleTapEnabled>
          <MediaImage url={url} alt={caption || 'Photo'} contentFit="contain" style={{ flex: 1 }} />
        </Zoomable>
        <View className="absolute right-3" style={{ top: top + 8 }}>
          <IconButton icon="close" label="Close" color="white" className="bg-black/60" onPress={onClose} />
        </View>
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

export default ImageViewer;
