import type { Run } from '@student-career/contract/chat/formatting';
import type { ReactElement, ReactNode } from 'react';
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

export const CODE_FONT = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

export const codeGround = (onBlue = false): string => (onBlue ? 'bg-black/25' : 'bg-surface');

interface LinkedTextProps {
  text: string;
  /** The text with its formatting. Left out, it is plain. */
  runs?: Run[];
  mentioned?: Named[];
  /** On the blue of one's own bubble. */
  onBlue?: boolean;
  variant?: TextVariant;
}

/** Somebody's text in its own direction, with tappable links. */
const LinkedText = ({
  text,
  runs = [{ text }],
  mentioned,
  onBlue,
  variant,
}: LinkedTextProps): ReactElement => {
  const rightToLeft = directionOf(text) === 'rtl';
  const accent = onBlue ? 'white' : 'info';

  const drawSpans = (words: string): ReactNode =>
    spansOf(words, mentioned).map((span, index) =>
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
    );

  const drawRun = ({ text: words, bold, italic, code }: Run, index: number): ReactNode => {
    if (code) {
      return (
        <AppText key={index} className={codeGround(onBlue)} style={CODE_FONT}>
          {words}
        </AppText>
      );
    }
    if (!bold && !italic) return drawSpans(words);
    return (
      <AppText key={index} weight={bold ? 'bold' : undefined} className={italic ? 'italic' : undefined}>
        {drawSpans(words)}
      </AppText>
    );
  };

  return (
    <AppText
      variant={variant}
      color={onBlue ? 'white' : 'ink'}
      style={rightToLeft ? RIGHT_TO_LEFT : LEFT_TO_RIGHT}
    >
      {rightToLeft && RIGHT_TO_LEFT_MARK}
      {runs.map(drawRun)}
    </AppText>
  );
};

export default LinkedText;
