import type {
  Attachment,
  AttachmentKind,
  AttachmentRequest,
} from '@student-career/contract/chat/attachments/kinds';
import type { Message } from '@student-career/contract/chat/messages';

import type { Context } from '../../platform/context';

export interface Sender {
  conversationId: string;
  authorId: string;
}

/** The server's part of one kind of attachment. */
export interface AttachmentHandler<Kind extends AttachmentKind> {
  /** Checks what a device sent, and gives what is stored. */
  prepare(ctx: Context, sender: Sender, request: AttachmentRequest<Kind>): Promise<Attachment<Kind>>;
  /** For a kind with `options`: throws unless this vote may be cast now. */
  checkVote?(attachment: Attachment<Kind>, chosen: number[]): void;
  /** Runs in the transaction that deletes its message. */
  onDelete?(
    ctx: Context,
    message: Pick<Message, 'conversationId' | 'seq' | 'authorId'>,
    attachment: Attachment<Kind>,
    deletedBy: string | null,
  ): Promise<void>;
}
