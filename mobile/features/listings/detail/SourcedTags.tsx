import { use } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tag from '@/common/content/Tag';
import Touchable from '@/common/controls/Touchable';
import type { SourcedTag } from '@/features/listings/detail/detailTags';
import { ShowEvidence } from '@/features/listings/detail/evidence';

// A tag is 22 px high in a 44 px target. The targets of two lines share the gap between them.
const SLOT = '-my-[7px] min-h-11 min-w-11 max-w-full justify-center py-2';

interface SourcedTagsProps {
  tags: SourcedTag[];
  /** Marks those that open, for a row in which only some do. */
  marked?: boolean;
}

/** A tag opens the sentence that it was read from, or names its source. */
const SourcedTags = ({ tags, marked }: SourcedTagsProps): ReactElement | null => {
  const show = use(ShowEvidence);
  if (tags.length === 0) return null;

  return (
    <View className="-my-1 flex-row flex-wrap gap-x-1.5">
      {tags.map(({ evidence, ...tag }) => {
        const isQuoted = !!evidence?.quotes.length;
        return evidence ? (
          <Touchable
            key={tag.label}
            aria-label={`${tag.label}: show the ${isQuoted ? 'sentence' : 'source'}`}
            onPress={() => show(evidence)}
            className={SLOT}
          >
            <Tag icon={marked ? 'information-circle-outline' : undefined} {...tag} />
          </Touchable>
        ) : (
          <View key={tag.label} className={SLOT}>
            <Tag {...tag} />
          </View>
        );
      })}
    </View>
  );
};

export default SourcedTags;
