import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Upload } from '@/api/useUpload';
import Notice from '@/common/content/Notice';
import ProgressBar from '@/common/content/ProgressBar';
import AppText from '@/common/text/AppText';
import { isRetryable, messageOf } from '@/utils/network/errors';

interface UploadStatusProps {
  upload: Upload;
}

/** Progress while a file is sent, and Retry when that failed. */
const UploadStatus = ({ upload }: UploadStatusProps): ReactElement | null => {
  const { file, error, progress, retry, discard } = upload;
  if (!file) return null;
  if (error) {
    const action = isRetryable(error)
      ? { label: 'Retry', onPress: retry }
      : { label: 'Dismiss', onPress: discard };
    return (
      <Notice tone="danger" action={action}>{`${file.name} was not uploaded. ${messageOf(error)}`}</Notice>
    );
  }
  return (
    <View className="gap-1.5">
      <AppText variant="detail" color="muted" numberOfLines={1}>{`Uploading ${file.name}`}</AppText>
      <ProgressBar value={progress} label="Upload" />
    </View>
  );
};

export default UploadStatus;
