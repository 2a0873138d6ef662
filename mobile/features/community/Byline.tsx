import type { Writing } from '@student-career/contract/community';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import AppText from '@/common/AppText';
import Avatar from '@/common/Avatar';
import IconButton from '@/common/IconButton';
import PersonName from '@/common/PersonName';
import Touchable from '@/common/Touchable';
import { ROLE_LABELS } from '@/constants/labels';
import { timeAgo } from '@/utils/dates';
import { openPerson } from '@/utils/navigation';
import { dotted } from '@/utils/words';

interface BylineProps {
  writing: Writing;
  small?: boolean;
  options?: { label: string; onPress: () => void };
}

/** Who wrote a post or comment, and when. It opens their profile. */
const Byline = ({ writing: { author, createdAt }, small, options }: BylineProps): ReactElement => (
  <View className="flex-row items-center gap-1">
    <Touchable
      role="link"
      onPress={() => openPerson(author.id)}
      className="min-h-11 shrink flex-row items-center gap-3"
    >
      <Avatar name={author.name} url={author.avatarUrl} size={small ? 32 : 44} />
      <View className="shrink">
        <PersonName person={author} />
        <AppText variant="detail" color="muted">
          {dotted(ROLE_LABELS[author.role], author.isSample && 'Sample', timeAgo(createdAt))}
        </AppText>
      </View>
    </Touchable>
    <View className="grow" />
    {options && (
      <IconButton icon="ellipsis-horizontal" size={20} color="muted" className="-mr-3" {...options} />
    )}
  </View>
);

export default Byline;
