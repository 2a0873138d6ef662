import { MAX_COMMENT_LENGTH, newCommentSchema } from '@student-career/contract/community/posts';
import type { ReactElement } from 'react';

import { addComment } from '@/api/community';
import FormSheet from '@/common/form/FormSheet';
import TextField from '@/common/form/TextField';
import { keepDraft, useDraftForm } from '@/features/community/useDraftForm';

interface CommentSheetProps {
  postId: string;
  onClose: () => void;
}

const CommentSheet = ({ postId, onClose }: CommentSheetProps): ReactElement => {
  const draftKey = `comment:${postId}`;
  const { form, clear } = useDraftForm(draftKey, newCommentSchema);
  return (
    <FormSheet
      title="Add a comment"
      form={form}
      submitLabel="Post comment"
      onSubmit={({ text }) => addComment(draftKey, postId, text).then(clear)}
      confirmLeave={keepDraft}
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus
        control={form.control}
        name="text"
        label="Your comment"
        limit={MAX_COMMENT_LENGTH}
      />
    </FormSheet>
  );
};

export default CommentSheet;
