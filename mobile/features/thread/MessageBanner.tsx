import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Avatar from '@/common/content/Avatar';
import IconButton from '@/common/controls/IconButton';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import { openConversation } from '@/features/messages/openConversation';
import { hideBanner, useBanner } from '@/features/thread/alerts';

const SHOWN_MS = 5000;

/** A new message in a conversation that is not on screen. It lies over the top of every screen. */
const MessageBanner = (): ReactElement | null => {
  const banner = useBanner((state) => state.banner);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!banner) return;
    AccessibilityInfo.announceForAccessibility(`${banner.title}: ${banner.body}`);
    const timer = setTimeout(hideBanner, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;
  const { conversationId, title, body, pictureUrl } = banner;
  const open = (): void => {
    hideBanner();
    openConversation(conversationId);
  };

  return (
    <View
      role="alert"
      aria-label="New message"
      className="absolute w-[94%] max-w-[420px] flex-row items-center self-center rounded-2xl border border-line bg-surface pr-1"
      style={{ top: top + 8, boxShadow: '0 6px 24px rgba(0, 0, 0, 0.18)' }}
    >
      <Touchable onPress={open} className="flex-1 flex-row items-center gap-3 py-3 pl-3">
        <Avatar name={title} url={pictureUrl} size={40} />
        <View className="flex-1">
          <AppText variant="label" weight="semibold" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="detail" color="muted" numberOfLines={2}>
            {body}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon="close" label="Dismiss" color="muted" size={20} onPress={hideBanner} />
    </View>
  );
};

export default MessageBanner;
