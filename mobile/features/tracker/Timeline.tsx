import type { Entry } from '@student-career/contract/tracker/tracked';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';
import { eventLabel } from '@/features/tracker/wording';
import { longDate } from '@/utils/wording/dates';

interface TimelineProps {
  entry: Entry;
}

const Timeline = ({ entry: { timeline, organisation } }: TimelineProps): ReactElement => (
  <View role="list" className="mt-2">
    {timeline.map((event, index) => {
      const isLatest = index === timeline.length - 1;
      return (
        <View key={index} role="listitem" className="flex-row gap-3">
          <View className="items-center gap-1 pt-1.5">
            <View className={`h-2.5 w-2.5 rounded-full ${isLatest ? 'bg-accent' : 'bg-faint'}`} />
            {!isLatest && <View className="w-px flex-1 bg-faint" />}
          </View>
          <View className={`flex-1 ${isLatest ? '' : 'pb-3'}`}>
            <AppText variant="label">{eventLabel(event, organisation)}</AppText>
            <AppText variant="detail" color="muted">
              {longDate(event.at)}
            </AppText>
          </View>
        </View>
      );
    })}
  </View>
);

export default Timeline;
