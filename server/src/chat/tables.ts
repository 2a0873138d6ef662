import type { ConversationSettings } from '@student-career/contract/chat/conversations';
import type { Interview, Line, Message } from '@student-career/contract/chat/messages';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

import type { Json, Timestamp } from '../platform/database/tables';

type SettingColumns = Record<keyof ConversationSettings, Generated<boolean>>;

declare module '../platform/database/tables' {
  interface Tables {
    conversations: {
      id: Generated<string>;
      pair: string | null;
      name: string | null;
      isGroup: GeneratedAlways<boolean>;
      pictureUrl: string | null;
      /** The last position taken in the log. Whoever takes the next must hold this row. */
      position: Generated<number>;
      lastMessageSeq: Generated<number>;
      /** A trigger raises it when the members change. */
      rosterVersion: Generated<number>;
      activeAt: Timestamp;
    };
    members: SettingColumns & {
      conversationId: string;
      userId: string;
      invitedBy: string | null;
      isAdmin: Generated<boolean>;
      /** Coming to know the inviter counts too, so read it through `IS_ACCEPTED`. */
      accepted: boolean;
      joinedSeq: number;
      /** Private. `deliveredSeq` and `seenSeq` are what the others are told. */
      readSeq: number;
      deliveredSeq: Generated<number>;
      seenSeq: Generated<number>;
      emailedSeq: Generated<number>;
    };
    approaches: { userId: string; createdAt: Timestamp };
    messages: {
      id: string;
      /** Orders messages across conversations. */
      serial: GeneratedAlways<number>;
      conversationId: string;
      seq: number;
      version: number;
      authorId: string | null;
      clientId: string | null;
      text: Generated<string>;
      imageUrl: string | null;
      imageSize: Json<NonNullable<Message['imageSize']>> | null;
      listing: Json<NonNullable<Message['listing']>> | null;
      interview: Json<Interview> | null;
      line: Json<Line> | null;
      replyToSeq: number | null;
      mentions: Generated<string[]>;
      reactions: ColumnType<Message['reactions'], string | undefined, string>;
      forwarded: Generated<boolean>;
      pinned: Generated<boolean>;
      deleted: Generated<boolean>;
      editedAt: Timestamp | null;
      createdAt: Timestamp;
    };
  }
}
