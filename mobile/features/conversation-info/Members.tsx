import type { Conversation, Member } from '@student-career/contract/chat/conversations';
import { MAX_GROUP_MEMBERS } from '@student-career/contract/chat/messages';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { removeMember, setAdmin } from '@/api/conversations';
import Avatar from '@/common/content/Avatar';
import ListHeading from '@/common/content/ListHeading';
import Row from '@/common/content/Row';
import Tag from '@/common/content/Tag';
import EditGroupSheet from '@/features/conversation-info/EditGroupSheet';
import ListedRow from '@/features/groups/ListedRow';
import PersonRow from '@/features/people/PersonRow';
import { attempt } from '@/utils/input/useAction';
import { openPerson } from '@/utils/navigation/routes';
import { confirm } from '@/utils/overlays/confirm';
import { useMenu } from '@/utils/overlays/useMenu';
import { plural } from '@/utils/wording/words';

interface MembersProps {
  conversation: Conversation;
}

/** Who is in it and, for a group's admins, the ways to change that. */
const Members = ({ conversation }: MembersProps): ReactElement => {
  const { id, title, pictureUrl, isGroup, members } = conversation;
  const myId = useMe().id;
  const isAdmin = isGroup && members.some((member) => member.id === myId && member.isAdmin);
  const [editing, setEditing] = useState(false);
  const showMenu = useMenu();

  const remove = async ({ id: userId, name }: Member): Promise<void> => {
    const question = {
      title: `Remove ${name}?`,
      message: 'They will no longer see this group, and cannot come back by a link.',
    };
    if (await confirm({ ...question, confirmLabel: 'Remove', destructive: true }))
      attempt(() => removeMember(id, userId));
  };

  const manage = (member: Member): void =>
    showMenu(
      [
        { label: 'View profile', onPress: () => openPerson(member.id) },
        {
          label: member.isAdmin ? 'Remove as admin' : 'Make admin',
          onPress: () => attempt(() => setAdmin(id, member.id, !member.isAdmin)),
        },
        member.id !== myId && {
          label: 'Remove from group',
          destructive: true,
          onPress: () => remove(member),
        },
      ],
      member.name,
    );

  return (
    <>
      {isGroup && (
        <>
          <Row
            leading={<Avatar name={title} url={pictureUrl} size={64} />}
            title={title}
            {...(isAdmin && {
              detail: 'Change name or picture',
              chevron: true,
              onPress: () => setEditing(true),
            })}
          />
          <ListedRow groupId={id} isAdmin={isAdmin} />
          <ListHeading title={plural(members.length, 'member')} />
        </>
      )}
      {isAdmin && members.length < MAX_GROUP_MEMBERS && (
        <Row
          icon="person-add-outline"
          title="Add people"
          onPress={() => router.push(`/conversations/${id}/add`)}
        />
      )}
      {isAdmin && (
        <Row
          icon="qr-code-outline"
          title="Invite by link"
          onPress={() => router.push(`/conversations/${id}/invite`)}
        />
      )}
      {members
        .filter((member) => isGroup || member.id !== myId)
        .map((member) => (
          <PersonRow
            key={member.id}
            person={member}
            trailing={isGroup && member.isAdmin && <Tag tone="info" label="Admin" />}
            onPress={() => (isAdmin ? manage(member) : openPerson(member.id))}
          />
        ))}
      {editing && <EditGroupSheet group={conversation} onClose={() => setEditing(false)} />}
    </>
  );
};

export default Members;
