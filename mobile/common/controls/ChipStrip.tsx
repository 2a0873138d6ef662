import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipStripProps {
  children: ReactNode;
}

/** One line of Chips that scrolls sideways. */
const ChipStrip = ({ children }: ChipStripProps): ReactElement => (
  <View>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-5 py-1.5"
    >
      {children}
    </ScrollView>
  </View>
);

export default ChipStrip;
