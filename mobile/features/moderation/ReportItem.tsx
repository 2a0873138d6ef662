import type { ReportCase } from '@student-career/contract/console/moderation';
import type { ReactElement } from 'react';

import { decide } from '@/api/moderation';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import QueueItem from '@/features/moderation/QueueItem';
import type { AsksReason } from '@/features/moderation/ReasonSheet';
import Snapshot from '@/features/moderation/Snapshot';
import { useAction } from '@/utils/input/useAction';
import { timeAgo } from '@/utils/wording/dates';
import { dotted, plural } from '@/utils/wording/words';

interface ReportItemProps extends AsksReason {
  report: ReportCase;
}

const ReportItem = ({ report, askReason }: ReportItemProps): ReactElement => {
  const { id, targetType, author, count, reasons, versions, autoHidden, createdAt } = report;
  const isAccount = targetType === 'user';
  const dismissal = useAction(() => decide(id, 'dismiss'));

  const askToHide = (): void =>
    askReason({
      title: `Hide this ${targetType}`,
      hint: 'Whoever posted it reads this. You can restore it under Hidden.',
      confirmLabel: `Hide ${targetType}`,
      decide: (reason) => decide(id, 'hide', reason),
    });
  const askToSuspend = (name: string): void =>
    askReason({
      title: `Suspend ${name}`,
      hint: `They are signed out, lose their organisations and get this by email.${isAccount ? '' : ` The ${targetType} is hidden.`}`,
      confirmLabel: 'Suspend account',
      decide: (reason) => decide(id, 'suspend', reason),
    });

  return (
    <QueueItem
      title={`Reported ${targetType}`}
      detail={dotted(
        author && !isAccount && `Posted by ${author.name}`,
        plural(count, 'report'),
        timeAgo(createdAt),
      )}
      actions={
        <>
          <Button
            small
            variant="secondary"
            className="grow"
            label="Dismiss"
            busy={dismissal.busy}
            onPress={dismissal.run}
          />
          {!isAccount && <Button small variant="danger" className="grow" label="Hide" onPress={askToHide} />}
          {author && author.role !== 'moderator' && (
            <Button
              small
              variant="danger"
              className="grow"
              label="Suspend"
              onPress={() => askToSuspend(author.name)}
            />
          )}
        </>
      }
    >
      {autoHidden && <Notice tone="warn">The reports have hidden it. Dismissing shows it again.</Notice>}
      {versions.map((snapshot, index) => (
        <Snapshot key={index} snapshot={snapshot} />
      ))}
      {[...new Set(reasons)].map((reason) => (
        <AppText key={reason} selectable variant="small">{`“${reason}”`}</AppText>
      ))}
    </QueueItem>
  );
};

export default ReportItem;
