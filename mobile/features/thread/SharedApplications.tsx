import type { SharedApplication } from '@student-career/contract/chat/conversations';
import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import Icon from '@/common/content/Icon';
import Tag from '@/common/content/Tag';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { STATUS_TAGS } from '@/features/applications/wording';
import { useThreadScope } from '@/features/thread/threadContext';

interface SharedApplicationsProps {
  applications: SharedApplication[];
}

/** Past two and a half rows it scrolls, so that the messages keep their room. */
const SharedApplications = ({ applications }: SharedApplicationsProps): ReactElement | null => {
  const { viewerId } = useThreadScope();
  if (applications.length === 0) return null;

  return (
    <View className="max-h-[112px] border-y border-line">
      <ScrollView>
        {applications.map(({ id, applicantId, title, status }) => (
          <Touchable
            key={id}
            feedback="tint"
            aria-label={`Application for ${title}: ${STATUS_TAGS[status].label}`}
            onPress={() =>
              router.push(applicantId === viewerId ? `/applications/${id}` : `/console/applicants/${id}`)
            }
            className="min-h-11 flex-row items-center gap-2.5 px-4"
          >
            <Icon name="document-text-outline" size={18} color="muted" />
            <AppText variant="small" numberOfLines={1} className="flex-1">
              {title}
            </AppText>
            <Tag {...STATUS_TAGS[status]} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
};

export default memo(SharedApplications);
