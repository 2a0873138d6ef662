import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import AppText from '@/common/text/AppText';
import TextLink from '@/common/text/TextLink';
import type { TextVariant } from '@/constants/typography';
import { directionOf, spansOf } from '@/features/thread/bubble/spans';
import type { Named } from '@/features/thread/bubble/spans';

const RIGHT_TO_LEFT = { writingDirection: 'rtl', textAlign: 'right' } as const;
const LEFT_TO_RIGHT = { writingDirection: 'ltr' } as const;

/** Android has no `writingDirection`, and goes by the first letter or by this mark. */
const RIGHT_TO_LEFT_MARK = Platform.OS === 'android' ? '\u200f' : '';

interface LinkedTextProps {
  text: string;
  mentioned?: Named[];
  /** On the blue of one's own bubble. */
  onBlue?: boolean;
  variant?: TextVariant;
}

/** Somebody's text in its own direction, with tappable links. */
const LinkedText = ({ text, mentioned, onBlue, variant }: LinkedTextProps): ReactElement => {
  const rightToLeft = directionOf(text) === 'rtl';
  const accent = onBlue ? 'white' : 'info';

  return (
    <AppText
      variant={variant}
      color={onBlue ? 'white' : 'ink'}
      style={rightToLeft ? RIGHT_TO_LEFT : LEFT_TO_RIGHT}
    >
      {rightToLeft && RIGHT_TO_LEFT_MARK}
      {spansOf(text, mentioned).map((span, index) =>
        span.url ? (
          <TextLink key={index} url={span.url} color={accent}>
            {span.text}
          </TextLink>
        ) : span.isMention ? (
          <AppText key={index} weight="bold" color={accent}>
            {span.text}
          </AppText>
        ) : (
          span.text
        ),
      )}
    </AppText>
  );
};

export default LinkedText;
