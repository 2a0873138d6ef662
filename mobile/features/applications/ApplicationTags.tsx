import { longDate } from '@/utils/wording/dates';
import type { Application } from '@student-career/contract/applying/applications';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tag from '@/common/content/Tag';
import { STATUS_TAGS } from '@/features/applications/wording';

interface ApplicationTagsProps {
  application: Application;
}

const ApplicationTags = ({ application }: ApplicationTagsProps): ReactElement => {
  const { status, boosted, refunded, refundDueAt, coinCost, listing } = application;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      <Tag {...STATUS_TAGS[status]} />
      {boosted && <Tag label="Boosted" icon="flash" />}
      {refundDueAt ? (
        <>
          <Tag label="Deadline passed" />
          <Tag label={`Refund by ${longDate(refundDueAt)} unless reviewed`} />
        </>
      ) : (
        status === 'submitted' && refunded && listing.status === 'closed' && <Tag label="Listing closed" />
      )}
      {refunded && <Tag label={`${coinCost} coins refunded`} tone="good" />}
    </View>
  );
};

export default ApplicationTags;
