import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Notice from '@/common/content/Notice';
import { createAccountStore } from '@/stores/createAccountStore';
import { askToNotify, notificationsAllowed } from '@/utils/device/notifications';
import { attempt } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';

const useAsked = createAccountStore('deadline-alerts', { asked: false });

const ask = async (): Promise<void> => {
  const allowed = await askToNotify();
  useAsked.setState({ asked: true });
  showToast(allowed ? 'Deadline alerts are on' : 'Reminders will come to your inbox only');
};

/** Offers the system's permission prompt once, where its purpose is plain. */
const AlertsPrompt = (): ReactElement | null => {
  const { asked } = useAsked();
  const [allowed, setAllowed] = useState(true);
  useEffect(() => void notificationsAllowed().then(setAllowed), []);
  if (allowed || asked) return null;

  return (
    <View className="pt-3">
      <Notice tone="info" action={{ label: 'Turn on', onPress: () => attempt(ask) }}>
        Get an alert on this device before each deadline.
      </Notice>
    </View>
  );
};

export default AlertsPrompt;
