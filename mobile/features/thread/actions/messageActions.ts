import { forwardedCopies } from '@student-career/contract/chat/attachments/kinds';
import { router } from 'expo-router';

import { chatEngine } from '@/api/chatEngine';
import { deleteMessage, setPinned, setStarred } from '@/api/messages';
import type { IconName } from '@/common/content/Icon';
import type { Row } from '@/features/thread/list/rows';
import type { ThreadScope } from '@/features/thread/threadContext';
import { copyText } from '@/utils/device/links';
import { attempt } from '@/utils/input/useAction';
import { confirm } from '@/utils/overlays/confirm';

interface MessageAction {
  title: string;
  icon: IconName;
  run: () => unknown;
  destructive?: boolean;
}

const deletion = (title: string, message: string, remove: () => void): MessageAction => ({
  title,
  icon: 'trash-outline',
  destructive: true,
  run: async () => {
    if (await confirm({ title: `${title}?`, message, confirmLabel: 'Delete', destructive: true })) remove();
  },
});

export const actionsFor = (
  { message, pending }: Row,
  { conversationId, viewerId, show, compose }: ThreadScope,
  { canSend, starred }: Record<'canSend' | 'starred', boolean>,
): MessageAction[] => {
  const { id, text, pinned, attachments, forwarded } = message;
  const mine = message.authorId === viewerId;
  const copy = text !== '' && ({ title: 'Copy', icon: 'copy-outline', run: () => copyText(text) } as const);

  const actions: (MessageAction | false)[] = pending
    ? [
        copy,
        // One that is on its way could be stored after the request to delete it.
        !(pending.state === 'sending' && pending.mayHaveArrived) &&
          deletion(
            'Delete unsent message',
            pending.mayHaveArrived
              ? 'It may have arrived. If so, it will be deleted for everyone.'
              : 'It has not reached anyone.',
            () => chatEngine().discard(pending.clientId),
          ),
      ]
    : [
        canSend && {
          title: 'Reply',
          icon: 'arrow-undo-outline',
          run: () => compose({ kind: 'reply', message }),
        },
        copy,
        forwardedCopies(attachments) !== null && {
          title: 'Forward',
          icon: 'arrow-redo-outline',
          run: () => router.push(`/messages/share?from=${conversationId}&message=${id}`),
        },
        canSend &&
          mine &&
          !forwarded && {
            title: 'Edit',
            icon: 'pencil-outline',
            run: () => compose({ kind: 'edit', message }),
          },
        canSend && {
          title: pinned ? 'Unpin' : 'Pin',
          icon: 'pin-outline',
          run: () => attempt(() => setPinned(id, !pinned)),
        },
        {
          title: starred ? 'Unstar' : 'Star',
          icon: starred ? 'star' : 'star-outline',
          run: () => attempt(() => setStarred(id, !starred)),
        },
        {
          title: 'Details',
          icon: 'information-circle-outline',
          run: () => show({ kind: 'details', messageId: id }),
        },
        mine
          ? deletion('Delete for everyone', 'The thread will show that a message was deleted.', () =>
              attempt(() => deleteMessage(id)),
            )
          : {
              title: 'Report',
              icon: 'flag-outline',
              destructive: true,
              run: () => show({ kind: 'report', messageId: id }),
            },
      ];
  return actions.filter((action) => !!action);
};
