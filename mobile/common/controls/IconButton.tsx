import type { ReactElement } from 'react';
import { View } from 'react-native';

import CountBadge from '@/common/content/CountBadge';
import Icon from '@/common/content/Icon';
import type { IconName } from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import type { ColorName } from '@/constants/colors';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  /** A count, or `true` for a red dot. Say it in `label` too. */
  badge?: number | boolean;
  /** A 52 px grey square, to stand beside a Button. */
  filled?: boolean;
  disabled?: boolean;
  className?: string;
}

const IconButton = (props: IconButtonProps): ReactElement => {
  const { icon, label, onPress, color, size = 24, badge, filled, disabled, className = '' } = props;
  const shape = filled ? 'h-[52px] w-[52px] rounded-[14px] bg-fill' : 'h-11 w-11 rounded-full';

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`items-center justify-center ${shape} ${className}`}
    >
      <Icon name={icon} size={size} color={disabled ? 'faint' : color} />
      {badge === true && <View className="absolute right-2 top-2 h-2 w-2 rounded-full bg-danger" />}
      {typeof badge === 'number' && <CountBadge count={badge} className="absolute right-0 top-0" />}
    </Touchable>
  );
};

export default IconButton;
