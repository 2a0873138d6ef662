import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openPrivateFile, temporaryLink } from '@/api/media';
import Icon from '@/common/content/Icon';
import Touchable from '@/common/controls/Touchable';
import AppText from '@/common/text/AppText';
import type { CardProps } from '@/features/thread/attachments/view';
import { useThreadScope } from '@/features/thread/threadContext';
import { fileDetail } from '@/features/thread/wording';
import { useAction } from '@/utils/input/useAction';

const FileCard = ({ attachments: [file], sent, onLongPress }: CardProps<'file'>): ReactElement => {
  const { url, name, isVideo } = file;
  const { show } = useThreadScope();
  const open = useAction(async () =>
    isVideo ? show({ kind: 'video', link: await temporaryLink(url) }) : openPrivateFile(url),
  );

  return (
    <Touchable
      aria-label={`${isVideo ? 'Play' : 'Open'} ${name}, ${fileDetail(file)}`}
      onPress={sent ? open.run : onLongPress}
      onLongPress={onLongPress}
      className="my-[3px] w-[280px] max-w-full flex-row items-center gap-2.5 rounded-xl bg-surface p-2.5"
    >
      <View className="h-10 w-10 items-center justify-center rounded-[10px] bg-info-ground">
        <Icon name={isVideo ? 'play' : 'document-text'} size={22} color="info" />
      </View>
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="detail" color="muted">
          {fileDetail(file)}
        </AppText>
      </View>
    </Touchable>
  );
};

export default FileCard;
