import { parseMarkdown } from '@student-career/contract/platform/markdown';
import { memo, useDeferredValue, useMemo } from 'react';
import type { ReactElement } from 'react';

import Blocks from '@/common/text/markdown/Blocks';
import type { BlockOptions } from '@/common/text/markdown/Blocks';

/** About half a screen of text. The line that reaches past it is the last to be painted at once. */
const FIRST_CHARACTERS = 400;

const openingOf = (source: string): string => {
  const end = source.indexOf('\n', FIRST_CHARACTERS);
  return end < 0 ? source : source.slice(0, end);
};

interface MarkdownProps extends BlockOptions {
  source: string;
}

/** Markdown as selectable native text. It loads no image and runs no HTML. */
const Markdown = ({ source, ...options }: MarkdownProps): ReactElement => {
  const shown = useDeferredValue(source, openingOf(source));
  const tokens = useMemo(() => parseMarkdown(shown), [shown]);
  return <Blocks tokens={tokens} className="gap-3" {...options} />;
};

export default memo(Markdown);
