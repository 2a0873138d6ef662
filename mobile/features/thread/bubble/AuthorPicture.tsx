import type { Message } from '@student-career/contract/chat-messages';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import Avatar from '@/common/Avatar';
import Touchable from '@/common/Touchable';

interface AuthorPictureProps {
  message: Message;
}

const AuthorPicture = ({
  message: { authorId, authorName, authorAvatarUrl },
}: AuthorPictureProps): ReactElement => (
  <Touchable
    aria-label={`${authorName}'s profile`}
    disabled={!authorId}
    onPress={() => router.push(`/people/${authorId}`)}
    className="-m-[7px] h-11 w-11 items-center justify-center"
  >
    <Avatar name={authorName} url={authorAvatarUrl} size={30} />
  </Touchable>
);

export default AuthorPicture;
