import { MAX_POST_LENGTH, postTextSchema } from '@student-career/contract/community/posts';
import type { Original } from '@student-career/contract/community/posts';
import type { ReactElement } from 'react';

import { publishPost } from '@/api/community';
import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { useSchemaForm } from '@/common/form/useSchemaForm';
import { showToast } from '@/utils/overlays/toast';

interface RepostSheetProps {
  original: Original;
  onClose: () => void;
}

const RepostSheet = ({ original, onClose }: RepostSheetProps): ReactElement => {
  const form = useSchemaForm(postTextSchema, { text: '' });
  const repost = async ({ text }: { text: string }): Promise<void> => {
    await publishPost({ text, repostOf: original.id });
    showToast('Reposted');
  };

  return (
    <FormSheet title="Share this post" form={form} submitLabel="Repost" onSubmit={repost} onClose={onClose}>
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
