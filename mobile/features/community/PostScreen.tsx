import type { Comment } from '@student-career/contract/community/posts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useComments, usePost } from '@/api/community';
import ListHeading from '@/common/content/ListHeading';
import Button from '@/common/controls/Button';
import Screen from '@/common/frame/Screen';
import TitleBar from '@/common/frame/TitleBar';
import EmptyState from '@/common/states/EmptyState';
import PagedList from '@/common/states/PagedList';
import ReadView from '@/common/states/ReadView';
import Skeleton from '@/common/states/Skeleton';
import Byline from '@/features/community/Byline';
import CommentSheet from '@/features/community/CommentSheet';
import PostRow from '@/features/community/PostRow';
import { usePostActions } from '@/features/community/usePostActions';
import LinkedText from '@/features/thread/bubble/LinkedText';
import { goBack } from '@/utils/navigation/routes';

const PostScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = usePost(id);
  const comments = useComments(id);
  const [commenting, setCommenting] = useState(false);
  const { actions, sheets } = usePostActions((kind) => kind === 'post' && goBack('/community'));
  const startComment = (): void => setCommenting(true);
  const refresh = (): Promise<unknown> => Promise.all([read.refresh(), comments.refresh()]);

  const renderComment = (comment: Comment): ReactElement => (
    <View className="gap-1 px-5 pt-3">
      <Byline
        small
        writing={comment}
        options={{
          label: `Options for ${comment.author.name}’s comment`,
          onPress: () => actions.showOptions('comment', comment, read.data?.authorId),
        }}
      />
      <View className="pl-11">
        <LinkedText text={comment.text} />
      </View>
    </View>
  );

  return (
    <Screen
      header={<TitleBar title="Post" backTo="/community" />}
      footer={
        read.data?.hidden === false && (
          <Button variant="tinted" label="Add a comment" onPress={startComment} />
        )
      }
    >
      <ReadView aroundList read={{ ...read, refresh }} skeleton={<Skeleton count={3} />}>
        {(post) => (
          <PagedList
            list={{ ...comments, refresh }}
            header={
              <>
                <PostRow post={post} actions={actions} onComment={startComment} />
                {comments.items.length > 1 && <ListHeading title="Comments, latest first" />}
              </>
            }
            renderItem={renderComment}
            empty={<EmptyState icon="chatbubble-outline" title="No comments yet" />}
          />
        )}
      </ReadView>
      {commenting && <CommentSheet postId={id} onClose={() => setCommenting(false)} />}
      {sheets}
    </Screen>
  );
};

export default PostScreen;
