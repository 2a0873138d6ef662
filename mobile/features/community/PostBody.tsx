import type { Original } from '@student-career/contract/community/posts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import PostImages from '@/features/community/PostImages';
import PostVideo from '@/features/community/PostVideo';
import LinkedText from '@/features/thread/bubble/LinkedText';

const EXCERPT_LINES = 8;

interface PostBodyProps {
  post: Original;
  /** All of the text, with its links. Otherwise the first lines, which open the post. */
  whole?: boolean;
}

const PostBody = ({ post: { id, text, media }, whole }: PostBodyProps): ReactElement => {
  const [first] = media;
  const words = whole ? (
    <LinkedText text={text} />
  ) : (
    <Touchable
      role="link"
      feedback="tint"
      className="-my-2.5 py-2.5"
      onPress={() => router.push(`/posts/${id}`)}
    >
      <AppText numberOfLines={EXCERPT_LINES}>{text}</AppText>
    </Touchable>
  );

  return (
    <>
      {text !== '' && words}
      {first && (first.type === 'image' ? <PostImages images={media} /> : <PostVideo video={first} />)}
    </>
  );
};

export default PostBody;
