import type { ReactElement } from 'react';

import { useUnsentGoalEdits } from '@/api/goals';
import Notice from '@/common/Notice';
import { useIsOnline } from '@/stores/connection';
import { plural } from '@/utils/words';

const UnsentNote = (): ReactElement | null => {
  const unsent = useUnsentGoalEdits();
  const online = useIsOnline();
  if (online || unsent === 0) return null;
  return (
    <Notice tone="info">
      {plural(unsent, 'change')} saved on this device, to sync when you are back online.
    </Notice>
  );
};

export default UnsentNote;
