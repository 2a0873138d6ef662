import type { Post } from '@student-career/contract/community/posts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toggleLike } from '@/api/community';
import Notice from '@/common/content/Notice';
import AppText from '@/common/text/AppText';
import Byline from '@/features/community/Byline';
import PostBody from '@/features/community/PostBody';
import PostButton from '@/features/community/PostButton';
import type { PostActions } from '@/features/community/usePostActions';
import { useAction } from '@/utils/input/useAction';
import { numeral, plural } from '@/utils/wording/words';

interface PostRowProps {
  post: Post;
  actions: PostActions;
  /** Given on the post's own screen, where all of its text shows. Elsewhere Comment opens that screen. */
  onComment?: () => void;
}

const PostRow = ({ post, actions, onComment }: PostRowProps): ReactElement => {
  const { id, author, original, repostOf, liked, likeCount, commentCount } = post;
  const like = useAction(toggleLike);
  const shared = repostOf ? original : post;

  return (
    <View role="article" className="mx-5 gap-2.5 border-b border-line pb-1 pt-4">
      {(post.trending || repostOf) && (
        <AppText
          variant="caption"
          weight="semibold"
          color={post.trending ? 'info' : 'muted'}
          className="-mb-1"
        >
          {post.trending ? 'Trending' : 'Repost'}
        </AppText>
      )}
      <Byline
        writing={post}
        options={{
          label: `Options for ${author.name}’s post`,
          onPress: () => actions.showOptions('post', post),
        }}
      />
      <PostBody post={post} whole={!!onComment} />
      {original && (
        <View className="gap-2.5 rounded-2xl border border-line px-3.5 pb-3.5 pt-2">
          <Byline small writing={original} />
          <PostBody post={original} />
        </View>
      )}
      {!shared && <Notice>The shared post is no longer available.</Notice>}
      {post.hidden ? (
        <View className="pb-3">
          <Notice tone="warn">This post was reported, and is hidden from other people.</Notice>
        </View>
      ) : (
        <View className="-mt-1.5 max-w-[340px] flex-row flex-wrap">
          <PostButton
            icon={liked ? 'heart' : 'heart-outline'}
            label={`${liked ? 'Unlike' : 'Like'}, ${plural(likeCount, 'like')}`}
            caption={likeCount ? numeral(likeCount) : 'Like'}
            lit={liked}
            onPress={() => like.run(post)}
          />
          <PostButton
            icon="chatbubble-outline"
            label={`Comment, ${plural(commentCount, 'comment')}`}
            caption={commentCount ? numeral(commentCount) : 'Comment'}
            onPress={onComment ?? (() => router.push(`/posts/${id}`))}
          />
          {shared && (
            <PostButton
              icon="repeat"
              label={shared.repostCount ? `Share, ${plural(shared.repostCount, 'repost')}` : 'Share'}
              caption={shared.repostCount ? numeral(shared.repostCount) : 'Share'}
              onPress={() => actions.repost(shared)}
            />
          )}
        </View>
      )}
    </View>
  );
};

export default PostRow;
