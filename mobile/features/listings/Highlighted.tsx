import type { SearchHit } from '@student-career/contract/discovery/search';
import { Fragment } from 'react';
import type { ReactElement } from 'react';

import AppText from '@/common/text/AppText';

interface HighlightedProps {
  text: string;
  spans?: SearchHit['highlights'];
}

/** Goes inside an AppText. */
const Highlighted = ({ text, spans = [] }: HighlightedProps): ReactElement => (
  <>
    {spans.map(({ start, end }, index) => (
      <Fragment key={start}>
        {text.slice(spans[index - 1]?.end ?? 0, start)}
        <AppText color="info" weight="semibold">
          {text.slice(start, end)}
        </AppText>
      </Fragment>
    ))}
    {text.slice(spans.at(-1)?.end ?? 0)}
  </>
);

export default Highlighted;
