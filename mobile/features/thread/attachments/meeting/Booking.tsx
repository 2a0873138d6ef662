import { eventTitle } from '@student-career/contract/chat/attachments/meeting';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import type { MeetingParts } from '@/features/thread/attachments/meeting/parts';
import { endOf, hasPassed, slotLabel } from '@/features/thread/attachments/meeting/wording';
import { addToCalendar } from '@/utils/device/calendar';
import { useAction } from '@/utils/input/useAction';
import { dotted } from '@/utils/wording/words';

interface BookingProps extends MeetingParts {
  start: string;
}

const Booking = ({ message, meeting, start }: BookingProps): ReactElement => {
  const coming = meeting.options.find((option) => option.start === start)?.userIds.length;
  const note = hasPassed(start) ? '' : dotted(!!coming && `${coming} can come`, 'Reminder an hour before');
  const add = useAction(() =>
    addToCalendar({
      id: message.id,
      sequence: meeting.sequence,
      title: eventTitle(meeting),
      location: meeting.place,
      when: { start, end: endOf(meeting, start) },
    }),
  );

  return (
    <>
      <View className="flex-row items-center gap-2 rounded-[10px] bg-good-ground p-2.5">
        <Icon name="checkmark-circle" size={18} color="good" />
        <View className="flex-1">
          <AppText variant="small" weight="semibold" color="good">
            {slotLabel(meeting, start)}
          </AppText>
          {note ? (
            <AppText variant="caption" weight="regular" color="good">
              {note}
            </AppText>
          ) : null}
        </View>
      </View>
      <Button small variant="tinted" icon="calendar-outline" label="Add to calendar" onPress={add.run} />
    </>
  );
};

export default Booking;
