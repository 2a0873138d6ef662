import type { CSSProperties, ElementType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InsideText, useTextLook } from '@/common/text/textLook';
import type { AppTextProps } from '@/common/text/textLook';
import { REM, TYPE_SCALE } from '@/constants/typography';
import type { TextVariant } from '@/constants/typography';

const OUTERMOST = { 'data-text': '', dir: 'auto' };
const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' };

const cutAfter = (lines: number): CSSProperties => ({
  maxWidth: '100%',
  textOverflow: 'ellipsis',
  ...(lines === 1
    ? { overflow: 'hidden', whiteSpace: 'nowrap' }
    : { overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lines }),
});

const cappedAt = (multiplier: number, variant: TextVariant): CSSProperties => {
  const capped = (px: number): string => `min(${px / REM}rem, ${px * multiplier}px)`;
  return { fontSize: capped(TYPE_SCALE[variant].size), lineHeight: capped(TYPE_SCALE[variant].line) };
};

const asCss = (style: AppTextProps['style']): CSSProperties => {
  const { lineHeight, writingDirection, ...same } = StyleSheet.flatten(style) ?? {};
  return {
    ...same,
    lineHeight: lineHeight && `${lineHeight}px`,
    direction: writingDirection,
  } as CSSProperties;
};

/** One element, where react-native-web's Text would be five components and a dozen hooks. */
const AppText = (props: AppTextProps): ReactElement => {
  const { children, style, role, href, selectable, maxFontSizeMultiplier: cap } = props;
  const { nested, size, classes, lines } = useTextLook(props);
  const Tag = (href ? 'a' : role === 'heading' ? `h${props['aria-level'] ?? 1}` : 'span') as ElementType;

  const text = (
    <Tag
      {...(!nested && OUTERMOST)}
      role={role}
      aria-hidden={props['aria-hidden']}
      aria-label={props['aria-label']}
      aria-level={props['aria-level']}
      aria-live={props['aria-live']}
      onClick={props.onPress}
      {...(href && { href, ...NEW_TAB })}
      className={selectable ? `select-text ${classes}` : classes}
      style={{
        ...(lines && cutAfter(lines)),
        ...(cap && size && cappedAt(cap, size)),
        ...(style && asCss(style)),
      }}
    >
      {children}
    </Tag>
  );
  return nested || typeof children === 'string' ? text : <InsideText value>{text}</InsideText>;
};

export default AppText;
