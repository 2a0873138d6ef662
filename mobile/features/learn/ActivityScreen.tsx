import type { Activity } from '@student-career/contract/applying/learning';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useActivity } from '@/api/learning';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import ReadView from '@/common/states/ReadView';
import ActivityIntro from '@/features/learn/ActivityIntro';
import Player from '@/features/learn/Player';
import { hasCode, messageOf } from '@/utils/network/errors';

const ActivityScreen = (): ReactElement => {
  const read = useActivity(useLocalSearchParams<{ slug: string }>().slug);
  // Held apart from the read, so that no refetch can take the questions away in the middle.
  const [playing, setPlaying] = useState<Activity>();

  if (playing) return <Player activity={playing} onRestart={() => setPlaying(undefined)} />;
  if (read.data) return <ActivityIntro activity={read.data} onStart={setPlaying} />;

  return (
    <Screen scroll header={<TitleBar title="Learn" backTo="/learn" />}>
      {hasCode(read.error, 'PREMIUM_REQUIRED') ? (
        <EmptyState
          icon="lock-closed"
          title="Locked on the free plan"
          message={messageOf(read.error)}
          action={{ label: 'Upgrade to Premium', onPress: () => router.push('/plan') }}
        />
      ) : (
        <ReadView read={read}>{() => null}</ReadView>
      )}
    </Screen>
  );
};

export default ActivityScreen;
