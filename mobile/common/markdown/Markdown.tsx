import { Lexer } from 'marked';
import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';

import Blocks from '@/common/markdown/Blocks';

interface MarkdownProps {
  source: string;
}

/** Markdown as selectable native text. It loads no image and runs no HTML. */
const Markdown = ({ source }: MarkdownProps): ReactElement => {
  const tokens = useMemo(() => Lexer.lex(source, { gfm: true, breaks: true }), [source]);
  return <Blocks tokens={tokens} className="gap-3" />;
};

export default memo(Markdown);
