import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { askToJoin, useGroupCard } from '@/api/groups';
import IconButton from '@/common/controls/IconButton';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import ReadView from '@/common/states/ReadView';
import GroupPreview from '@/features/groups/GroupPreview';
import ReportSheet from '@/features/reports/ReportSheet';

const GroupScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useGroupCard(id);
  const [reporting, setReporting] = useState(false);
  const report = read.data && (
    <IconButton icon="flag-outline" label="Report this group" size={22} onPress={() => setReporting(true)} />
  );

  return (
    <Screen header={<TitleBar title="Group" backTo="/groups" actions={report} />}>
      <ReadView read={read}>
        {(group) => <GroupPreview needsApproval group={group} onJoin={() => askToJoin(id)} />}
      </ReadView>
      {reporting && (
        <ReportSheet target={{ targetType: 'group', targetId: id }} onClose={() => setReporting(false)} />
      )}
    </Screen>
  );
};

export default GroupScreen;
