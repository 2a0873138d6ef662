import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Upload } from '@/api/useUpload';
import AppText from '@/common/AppText';
import Notice from '@/common/Notice';
import ProgressBar from '@/common/ProgressBar';
import { isRetryable, messageOf } from '@/utils/errors';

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
