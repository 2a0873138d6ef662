import { ofKind } from '@student-career/contract/chat/attachments/kinds';
import type { AttachmentKind } from '@student-career/contract/chat/attachments/kinds';
import type { ReactNode } from 'react';

import { viewOf } from '@/features/thread/attachments/kinds';
import type { CardProps } from '@/features/thread/attachments/view';

interface CardsProps extends Omit<CardProps<AttachmentKind>, 'attachments'> {
  kinds: AttachmentKind[];
}

/** One card for each of these kinds that the message has. */
const Cards = ({ kinds, ...props }: CardsProps): ReactNode =>
  [...new Set(kinds)].map((kind) => {
    const { Card } = viewOf(kind);
    const [first, ...rest] = ofKind(props.message.attachments, kind);
    return first && <Card key={kind} attachments={[first, ...rest]} {...props} />;
  });

export default Cards;
