import type { Ballot } from '@student-career/contract/chat/attachments/kinds';
import type { Member } from '@student-career/contract/chat/conversations';
import type { ReactElement } from 'react';

import Sheet from '@/common/overlays/Sheet';
import PeopleGroups from '@/features/thread/actions/PeopleGroups';
import type { PeopleGroup } from '@/features/thread/actions/PeopleGroups';
import { slotLabel } from '@/features/thread/attachments/meeting/wording';

const labelled = (ballot: Ballot): { text: string; userIds: string[] }[] =>
  ballot.kind === 'meeting'
    ? ballot.options.map(({ start, userIds }) => ({ text: slotLabel(ballot, start), userIds }))
    : ballot.options;

interface VotesSheetProps {
  ballot: Ballot;
  /** The members who can see the ballot. */
  members: Member[];
  onClose: () => void;
}

const VotesSheet = ({ ballot, members, onClose }: VotesSheetProps): ReactElement => {
  const options = labelled(ballot);
  const groups = options.map(({ text, userIds }): PeopleGroup => [
    `${text} · ${userIds.length}`,
    members.filter(({ id }) => userIds.includes(id)),
  ]);
  const silent = members.filter(({ id }) => !options.some(({ userIds }) => userIds.includes(id)));

  return (
    <Sheet open title="Answers" onClose={onClose}>
      <PeopleGroups groups={[...groups, ['No answer', silent]]} />
    </Sheet>
  );
};

export default VotesSheet;
