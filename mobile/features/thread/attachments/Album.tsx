import type { ImageAttachment } from '@student-career/contract/chat/attachments/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Photo from '@/features/thread/attachments/Photo';
import type { CardProps } from '@/features/thread/attachments/view';
import { useThreadScope } from '@/features/thread/threadContext';

export const ALBUM_WIDTH = 256;
const TALLEST = 0.75;
const WIDEST = 2.2;

const ownRatio = ({ width, height }: ImageAttachment): number =>
  Math.min(WIDEST, Math.max(TALLEST, width && height ? width / height : 1));

/** The photos' indexes, two to a row. With an odd number, the first has a row to itself. */
const rowsOf = (count: number): number[][] =>
  Array.from({ length: Math.ceil(count / 2) }, (_, row) => {
    const first = 2 * row - (count % 2);
    return first < 0 ? [0] : [first, first + 1];
  });

/** Its size is known before the photos load, so that nothing moves when they do. */
const Album = ({ attachments, message, onLongPress }: CardProps<'image'>): ReactElement => {
  const { show } = useThreadScope();
  const urls = attachments.map(({ url }) => url);
  const single = urls.length === 1;

  return (
    <View className="gap-0.5 overflow-hidden rounded-[15px]">
      {rowsOf(urls.length).map((row) => (
        <View key={row[0]} className="flex-row gap-0.5">
          {row.map((index) => (
            <Photo
              key={index}
              url={urls[index] ?? ''}
              label={single ? 'Open photo' : `Open photo ${index + 1} of ${urls.length}`}
              aspectRatio={single ? ownRatio(attachments[0]) : 2 / row.length}
              onPress={() => show({ kind: 'photos', urls, startAt: index, caption: message.text })}
              onLongPress={onLongPress}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

export default Album;
