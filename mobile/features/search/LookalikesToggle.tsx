import type { SearchHit } from '@student-career/contract/discovery/search';
import type { ReactElement } from 'react';

import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { numeral } from '@/utils/wording/words';

interface LookalikesToggleProps {
  hit: SearchHit;
  expanded: boolean;
  onPress: () => void;
}

const LookalikesToggle = ({
  hit: { lookalikes, title },
  expanded,
  onPress,
}: LookalikesToggleProps): ReactElement => {
  const label = `and ${numeral(lookalikes)} more`;
  return (
    <Touchable
      aria-expanded={expanded}
      aria-label={`${label} titled ${title}`}
      onPress={() => onPress()}
      className="-mt-3.5 ml-[76px] min-h-11 flex-row items-center gap-1 self-start pr-4"
    >
      <AppText variant="detail" weight="semibold" color="info">
        {label}
      </AppText>
      <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={14} color="info" />
    </Touchable>
  );
};

export default LookalikesToggle;
