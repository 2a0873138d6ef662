import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import IconButton from '@/common/controls/IconButton';
import UnderlineTabs from '@/common/controls/UnderlineTabs';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import SavedList from '@/features/saved/SavedList';
import SavedUniversities from '@/features/universities/SavedUniversities';

const TABS = [
  { value: 'all', label: 'All' },
  { value: 'jobs', label: 'Jobs' },
  { value: 'study', label: 'Study' },
  { value: 'universities', label: 'Universities' },
  { value: 'applied', label: 'Applied' },
] as const;

const SavedScreen = (): ReactElement => {
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find(({ value }) => value === params.tab)?.value ?? 'all';
  const searches = (
    <IconButton
      icon="search-outline"
      label="Saved searches"
      size={22}
      onPress={() => router.push('/saved-searches')}
    />
  );

  return (
    <Screen header={<TitleBar title="Saved" backTo="/more" actions={searches} />}>
      <UnderlineTabs options={TABS} value={tab} onChange={(value) => router.setParams({ tab: value })} />
      {tab === 'universities' ? <SavedUniversities /> : <SavedList key={tab} group={tab} />}
    </Screen>
  );
};

export default SavedScreen;
