import { guardClicks } from '@/utils/input/guardClicks';
import type { CSSProperties, KeyboardEvent, ReactElement } from 'react';

import { useLongClick } from '@/utils/input/useLongClick';

import type { TouchableProps } from './Touchable';

guardClicks();

const PRESSED = {
  dim: 'active:opacity-75 motion-safe:active:scale-95',
  tint: 'hover:bg-press active:bg-press motion-safe:active:scale-[0.98]',
};
const SPRING = 'transition-transform duration-150 ease-[cubic-bezier(0.3,1.4,0.6,1)]';

/** A `button` does this by itself. */
const clickOnEnter = (event: KeyboardEvent<HTMLElement>): void => {
  if (event.key !== 'Enter' || event.repeat || event.target !== event.currentTarget) return;
  event.preventDefault();
  event.currentTarget.click();
};

/** One element, where react-native-web's Pressable would run some fifty hooks. The spring is the stylesheet's. */
const Touchable = (props: TouchableProps): ReactElement => {
  const {
    feedback = 'dim',
    role = 'button',
    className = '',
    disabled,
    style,
    onPress,
    onLongPress,
    ...rest
  } = props;
  const longClick = useLongClick(disabled ? undefined : onLongPress);
  const Tag = role === 'button' ? 'button' : 'div';
  const state = disabled ? '' : `cursor-pointer touch-manipulation ${PRESSED[feedback]}`;

  return (
    <Tag
      data-view=""
      role={role}
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled || undefined}
      {...(Tag === 'button' ? { type: 'button', disabled: !!disabled } : { onKeyDown: clickOnEnter })}
      onClick={(event) => {
        event.stopPropagation();
        if (!disabled) onPress();
      }}
      className={`${SPRING} ${state} ${className}`}
      style={style as CSSProperties}
      {...longClick}
      {...rest}
    />
  );
};

export default Touchable;
