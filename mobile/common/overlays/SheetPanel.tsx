import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/common/controls/IconButton';
import Backdrop from '@/common/overlays/Backdrop';
import AppText from '@/common/text/AppText';
import { SHEET_MAX_WIDTH } from '@/constants/layout';
import { useFocusReturn } from '@/utils/navigation/useFocusReturn';

const GAP_ABOVE = 24;
const TALL = ['100%'];

// The sheet remounts its footer whenever that component changes, so the content comes by context.
const FooterContent = createContext<ReactNode>(null);
const Footer = (props: BottomSheetFooterProps): ReactElement => (
  <BottomSheetFooter {...props}>{use(FooterContent)}</BottomSheetFooter>
);

// The library's own ground and handle each announce themselves as a slider.
const Ground = (): ReactElement => <View className="absolute inset-0 rounded-t-[25px] bg-surface" />;
const Grabber = (): ReactElement => (
  <View className="items-center py-2.5">
    <View className="h-1 w-9 rounded-full bg-faint" />
  </View>
);

/**
 * The library hears of the keyboard from the app's main window, and on Android a sheet has a window of its own,
 * which the keyboard covers without resizing. There the sheet is given less room instead.
 */
const useCoveredHeight = (): number =>
  useKeyboardState(({ isVisible, height }) => (Platform.OS === 'android' && isVisible ? height : 0));

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling children: the main Button, and its error. */
  footer?: ReactNode;
  /** Takes the full height whatever it holds, so that it stays still while a search filters its rows. */
  tall?: boolean;
  /** Stops a drag from closing it. Set it when `onClose` may ask first and leave the sheet open. */
  guarded?: boolean;
  children: ReactNode;
}

const SheetPanel = ({ title, onClose, footer, tall, guarded, children }: SheetPanelProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const topInset = insets.top + GAP_ABOVE;
  const covered = useCoveredHeight();
  const safeBottom = covered > 0 ? 0 : insets.bottom;
  useFocusReturn();

  const footerContent = footer ? (
    <View
      className="gap-2 border-t border-line bg-surface px-5 pt-3"
      style={{ paddingBottom: safeBottom + 12 }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <FooterContent value={footerContent}>
      <Backdrop onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose={!guarded}
        // With a mouse, dragging over the content selects text.
        enableContentPanningGesture={Platform.OS !== 'web'}
        // The room for dragging too far is overflow, into which a browser would scroll on focus.
        overDragResistanceFactor={Platform.OS === 'web' ? 0 : undefined}
        enableDynamicSizing={!tall}
        snapPoints={tall ? TALL : undefined}
        maxDynamicContentSize={height - topInset - covered}
        topInset={topInset}
        bottomInset={covered}
        android_keyboardInputMode="adjustResize"
        keyboardBlurBehavior="restore"
        onClose={onClose}
        footerComponent={Footer}
        style={{ marginHorizontal: Math.max(0, (width - SHEET_MAX_WIDTH) / 2) }}
        backgroundComponent={Ground}
        handleComponent={Grabber}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
          <View>
            <View className="flex-row items-center bg-surface pl-5 pr-2">
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                className="my-1 flex-1"
              >
                {title}
              </AppText>
              <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
            </View>
          </View>
          <View
            className="gap-4 px-5 pt-1"
            style={{ paddingBottom: (footer ? footerHeight : safeBottom) + 20 }}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </FooterContent>
  );
};

export default SheetPanel;
