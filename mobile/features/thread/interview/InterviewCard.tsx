import type { Interview } from '@student-career/contract/chat/messages';
import { CALENDAR_MIME_TYPE, calendarFile } from '@student-career/contract/platform/calendar';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { pickInterviewTime } from '@/api/messages';
import Icon from '@/common/content/Icon';
import Button from '@/common/controls/Button';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import LinkedText from '@/features/thread/bubble/LinkedText';
import { zoneName } from '@/features/thread/wording';
import { saveFile } from '@/utils/files/saveFile';
import { attempt, useAction } from '@/utils/input/useAction';
import { clockTime, shortDate } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

interface InterviewCardProps {
  messageId: string;
  interview: Interview;
  /** The viewer proposed the times, and so does not pick. */
  mine: boolean;
}

const InterviewCard = ({ messageId, interview, mine }: InterviewCardProps): ReactElement => {
  const { title, orgName, slots, minutes, place, picked } = interview;
  const pick = useAction((slot: string) => pickInterviewTime(messageId, slot));
  const endOf = (slot: string): dayjs.Dayjs => dayjs(slot).add(minutes, 'minute');

  const addToCalendar = (start: string): Promise<void> =>
    saveFile({
      name: 'interview.ics',
      mimeType: CALENDAR_MIME_TYPE,
      text: calendarFile({
        id: messageId,
        title: `Interview: ${title}, ${orgName}`,
        description: place,
        when: { start, end: endOf(start).toISOString() },
      }),
    });

  return (
    <View className="my-[5px] w-[320px] max-w-full gap-2 rounded-xl bg-surface p-3">
      <View>
        <AppText variant="label" weight="semibold">
          {picked ? 'Interview booked' : mine ? 'Waiting for their pick' : 'Pick an interview time'}
        </AppText>
        <AppText variant="detail" color="muted">
          {dotted(title, `${minutes} min`)}
        </AppText>
        {place ? <LinkedText variant="detail" text={place} /> : null}
      </View>
      <View role="radiogroup" aria-label="Interview times" className="gap-1.5">
        {slots.map((slot) => {
          const chosen = slot === picked;
          const label = `${dayjs(slot).format('ddd')} ${shortDate(slot)}, ${clockTime(slot)}–${clockTime(endOf(slot))}`;
          return (
            <Touchable
              key={slot}
              role="radio"
              aria-checked={chosen}
              aria-label={label}
              disabled={mine || chosen}
              onPress={() => pick.run(slot)}
              className={`min-h-11 flex-row items-center gap-2 rounded-[10px] px-3 ${chosen ? 'bg-good-ground' : 'bg-fill'}`}
            >
              {(chosen || !mine) && (
                <Icon
                  name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                  size={18}
                  color={chosen ? 'good' : 'muted'}
                />
              )}
              <AppText variant="small" color={chosen ? 'good' : 'ink'} className="flex-1">
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" weight="regular" color="muted">
        Shown in {zoneName()}
      </AppText>
      {picked ? (
        <Button
          small
          variant="tinted"
          icon="calendar-outline"
          label="Add to calendar"
          onPress={() => attempt(() => addToCalendar(picked))}
        />
      ) : null}
    </View>
  );
};

export default InterviewCard;
