import { countGroupsAddedBy, leaveGroupsAddedBy } from '@/api/groups';
import { setBlocked } from '@/api/people';
import { attempt } from '@/utils/input/useAction';
import { confirm } from '@/utils/overlays/confirm';
import { showToast } from '@/utils/overlays/toast';
import { plural } from '@/utils/wording/words';

const offerToLeaveGroups = async (id: string, name: string): Promise<void> => {
  const count = await countGroupsAddedBy(id);
  const question = {
    title: count === 1 ? 'Leave their group too?' : 'Leave their groups too?',
    message: `${name} added you to ${plural(count, 'group')}.`,
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    destructive: true,
  };
  if (count > 0 && (await confirm(question))) await leaveGroupsAddedBy(id);
};

/** Blocking asks first. Unblocking does not. */
export const toggleBlock = async (
  { id, name }: { id: string; name: string },
  blocked: boolean,
): Promise<void> => {
  const question = {
    title: `Block ${name}?`,
    message:
      'Neither of you can message, invite or follow the other, or see the other’s posts. They are not told.',
    confirmLabel: 'Block',
    destructive: true,
  };
  if (!blocked && !(await confirm(question))) return;
  attempt(async () => {
    await setBlocked(id, !blocked);
    showToast(blocked ? `${name} is unblocked` : `${name} is blocked`);
    if (!blocked) attempt(() => offerToLeaveGroups(id, name));
  });
};
