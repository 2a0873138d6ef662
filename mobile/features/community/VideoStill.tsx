import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '@/common/content/Icon';
import MediaImage from '@/common/content/MediaImage';
import AppText from '@/common/text/AppText';

/** "2:05". */
export const runningTime = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

interface VideoStillProps {
  posterUrl: string | null | undefined;
  seconds: number | null | undefined;
}

/** Fills its parent with a video's poster and length. */
const VideoStill = ({ posterUrl, seconds }: VideoStillProps): ReactElement => (
  <View className="absolute inset-0 items-start justify-end bg-black p-2">
    {posterUrl ? <MediaImage url={posterUrl} style={StyleSheet.absoluteFill} /> : null}
    <View className="flex-row items-center gap-1 rounded-md bg-black/70 px-1.5 py-0.5">
      <Icon name="videocam" size={14} color="white" />
      <AppText variant="caption" weight="medium" color="white">
        {seconds ? runningTime(seconds) : 'Video'}
      </AppText>
    </View>
  </View>
);

export default VideoStill;
