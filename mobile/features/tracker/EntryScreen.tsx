import { ownEntrySchema } from '@student-career/contract/tracker/tracked';
import type { Entry } from '@student-career/contract/tracker/tracked';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { removeEntry, useEntry } from '@/api/tracker';
import IconButton from '@/common/controls/IconButton';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import EntryCards from '@/features/tracker/EntryCards';
import EntrySheet from '@/features/tracker/EntrySheet';
import OwnEntryFields from '@/features/tracker/OwnEntryFields';
import { useAction } from '@/utils/input/useAction';
import { goBack } from '@/utils/navigation/routes';
import { confirm } from '@/utils/overlays/confirm';

const askThenRemove = async (entry: Entry): Promise<void> => {
  const agreed = await confirm({
    title: 'Remove this application?',
    message: 'Its timeline and your notes go with it. This cannot be undone.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (!agreed) return;
  await removeEntry(entry);
  goBack('/applications');
};

const EntryScreen = (): ReactElement => {
  const read = useEntry(useLocalSearchParams<{ id: string }>().id);
  const entry = read.data;
  const [editing, setEditing] = useState(false);
  const remove = useAction(askThenRemove);

  const actions = entry && (!entry.application || entry.application.status === 'withdrawn') && (
    <>
      {entry.source === 'own' && (
        <IconButton
          icon="create-outline"
          label="Edit details"
          disabled={entry.posting === undefined}
          onPress={() => setEditing(true)}
        />
      )}
      <IconButton icon="trash-outline" label="Remove application" onPress={() => remove.run(entry)} />
    </>
  );

  return (
    <Screen
      scroll
      ground="canvas"
      className="gap-2.5"
      header={<TitleBar title="Application" backTo="/applications" actions={actions} />}
      onRefresh={read.refresh}
    >
      <ReadView read={read}>{(shown) => <EntryCards entry={shown} />}</ReadView>
      {editing && entry && (
        <EntrySheet
          id={entry.id}
          title="Edit details"
          schema={ownEntrySchema}
          values={{
            title: entry.title,
            organisation: entry.organisation,
            url: entry.url,
            posting: entry.posting,
          }}
          onClose={() => setEditing(false)}
        >
          {(control) => <OwnEntryFields control={control} />}
        </EntrySheet>
      )}
    </Screen>
  );
};

export default EntryScreen;
