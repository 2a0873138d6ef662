import type { Member } from '@student-career/contract/chat/conversations';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import Avatar from '@/common/content/Avatar';
import Row from '@/common/content/Row';
import AppText from '@/common/text/AppText';

export type PeopleGroup = [heading: string, people: Member[]];

interface PeopleGroupsProps {
  groups: PeopleGroup[];
}

/** Members under headings. A heading with nobody is left out. */
const PeopleGroups = ({ groups }: PeopleGroupsProps): ReactNode =>
  groups
    .filter(([, people]) => people.length > 0)
    .map(([heading, people]) => (
      <View key={heading} role="group" aria-label={heading}>
        <AppText role="heading" variant="small" weight="semibold">
          {heading}
        </AppText>
        {people.map(({ id, name, avatarUrl }) => (
          <Row key={id} bare title={name} leading={<Avatar name={name} url={avatarUrl} size={32} />} />
        ))}
      </View>
    ));

export default PeopleGroups;
