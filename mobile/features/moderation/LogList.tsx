import type { LogEntry, ModerationAction } from '@student-career/contract/console/moderation';
import type { ReactElement } from 'react';

import { useModerationLog } from '@/api/moderation';
import Row from '@/common/content/Row';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import AppText from '@/common/text/AppText';
import { clockTime, shortDate } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

const deedOf = ({ action, subject, personName }: LogEntry): string => {
  const person = personName ?? 'a deleted user';
  const thing = personName ? `a ${subject} by ${personName}` : `a ${subject}`;
  const deeds: Record<ModerationAction, string> = {
    approve: `Verified ${person} for ${subject}`,
    reject: `Rejected the claim of ${person} to ${subject}`,
    hide: `Hid ${thing}`,
    restore: `Restored ${thing}`,
    dismiss: `Dismissed the reports about ${subject === 'user' ? person : thing}`,
    suspend: `Suspended ${person}`,
    unsuspend: `Unsuspended ${person}`,
    merge: `Merged ${subject}`,
  };
  return deeds[action];
};

const drawRow = (entry: LogEntry): ReactElement => (
  <Row
    whole
    title={deedOf(entry)}
    detail={dotted(
      entry.moderatorName ?? 'A former moderator',
      `${shortDate(entry.createdAt)}, ${clockTime(entry.createdAt)}`,
    )}
  >
    {entry.reason ? <AppText variant="small">{`“${entry.reason}”`}</AppText> : null}
  </Row>
);

const LogList = (): ReactElement => (
  <PagedList
    list={useModerationLog()}
    renderItem={drawRow}
    empty={
      <EmptyState
        icon="time-outline"
        title="No decisions yet"
        message="Every decision is recorded here, with who made it."
      />
    }
  />
);

export default LogList;
