import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import Notice from '@/common/content/Notice';
import SwitchRow from '@/common/controls/SwitchRow';
import { onForeground } from '@/utils/device/foreground';
import { openPermissionSettings } from '@/utils/device/links';
import { askToNotify, notificationsAllowed, silenceNotifications } from '@/utils/device/notifications';

const IN_BROWSER = Platform.OS === 'web';

// Nothing is pushed: messages arrive over the app's own socket, and only a phone can schedule a reminder.
const HINT = IN_BROWSER
  ? 'New messages, and reminders for goals and deadlines, only while this page is open.'
  : 'Reminders for goals and deadlines come at any time. New messages alert you only while the app is open.';

/** A refused permission is no error: the switch stays off, and says where to allow it. */
const DeviceAlertsRow = (): ReactElement => {
  const [on, setOn] = useState(false);
  const [refused, setRefused] = useState(false);

  useEffect(() => {
    const check = (): void => void notificationsAllowed().then(setOn);
    check();
    return onForeground(check);
  }, []);

  const change = async (wanted: boolean): Promise<void> => {
    silenceNotifications(!wanted);
    const allowed = wanted && (await askToNotify());
    setOn(allowed);
    setRefused(wanted && !allowed);
  };

  return (
    <>
      <SwitchRow
        label="Alerts on this device"
        hint={HINT}
        value={on}
        onChange={(wanted) => void change(wanted)}
      />
      {refused && !on && (
        <Notice action={IN_BROWSER ? undefined : { label: 'Open settings', onPress: openPermissionSettings }}>
          Notifications are turned off in your {IN_BROWSER ? 'browser' : 'system'} settings.
        </Notice>
      )}
    </>
  );
};

export default DeviceAlertsRow;
