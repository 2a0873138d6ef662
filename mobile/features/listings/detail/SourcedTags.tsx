import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Tag from '@/common/content/Tag';
import Touchable from '@/common/controls/Touchable';
import Sheet from '@/common/overlays/Sheet';
import AppText from '@/common/text/AppText';
import type { SourcedTag } from '@/features/listings/detail/detailTags';

// A tag is 22 px high in a 44 px target. The targets of two lines share the gap between them.
const SLOT = '-my-[5px] min-h-11 max-w-full justify-center py-2';

interface SourcedTagsProps {
  tags: SourcedTag[];
}

/** Each tag that was read from the text opens the sentence that it came from. */
const SourcedTags = ({ tags }: SourcedTagsProps): ReactElement | null => {
  const [opened, setOpened] = useState<SourcedTag>();
  if (tags.length === 0) return null;

  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-1.5">
      {tags.map(({ sentence, ...tag }) =>
        sentence ? (
          <Touchable
            key={tag.label}
            aria-label={`${tag.label}: show the sentence`}
            onPress={() => setOpened({ ...tag, sentence })}
            className={SLOT}
          >
            <Tag {...tag} icon="information-circle-outline" />
          </Touchable>
        ) : (
          <View key={tag.label} className={SLOT}>
            <Tag {...tag} />
          </View>
        ),
      )}
      <Sheet open={!!opened} title={opened?.label ?? ''} onClose={() => setOpened(undefined)}>
        <View className="gap-3">
          <View className="border-l-2 border-accent pl-3">
            <AppText selectable>{opened?.sentence}</AppText>
          </View>
          <AppText variant="detail" color="muted">
            This tag was read automatically from that sentence. If the two differ, go by the sentence.
          </AppText>
        </View>
      </Sheet>
    </View>
  );
};

export default SourcedTags;
