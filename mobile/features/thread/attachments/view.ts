import type { Attachment, AttachmentKind } from '@student-career/contract/chat/attachments/kinds';
import type { Conversation } from '@student-career/contract/chat/conversations';
import type { Message } from '@student-career/contract/chat/messages';
import type { ComponentType } from 'react';

import type { IconName } from '@/common/content/Icon';

export interface CardProps<Kind extends AttachmentKind> {
  /** All of this kind that the message has. */
  attachments: [Attachment<Kind>, ...Attachment<Kind>[]];
  message: Message;
  /** False until the message is stored, so nobody can answer it yet. */
  sent: boolean;
  onLongPress: () => void;
}

export interface FormProps {
  conversation: Conversation;
  onSend: (attachment: Attachment) => void;
  onClose: () => void;
}

/** The app's part of one kind of attachment. */
export interface AttachmentView<Kind extends AttachmentKind> {
  icon: IconName;
  /** Draws it in a bubble. */
  Card: ComponentType<CardProps<Kind>>;
  /** For a kind that is written in a sheet. It joins the composer's Attach menu. */
  form?: { label: string; Sheet: ComponentType<FormProps> };
}
