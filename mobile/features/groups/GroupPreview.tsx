import type { GroupCard } from '@student-career/contract/chat/groups';
import { MAX_GROUP_MEMBERS } from '@student-career/contract/chat/messages';
import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { chatEngine, useChat } from '@/api/chatEngine';
import { cancelJoinRequest } from '@/api/groups';
import Avatar from '@/common/content/Avatar';
import Notice from '@/common/content/Notice';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import { listedUnder } from '@/features/groups/wording';
import { useAction } from '@/utils/input/useAction';
import { dotted, plural } from '@/utils/wording/words';

const obstacleTo = ({ standing, size }: GroupCard): string | false => {
  if (standing === 'removed') return 'You were removed from this group. Only an admin can add you again.';
  return size >= MAX_GROUP_MEMBERS && 'This group is full.';
};

interface GroupPreviewProps {
  group: GroupCard;
  needsApproval: boolean;
  onJoin: () => Promise<unknown>;
}

/** A group as seen from outside, with the way in. A member is taken to its thread. */
const GroupPreview = ({ group, needsApproval, onJoin }: GroupPreviewProps): ReactElement => {
  const { id, name, size, listed, standing } = group;
  const join = useAction(onJoin);
  const cancel = useAction(() => cancelJoinRequest(id));
  const obstacle =
    standing === 'declined' && needsApproval ? 'Your request to join was declined.' : obstacleTo(group);
  // The engine knows of a removal at once, when `standing` may still be a remembered answer.
  const isMember = useChat((state) => id in state.conversations);
  useEffect(() => void (standing === 'member' && chatEngine().loadConversation(id)), [standing, id]);
  if (isMember) return <Redirect href={`/conversations/${id}`} />;

  return (
    <ScrollView contentContainerClassName="gap-4 p-5">
      <View className="items-center gap-2">
        <Avatar name={name} size={80} />
        <AppText role="heading" aria-level={2} variant="title" className="text-center">
          {name}
        </AppText>
        <AppText color="muted" className="text-center">
          {dotted(plural(size, 'member'), listedUnder(group))}
        </AppText>
        {listed?.description ? <AppText className="text-center">{listed.description}</AppText> : null}
      </View>
      {standing === 'asked' && needsApproval ? (
        <Notice tone="info" action={{ label: 'Take back', onPress: cancel.run }}>
          You have asked to join. You will be told if an admin lets you in.
        </Notice>
      ) : obstacle ? (
        <Notice tone="warn">{obstacle}</Notice>
      ) : (
        <>
          <Notice>
            {needsApproval && 'Its admins will see your name and profile when you ask. '}
            Once you are in, every member sees your name, your profile and what you write. Nobody learns from
            it where you have applied.
            {listed &&
              ` ${listed.orgName} has no special access, but its people can be members like anyone else.`}
          </Notice>
          <Button
            label={needsApproval ? 'Ask to join' : 'Join group'}
            busy={join.busy || standing === 'member'}
            onPress={join.run}
          />
        </>
      )}
    </ScrollView>
  );
};

export default GroupPreview;
