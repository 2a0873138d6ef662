import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useListing } from '@/api/listings';
import Notice from '@/common/content/Notice';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import ErrorState from '@/common/states/ErrorState';
import Skeleton from '@/common/states/Skeleton';
import StaleNote from '@/common/states/StaleNote';
import SideBySideTable from '@/features/saved/SideBySideTable';
import { hasCode } from '@/utils/network/errors';

const SideBySideScreen = (): ReactElement => {
  const ids = [...new Set(String(useLocalSearchParams().ids ?? '').split(','))];
  const picked = [useListing(ids[0]), useListing(ids[1]), useListing(ids[2])].filter(
    (_read, index) => ids[index],
  );
  const reads = picked.filter((read) => !hasCode(read.error, 'NOT_FOUND'));
  const gone = picked.length - reads.length;
  const missing = reads.find((read) => !read.data);
  const stale = reads.find((read) => read.error);
  const refresh = (): Promise<unknown> => Promise.all(reads.map((read) => read.refresh()));

  const content = (): ReactElement => {
    if (reads.length === 0) {
      return (
        <EmptyState
          icon="git-compare-outline"
          title={gone > 0 ? 'No longer listed' : 'Nothing picked'}
          message="Pick two or three listings in Saved."
          action={{ label: 'Go to Saved', onPress: () => router.dismissTo('/saved') }}
        />
      );
    }
    if (missing?.error) return <ErrorState error={missing.error} onRetry={refresh} />;
    if (missing) return <Skeleton shape="text" />;
    return (
      <>
        {stale && <StaleNote read={{ ...stale, refresh }} className="px-5" />}
        {gone > 0 && (
          <View className="px-5 pb-2">
            <Notice tone="info">{`${gone === 1 ? 'One of these is' : 'Two of these are'} no longer listed.`}</Notice>
          </View>
        )}
        <SideBySideTable listings={reads.flatMap((read) => read.data ?? [])} />
      </>
    );
  };

  return <Screen header={<TitleBar title="Side by side" backTo="/saved" />}>{content()}</Screen>;
};

export default SideBySideScreen;
