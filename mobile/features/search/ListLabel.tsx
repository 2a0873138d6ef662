import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/AppText';

interface ListLabelProps {
  title: string;
  detail?: string;
}

/** Starts a new part of the results. */
const ListLabel = ({ title, detail }: ListLabelProps): ReactElement => (
  <View className="px-5 pt-4">
    <AppText role="heading" variant="control">
      {title}
    </AppText>
    {detail ? (
      <AppText variant="detail" color="muted">
        {detail}
      </AppText>
    ) : null}
  </View>
);

export default ListLabel;
