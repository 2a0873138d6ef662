import type { MarkedToken, Token, Tokens } from 'marked';
import { Fragment } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import AppText from '@/common/text/AppText';
import Spans from '@/common/text/markdown/Spans';

/** Given the plain words of a list item or a paragraph: a marker in place of its bullet, and a line under it. */
export type Annotate = (text: string) => { marker: ReactNode; caption: ReactNode } | undefined;

export interface BlockOptions {
  /** It stands under a heading of the app's own, so its headings are small. */
  nested?: boolean;
  annotate?: Annotate;
}

/** Leaves out the lists inside an item, whose items have their own turn. */
const wordsOf = (tokens: Token[]): string =>
  tokens
    .map((token) => {
      if ('tokens' in token && token.tokens) return wordsOf(token.tokens);
      return 'text' in token ? String(token.text) : ' ';
    })
    .join('');

const drawList = ({ items, ordered, start }: Tokens.List, options: BlockOptions): ReactNode => (
  <View role="list" className="gap-1.5">
    {items.map((item, index) => {
      const annotation = options.annotate?.(wordsOf(item.tokens));
      return (
        <View key={index} role="listitem" className="flex-row gap-1.5">
          {annotation && !ordered ? (
            <View className="pt-0.5">{annotation.marker}</View>
          ) : (
            <AppText aria-hidden weight={ordered ? 'regular' : 'bold'} className="min-w-[17px] text-center">
              {ordered ? `${Number(start) + index}.` : '•'}
            </AppText>
          )}
          <View className="flex-1">
            <Blocks tokens={item.tokens} className="gap-1.5" {...options} isInItem />
            {annotation?.caption}
          </View>
        </View>
      );
    })}
  </View>
);

const drawBlock = (
  token: MarkedToken,
  isFirst: boolean,
  { isInItem, ...options }: BlockOptions & { isInItem?: boolean },
): ReactNode => {
  switch (token.type) {
    case 'hr':
      return <View className="my-1 h-px bg-line" />;
    case 'heading':
      return (
        <AppText
          selectable
          role="heading"
          aria-level={options.nested ? 3 : 2}
          variant={options.nested ? 'small' : token.depth <= 3 ? 'heading' : 'control'}
          weight={options.nested ? 'semibold' : undefined}
          color={options.nested ? 'muted' : 'ink'}
          className={`${isFirst ? '' : 'mt-2'} ${options.nested ? '-mb-1.5' : ''}`}
        >
          <Spans tokens={token.tokens} />
        </AppText>
      );
    case 'list':
      return drawList(token, options);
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
    default: {
      const paragraph = (
        <AppText selectable>
          <Spans tokens={[token]} />
        </AppText>
      );
      const annotation = isInItem ? undefined : options.annotate?.(wordsOf([token]));
      if (!annotation) return paragraph;
      return (
        <View className="gap-0.5">
          {paragraph}
          <View className="flex-row gap-1">
            {annotation.marker}
            <View className="flex-1">{annotation.caption}</View>
          </View>
        </View>
      );
    }
  }
};

interface BlocksProps extends BlockOptions {
  tokens: Token[];
  className: string;
  isInItem?: boolean;
}

const Blocks = ({ tokens, className, ...options }: BlocksProps): ReactElement => (
  <View className={className}>
    {tokens
      .filter(({ type }) => type !== 'space')
      .map((token, index) => (
        <Fragment key={index}>{drawBlock(token as MarkedToken, index === 0, options)}</Fragment>
      ))}
  </View>
);

export default Blocks;
