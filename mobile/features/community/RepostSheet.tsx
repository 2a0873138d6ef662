import { MAX_POST_LENGTH, postTextSchema } from '@student-career/contract/community/posts';
import type { Original } from '@student-career/contract/community/posts';
import type { ReactElement } from 'react';

import { publishPost } from '@/api/community';
import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { keepDraft, useDraftForm } from '@/features/community/useDraftForm';
import { showToast } from '@/utils/overlays/toast';

interface RepostSheetProps {
  original: Original;
  onClose: () => void;
}

const RepostSheet = ({ original, onClose }: RepostSheetProps): ReactElement => {
  const draftKey = `repost:${original.id}`;
  const { form, clear } = useDraftForm(draftKey, postTextSchema, true);
  const repost = async ({ text }: { text: string }): Promise<void> => {
    await publishPost(draftKey, { text, repostOf: original.id });
    clear();
    showToast('Reposted');
  };

  return (
    <FormSheet
      title="Share this post"
      form={form}
      submitLabel="Repost"
      onSubmit={repost}
      confirmLeave={keepDraft}
      onClose={onClose}
    >
      <TextField
        multiline
        control={form.control}
        name="text"
        label="Note (optional)"
        hint={`It shows above the post by ${original.author.name}.`}
        limit={MAX_POST_LENGTH}
      />
    </FormSheet>
  );
};

export default RepostSheet;
