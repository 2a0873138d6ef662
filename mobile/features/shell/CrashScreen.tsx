import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import EmptyState from '@/common/states/EmptyState';
import Themed from '@/features/shell/Themed';

const CrashScreen = ({ error, retry }: ErrorBoundaryProps): ReactElement => {
  // React keeps a caught error from the browser, whose tools should still see it.
  useEffect(() => {
    if (Platform.OS === 'web') reportError(error);
  }, [error]);

  return (
    <Themed>
      <View className="flex-1 bg-surface">
        <EmptyState
          icon="bug-outline"
          title="The app hit a problem"
          message={error.message}
          action={{ label: 'Start again', onPress: () => void retry() }}
        />
      </View>
    </Themed>
  );
};

export default CrashScreen;
