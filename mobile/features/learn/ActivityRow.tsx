import type { ActivitySummary } from '@student-career/contract/applying/learning';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import { effortText, rewardText } from '@/features/learn/wording';
import { dotted } from '@/utils/wording/words';

const PERIOD_LABELS = { none: null, daily: 'Today', monthly: 'This month' };

const drawTag = (activity: ActivitySummary): ReactElement => {
  const { locked, completed, type } = activity;
  if (locked) return <Tag label="Premium" tone="warn" icon="lock-closed" />;
  if (!completed) return <Tag label={rewardText(activity)} tone="good" />;
  return <Tag label={dotted('Done', type !== 'questionnaire' && `${completed.score}%`)} icon="checkmark" />;
};

interface ActivityRowProps {
  activity: ActivitySummary;
  /** Under a heading that already says when it runs. */
  hidePeriod?: boolean;
}

const ActivityRow = ({ activity, hidePeriod }: ActivityRowProps): ReactElement => (
  <Row
    bare
    title={activity.title}
    detail={dotted(
      !hidePeriod && PERIOD_LABELS[activity.period],
      activity.tier === 'advanced' && 'Advanced',
      effortText(activity),
    )}
    trailing={drawTag(activity)}
    onPress={() => router.push(`/learn/${activity.id}`)}
  />
);

export default ActivityRow;
