import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { TouchableProps } from './Touchable';

const PRESSED = {
  dim: 'active:opacity-75 motion-safe:active:scale-95',
  tint: 'hover:bg-press active:bg-press motion-safe:active:scale-[0.98]',
};
const SPRING = 'transition-transform duration-150 ease-[cubic-bezier(0.3,1.4,0.6,1)]';

/** In a browser Animated would draw every frame through React, so the spring is the stylesheet's. */
const Touchable = ({ feedback = 'dim', className = '', ...rest }: TouchableProps): ReactElement => (
  <Pressable role="button" className={`${SPRING} ${PRESSED[feedback]} ${className}`} {...rest} />
);

export default Touchable;
