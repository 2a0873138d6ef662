import type { Thread } from '@student-career/chat-sync/types';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { chatEngine } from '@/api/chatEngine';
import Button from '@/common/controls/Button';
import { useThreadScope } from '@/features/thread/threadContext';
import { usePalette } from '@/stores/theme';

interface PageEdgeProps {
  thread: Thread;
  side: 'older' | 'newer';
}

/** Where the loaded messages stop and the thread does not. */
const PageEdge = ({ thread: { error, loading }, side }: PageEdgeProps): ReactElement => {
  const { conversationId: id } = useThreadScope();
  const { muted } = usePalette();
  const retry = (): void => void (side === 'older' ? chatEngine().loadOlder(id) : chatEngine().loadNewer(id));

  return (
    // The button that jumps to the end must not cover Retry.
    <View className={`min-h-11 items-center justify-center ${error && side === 'newer' ? 'pb-14' : ''}`}>
      {error && !loading ? (
        <Button small variant="plain" label={`${error.message} · Retry`} onPress={retry} />
      ) : (
        // Turning out of sight, it would cost a browser work in every frame.
        loading && <ActivityIndicator accessibilityLabel={`Loading ${side} messages`} color={muted} />
      )}
    </View>
  );
};

export default PageEdge;
