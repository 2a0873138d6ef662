import type { ReactElement, ReactNode } from 'react';

import type { PagedPosts } from '@/api/community';
import PagedList from '@/common/states/PagedList';
import PostRow from '@/features/community/PostRow';
import { usePostActions } from '@/features/community/usePostActions';

interface PostListProps {
  list: PagedPosts;
  empty: ReactNode;
  header?: ReactNode;
  resetKey?: string;
}

const PostList = (props: PostListProps): ReactElement => {
  const { actions, sheets } = usePostActions();
  return (
    <>
      <PagedList
        {...props}
        estimatedItemSize={180}
        renderItem={(post) => <PostRow post={post} actions={actions} />}
      />
      {sheets}
    </>
  );
};

export default PostList;
