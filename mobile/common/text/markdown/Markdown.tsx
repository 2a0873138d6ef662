import { parseMarkdown } from '@student-career/contract/platform/markdown';
import { memo, useDeferredValue, useMemo } from 'react';
import type { ReactElement } from 'react';

import Blocks from '@/common/text/markdown/Blocks';
import type { BlockOptions } from '@/common/text/markdown/Blocks';

/** About half a screen of text, which is painted at once. */
const FIRST_CHARACTERS = 400;

/** Up to the end of the line that reaches past `length` characters. */
export const openingOf = (source: string, length: number): string => {
  const end = source.indexOf('\n', length);
  return end < 0 ? source : source.slice(0, end);
};

interface MarkdownProps extends BlockOptions {
  source: string;
}

/** Markdown as selectable native text. It loads no image and runs no HTML. */
const Markdown = ({ source, ...options }: MarkdownProps): ReactElement => {
  const shown = useDeferredValue(source, openingOf(source, FIRST_CHARACTERS));
  const tokens = useMemo(() => parseMarkdown(shown), [shown]);
  return <Blocks tokens={tokens} className="gap-3" {...options} />;
};

export default memo(Markdown);
