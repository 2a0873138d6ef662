import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import type { ReactElement } from 'react';

interface PlayerProps {
  link: string;
  onError: () => void;
}

const Player = ({ link, onError }: PlayerProps): ReactElement => {
  const player = useVideoPlayer(link);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  // In a browser the player can start only once its view is mounted.
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      playsInline
      fullscreenOptions={{ enable: true }}
      style={{ width: '100%', height: '100%' }}
    />
  );
};

export default Player;
