import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/AppText';
import Icon from '@/common/Icon';
import Touchable from '@/common/Touchable';
import { LARGE_TEXT } from '@/utils/largeText';

const TILES = [
  { label: 'Applications', icon: 'document-text', color: 'info', route: '/applications' },
  { label: 'Learn', icon: 'school', color: 'good', route: '/learn' },
  { label: 'Goals', icon: 'flag', color: 'warn', route: '/goals' },
] as const;

const Shortcuts = (): ReactElement => (
  <View className={`gap-2.5 ${LARGE_TEXT ? '' : 'flex-row'}`}>
    {TILES.map(({ label, icon, color, route }) => (
      <Touchable
        key={route}
        onPress={() => router.push(route)}
        className={`min-h-[82px] items-center justify-center gap-1 rounded-2xl bg-surface px-1 py-2 ${LARGE_TEXT ? '' : 'flex-1'}`}
      >
        <Icon name={icon} size={26} color={color} />
        <AppText variant="detail" weight="semibold" className="text-center">
          {label}
        </AppText>
      </Touchable>
    ))}
  </View>
);

export default Shortcuts;
