import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import AppText from '@/common/text/AppText';
import type { TextColor } from '@/common/text/textLook';
import { isSafeLink, openLink } from '@/utils/device/links';

interface TextLinkProps {
  url: string;
  color?: TextColor;
  children: ReactNode;
}

/** A link to the outside, within text. In a browser it is a real anchor, which a keyboard can follow. */
const TextLink = ({ url, color = 'info', children }: TextLinkProps): ReactElement => {
  const opening = Platform.OS === 'web' && isSafeLink(url) ? { href: url } : { onPress: () => openLink(url) };

  return (
    <AppText role="link" color={color} className="underline" {...opening}>
      {children}
    </AppText>
  );
};

export default TextLink;
