import type { Comment } from '@student-career/contract/community';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useComments, usePost } from '@/api/community';
import Button from '@/common/Button';
import EmptyState from '@/common/EmptyState';
import ListHeading from '@/common/ListHeading';
import PagedList from '@/common/PagedList';
import ReadView from '@/common/ReadView';
import Screen from '@/common/Screen';
import Skeleton from '@/common/Skeleton';
import TitleBar from '@/common/TitleBar';
import Byline from '@/features/community/Byline';
import CommentSheet from '@/features/community/CommentSheet';
import PostRow from '@/features/community/PostRow';
import { usePostActions } from '@/features/community/usePostActions';
import LinkedText from '@/features/thread/bubble/LinkedText';
import { goBack } from '@/utils/navigation';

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
          onPress: () => actions.showOptions('comment', comment),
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
