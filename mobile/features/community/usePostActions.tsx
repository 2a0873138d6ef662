import type { Original, Writing } from '@student-career/contract/community/posts';
import type { ReportTarget } from '@student-career/contract/console/reports';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useMe } from '@/api/account';
import { refreshPosts, removeComment, removePost } from '@/api/community';
import RepostSheet from '@/features/community/RepostSheet';
import ReportSheet from '@/features/reports/ReportSheet';
import { attempt } from '@/utils/input/useAction';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';
import { useMenu } from '@/utils/overlays/useMenu';

const REMOVALS = { post: removePost, comment: removeComment };

type Kind = keyof typeof REMOVALS;

export interface PostActions {
  repost: (original: Original) => void;
  /** Offers Delete on one's own, and Report on anyone else's. A post's author can also delete its comments. */
  showOptions: (kind: Kind, writing: Writing, postAuthorId?: string) => void;
}

/** The screen draws `sheets`, since a row can leave its list while somebody is typing in one. */
export const usePostActions = (
  onDeleted?: (kind: Kind) => void,
): { actions: PostActions; sheets: ReactElement } => {
  const [reposting, setReposting] = useState<Original | null>(null);
  const [reporting, setReporting] = useState<ReportTarget | null>(null);
  const myId = useMe().id;
  const showMenu = useMenu();

  const remove = async (kind: Kind, id: string): Promise<void> => {
    const question = { title: `Delete this ${kind}?`, message: 'This cannot be undone.' };
    if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
    attempt(async () => {
      await REMOVALS[kind](id);
      showToast(`The ${kind} is deleted`);
      onDeleted?.(kind);
    });
  };

  const showOptions: PostActions['showOptions'] = (kind, { id, authorId }, postAuthorId) => {
    const deletion = { label: `Delete ${kind}`, destructive: true, onPress: () => remove(kind, id) };
    const report = {
      label: `Report ${kind}`,
      onPress: () => setReporting({ targetType: kind, targetId: id }),
    };
    if (authorId === myId) showMenu([deletion]);
    else showMenu(postAuthorId === myId ? [report, deletion] : [report]);
  };

  const closeReport = (): void => {
    setReporting(null);
    // This report may be the one that hid the post.
    refreshPosts();
  };

  const sheets = (
    <>
      {reposting && <RepostSheet original={reposting} onClose={() => setReposting(null)} />}
      {reporting && <ReportSheet target={reporting} onClose={closeReport} />}
    </>
  );

  return { actions: { repost: setReposting, showOptions }, sheets };
};
