import type { User } from '@student-career/contract/people/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import Card from '@/common/content/Card';
import IconButton from '@/common/controls/IconButton';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import PersonName from '@/common/text/PersonName';
import { ROLE_LABELS } from '@/constants/labels';
import { openPerson } from '@/utils/navigation/routes';
import { dotted } from '@/utils/wording/words';

interface ProfileCardProps {
  user: User;
}

const ProfileCard = ({ user }: ProfileCardProps): ReactElement => (
  <Card className="flex-row items-center gap-1 pr-2">
    <Touchable
      aria-label={`Your profile, ${user.name}`}
      onPress={() => openPerson(user.id)}
      className="flex-1 flex-row items-center gap-3"
    >
      <Avatar name={user.name} url={user.avatarUrl} size={56} />
      <View className="flex-1 gap-0.5">
        <PersonName person={user} variant="heading" />
        <AppText variant="detail" color="muted">
          {dotted(ROLE_LABELS[user.role], `Level ${user.level}`, user.isSample && 'Sample account')}
        </AppText>
      </View>
    </Touchable>
    <IconButton icon="create-outline" label="Edit profile" onPress={() => router.push('/profile/edit')} />
  </Card>
);

export default ProfileCard;
