import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';

interface FoldProps {
  title: string;
  open: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A section that few read, behind its title. */
const Fold = ({ title, open, onToggle, children }: FoldProps): ReactElement => (
  <View className="border-t border-line">
    <Touchable
      feedback="tint"
      aria-expanded={open}
      onPress={() => onToggle()}
      className="-mx-2 min-h-[52px] flex-row items-center gap-2 rounded-lg px-2"
    >
      <AppText variant="control" className="flex-1">
        {title}
      </AppText>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
    </Touchable>
    {open && <View className="pb-4">{children}</View>}
  </View>
);

export default Fold;
