import type { AriaAttributes, CSSProperties, ElementType, ReactElement } from 'react';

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

const asCss = ({
  lineHeight,
  writingDirection,
  ...same
}: NonNullable<AppTextProps['style']>): CSSProperties =>
  ({ ...same, lineHeight: lineHeight && `${lineHeight}px`, direction: writingDirection }) as CSSProperties;

/** Fails to compile when AppText gains a prop that is neither handled below nor an ARIA attribute. */
const onlyAria = <Rest,>(rest: Rest & Record<Exclude<keyof Rest, keyof AriaAttributes>, never>): Rest => rest;

/** One element, where react-native-web's Text would be five components and a dozen hooks. */
const AppText = (props: AppTextProps): ReactElement => {
  const { nested, size, classes, lines } = useTextLook(props);
  const {
    variant: _variant,
    color: _color,
    weight: _weight,
    className: _className,
    numberOfLines: _lines,
    ...own
  } = props;
  const { children, style, role, href, selectable, onPress, maxFontSizeMultiplier: cap, ...rest } = own;
  const Tag = (href ? 'a' : role === 'heading' ? `h${rest['aria-level'] ?? 1}` : 'span') as ElementType;

  const text = (
    <Tag
      {...(!nested && OUTERMOST)}
      {...onlyAria(rest)}
      role={role}
      onClick={onPress}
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
