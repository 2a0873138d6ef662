import type { ReactElement } from 'react';

import { useGoalSyncFailed, useUnsentGoalEdits } from '@/api/goals';
import Notice from '@/common/content/Notice';
import { useIsOnline } from '@/stores/connection';
import { plural } from '@/utils/wording/words';

const UnsentNote = (): ReactElement | null => {
  const unsent = useUnsentGoalEdits();
  const online = useIsOnline();
  const failed = useGoalSyncFailed();
  if ((online && !failed) || unsent === 0) return null;
  return (
    <Notice tone="info">
      {plural(unsent, 'change')} saved on this device, to sync when{' '}
      {online ? 'the server answers' : 'you are back online'}.
    </Notice>
  );
};

export default UnsentNote;
