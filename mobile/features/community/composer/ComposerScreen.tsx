import { MAX_POST_LENGTH, postTextSchema } from '@student-career/contract/community/posts';
import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AlreadySentError } from '@/api/intents';
import Notice from '@/common/content/Notice';
import ProgressBar from '@/common/content/ProgressBar';
import Button from '@/common/controls/Button';
import FormError from '@/common/form/FormError';
import KeyboardScreen from '@/common/form/KeyboardScreen';
import TextField from '@/common/form/TextField';
import { useLeaveGuard } from '@/common/form/useLeaveGuard';
import TitleBar from '@/common/frame/TitleBar';
import AttachmentTray from '@/features/community/composer/AttachmentTray';
import { useAttachments } from '@/features/community/composer/useAttachments';
import { usePublish } from '@/features/community/composer/usePublish';
import { useDraftForm } from '@/features/community/useDraftForm';
import { useAction } from '@/utils/input/useAction';
import { goBack } from '@/utils/navigation/routes';
import { isRetryable, messageOf } from '@/utils/network/errors';
import { showToast } from '@/utils/overlays/toast';

const DRAFT_KEY = 'new-post';

const labelAfter = (error: unknown): string => {
  if (error instanceof AlreadySentError) return 'Post again';
  return isRetryable(error) ? 'Retry' : 'Post';
};

const ComposerScreen = (): ReactElement => {
  const attachments = useAttachments();
  const { preparing } = attachments;
  const hasFiles = attachments.files.length > 0;
  const { form, text, clear } = useDraftForm(DRAFT_KEY, postTextSchema, hasFiles);
  const { publish, cancel } = usePublish(DRAFT_KEY, attachments);
  const navigation = useNavigation();
  const finished = useRef(false);
  // The text is kept as a draft, so only files would be lost by leaving.
  useLeaveGuard(hasFiles || preparing, () => finished.current);

  const finish = (): void => {
    finished.current = true;
    clear();
    if (navigation.isFocused()) goBack('/community');
  };
  const post = async (values: { text: string }): Promise<void> => {
    if (!(await publish(values.text))) return;
    showToast('Posted');
    finish();
  };
  const { run, busy, error } = useAction(() => form.handleSubmit(post)(), { inline: true });

  const footer = (
    <>
      {cancel && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar value={attachments.progress} label="Upload" />
          </View>
          <Button small variant="plain" label="Cancel" accessibilityLabel="Cancel upload" onPress={cancel} />
        </View>
      )}
      {error instanceof AlreadySentError ? (
        <Notice tone="warn" action={{ label: 'Discard draft', onPress: finish }}>
          An earlier version of this post is already published.
        </Notice>
      ) : (
        <FormError message={error ? messageOf(error) : undefined} />
      )}
      <Button
        label={preparing ? 'Adding your files…' : labelAfter(error)}
        busy={busy}
        disabled={preparing || (!hasFiles && !text.trim())}
        onPress={run}
      />
    </>
  );

  return (
    <KeyboardScreen header={<TitleBar title="New post" backTo="/community" />} footer={footer}>
      <TextField
        multiline
        autoFocus
        readOnly={busy}
        control={form.control}
        name="text"
        label="Your post"
        placeholder="Share news, a question or some advice"
        limit={MAX_POST_LENGTH}
        style={{ minHeight: 180 }}
      />
      <AttachmentTray attachments={attachments} locked={busy || preparing} />
    </KeyboardScreen>
  );
};

export default ComposerScreen;
