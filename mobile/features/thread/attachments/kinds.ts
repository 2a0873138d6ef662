import type { AttachmentKind } from '@student-career/contract/chat/attachments/kinds';

import Album from '@/features/thread/attachments/Album';
import FileCard from '@/features/thread/attachments/FileCard';
import ListingCard from '@/features/thread/attachments/ListingCard';
import MeetingCard from '@/features/thread/attachments/meeting/MeetingCard';
import ProposalSheet from '@/features/thread/attachments/meeting/ProposalSheet';
import PollCard from '@/features/thread/attachments/poll/PollCard';
import PollSheet from '@/features/thread/attachments/poll/PollSheet';
import type { AttachmentView } from '@/features/thread/attachments/view';

const VIEWS: { [Kind in AttachmentKind]: AttachmentView<Kind> } = {
  image: { icon: 'image', Card: Album },
  listing: { icon: 'briefcase', Card: ListingCard },
  file: { icon: 'document-text', Card: FileCard },
  poll: { icon: 'stats-chart', Card: PollCard, form: { label: 'Poll', Sheet: PollSheet } },
  meeting: { icon: 'calendar', Card: MeetingCard, form: { label: 'Find a time', Sheet: ProposalSheet } },
};

export const viewOf = <Kind extends AttachmentKind>(kind: Kind): AttachmentView<Kind> => VIEWS[kind];

export const ATTACHMENT_FORMS = Object.values(VIEWS).flatMap(({ form }) => form ?? []);
