import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import mark from '@/assets/splash.png';
import AppText from '@/common/text/AppText';

interface MastheadProps {
  title: string;
  message: string;
}

const Masthead = ({ title, message }: MastheadProps): ReactElement => (
  <View className="gap-2 pb-2 pt-10">
    <Image source={mark} accessibilityLabel="" style={{ width: 56, height: 56, marginBottom: 12 }} />
    <AppText role="heading" variant="display">
      {title}
    </AppText>
    <AppText color="muted">{message}</AppText>
  </View>
);

export default Masthead;
