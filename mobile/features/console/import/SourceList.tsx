import type { Source } from '@student-career/contract/catalogue/sources';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSources } from '@/api/sources';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import AppText from '@/common/text/AppText';
import SourceStatus from '@/features/console/import/SourceStatus';

const drawSource = (source: Source): ReactElement => (
  <View className="mx-5 gap-0.5 border-b border-line py-4">
    <AppText variant="label">{source.orgId ? `${source.name} (its own feed)` : source.name}</AppText>
    <SourceStatus source={source} />
  </View>
);

const SourceList = (): ReactElement => (
  <PagedList
    list={useSources()}
    renderItem={drawSource}
    empty={
      <EmptyState
        icon="sync-outline"
        title="No sources"
        message="Feeds from the operator and from employers appear here, each with its last run."
      />
    }
  />
);

export default SourceList;
