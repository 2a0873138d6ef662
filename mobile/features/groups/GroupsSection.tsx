import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useGroupSearch } from '@/api/groups';
import Row from '@/common/content/Row';
import Section from '@/common/content/Section';
import Button from '@/common/controls/Button';
import GroupRow from '@/features/groups/GroupRow';

const PAGE_SIZE = 3;

interface GroupsSectionProps {
  under: { orgId: string } | { listingId: string };
}

/** The groups that are listed under an organisation or a listing, on its page. */
const GroupsSection = ({ under }: GroupsSectionProps): ReactElement => {
  const { items, hasMore, loadMore } = useGroupSearch({ ...under, limit: PAGE_SIZE });

  return (
    <Section title="Groups">
      {items.map((group) => (
        <GroupRow key={group.id} bare group={group} />
      ))}
      {hasMore && <Button small variant="plain" label="More groups" onPress={loadMore} />}
      <Row
        bare
        chevron
        icon="people-outline"
        title="Start a group"
        detail="Prepare and compare notes with others"
        onPress={() => router.push({ pathname: '/groups/new', params: under })}
      />
    </Section>
  );
};

export default GroupsSection;
