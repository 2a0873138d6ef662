import type { Entry, Stage } from '@student-career/contract/tracker/tracked';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { downloadEntries, useEntries, useStageCounts } from '@/api/tracker';
import ListHeading from '@/common/content/ListHeading';
import Chip from '@/common/controls/Chip';
import ChipStrip from '@/common/controls/ChipStrip';
import IconButton from '@/common/controls/IconButton';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import AddEntrySheet from '@/features/tracker/AddEntrySheet';
import EntryRow from '@/features/tracker/EntryRow';
import { STAGE_LABELS } from '@/features/tracker/wording';
import { useAction } from '@/utils/input/useAction';
import { numeral } from '@/utils/wording/words';

const TrackerScreen = (): ReactElement => {
  const counts = useStageCounts();
  const [chosen, setChosen] = useState<Stage>();
  // A stage loses its chip with its last entry.
  const stage = counts.find((group) => group.stage === chosen)?.stage;
  const list = useEntries(stage);
  const [adding, setAdding] = useState(false);
  const download = useAction(downloadEntries);

  const labelOf = (named: Stage): string =>
    `${STAGE_LABELS[named]} · ${numeral(counts.find((group) => group.stage === named)?.count ?? 0)}`;

  const drawRow = (entry: Entry, index: number): ReactElement => (
    <>
      {list.items[index - 1]?.stage !== entry.stage && <ListHeading title={labelOf(entry.stage)} />}
      <EntryRow entry={entry} onPress={() => router.push(`/applications/${entry.id}`)} />
    </>
  );

  const actions = (
    <>
      <IconButton
        icon="download-outline"
        label="Export as CSV"
        disabled={download.busy || counts.length === 0}
        onPress={download.run}
      />
      <IconButton icon="add" label="Add an application" onPress={() => setAdding(true)} />
    </>
  );

  return (
    <Screen header={<TitleBar title="My applications" backTo="/more" actions={actions} />}>
      {counts.length > 1 && (
        <ChipStrip>
          {counts.map((group) => (
            <Chip
              key={group.stage}
              label={labelOf(group.stage)}
              selected={group.stage === stage}
              onPress={() => setChosen(group.stage === stage ? undefined : group.stage)}
            />
          ))}
        </ChipStrip>
      )}
      <PagedList
        list={list}
        resetKey={stage ?? 'all'}
        renderItem={drawRow}
        estimatedItemSize={98}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="No applications yet"
            message="Everything that you apply to shows here. Use + to add one that you made elsewhere."
            action={{ label: 'Search listings', onPress: () => router.dismissTo('/search') }}
          />
        }
      />
      {adding && <AddEntrySheet onClose={() => setAdding(false)} />}
    </Screen>
  );
};

export default TrackerScreen;
