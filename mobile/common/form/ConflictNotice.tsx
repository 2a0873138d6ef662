import type { ReactElement } from 'react';

import Notice from '@/common/content/Notice';
import type { Conflict } from '@/common/form/useEditForm';

/** "livingCostPerYear" gives "living cost per year". */
const inWords = (field: string): string => field.replace(/[A-Z]/g, ' $&').toLowerCase();

interface ConflictNoticeProps {
  conflict: Conflict | undefined;
  /** For the fields whose names do not say what the form calls them. */
  labels?: Record<string, string>;
}

const ConflictNotice = ({ conflict, labels = {} }: ConflictNoticeProps): ReactElement | null => {
  if (!conflict) return null;
  const { fields, showsTheirs, toggle } = conflict;
  const names = [...new Set(fields.map((field) => labels[field] ?? inWords(field)))].join(', ');
  return (
    <Notice tone="warn" action={{ label: showsTheirs ? 'Show mine' : 'Show theirs', onPress: toggle }}>
      {`Changed elsewhere while you were editing: ${names}. Saving again keeps ${showsTheirs ? 'their' : 'your'} version.`}
    </Notice>
  );
};

export default ConflictNotice;
