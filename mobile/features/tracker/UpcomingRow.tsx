import type { Upcoming } from '@student-career/contract/tracker/coming-up';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { trackListing } from '@/api/saved';
import { changeEntry } from '@/api/tracker';
import type { IconName } from '@/common/content/Icon';
import Row from '@/common/content/Row';
import IconButton from '@/common/controls/IconButton';
import { openListing } from '@/features/listings/openListing';
import { dayAndTime, MODULE_LABELS, nearDay } from '@/features/tracker/wording';
import { askToNotify } from '@/utils/device/notifications';
import { attempt } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';
import { useMenu } from '@/utils/overlays/useMenu';
import { dotted } from '@/utils/wording/words';

const ICONS: Record<Upcoming['kind'], IconName> = {
  interview: 'calendar-outline',
  step: 'flag-outline',
  deadline: 'hourglass-outline',
  followUp: 'mail-outline',
};

const setReminder = async ({ kind, id }: Upcoming, remind: boolean): Promise<void> => {
  if (remind) void askToNotify();
  await (kind === 'deadline' ? trackListing(id, { remind }) : changeEntry(id, { remind }));
  showToast(remind ? 'Reminder on' : 'Reminder off');
};

interface UpcomingRowProps {
  item: Upcoming;
}

const UpcomingRow = ({ item }: UpcomingRowProps): ReactElement => {
  const { kind, id, action, title, organisation, day, startsAt, remind, module } = item;
  const showMenu = useMenu();
  const when = startsAt ? dayAndTime(startsAt) : day && nearDay(day);
  const openMenu = (): void =>
    showMenu(
      [
        { label: MODULE_LABELS[module], onPress: () => router.push(`/learn/${module}`) },
        remind !== null && {
          label: remind ? 'Turn the reminder off' : 'Remind me',
          onPress: () => attempt(() => setReminder(item, !remind)),
        },
      ],
      title,
    );

  return (
    <Row
      bare
      icon={ICONS[kind]}
      title={dotted(action, when)}
      detail={dotted(title, organisation)}
      onPress={() => (kind === 'deadline' ? openListing(id) : router.push(`/applications/${id}`))}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color="muted"
          label={`More about ${action}: ${title}`}
          onPress={openMenu}
        />
      }
    />
  );
};

export default UpcomingRow;
