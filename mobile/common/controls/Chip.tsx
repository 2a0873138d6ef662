import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import type { IconName } from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, the chip is a checkbox (or `role="radio"`). Left out, it is a button. */
  selected?: boolean;
  role?: 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** A 34 px pill inside a 44 px target, so wrapped chips need only `gap-x-2`. */
const Chip = ({
  label,
  onPress,
  selected,
  role,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement => {
  const color = selected ? 'surface' : 'ink';
  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center py-[5px]"
    >
      <View
        className={`min-h-[34px] flex-row items-center gap-1.5 rounded-[20px] px-3.5 ${selected ? 'bg-ink' : 'bg-fill'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="small" color={color} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
};

export default Chip;
