import type { ReactElement } from 'react';

import Icon from '@/common/content/Icon';

interface CheckMarkProps {
  checked: boolean;
}

/** The mark on a Row that is itself the checkbox. */
const CheckMark = ({ checked }: CheckMarkProps): ReactElement => (
  <Icon
    name={checked ? 'checkmark-circle' : 'ellipse-outline'}
    size={24}
    color={checked ? 'accent' : 'muted'}
  />
);

export default CheckMark;
