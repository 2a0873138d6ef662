import type { Role } from '@student-career/contract/people/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import { useWorkspace } from '@/api/console';
import Card from '@/common/content/Card';
import type { IconName } from '@/common/content/Icon';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import { plural } from '@/utils/wording/words';

const BY_ROLE: Partial<Record<Role, { title: string; icon: IconName; route: string }>> = {
  educator: { title: 'Educator console', icon: 'business-outline', route: '/console' },
  professional: { title: 'Hiring console', icon: 'business-outline', route: '/console' },
  moderator: { title: 'Moderation queue', icon: 'shield-checkmark-outline', route: '/moderation' },
};

/** The way into the console or the moderation queue. A student has neither. */
const WorkCard = (): ReactElement | null => {
  const work = BY_ROLE[useMe().role];
  const { name, unreviewed = 0 } = useWorkspace().data ?? {};
  if (!work) return null;

  return (
    <Card className="py-2">
      <Row
        bare
        chevron
        title={work.title}
        detail={name}
        icon={work.icon}
        onPress={() => router.push(work.route)}
      >
        {unreviewed > 0 && (
          <View className="mt-1 flex-row">
            <Tag label={plural(unreviewed, 'new applicant')} tone="info" />
          </View>
        )}
      </Row>
    </Card>
  );
};

export default WorkCard;
