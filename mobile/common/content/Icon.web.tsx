import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconProps } from './Icon';

/** The glyph alone, since the app starts only once the font has loaded. */
const Icon = ({ name, size = 22, color = 'ink', label }: IconProps): ReactElement => (
  <span
    role={label ? 'img' : undefined}
    aria-label={label}
    aria-hidden={!label}
    className="relative select-none font-[ionicons] leading-[normal]"
    style={{ fontSize: size, color: `var(--${color})` }}
  >
    {String.fromCodePoint(Ionicons.glyphMap[name] as number)}
  </span>
);

export default Icon;
