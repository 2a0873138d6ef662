import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import Icon from '@/common/content/Icon';

import type { ActionsHandleProps } from './ActionsHandle';

/** Shows under the mouse and under the keyboard's focus. Every row has one, so it is a plain Pressable. */
const ActionsHandle = ({ onPress }: ActionsHandleProps): ReactElement => (
  <Pressable
    role="button"
    aria-label="Message actions"
    onPress={onPress}
    className="absolute h-11 w-11 items-center justify-center rounded-full opacity-0 focus-visible:opacity-100 active:bg-press group-hover:opacity-100"
  >
    <Icon name="ellipsis-horizontal" size={18} color="muted" />
  </Pressable>
);

export default ActionsHandle;
