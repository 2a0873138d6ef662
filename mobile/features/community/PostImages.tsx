import type { PostMedia } from '@student-career/contract/community/posts';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import MediaImage from '@/common/content/MediaImage';
import PhotoViewer from '@/common/content/PhotoViewer';
import Touchable from '@/common/controls/Touchable';
import { aspectOf } from '@/features/community/frames';

interface PostImagesProps {
  images: PostMedia[];
}

/** One image in its own shape, or several in rows of two. */
const PostImages = ({ images }: PostImagesProps): ReactElement => {
  const [openIndex, setOpenIndex] = useState<number>();
  const rows = [images.slice(0, 2), images.slice(2)].filter((row) => row.length > 0);
  const [only] = images.length === 1 ? images : [];

  return (
    <View
      className="w-full max-w-[480px] gap-0.5 overflow-hidden rounded-2xl"
      style={{ aspectRatio: only ? aspectOf(only) : 4 / 3 }}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row gap-0.5">
          {row.map(({ url }, index) => (
            <Touchable
              key={url}
              aria-label={`Open photo ${rowIndex * 2 + index + 1} of ${images.length}`}
              onPress={() => setOpenIndex(rowIndex * 2 + index)}
              className="flex-1 bg-fill"
            >
              <MediaImage url={url} alt="" style={{ flex: 1 }} />
            </Touchable>
          ))}
        </View>
      ))}
      {openIndex !== undefined && (
        <PhotoViewer
          urls={images.map(({ url }) => url)}
          startAt={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
};

export default PostImages;
