import { memo } from 'react';
import type { ReactElement } from 'react';

import UnderlineTabs from '@/common/controls/UnderlineTabs';
import type { SearchTab } from '@/features/search/filters';
import { TABS } from '@/features/search/tabs';

const OPTIONS = Object.entries(TABS).map(([tab, { label }]) => ({ value: tab as SearchTab, label }));

interface SearchTabsProps {
  tab: SearchTab;
  onChange: (tab: SearchTab) => void;
}

const SearchTabs = ({ tab, onChange }: SearchTabsProps): ReactElement => (
  <UnderlineTabs options={OPTIONS} value={tab} onChange={onChange} />
);

export default memo(SearchTabs);
