import { maySettle } from '@student-career/contract/chat/attachments/meeting';
import type { ReactElement } from 'react';

import { bookMeeting } from '@/api/messages';
import Button from '@/common/controls/Button';
import type { MeetingParts } from '@/features/thread/attachments/meeting/parts';
import { hasPassed, slotLabel } from '@/features/thread/attachments/meeting/wording';
import type { Rights } from '@/features/thread/attachments/useRights';
import { useAction } from '@/utils/input/useAction';
import { useMenu } from '@/utils/overlays/useMenu';
import type { MenuItem } from '@/utils/overlays/useMenu';
import { dotted } from '@/utils/wording/words';

interface SettleButtonProps extends MeetingParts {
  rights: Rights;
}

/** Books, moves or calls off a meeting, for those who may. */
const SettleButton = ({ message, meeting, rights }: SettleButtonProps): ReactElement | null => {
  const { application, options, picked } = meeting;
  const book = useAction((start: string | null) => bookMeeting(message, start));
  const showMenu = useMenu();
  const mayPick = maySettle(meeting, rights);

  const times = options
    .filter(({ start }) => mayPick && start !== picked && !hasPassed(start))
    .sort((a, b) => b.userIds.length - a.userIds.length)
    .map(({ start, userIds }): MenuItem => ({
      label: dotted(slotLabel(meeting, start), !application && `${userIds.length} can`),
      onPress: () => book.run(start),
    }));
  const offered = picked
    ? !hasPassed(picked) && (mayPick || rights.isAuthor)
    : !application && times.length > 0;
  if (!offered) return null;

  const callOff = !!picked && { label: 'Call off', destructive: true, onPress: () => book.run(null) };
  return (
    <Button
      small
      variant={picked ? 'secondary' : 'tinted'}
      label={!picked ? 'Settle on a time' : times.length > 0 ? 'Change or call off' : 'Call off'}
      busy={book.busy}
      onPress={() =>
        showMenu([...times, callOff], rights.isGroup ? 'Everyone will be told' : 'They will be told')
      }
    />
  );
};

export default SettleButton;
