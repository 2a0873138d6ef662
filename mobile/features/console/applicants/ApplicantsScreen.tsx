import SearchField from '@/common/controls/SearchField';
import FilterChips from '@/features/console/applicants/FilterChips';
import { useDebounced } from '@/utils/input/useDebounced';
import { APPLICATION_STATUSES } from '@student-career/contract/applying/applications';
import type { ApplicationStatus } from '@student-career/contract/applying/applications';
import type { Applicant, ApplicantFilter } from '@student-career/contract/console/applicants';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { downloadApplicants, useApplicants } from '@/api/applicants';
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

const TYPING_PAUSE_MS = 200;

/** The filter goes along, for Previous and Next. */
const openApplicant = (id: string, filter: ApplicantFilter): void => {
  const given = Object.entries(filter).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)] as const],
  );
  router.push({ pathname: '/console/applicants/[id]', params: { ...Object.fromEntries(given), id } });
};

const ApplicantsScreen = (): ReactElement => {
  const { org: orgId, listing: listingId } = useLocalSearchParams<{ org?: string; listing?: string }>();
  const [choices, setChoices] = useState<ApplicantFilter>({});
  /** Null unless several are being selected. */
  const [picked, setPicked] = useState<string[] | null>(null);
  const q = useDebounced(choices.q?.trim(), TYPING_PAUSE_MS);
  const filter = { ...choices, orgId, listingId, q: q || undefined };
  const list = useApplicants(filter);
  const listing = useManagedListing(listingId).data;
  const download = useAction(downloadApplicants);
  const isNarrowed = Object.values({ ...choices, sort: undefined }).some(
    (value) => value !== undefined && value !== '',
  );

  // What was picked under another filter is out of sight, and must not be answered.
  const choose = (change: ApplicantFilter): void => {
    setChoices({ ...choices, ...change });
    setPicked(picked && []);
  };

  const drawRow = (applicant: Applicant): ReactElement => {
    const { id, status } = applicant;
    const row = { applicant, oneListing: !!listingId };
    if (!picked) return <ApplicantRow {...row} onPress={() => openApplicant(id, filter)} />;
    if (status === 'withdrawn' || list.outdated) return <ApplicantRow {...row} />;
    return (
      <ApplicantRow {...row} checked={picked.includes(id)} onPress={() => setPicked(toggled(picked, id))} />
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
          <SelectionBar key={JSON.stringify(filter)} filter={filter} ids={picked} onChange={setPicked} />
        )
      }
    >
      <SearchField
        label="Search applicants"
        className="mx-5 mb-1"
        maxLength={80}
        value={choices.q ?? ''}
        onChangeText={(text) => choose({ q: text })}
      />
      <UnderlineTabs
        options={TABS}
        value={choices.status ?? 'all'}
        onChange={(tab) => choose({ status: tab === 'all' ? undefined : tab })}
      />
      <FilterChips filter={filter} onChange={choose} />
      <PagedList
        list={list}
        resetKey={JSON.stringify(filter)}
        renderItem={drawRow}
        estimatedItemSize={110}
        empty={
          isNarrowed ? (
            <EmptyState
              icon="people-outline"
              title="Nobody matches"
              message="Try fewer filters."
              action={{ label: 'Clear filters', onPress: () => setChoices({}) }}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title="No applicants yet"
              message="You get a notice when somebody applies to an open listing."
            />
          )
        }
      />
    </Screen>
  );
};

export default ApplicantsScreen;
