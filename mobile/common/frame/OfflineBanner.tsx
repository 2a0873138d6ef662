import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';
import { useIsOnline } from '@/stores/connection';

const OfflineBanner = (): ReactElement | null =>
  useIsOnline() ? null : (
    <View role="status" className="bg-warn-ground px-5 py-1.5">
      <AppText variant="caption" color="warn" className="text-center">
        No connection. Reconnecting…
      </AppText>
    </View>
  );

export default OfflineBanner;
