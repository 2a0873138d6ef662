import type { MarkedToken, Token } from 'marked';
import { Fragment } from 'react';
import type { ReactElement, ReactNode } from 'react';

import AppText from '@/common/text/AppText';
import TextLink from '@/common/text/TextLink';
import { isSafeLink } from '@/utils/device/links';

const drawSpan = (token: MarkedToken): ReactNode => {
  const own = 'text' in token ? token.text : token.raw;
  const content = 'tokens' in token && token.tokens ? <Spans tokens={token.tokens} /> : own;

  switch (token.type) {
    case 'br':
      return '\n';
    case 'strong':
      return <AppText weight="bold">{content}</AppText>;
    case 'em':
      return <AppText className="italic">{content}</AppText>;
    case 'del':
      return <AppText className="line-through">{content}</AppText>;
    case 'codespan':
      return <AppText className="bg-fill">{content}</AppText>;
    case 'link':
      return isSafeLink(token.href) ? <TextLink url={token.href}>{content}</TextLink> : content;
    // An image shows as its description, and HTML as the characters that were typed.
    default:
      return content;
  }
};

interface SpansProps {
  tokens: Token[];
}

const Spans = ({ tokens }: SpansProps): ReactElement => (
  <>
    {tokens.map((token, index) => (
      <Fragment key={index}>{drawSpan(token as MarkedToken)}</Fragment>
    ))}
  </>
);

export default Spans;
