import type { User } from '@student-career/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/AppText';
import Avatar from '@/common/Avatar';
import Card from '@/common/Card';
import IconButton from '@/common/IconButton';
import PersonName from '@/common/PersonName';
import Touchable from '@/common/Touchable';
import { ROLE_LABELS } from '@/constants/labels';
import { openPerson } from '@/utils/navigation';
import { dotted } from '@/utils/words';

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
