import type { PostMedia } from '@student-career/contract/community/posts';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { temporaryLink } from '@/api/media';
import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import { aspectOf } from '@/features/community/frames';
import Player from '@/features/community/Player';
import VideoStill from '@/features/community/VideoStill';
import { useAction } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';

interface PostVideoProps {
  video: PostMedia;
}

/** Only its poster is downloaded until Play is pressed. Leaving the screen stops it. */
const PostVideo = ({ video }: PostVideoProps): ReactElement => {
  const [link, setLink] = useState<string>();
  const play = useAction(async () => setLink(await temporaryLink(video.url)));
  const inView = useIsFocused();
  if (link && !inView) setLink(undefined);

  // A link lapses during a long pause, and Retry fetches a new one.
  const giveUp = (): void => {
    setLink(undefined);
    showToast('The video could not be played', { label: 'Retry', onPress: play.run });
  };

  return (
    <View
      className="w-full max-w-[480px] overflow-hidden rounded-2xl bg-black"
      style={{ aspectRatio: aspectOf(video) }}
    >
      {link ? (
        <Player link={link} onError={giveUp} />
      ) : (
        <Touchable
          aria-label={`Play ${video.type}`}
          onPress={() => play.run()}
          className="flex-1 items-center justify-center"
        >
          <VideoStill posterUrl={video.posterUrl} seconds={video.durationSec} />
          <View className="h-14 w-14 items-center justify-center rounded-full bg-button">
            {play.busy ? <ActivityIndicator color="white" /> : <Icon name="play" size={26} color="white" />}
          </View>
        </Touchable>
      )}
    </View>
  );
};

export default PostVideo;
