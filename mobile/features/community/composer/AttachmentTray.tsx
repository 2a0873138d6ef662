import { MAX_POST_IMAGES } from '@student-career/contract/community/posts';
import { MAX_UPLOAD_BYTES, MAX_VIDEO_SECONDS } from '@student-career/contract/platform/media';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import MediaImage from '@/common/content/MediaImage';
import Button from '@/common/controls/Button';
import IconButton from '@/common/controls/IconButton';
import FormError from '@/common/form/FormError';
import PhotoAccessNote from '@/common/states/PhotoAccessNote';
import AppText from '@/common/text/AppText';
import type { Attachments } from '@/features/community/composer/useAttachments';
import VideoStill from '@/features/community/VideoStill';

const LIMITS = `Up to ${MAX_POST_IMAGES} photos, or one video of up to ${MAX_VIDEO_SECONDS / 60} minutes and ${MAX_UPLOAD_BYTES.video / 2 ** 20} MB.`;

interface AttachmentTrayProps {
  attachments: Attachments;
  locked: boolean;
}

const AttachmentTray = ({ attachments, locked }: AttachmentTrayProps): ReactElement => {
  const { files, poster, accessRefused, problem, addImages, addVideo, remove } = attachments;
  const pickers = [
    { label: 'Add photos', icon: 'image-outline', pick: addImages },
    { label: 'Add video', icon: 'videocam-outline', pick: addVideo },
  ] as const;

  return (
    <View className="gap-3">
      {files.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {files.map((file, index) => (
            <View key={file.uri} className="h-[104px] w-[104px] overflow-hidden rounded-xl bg-fill">
              {file.kind === 'image' ? (
                <MediaImage url={file.uri} alt={`Photo ${index + 1}`} style={{ flex: 1 }} />
              ) : (
                <VideoStill posterUrl={poster?.uri} seconds={file.durationSec} />
              )}
              <View className="absolute right-2.5 top-2.5 h-6 w-6 rounded-full bg-black/70" />
              <IconButton
                icon="close"
                size={16}
                color="white"
                label={file.kind === 'image' ? `Remove photo ${index + 1}` : 'Remove video'}
                disabled={locked}
                onPress={() => remove(file)}
                className="absolute right-0 top-0"
              />
            </View>
          ))}
        </View>
      )}
      {accessRefused ? (
        <PhotoAccessNote />
      ) : (
        <>
          <View className="flex-row flex-wrap gap-2.5">
            {pickers.map(({ pick, ...look }) => (
              <Button
                key={look.label}
                small
                variant="tinted"
                disabled={locked || !pick}
                onPress={() => void pick?.()}
                {...look}
              />
            ))}
          </View>
          <FormError message={problem} />
          <AppText variant="detail" color="muted">
            {LIMITS}
          </AppText>
        </>
      )}
    </View>
  );
};

export default AttachmentTray;
