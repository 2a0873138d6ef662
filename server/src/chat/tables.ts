import type { ConversationSettings } from '@student-career/contract/chat/conversations';
import type { Line, Message } from '@student-career/contract/chat/messages';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

import type { Json, Timestamp } from '../platform/database/tables';

type SettingColumns = Record<Exclude<keyof ConversationSettings, 'mutedUntil'>, Generated<boolean>>;

declare module '../platform/database/tables' {
  interface Tables {
    conversations: {
      id: Generated<string>;
      pair: string | null;
      name: string | null;
      isGroup: GeneratedAlways<boolean>;
      pictureUrl: string | null;
      /** The last position taken in the log. Whoever takes the next must lock this row. */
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
      /** `muted` stays set after this has passed, so read both through `isMuted`. */
      mutedUntil: Timestamp | null;
    };
    /** Filled by a trigger when a row of `members` goes. */
    formerMembers: { conversationId: string; joinedSeq: number; deliveredSeq: number; seenSeq: number };
    starredMessages: { seq: GeneratedAlways<number>; userId: string; messageId: string };
    /** Kept by a trigger, from the `url` of each attachment. */
    messageUploads: { messageId: string; url: string };
    groupInvites: {
      code: string;
      seq: GeneratedAlways<number>;
      conversationId: string;
      createdBy: string;
      needsApproval: boolean;
      expiresAt: Timestamp | null;
    };
    groupStandings: {
      seq: GeneratedAlways<number>;
      conversationId: string;
      userId: string;
      standing: 'asked' | 'declined' | 'removed';
    };
    listedGroups: {
      conversationId: string;
      seq: GeneratedAlways<number>;
      description: string;
      orgId: string;
      listingId: string | null;
      /** Who last changed what the public sees, and so answers for it. */
      listedBy: string | null;
      /** By an admin. */
      unlisted: Generated<boolean>;
      /** By a moderator. */
      hidden: Generated<boolean>;
    };
    socketTickets: { ticketHash: string; sessionHash: string; expiresAt: Timestamp };
    /** A row for each stranger whom the account has written to or added to a group. */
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
      /** Write these four together, through `contentColumns`. */
      text: Generated<string>;
      attachments: ColumnType<Message['attachments'], string | undefined, string>;
      attachmentText: Generated<string>;
      hasLinks: Generated<boolean>;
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
