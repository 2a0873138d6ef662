import type { Conversation, ConversationSettings } from '@student-career/contract/chat/conversations';

import { chatEngine } from '@/api/chatEngine';
import type { IconName } from '@/common/content/Icon';
import { attempt } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';
import type { MenuItem } from '@/utils/overlays/useMenu';

type Actions = Record<'pin' | 'mute' | 'read' | 'archive', MenuItem & { icon: IconName }>;

/** What a member can do to a conversation for themselves, from its row or its info screen. */
export const conversationActions = (conversation: Conversation): Actions => {
  const { id, pinned, muted, archived, unread, markedUnread } = conversation;
  const change = (settings: Partial<ConversationSettings>): void =>
    attempt(() => chatEngine().updateSettings(id, settings));

  const archive = (): void => {
    change({ archived: true });
    showToast('Archived', { label: 'Undo', onPress: () => change({ archived: false }) });
  };

  return {
    pin: { icon: 'pin-outline', label: pinned ? 'Unpin' : 'Pin', onPress: () => change({ pinned: !pinned }) },
    mute: {
      icon: muted ? 'notifications-outline' : 'notifications-off-outline',
      label: muted ? 'Unmute' : 'Mute',
      onPress: () => change({ muted: !muted }),
    },
    read:
      unread > 0 || markedUnread
        ? { icon: 'mail-open-outline', label: 'Mark as read', onPress: () => chatEngine().markRead(id) }
        : {
            icon: 'mail-unread-outline',
            label: 'Mark as unread',
            onPress: () => change({ markedUnread: true }),
          },
    archive: {
      icon: 'archive-outline',
      label: archived ? 'Unarchive' : 'Archive',
      onPress: archived ? () => change({ archived: false }) : archive,
    },
  };
};
