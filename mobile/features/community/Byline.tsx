import type { Writing } from '@student-career/contract/community/posts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import IconButton from '@/common/controls/IconButton';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import PersonName from '@/common/text/PersonName';
import { ROLE_LABELS } from '@/constants/labels';
import { openPerson } from '@/utils/navigation/routes';
import { timeAgo } from '@/utils/wording/dates';
import { dotted } from '@/utils/wording/words';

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
