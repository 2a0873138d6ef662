import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import type { IconName } from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import type { TouchableProps } from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { useLargeText } from '@/utils/device/largeText';

interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: ReactNode;
  detail?: ReactNode;
  icon?: IconName;
  /** Such as an Avatar. */
  leading?: ReactNode;
  /** Part of the row, such as a Tag or a time. */
  trailing?: ReactNode;
  /** A control of its own beside the row, such as a bookmark. Buttons must not nest. */
  action?: ReactNode;
  chevron?: boolean;
  /** Without the gutter and the hairline, for use in a Card, a Sheet or a scrolling Screen. */
  bare?: boolean;
  /** The row whose detail a SplitView shows. */
  selected?: boolean;
  destructive?: boolean;
  /** Shows all of the title, which is otherwise cut after two lines. */
  whole?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** More lines under the detail. */
  children?: ReactNode;
}

/** In a browser, a right click or the menu key does what a long press does. A finger has its long press already. */
const asContextMenu = (open: () => void): object => ({
  onContextMenu: (event: { nativeEvent: { pointerType?: string }; preventDefault: () => void }) => {
    event.preventDefault();
    if (event.nativeEvent.pointerType !== 'touch') open();
  },
});

const Row = (props: RowProps): ReactElement => {
  const { title, detail, icon, leading, trailing, action, chevron, bare, selected, destructive, ...rest } =
    props;
  const { whole, onPress, onLongPress, children, ...accessibility } = rest;
  // Beside large text, a wide tag or button would leave no room for a word, so it drops below.
  const wraps = useLargeText();
  const padding = bare
    ? '-mx-2 min-h-12 rounded-xl px-2 py-2'
    : `min-h-14 py-3.5 pl-5 ${action && !wraps ? 'pr-1' : 'pr-5'}`;
  const classes = `flex-1 flex-row items-center gap-x-3 ${wraps ? 'min-w-[70%] flex-wrap gap-y-1' : ''} ${padding}`;

  const content = (
    <>
      {icon ? <Icon name={icon} color={destructive ? 'danger' : 'muted'} /> : leading}
      <View className={`flex-1 gap-0.5 ${wraps ? 'min-w-[55%]' : ''}`}>
        <AppText variant="label" color={destructive ? 'danger' : 'ink'} numberOfLines={whole ? undefined : 2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="muted" numberOfLines={3}>
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {chevron && !(wraps && trailing) && <Icon name="chevron-forward" size={18} color="faint" />}
    </>
  );

  return (
    <View
      className={`flex-row items-center ${wraps ? 'flex-wrap justify-end' : ''} ${selected ? 'bg-press' : ''}`}
    >
      {onPress ? (
        <Touchable
          feedback="tint"
          onPress={() => onPress()}
          onLongPress={onLongPress}
          {...(onLongPress && asContextMenu(onLongPress))}
          className={classes}
          {...accessibility}
        >
          {content}
        </Touchable>
      ) : (
        <View className={classes}>{content}</View>
      )}
      {action ? (
        <View className={`flex-row items-center ${bare ? 'pl-3' : 'pr-2.5'} ${wraps ? 'py-2' : ''}`}>
          {action}
        </View>
      ) : null}
      {!bare && <View className="absolute bottom-0 left-5 right-5 h-px bg-line" />}
    </View>
  );
};

export default Row;
