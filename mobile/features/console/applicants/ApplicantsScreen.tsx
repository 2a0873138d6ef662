import { APPLICATION_STATUSES } from '@student-career/contract/applying/applications';
import type { ApplicationStatus } from '@student-career/contract/applying/applications';
import type { Applicant } from '@student-career/contract/console/applicants';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { downloadApplicants, findUndecided, useApplicants } from '@/api/applicants';
import { useManagedListing } from '@/api/consoleListings';
import IconButton from '@/common/controls/IconButton';
import { toggled } from '@/common/controls/options';
import type { Option } from '@/common/controls/options';
import UnderlineTabs from '@/common/controls/UnderlineTabs';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import { STATUS_TAGS } from '@/features/applications/wording';
import ApplicantRow from '@/features/console/applicants/ApplicantRow';
import SelectionBar from '@/features/console/applicants/SelectionBar';
import { useAction } from '@/utils/input/useAction';

type Tab = ApplicationStatus | 'all';

const TABS: Option<Tab>[] = [
  { value: 'all', label: 'All' },
  ...APPLICATION_STATUSES.map((value) => ({ value, label: STATUS_TAGS[value].label })),
];

const ApplicantsScreen = (): ReactElement => {
  const { org: orgId, listing: listingId } = useLocalSearchParams<{ org?: string; listing?: string }>();
  const [tab, setTab] = useState<Tab>('all');
  /** Null unless several are being selected. */
  const [picked, setPicked] = useState<string[] | null>(null);
  const filter = { orgId, listingId, status: tab === 'all' ? undefined : tab };
  const list = useApplicants(filter);
  const listing = useManagedListing(listingId).data;
  const download = useAction(downloadApplicants);

  const selectUndecided = useAction(async () => setPicked(await findUndecided(filter)));
  // What was picked under another tab is out of sight, and must not be answered.
  const changeTab = (next: Tab): void => {
    setTab(next);
    setPicked(picked && []);
  };

  const drawRow = (applicant: Applicant): ReactElement => {
    const { id, status } = applicant;
    if (!picked)
      return <ApplicantRow applicant={applicant} onPress={() => router.push(`/console/applicants/${id}`)} />;
    if (status === 'withdrawn') return <ApplicantRow applicant={applicant} />;
    return (
      <ApplicantRow
        applicant={applicant}
        checked={picked.includes(id)}
        onPress={() => setPicked(toggled(picked, id))}
      />
    );
  };

  const actions = picked ? (
    <IconButton icon="close" label="Stop selecting" onPress={() => setPicked(null)} />
  ) : (
    <>
      <IconButton
        icon="checkmark-done-outline"
        label="Select several"
        disabled={list.items.length === 0}
        onPress={() => setPicked([])}
      />
      <IconButton
        icon="download-outline"
        label="Export as CSV"
        disabled={download.busy || list.items.length === 0}
        onPress={() => download.run(filter)}
      />
    </>
  );

  return (
    <Screen
      header={<TitleBar title="Applicants" subtitle={listing?.title} actions={actions} backTo="/console" />}
      footer={
        picked && (
          <SelectionBar ids={picked} onSelectAll={selectUndecided.run} onDone={() => setPicked(null)} />
        )
      }
    >
      <UnderlineTabs options={TABS} value={tab} onChange={changeTab} />
      <PagedList
        key={tab}
        list={list}
        renderItem={drawRow}
        estimatedItemSize={98}
        empty={
          <EmptyState
            icon="people-outline"
            title={tab === 'all' ? 'No applicants yet' : 'None with this status'}
            message="You get a notice when somebody applies to an open listing."
          />
        }
      />
    </Screen>
  );
};

export default ApplicantsScreen;
