import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Screen from '@/common/frame/Screen';

interface KeyboardScreenProps {
  header?: ReactNode;
  /** Rides on top of the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling Screen that keeps the focused field and its footer above the keyboard. */
const KeyboardScreen = ({ header, footer, children }: KeyboardScreenProps): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 40}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-5 px-5 pb-8 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            className="gap-2 border-t border-line bg-surface px-5 py-3"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
};

export default KeyboardScreen;
