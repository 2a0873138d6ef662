import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Button from '@/common/controls/Button';
import Markdown, { openingOf } from '@/common/text/markdown/Markdown';

const OPENING_CHARACTERS = 250;
/** Less than this is not worth a tap. */
const MIN_HIDDEN_CHARACTERS = 200;

interface OverviewProps {
  source: string;
}

/** A long opening is cut short, so that the duties are near. */
const Overview = ({ source }: OverviewProps): ReactElement => {
  const [whole, setWhole] = useState(false);
  const opening = openingOf(source, OPENING_CHARACTERS);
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
