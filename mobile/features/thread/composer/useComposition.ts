import type { LocalImage } from '@student-career/chat-sync/types';
import type { ListingSummary } from '@student-career/contract/catalogue/listings';
import type { Conversation } from '@student-career/contract/chat/conversations';
import { MAX_MESSAGE_LENGTH } from '@student-career/contract/chat/messages';
import { quoteOf } from '@student-career/contract/chat/rules';
import { useState } from 'react';

import { chatEngine, useChat } from '@/api/chatEngine';
import { editMessage } from '@/api/messages';
import { useLiveListing } from '@/features/thread/bubble/liveListings';
import { mentionsIn } from '@/features/thread/bubble/spans';
import { useThreadScope } from '@/features/thread/threadContext';
import type { Subject } from '@/features/thread/threadContext';
import { useAction } from '@/utils/input/useAction';
import { showToast } from '@/utils/overlays/toast';

export const MAX_PHOTOS_AT_ONCE = 4;

export interface Composition {
  text: string;
  setText: (text: string) => void;
  photos: LocalImage[];
  addPhotos: (photos: LocalImage[]) => void;
  removePhoto: (photo: LocalImage) => void;
  listing: ListingSummary | undefined;
  removeListing: () => void;
  /** How many characters the text has too many. */
  excess: number;
  ready: boolean;
  submit: () => void;
}

/** What is being written, and sending it. An edit has a text of its own, so the draft outlives it. */
export const useComposition = (
  { id, members, applications }: Conversation,
  subject: Subject | null,
  aboutListingId: string | undefined,
): Composition => {
  const { compose, reveal } = useThreadScope();
  const draft = useChat((state) => state.drafts[id] ?? '');
  const [edit, setEdit] = useState<{ of: Subject; text: string }>();
  const [photos, setPhotos] = useState<LocalImage[]>([]);
  const [spentListingId, setSpentListingId] = useState<string>();

  const alreadyShown = applications.some(({ opportunityId }) => opportunityId === aboutListingId);
  const listing = useLiveListing(
    alreadyShown || aboutListingId === spentListingId ? undefined : aboutListingId,
  );
  const editing = subject?.kind === 'edit' ? subject : null;
  const text = editing ? (edit?.of === editing ? edit.text : editing.message.text) : draft;
  const words = text.trim();
  const attached = editing ? editing.message.imageUrl || editing.message.listing : photos[0] || listing;
  const excess = Math.max(0, words.length - MAX_MESSAGE_LENGTH);

  const save = useAction(async ({ message }: Subject) => {
    if (words !== message.text) await editMessage(message.id, words, mentionsIn(words, members));
    compose(null);
  });

  const send = (): void => {
    const engine = chatEngine();
    const [image, ...morePhotos] = photos;
    engine.send(id, {
      text: words,
      image,
      listing: listing && { id: listing.id, title: listing.title, orgName: listing.orgName },
      replyTo: subject ? quoteOf(subject.message) : undefined,
      mentions: mentionsIn(words, members),
    });
    for (const photo of morePhotos) engine.send(id, { image: photo });
    engine.setDraft(id, '');
    setPhotos([]);
    if (listing) setSpentListingId(listing.id);
    compose(null);
    reveal();
  };

  const ready = !!(words || attached) && excess === 0 && !save.busy;
  return {
    text,
    setText: (next) => (editing ? setEdit({ of: editing, text: next }) : chatEngine().setDraft(id, next)),
    photos: editing ? [] : photos,
    addPhotos: (added) => {
      if (photos.length + added.length > MAX_PHOTOS_AT_ONCE)
        showToast(`Send up to ${MAX_PHOTOS_AT_ONCE} photos at once`);
      setPhotos((held) => [...held, ...added].slice(0, MAX_PHOTOS_AT_ONCE));
    },
    removePhoto: (photo) => setPhotos(photos.filter((held) => held !== photo)),
    listing: editing ? undefined : listing,
    removeListing: () => setSpentListingId(aboutListingId),
    excess,
    ready,
    submit: () => {
      if (!ready) return;
      if (editing) save.run(editing);
      else send();
    },
  };
};
