import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Notice from '@/common/content/Notice';
import IconButton from '@/common/controls/IconButton';
import ModalLayer from '@/common/overlays/ModalLayer';
import Player from '@/features/community/Player';
import { openLink } from '@/utils/device/links';

interface VideoViewerProps {
  link: string;
  onClose: () => void;
}

const VideoViewer = ({ link, onClose }: VideoViewerProps): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  const [failed, setFailed] = useState(false);

  return (
    <ModalLayer label="Video" onClose={onClose}>
      <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
        <IconButton icon="close" label="Close" color="white" className="m-2 self-end" onPress={onClose} />
        {failed ? (
          <View className="p-5">
            <Notice tone="danger" action={{ label: 'Open', onPress: () => openLink(link) }}>
              This video cannot be played here.
            </Notice>
          </View>
        ) : (
          <View className="flex-1">
            <Player link={link} onError={() => setFailed(true)} />
          </View>
        )}
      </View>
    </ModalLayer>
  );
};

export default VideoViewer;
