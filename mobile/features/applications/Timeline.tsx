import type { Application } from '@student-career/contract/applying/applications';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';
import { STATUS_TAGS } from '@/features/applications/wording';
import { clockTime, longDate } from '@/utils/wording/dates';

interface TimelineProps {
  steps: Application['timeline'];
}

const Timeline = ({ steps }: TimelineProps): ReactElement => (
  <View role="list" className="mt-2">
    {steps.map(({ status, at }, index) => {
      const isLatest = index === steps.length - 1;
      return (
        <View key={index} role="listitem" className="flex-row gap-3">
          <View className="items-center gap-1 pt-1.5">
            <View className={`h-2.5 w-2.5 rounded-full ${isLatest ? 'bg-accent' : 'bg-faint'}`} />
            {!isLatest && <View className="w-px flex-1 bg-faint" />}
          </View>
          <View className={`flex-1 ${isLatest ? '' : 'pb-3'}`}>
            <AppText variant="label">{STATUS_TAGS[status].label}</AppText>
            <AppText variant="detail" color="muted">
              {longDate(at)}, {clockTime(at)}
            </AppText>
          </View>
        </View>
      );
    })}
  </View>
);

export default Timeline;
