import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { unlistGroup, useGroupCard } from '@/api/groups';
import Row from '@/common/content/Row';
import DescriptionSheet from '@/features/groups/DescriptionSheet';
import { listedUnder } from '@/features/groups/wording';
import { attempt } from '@/utils/input/useAction';
import { useMenu } from '@/utils/overlays/useMenu';

const HOW_TO_LIST =
  'To let people find it, choose Start a group on the page of an employer, a university or a listing, and pick this group.';

interface ListedRowProps {
  groupId: string;
  isAdmin: boolean;
}

/** Tells a group's members where outsiders can find it, and lets its admins change that. */
const ListedRow = ({ groupId, isAdmin }: ListedRowProps): ReactElement | null => {
  const group = useGroupCard(groupId).data;
  const [editing, setEditing] = useState(false);
  const showMenu = useMenu();
  if (!group) return null;
  const { listed } = group;
  if (!listed) return <Row icon="lock-closed-outline" title="Not listed" detail={isAdmin && HOW_TO_LIST} />;

  const openPage = (): void =>
    router.push(listed.listingId ? `/opportunities/${listed.listingId}` : `/organisations/${listed.orgId}`);
  const manage = (): void =>
    showMenu([
      { label: 'Open that page', onPress: openPage },
      { label: 'Edit description', onPress: () => setEditing(true) },
      { label: 'Stop listing', destructive: true, onPress: () => attempt(() => unlistGroup(groupId)) },
    ]);

  return (
    <>
      <Row
        chevron
        icon="compass-outline"
        title={`Listed under ${listedUnder(group)}`}
        detail={listed.description}
        onPress={isAdmin ? manage : openPage}
      />
      {editing && <DescriptionSheet groupId={groupId} entry={listed} onClose={() => setEditing(false)} />}
    </>
  );
};

export default ListedRow;
