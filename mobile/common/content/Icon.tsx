import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import { usePalette } from '@/stores/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

const Icon = ({ name, size = 22, color = 'ink', label }: IconProps): ReactElement => (
  <Ionicons
    name={name}
    size={size}
    color={usePalette()[color]}
    role={label ? 'img' : undefined}
    aria-label={label}
    aria-hidden={!label}
  />
);

export default memo(Icon);
