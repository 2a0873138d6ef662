import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import Thread from '@/features/thread/Thread';

const ThreadScreen = (): ReactElement => {
  const { id, seq, listing } = useLocalSearchParams<{ id: string; seq?: string; listing?: string }>();
  return <Thread conversationId={id} jumpToSeq={Number(seq) || undefined} aboutListingId={listing} />;
};

export default ThreadScreen;
