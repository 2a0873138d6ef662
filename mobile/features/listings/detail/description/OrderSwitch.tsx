import type { ReactElement } from 'react';
import { View } from 'react-native';

import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';

interface OrderSwitchProps {
  asPosted: boolean;
  onChange: (asPosted: boolean) => void;
}

const OrderSwitch = ({ asPosted, onChange }: OrderSwitchProps): ReactElement => (
  <View className="-mt-1.5 flex-row items-center justify-between gap-3">
    <AppText variant="detail" color="muted" className="shrink">
      {asPosted ? 'As it was posted' : 'Their words, sorted for you'}
    </AppText>
    <Touchable onPress={() => onChange(!asPosted)} className="-mr-3 min-h-11 justify-center px-3">
      <AppText variant="detail" weight="medium" color="info">
        {asPosted ? 'Sort into sections' : 'Original order'}
      </AppText>
    </Touchable>
  </View>
);

export default OrderSwitch;
