import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { useLargeText } from '@/utils/device/largeText';

const TILES = [
  { label: 'Applications', icon: 'document-text', color: 'info', route: '/applications' },
  { label: 'Learn', icon: 'school', color: 'good', route: '/learn' },
  { label: 'Goals', icon: 'flag', color: 'warn', route: '/goals' },
] as const;

const Shortcuts = (): ReactElement => {
  const largeText = useLargeText();
  return (
    <View className={`gap-2.5 ${largeText ? '' : 'flex-row'}`}>
      {TILES.map(({ label, icon, color, route }) => (
        <Touchable
          key={route}
          onPress={() => router.push(route)}
          className={`min-h-[82px] items-center justify-center gap-1 rounded-2xl bg-surface px-1 py-2 ${largeText ? '' : 'flex-1'}`}
        >
          <Icon name={icon} size={26} color={color} />
          <AppText variant="detail" weight="semibold" className="text-center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default Shortcuts;
