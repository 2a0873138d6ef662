import type { Generated, GeneratedAlways } from 'kysely';

import type { Timestamp } from '../platform/database/tables';

interface WritingColumns {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  authorId: string;
  text: string;
  hidden: Generated<boolean>;
  createdAt: Timestamp;
}

declare module '../platform/database/tables' {
  interface Tables {
    posts: WritingColumns & {
      repostOf: string | null;
      /** Triggers keep the counts. */
      likeCount: GeneratedAlways<number>;
      commentCount: GeneratedAlways<number>;
      repostCount: GeneratedAlways<number>;
      voteCount: GeneratedAlways<number>;
    };
    postMedia: { url: string; postId: string; position: number };
    postLikes: { postId: string; userId: string };
    /** The likes that count towards Trending. */
    trendingVotes: { postId: string; userId: string; mailbox: string };
    comments: WritingColumns & { postId: string; authorSuspended: GeneratedAlways<boolean> };
  }
}
