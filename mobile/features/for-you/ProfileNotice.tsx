import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Notice from '@/common/content/Notice';

interface ProfileNoticeProps {
  children: string;
}

/** Heads a list that follows from the profile. */
const ProfileNotice = ({ children }: ProfileNoticeProps): ReactElement => (
  <View className="px-5 pb-1">
    <Notice action={{ label: 'Edit profile', onPress: () => router.push('/profile/edit') }}>
      {children}
    </Notice>
  </View>
);

export default ProfileNotice;
