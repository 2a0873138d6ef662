import type { GroupCard } from '@student-career/contract/chat/groups';
import { MAX_GROUP_MEMBERS } from '@student-career/contract/chat/messages';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import AppText from '@/common/text/AppText';
import { listedUnder } from '@/features/groups/wording';
import { dotted, plural } from '@/utils/wording/words';

const drawStanding = ({ standing, size }: GroupCard): ReactElement | null => {
  if (standing === 'member') return <Tag tone="good" label="Joined" />;
  if (standing === 'asked') return <Tag label="Asked" />;
  if (standing !== 'none') return null;
  return size < MAX_GROUP_MEMBERS ? <Tag tone="info" label="Ask to join" /> : <Tag label="Full" />;
};

interface GroupRowProps {
  group: GroupCard;
  /** On the page under which it is listed, which it then does not name. */
  bare?: boolean;
}

const GroupRow = ({ group, bare }: GroupRowProps): ReactElement => (
  <Row
    bare={bare}
    leading={<Avatar name={group.name} />}
    title={group.name}
    detail={dotted(plural(group.size, 'member'), !bare && listedUnder(group))}
    trailing={drawStanding(group)}
    onPress={() => router.push(`/${group.standing === 'member' ? 'conversations' : 'groups'}/${group.id}`)}
  >
    {group.listed?.description ? (
      <AppText variant="detail" color="muted" numberOfLines={2}>
        {group.listed.description}
      </AppText>
    ) : null}
  </Row>
);

export default GroupRow;
