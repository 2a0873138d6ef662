import type { Conversation, ConversationSettings } from '@student-career/contract/chat/conversations';
import dayjs from 'dayjs';

import { chatEngine } from '@/api/chatEngine';
import type { IconName } from '@/common/content/Icon';
import { attempt } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';
import type { MenuItem, ShowMenu } from '@/utils/overlays/useMenu';

const MUTE_HOURS = { 'For 1 hour': 1, 'For 8 hours': 8, 'For a week': 7 * 24, 'Until I unmute it': null };

type Actions = Record<'pin' | 'mute' | 'read' | 'archive', MenuItem & { icon: IconName }>;

/** What a member can do to a conversation for themselves, from its row or its info screen. */
export const conversationActions = (conversation: Conversation, showMenu: ShowMenu): Actions => {
  const { id, pinned, muted, archived, unread, markedUnread } = conversation;
  const change = (settings: Partial<ConversationSettings>): void =>
    attempt(() => chatEngine().updateSettings(id, settings));

  const archive = (): void => {
    change({ archived: true });
    showToast('Archived', { label: 'Undo', onPress: () => change({ archived: false }) });
  };

  const mute = (): void =>
    showMenu(
      Object.entries(MUTE_HOURS).map(([label, hours]) => ({
        label,
        onPress: () =>
          change({ muted: true, mutedUntil: hours ? dayjs().add(hours, 'hour').toISOString() : null }),
      })),
      'Mute. Mentions of you still get through.',
    );

  return {
    pin: { icon: 'pin-outline', label: pinned ? 'Unpin' : 'Pin', onPress: () => change({ pinned: !pinned }) },
    mute: {
      icon: muted ? 'notifications-outline' : 'notifications-off-outline',
      label: muted ? 'Unmute' : 'Mute',
      onPress: muted ? () => change({ muted: false, mutedUntil: null }) : mute,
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
