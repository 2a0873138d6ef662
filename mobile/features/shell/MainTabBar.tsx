import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import CountBadge from '@/common/content/CountBadge';
import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { useTabBadges } from '@/stores/tabBadges';
import { tapFeedback } from '@/utils/device/haptics';
import { useIsWide } from '@/utils/device/useIsWide';
import { usePageTitle } from '@/utils/navigation/usePageTitle';

/** `ground` is the colour of the tab's screen, which shows around the bar's rounded corners. */
export const TABS = [
  { name: 'index', label: 'Home', icon: 'home', ground: 'bg-canvas' },
  { name: 'search', label: 'Search', icon: 'search', ground: 'bg-surface' },
  { name: 'community', label: 'Community', icon: 'people', ground: 'bg-surface' },
  { name: 'messages', label: 'Messages', icon: 'chatbubble', ground: 'bg-surface' },
  { name: 'more', label: 'More', icon: 'menu', ground: 'bg-canvas' },
] as const;

/** A bar along the bottom of a phone, and a rail down the side of a wide window. */
const MainTabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const isWide = useIsWide();
  const unread = useTabBadges((badges) => badges.messages);
  const current = TABS.find(({ name }) => name === state.routes[state.index]?.name);
  usePageTitle(current?.label);

  const open = (name: string): void => {
    tapFeedback();
    const route = state.routes.find((candidate) => candidate.name === name);
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (name !== current?.name) navigation.navigate(name, route?.params);
  };

  const tabs = TABS.map(({ name, label, icon }) => {
    const chosen = name === current?.name;
    const count = name === 'messages' ? unread : 0;
    const shape = isWide ? `min-h-16 rounded-2xl ${chosen ? 'bg-fill' : ''}` : 'min-h-14 flex-1 pt-1.5';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={chosen}
        aria-label={count > 0 ? `${label}, ${count} unread` : label}
        onPress={() => open(name)}
        className={`items-center justify-center gap-0.5 ${shape}`}
      >
        <Icon name={icon} size={26} color={chosen ? 'ink' : 'faint'} />
        <AppText
          variant="micro"
          weight={chosen ? 'bold' : 'medium'}
          color={chosen ? 'ink' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </AppText>
        <CountBadge count={count} className="absolute left-1/2 top-1 ml-1" />
      </Touchable>
    );
  });

  if (isWide) {
    return (
      <View
        role="navigation"
        className="border-r border-line bg-surface"
        style={{ paddingTop: insets.top, paddingLeft: insets.left }}
      >
        <View role="tablist" aria-orientation="vertical" className="w-[92px] gap-1.5 px-2 pt-4">
          {tabs}
        </View>
      </View>
    );
  }

  return (
    <View role="navigation" className={`overflow-hidden web:order-last ${current?.ground}`}>
      <View
        className="-mx-px rounded-t-[25px] border border-b-0 border-line bg-surface"
        style={{ paddingBottom: Math.max(insets.bottom, 6) }}
      >
        <View role="tablist" className="w-full max-w-[720px] flex-row self-center px-2.5">
          {tabs}
        </View>
      </View>
    </View>
  );
};

export default MainTabBar;
