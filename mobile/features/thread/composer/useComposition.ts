import type { Outgoing } from '@student-career/chat-sync/types';
import { splitIntoMessages } from '@student-career/contract/chat/attachments/kinds';
import type { Attachment } from '@student-career/contract/chat/attachments/kinds';
import { attachListing } from '@student-career/contract/chat/attachments/listing';
import type { Conversation } from '@student-career/contract/chat/conversations';
import { MAX_MESSAGE_LENGTH } from '@student-career/contract/chat/messages';
import type { Message, Quote } from '@student-career/contract/chat/messages';
import { isEmpty, quoteOf } from '@student-career/contract/chat/rules';
import { useEffect, useRef, useState } from 'react';

import { chatEngine, useChat } from '@/api/chatEngine';
import { editMessage } from '@/api/messages';
import { useLiveListing } from '@/features/thread/attachments/liveListings';
import { mentionsIn } from '@/features/thread/bubble/spans';
import { useThreadScope } from '@/features/thread/threadContext';
import { useAction } from '@/utils/input/useAction';

export interface Composition {
  text: string;
  /** `mentionedId` is the member whom the picker has just put into the text. */
  setText: (text: string, mentionedId?: string) => void;
  attachments: Attachment[];
  replyTo: Quote | undefined;
  /** Ends the edit or else the reply. */
  cancel: () => void;
  /** How many characters the text has too many. */
  excess: number;
  ready: boolean;
  submit: () => void;
}

/** Puts the listing that the thread was opened about into the draft, once. */
const useStagedListing = ({ id, applications }: Conversation, listingId: string | undefined): void => {
  const alreadyShown = applications.some(({ opportunityId }) => opportunityId === listingId);
  const listing = useLiveListing(alreadyShown ? undefined : listingId);
  const stagedId = useRef<string>(undefined);

  useEffect(() => {
    if (!listing || stagedId.current === listing.id) return;
    stagedId.current = listing.id;
    const others = chatEngine()
      .getSnapshot()
      .drafts[id]?.attachments?.filter(({ kind }) => kind !== 'listing');
    chatEngine().setDraft(id, { attachments: [...(others ?? []), attachListing(listing)] });
  }, [id, listing]);
};

/** What is being written, and sending it. An edit has a text of its own, so the draft outlives it. */
export const useComposition = (
  conversation: Conversation,
  edited: Message | null,
  aboutListingId: string | undefined,
): Composition => {
  const { id, members } = conversation;
  const { compose, reveal } = useThreadScope();
  const engine = chatEngine();
  const draft = useChat((state) => state.drafts[id]);
  const [edit, setEdit] = useState<Outgoing & { of: Message }>();
  useStagedListing(conversation, aboutListingId);

  const current = edited
    ? { text: edited.text, mentions: edited.mentions, ...(edit?.of === edited && edit) }
    : draft;
  const { text = '', attachments = [], replyTo, mentions: picked = [] }: Outgoing = current ?? {};
  // The original may have been edited or deleted since the draft quoted it.
  const original = useChat(
    (state) => replyTo && state.threads[id]?.messages.find((held) => held.id === replyTo.id),
  );
  const words = text.trim();
  const excess = Math.max(0, words.length - MAX_MESSAGE_LENGTH);

  const endEdit = (): void => {
    setEdit(undefined);
    compose(null);
  };
  const save = useAction(async (message: Message) => {
    if (words !== message.text) await editMessage(message.id, words, mentionsIn(words, members, picked));
    endEdit();
  });

  const send = (): void => {
    const [first, ...rest] = splitIntoMessages(attachments);
    engine.send(id, {
      text: words,
      attachments: first,
      replyTo,
      mentions: mentionsIn(words, members, picked),
    });
    for (const more of rest) engine.send(id, { attachments: more });
    engine.setDraft(id, { text: '', attachments: [], replyTo: undefined });
    reveal();
  };

  const ready =
    !isEmpty({ text: words, attachments: edited?.attachments ?? attachments }) && excess === 0 && !save.busy;
  return {
    text,
    setText: (next, mentionedId) => {
      const changes = { text: next, mentions: mentionedId ? [...picked, mentionedId] : picked };
      if (edited) setEdit({ ...changes, of: edited });
      else engine.setDraft(id, changes);
    },
    attachments,
    replyTo: original ? quoteOf(original) : replyTo,
    cancel: () => (edited ? endEdit() : engine.setDraft(id, { replyTo: undefined })),
    excess,
    ready,
    submit: () => (edited ? save.run(edited) : send()),
  };
};
