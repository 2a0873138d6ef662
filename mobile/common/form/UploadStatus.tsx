import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Upload } from '@/api/useUpload';
import Notice from '@/common/content/Notice';
import ProgressBar from '@/common/content/ProgressBar';
import Button from '@/common/controls/Button';
import AppText from '@/common/text/AppText';
import { isRetryable, messageOf } from '@/utils/network/errors';

interface UploadStatusProps {
  upload: Upload;
}

/** Progress and Cancel while a file is sent, and Retry and Remove when that failed. */
const UploadStatus = ({ upload }: UploadStatusProps): ReactElement | null => {
  const { file, error, progress, retry, cancel } = upload;
  if (!file) return null;
  if (error) {
    return (
      <View className="gap-2">
        <Notice tone="danger">{`${file.name} was not uploaded. ${messageOf(error)}`}</Notice>
        <View className="flex-row flex-wrap gap-2">
          {isRetryable(error) && <Button small variant="tinted" label="Retry" onPress={retry} />}
          <Button
            small
            variant="secondary"
            label="Remove"
            accessibilityLabel={`Remove ${file.name}`}
            onPress={cancel}
          />
        </View>
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1.5">
        <AppText variant="detail" color="muted" numberOfLines={1}>{`Uploading ${file.name}`}</AppText>
        <ProgressBar value={progress} label="Upload" />
      </View>
      <Button small variant="plain" label="Cancel" accessibilityLabel="Cancel upload" onPress={cancel} />
    </View>
  );
};

export default UploadStatus;
