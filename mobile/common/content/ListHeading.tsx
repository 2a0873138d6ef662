import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';

interface ListHeadingProps {
  title: string;
  detail?: string;
}

/** Names a run of flat rows. */
const ListHeading = ({ title, detail }: ListHeadingProps): ReactElement => (
  <View className="px-5 pb-1 pt-4">
    <AppText role="heading" variant="small" weight="semibold" color="muted">
      {title}
    </AppText>
    {detail ? (
      <AppText variant="detail" color="muted">
        {detail}
      </AppText>
    ) : null}
  </View>
);

export default ListHeading;
