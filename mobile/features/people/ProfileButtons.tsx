import type { PersonProfile } from '@student-career/contract/people/relations';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { setFollowing } from '@/api/people';
import Button from '@/common/controls/Button';
import { toggleBlock } from '@/features/people/toggleBlock';
import { useAction } from '@/utils/input/useAction';

const HALF = { small: true, variant: 'secondary', className: 'flex-1' } as const;

interface ProfileButtonsProps {
  person: PersonProfile;
}

const ProfileButtons = ({ person }: ProfileButtonsProps): ReactElement => {
  const { id, following, blocked, canMessage } = person;
  const isMe = useMe().id === id;
  const follow = useAction(setFollowing);

  if (blocked) return <Button {...HALF} label="Unblock" onPress={() => void toggleBlock(person, true)} />;
  if (isMe) {
    return (
      <>
        <Button {...HALF} label="Edit profile" onPress={() => router.push('/profile/edit')} />
        <Button {...HALF} label="Connections" onPress={() => router.push('/connections')} />
      </>
    );
  }
  return (
    <>
      <Button
        {...HALF}
        variant={following ? 'secondary' : 'primary'}
        label={following ? 'Unfollow' : 'Follow'}
        busy={follow.busy}
        onPress={() => follow.run(id, !following)}
      />
      {canMessage && (
        <Button {...HALF} label="Message" onPress={() => router.push(`/messages/new?to=${id}`)} />
      )}
    </>
  );
};

export default ProfileButtons;
