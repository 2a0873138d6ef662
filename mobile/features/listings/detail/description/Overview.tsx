import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import Markdown from '@/common/text/markdown/Markdown';

const OPENING_CHARACTERS = 180;
/** Less than this is not worth a tap. */
const MIN_HIDDEN_CHARACTERS = 200;

/** The end of a line, or of a sentence that leaves no emphasis or link open. */
const BREAK = /\n|[.!?](?= \p{Lu})/gu;

const openingOf = (source: string): string => {
  for (const { index, 0: mark } of source.slice(0, 4 * OPENING_CHARACTERS).matchAll(BREAK)) {
    const opening = source.slice(0, index + 1);
    const isClosed =
      mark === '\n' ||
      !/[*[]/.test(opening.slice(opening.lastIndexOf('\n') + 1).replace(/\*\*[^*]+\*\*/g, ''));
    if (index >= OPENING_CHARACTERS && isClosed) return opening;
  }
  return source;
};

interface OverviewProps {
  source: string;
}

/** A long opening is cut short, so that the duties are near. */
const Overview = ({ source }: OverviewProps): ReactElement => {
  const [whole, setWhole] = useState(false);
  const opening = openingOf(source);
  const isCut = !whole && source.length - opening.length > MIN_HIDDEN_CHARACTERS;
  return (
    <View>
      <Markdown nested source={isCut ? opening : source} />
      {isCut && (
        <View className="-mb-2 -ml-4 items-start">
          <Button small variant="plain" label="Read more" onPress={() => setWhole(true)} />
        </View>
      )}
    </View>
  );
};

export default Overview;
