import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OfflineBanner from '@/common/frame/OfflineBanner';
import { InsidePane } from '@/common/frame/paneContext';
import { SCROLLS_BY_KEY } from '@/common/frame/scrollsByKey';
import { ScrollToView, useScrollToView } from '@/common/frame/useScrollToView';
import { useRefreshControl } from '@/common/states/useRefreshControl';
import { useIsWide } from '@/utils/device/useIsWide';
import { useScreenFocus } from '@/utils/navigation/useScreenFocus';

interface ScreenProps {
  /** A LargeTitleBar or a TitleBar. */
  header?: ReactNode;
  /** Stays at the bottom, above a hairline. */
  footer?: ReactNode;
  /** `canvas` is the grey behind cards. */
  ground?: 'surface' | 'canvas';
  /** Scrolls the children inside a 20 px gutter. Leave it off for a PagedList. */
  scroll?: boolean;
  /** Pull to refresh, with `scroll`. */
  onRefresh?: () => Promise<unknown>;
  /** Lets a desktop window be 1,200 px wide in place of 720, for a SplitView. */
  wide?: boolean;
  /** Classes for the container of the children, such as `gap-2.5`. */
  className?: string;
  children?: ReactNode;
}

/** The frame of every screen. */
const Screen = (props: ScreenProps): ReactElement => {
  const { header, footer, ground = 'surface', scroll, onRefresh, wide, className = '', children } = props;
  const insets = useSafeAreaInsets();
  const inPane = use(InsidePane);
  const refreshControl = useRefreshControl(onRefresh);
  const [scrollView, scrollTo] = useScrollToView();
  const frame = useScreenFocus();
  const isWide = useIsWide();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined && !isWide;
  const column = `w-full self-center ${wide || inPane ? 'max-w-[1200px]' : 'max-w-[720px]'}`;

  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View
      ref={frame}
      role={inPane ? undefined : 'main'}
      tabIndex={-1}
      className={`flex-1 web:outline-none ${ground === 'canvas' ? 'bg-canvas' : 'bg-surface'}`}
      style={inPane ? undefined : safeArea}
    >
      {!inPane && <OfflineBanner />}
      <View className={`flex-1 ${column}`}>
        {header}
        {scroll ? (
          <ScrollView
            ref={scrollView}
            {...SCROLLS_BY_KEY}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerClassName={`grow px-5 pb-6 ${className}`}
          >
            <ScrollToView value={scrollTo}>{children}</ScrollToView>
          </ScrollView>
        ) : (
          <View className={`flex-1 ${className}`}>{children}</View>
        )}
      </View>
      {footer ? (
        <View className="bg-surface">
          <View className={`gap-2 border-t border-line px-5 py-3 ${column}`}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
};

export default Screen;
