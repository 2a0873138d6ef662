import type { Message } from '@student-career/contract/chat/messages';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import MediaImage from '@/common/content/MediaImage';
import ProgressBar from '@/common/content/ProgressBar';
import Touchable from '@/common/controls/Touchable';
import { useThreadScope } from '@/features/thread/threadContext';

const WIDTH = 250;
const TALLEST = 0.75;
const WIDEST = 2.2;

interface PhotoProps {
  message: Message;
  url: string;
  /** From 0 to 1 while it uploads. */
  progress: number | null;
  onLongPress: () => void;
  /** The caption. */
  children: ReactNode;
}

/** Its room is known before it loads, so that nothing moves when it does. */
const Photo = ({
  message: { text, imageSize },
  url,
  progress,
  onLongPress,
  children,
}: PhotoProps): ReactElement => {
  const { show } = useThreadScope();
  // A picture that was sent from here keeps showing the device's copy, and so does not blink.
  const [shown] = useState(url);
  const ratio = imageSize ? imageSize.width / imageSize.height : 1;

  return (
    <View className="max-w-full" style={{ width: WIDTH }}>
      <Touchable
        feedback="tint"
        aria-label="Open photo"
        onPress={() => show({ kind: 'image', url: shown, caption: text })}
        onLongPress={onLongPress}
        className="overflow-hidden rounded-[15px] bg-line"
        style={{ aspectRatio: Math.min(WIDEST, Math.max(TALLEST, ratio)) }}
      >
        <MediaImage url={shown} style={{ position: 'absolute', inset: 0 }} />
        {progress !== null && (
          <ProgressBar value={progress} label="Uploading" className="absolute inset-x-4 bottom-3" />
        )}
      </Touchable>
      {children && <View className="px-2.5 py-[5px]">{children}</View>}
    </View>
  );
};

export default Photo;
