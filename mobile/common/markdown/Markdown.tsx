import { Lexer } from 'marked';
import { memo, useDeferredValue, useMemo } from 'react';
import type { ReactElement } from 'react';

import Blocks from '@/common/markdown/Blocks';

/** About a screenful, which is painted before the rest is drawn. */
const FIRST_TOKENS = 8;

interface MarkdownProps {
  source: string;
}

/** Markdown as selectable native text. It loads no image and runs no HTML. */
const Markdown = ({ source }: MarkdownProps): ReactElement => {
  const tokens = useMemo(() => Lexer.lex(source, { gfm: true, breaks: true }), [source]);
  const shown = useDeferredValue(tokens, tokens.slice(0, FIRST_TOKENS));
  return <Blocks tokens={shown} className="gap-3" />;
};

export default memo(Markdown);
