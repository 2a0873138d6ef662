import type { Conversation, Member } from '@student-career/contract/chat/conversations';
import { fold } from '@student-career/contract/platform/fold';
import { useState } from 'react';

import { useThreadScope } from '@/features/thread/threadContext';

const MAX_SUGGESTIONS = 4;

export interface MentionPicker {
  suggestions: Member[];
  /** The one that Enter picks. */
  active: Member | undefined;
  move: (step: number) => void;
  pick: (member: Member) => void;
  /** Tell it where the caret is. */
  setCaret: (position: number) => void;
}

/** Suggests a group's members for the "@…" that ends at the caret. */
export const useMentionPicker = (
  { isGroup, members }: Conversation,
  text: string,
  setText: (text: string, mentionedId: string) => void,
): MentionPicker => {
  const { viewerId } = useThreadScope();
  const [caret, setCaret] = useState(0);
  const [steps, setSteps] = useState(0);

  const typed = isGroup ? /(?:^|[^\w.@])@((?! )[^\n@]*)$/.exec(text.slice(0, caret))?.[1] : undefined;
  const suggestions = members
    .filter(
      ({ id, name }) =>
        typed !== undefined && id !== viewerId && ` ${fold(name)}`.includes(` ${fold(typed)}`),
    )
    .slice(0, MAX_SUGGESTIONS);

  return {
    suggestions,
    active: suggestions.at(steps % suggestions.length),
    move: (step) => setSteps(steps + step),
    pick: ({ id, name }) => {
      const before = `${text.slice(0, caret).replace(/[^@]*$/, '')}${name} `;
      setText(before + text.slice(caret), id);
      setCaret(before.length);
      setSteps(0);
    },
    setCaret,
  };
};
