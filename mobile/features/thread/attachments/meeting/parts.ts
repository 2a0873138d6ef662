import type { MeetingAttachment } from '@student-career/contract/chat/attachments/meeting';
import type { Message } from '@student-career/contract/chat/messages';

/** What every part of a meeting's card is given. */
export interface MeetingParts {
  message: Message;
  meeting: MeetingAttachment;
}

export interface TimesProps extends MeetingParts {
  /** Whether the viewer can answer. */
  open: boolean;
}
