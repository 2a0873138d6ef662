import type { Message } from '@student-career/contract/chat/messages';
import type { ReactElement } from 'react';

import Avatar from '@/common/content/Avatar';
import Touchable from '@/common/controls/Touchable';
import { openPerson } from '@/utils/navigation/routes';

interface AuthorPictureProps {
  message: Message;
}

const AuthorPicture = ({
  message: { authorId, authorName, authorAvatarUrl },
}: AuthorPictureProps): ReactElement => (
  <Touchable
    aria-label={`${authorName}'s profile`}
    disabled={!authorId}
    onPress={() => authorId && openPerson(authorId)}
    className="-m-[7px] h-11 w-11 items-center justify-center"
  >
    <Avatar name={authorName} url={authorAvatarUrl} size={30} />
  </Touchable>
);

export default AuthorPicture;
