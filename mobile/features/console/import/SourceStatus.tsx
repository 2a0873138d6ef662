import type { Source } from '@student-career/contract/catalogue/sources';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Notice from '@/common/content/Notice';
import AppText from '@/common/text/AppText';
import CountTags from '@/features/console/import/CountTags';
import Remarks from '@/features/console/import/Remarks';
import { timeAgo } from '@/utils/wording/dates';
import { dotted, plural } from '@/utils/wording/words';

interface SourceStatusProps {
  source: Source;
}

const SourceStatus = ({
  source: { listings, lastRun, confirmedAt, isQuiet },
}: SourceStatusProps): ReactElement => (
  <View className="gap-2">
    <AppText variant="detail" color="muted">
      {dotted(
        plural(listings, 'listing'),
        lastRun ? `Last run ${timeAgo(lastRun.at)}` : 'No run has finished',
      )}
    </AppText>
    {isQuiet && confirmedAt ? (
      <Notice tone="warn">{`Gone quiet. Its last good file came ${timeAgo(confirmedAt)}.`}</Notice>
    ) : null}
    {lastRun?.problem ? <Notice tone="danger">{`The last run failed. ${lastRun.problem}`}</Notice> : null}
    {lastRun && !lastRun.problem && <CountTags counts={lastRun} refused={lastRun.refusedCount} />}
    {lastRun && lastRun.refusedCount > 0 && <Remarks remarks={lastRun.refused} />}
  </View>
);

export default SourceStatus;
