import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import Icon from '@/common/content/Icon';
import type { IconName } from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';

interface PickerBoxProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
const PickerBox = ({ label, text, placeholder, icon, invalid, onPress }: PickerBoxProps): ReactElement => (
  <Touchable
    aria-label={`${label}: ${text || placeholder}`}
    onPress={() => {
      Keyboard.dismiss();
      onPress();
    }}
    className={`min-h-[50px] flex-row items-center gap-2 rounded-xl border bg-fill px-3.5 py-2 ${invalid ? 'border-danger' : 'border-fill'}`}
  >
    <AppText variant="control" weight="regular" color={text ? 'ink' : 'muted'} className="flex-1">
      {text || placeholder}
    </AppText>
    <Icon name={icon} size={18} color="muted" />
  </Touchable>
);

export default PickerBox;
