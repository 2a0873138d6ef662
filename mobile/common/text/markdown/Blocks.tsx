import type { MarkedToken, Token } from 'marked';
import { Fragment } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';
import Spans from '@/common/text/markdown/Spans';

const drawBlock = (token: MarkedToken, isFirst: boolean): ReactNode => {
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'hr':
      return <View className="my-1 h-px bg-line" />;
    case 'heading':
      return (
        <AppText
          selectable
          role="heading"
          aria-level={2}
          variant={token.depth <= 3 ? 'heading' : 'control'}
          className={isFirst ? '' : 'mt-2'}
        >
          <Spans tokens={token.tokens} />
        </AppText>
      );
    case 'blockquote':
      return <Blocks tokens={token.tokens} className="gap-3 border-l-2 border-faint pl-3" />;
    case 'list':
      return (
        <View role="list" className="gap-1.5">
          {token.items.map((item, index) => (
            <View key={index} role="listitem" className="flex-row gap-1.5">
              <AppText
                aria-hidden
                weight={token.ordered ? 'regular' : 'bold'}
                className="min-w-4 text-center"
              >
                {token.ordered ? `${Number(token.start) + index}.` : '•'}
              </AppText>
              <Blocks tokens={item.tokens} className="flex-1 gap-1.5" />
            </View>
          ))}
        </View>
      );
    case 'table':
      return [token.header, ...token.rows].map((cells, row) => (
        <View key={row} className="flex-row gap-3 border-b border-line pb-2">
          {cells.map((cell, column) => (
            <AppText key={column} selectable weight={cell.header ? 'semibold' : 'regular'} className="flex-1">
              <Spans tokens={cell.tokens} />
            </AppText>
          ))}
        </View>
      ));
    default:
      return (
        <AppText selectable>
          <Spans tokens={[token]} />
        </AppText>
      );
  }
};

interface BlocksProps {
  tokens: Token[];
  className: string;
}

const Blocks = ({ tokens, className }: BlocksProps): ReactElement => (
  <View className={className}>
    {tokens.map((token, index) => (
      <Fragment key={index}>{drawBlock(token as MarkedToken, index === 0)}</Fragment>
    ))}
  </View>
);

export default Blocks;
