import { withVote } from '@student-career/contract/chat/attachments/kinds';
import type { Ballot } from '@student-career/contract/chat/attachments/kinds';
import type { Message } from '@student-career/contract/chat/messages';
import { useRef, useState } from 'react';

import { vote } from '@/api/messages';
import { useThreadScope } from '@/features/thread/threadContext';
import { attempt } from '@/utils/input/useAction';

interface Vote<Voted extends Ballot> {
  /** With the viewer's latest choice, also while it is on its way. */
  options: Voted['options'];
  chosen: number[];
  voterCount: number;
  choose: (indexes: number[]) => void;
}

/** A vote shows at once, and is taken back if the server does not store it. */
export const useVote = <Voted extends Ballot>(message: Message, ballot: Voted): Vote<Voted> => {
  const { viewerId } = useThreadScope();
  const [unsaved, setUnsaved] = useState<number[]>();
  const lastWrite = useRef<Promise<unknown>>(undefined);
  const { options } = unsaved ? withVote(ballot, viewerId, unsaved) : ballot;

  const save = (indexes: number[]): Promise<unknown> => {
    setUnsaved(indexes);
    // Each vote replaces the last, so they must arrive in order.
    lastWrite.current = Promise.allSettled([lastWrite.current])
      .then(() => vote(message, indexes))
      .finally(() => setUnsaved((latest) => (latest === indexes ? undefined : latest)));
    return lastWrite.current;
  };

  return {
    options,
    chosen: options.flatMap(({ userIds }, index) => (userIds.includes(viewerId) ? index : [])),
    voterCount: new Set(options.flatMap(({ userIds }) => userIds)).size,
    choose: (indexes) => attempt(() => save(indexes)),
  };
};
