import type { ReactElement } from 'react';

import Icon from '@/common/content/Icon';
import type { IconName } from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';

interface PostButtonProps {
  icon: IconName;
  /** For screen readers, with the count in words. */
  label: string;
  caption: string;
  lit?: boolean;
  onPress: () => void;
}

const PostButton = ({ icon, label, caption, lit, onPress }: PostButtonProps): ReactElement => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    className="min-h-11 min-w-[33%] flex-row items-center gap-1.5"
  >
    <Icon name={icon} size={20} color={lit ? 'danger' : 'muted'} />
    <AppText variant="detail" weight="medium" color={lit ? 'danger' : 'muted'}>
      {caption}
    </AppText>
  </Touchable>
);

export default PostButton;
