import { useState } from 'react';
import type { ReactElement } from 'react';

import { optionsFrom } from '@/common/controls/options';
import UnderlineTabs from '@/common/controls/UnderlineTabs';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import SourceList from '@/features/console/import/SourceList';
import ClaimList from '@/features/moderation/ClaimList';
import HiddenList from '@/features/moderation/HiddenList';
import LogList from '@/features/moderation/LogList';
import ReasonSheet from '@/features/moderation/ReasonSheet';
import type { ReasonRequest } from '@/features/moderation/ReasonSheet';
import ReportList from '@/features/moderation/ReportList';
import SuspendedList from '@/features/moderation/SuspendedList';

const TABS = optionsFrom({
  claims: 'Claims',
  reports: 'Reports',
  hidden: 'Hidden',
  suspended: 'Suspended',
  log: 'Record',
  sources: 'Sources',
});

const ModerationScreen = (): ReactElement => {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('claims');
  // Kept here, since a row may leave the list while its reason is being typed.
  const [request, askReason] = useState<ReasonRequest>();

  return (
    <Screen header={<TitleBar title="Moderation queue" backTo="/more" />}>
      <UnderlineTabs options={TABS} value={tab} onChange={setTab} />
      {tab === 'claims' && <ClaimList askReason={askReason} />}
      {tab === 'reports' && <ReportList askReason={askReason} />}
      {tab === 'hidden' && <HiddenList />}
      {tab === 'suspended' && <SuspendedList />}
      {tab === 'log' && <LogList />}
      {tab === 'sources' && <SourceList />}
      {request && <ReasonSheet request={request} onClose={() => askReason(undefined)} />}
    </Screen>
  );
};

export default ModerationScreen;
