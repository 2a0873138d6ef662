import { MAX_POST_LENGTH, postTextSchema } from '@student-career/contract/community/posts';
import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { publishPost } from '@/api/community';
import ProgressBar from '@/common/content/ProgressBar';
import Button from '@/common/controls/Button';
import FormError from '@/common/form/FormError';
import KeyboardScreen from '@/common/form/KeyboardScreen';
import TextField from '@/common/form/TextField';
import { useLeaveGuard } from '@/common/form/useLeaveGuard';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import TitleBar from '@/common/frame/TitleBar';
import AttachmentTray from '@/features/community/composer/AttachmentTray';
import { useAttachments } from '@/features/community/composer/useAttachments';
import { useDraft } from '@/stores/drafts';
import { useAction } from '@/utils/input/useAction';
import { goBack } from '@/utils/navigation/routes';
import { isRetryable, messageOf } from '@/utils/network/errors';
import { showToast } from '@/utils/overlays/toast';

const ComposerScreen = (): ReactElement => {
  const [draft, saveDraft] = useDraft('new-post');
  const form = useSchemaForm(postTextSchema, { text: draft });
  const text = useWatch({ control: form.control, name: 'text' });
  useEffect(() => saveDraft(text), [saveDraft, text]);

  const attachments = useAttachments();
  const hasFiles = attachments.files.length > 0;
  const navigation = useNavigation();
  const open = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  const posted = useRef(false);
  // The text is kept as a draft, so only files would be lost by leaving.
  useLeaveGuard(hasFiles, () => posted.current);

  const { run, busy, error } = useAction(
    () =>
      form.handleSubmit(async (values) => {
        const files = await attachments.upload();
        // Leaving during the upload was the answer Discard.
        if (!open.current) return;
        await publishPost({ ...values, ...files });
        posted.current = true;
        saveDraft('');
        showToast('Posted');
        if (navigation.isFocused()) goBack('/community');
      })(),
    { inline: true },
  );

  const footer = (
    <>
      {busy && hasFiles && <ProgressBar value={attachments.progress} label="Upload" />}
      <FormError message={error ? messageOf(error) : undefined} />
      <Button
        label={isRetryable(error) ? 'Retry' : 'Post'}
        busy={busy}
        disabled={!hasFiles && !text.trim()}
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
      <AttachmentTray attachments={attachments} locked={busy} />
    </KeyboardScreen>
  );
};

export default ComposerScreen;
