import type { ManagedRow } from '@student-career/contract/console/listings';
import type { Workspace } from '@student-career/contract/console/workspace';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { publishAllDrafts, useManagedListings } from '@/api/consoleListings';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import Button from '@/common/controls/Button';
import { optionsFrom } from '@/common/controls/options';
import SearchField from '@/common/controls/SearchField';
import UnderlineTabs from '@/common/controls/UnderlineTabs';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import { listingLine, listingTag } from '@/features/console/wording';
import { useAction } from '@/utils/input/useAction';
import { useDebounced } from '@/utils/input/useDebounced';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';
import { numeral, plural } from '@/utils/wording/words';

const TABS = optionsFrom({ all: 'All', open: 'Open', draft: 'Drafts', closed: 'Closed' });

const drawRow = (listing: ManagedRow): ReactElement => (
  <Row
    chevron
    title={listing.title}
    detail={listingLine(listing)}
    onPress={() => router.push(`/console/listings/${listing.id}`)}
  >
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <Tag {...listingTag(listing)} />
      {listing.applicants > 0 && <Tag label={plural(listing.applicants, 'applicant')} />}
      {listing.unreviewed > 0 && <Tag label={`${numeral(listing.unreviewed)} new`} tone="info" />}
    </View>
  </Row>
);

const askToPublishAll = async (orgId: string): Promise<void> => {
  const message = 'Every draft opens for applications, unless its deadline has passed.';
  if (!(await confirm({ title: 'Publish all drafts?', message, confirmLabel: 'Publish all' }))) return;
  showToast(`${plural(await publishAllDrafts(orgId), 'listing')} published`);
};

interface ManagedListingsProps {
  workspace: Workspace;
}

const ManagedListings = ({ workspace }: ManagedListingsProps): ReactElement => {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('all');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed);
  const list = useManagedListings(workspace.id, { q, status: tab === 'all' ? undefined : tab });
  const publishing = useAction(askToPublishAll);
  const footer = (
    <>
      {tab === 'draft' && !q && list.items.length > 1 && (
        <Button
          variant="secondary"
          label="Publish all drafts"
          busy={publishing.busy}
          onPress={() => publishing.run(workspace.id)}
        />
      )}
      <Button icon="add" label="New listing" onPress={() => router.push('/console/listings/new')} />
    </>
  );
  const empty =
    tab === 'all' && !q
      ? { title: 'No listings yet', message: 'Write one here, or import a file from the console.' }
      : { title: 'No matches', message: 'Try another tab or other words.' };

  return (
    <Screen
      header={<TitleBar title="Listings" subtitle={workspace.name} backTo="/console" />}
      footer={footer}
    >
      <SearchField label="Search titles" value={typed} onChangeText={setTyped} className="mx-5 mb-1" />
      <UnderlineTabs options={TABS} value={tab} onChange={setTab} />
      <PagedList
        key={tab}
        list={list}
        renderItem={drawRow}
        estimatedItemSize={98}
        empty={<EmptyState icon="list-outline" {...empty} />}
      />
    </Screen>
  );
};

export default ManagedListings;
