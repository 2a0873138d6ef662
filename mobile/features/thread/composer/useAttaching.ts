import { MAX_ALBUM_SIZE } from '@student-career/contract/chat/attachments/image';
import { isUpload, ofKind } from '@student-career/contract/chat/attachments/kinds';
import type { Attachment, Upload } from '@student-career/contract/chat/attachments/kinds';
import { MAX_UPLOAD_BYTES, MAX_VIDEO_SECONDS, MEGABYTE } from '@student-career/contract/platform/media';
import { useEffect, useState } from 'react';

import { chatEngine } from '@/api/chatEngine';
import { dropKeptFile, keepFile, locateFile } from '@/utils/files/keptFiles';
import type { PickedFile } from '@/utils/files/pickFiles';
import { showToast } from '@/utils/overlays/toast';

export interface Attaching {
  /** A message must wait for the files that are being read. */
  busy: boolean;
  add: (picking: Promise<PickedFile[]>) => void;
  remove: (attachment: Attachment) => void;
}

const toUpload = ({ kind, uri: url, name, bytes = 0, width, height, durationSec }: PickedFile): Upload =>
  kind === 'image'
    ? { kind, url, width: width ?? null, height: height ?? null }
    : { kind: 'file', url, name, size: bytes, isVideo: kind === 'video', durationSec: durationSec ?? null };

/** Why a file cannot join those in the draft, if it cannot. */
const objectionTo = (upload: Upload, staged: Attachment[]): string | undefined => {
  if (ofKind(staged, upload.kind).length >= MAX_ALBUM_SIZE) {
    return `Send up to ${MAX_ALBUM_SIZE} ${upload.kind === 'image' ? 'photos' : 'files'} at once`;
  }
  if (upload.kind === 'image') return undefined;
  const { name, size, isVideo, durationSec } = upload;
  const limit = MAX_UPLOAD_BYTES[isVideo ? 'video' : 'file'];
  if (size > limit) return `${name} is over the ${limit / MEGABYTE} MB limit`;
  return (durationSec ?? 0) > MAX_VIDEO_SECONDS
    ? `${name} is over ${MAX_VIDEO_SECONDS / 60} minutes long`
    : undefined;
};

const stagedIn = (conversationId: string): Attachment[] =>
  chatEngine().getSnapshot().drafts[conversationId]?.attachments ?? [];

/** Signing out deletes the copies and keeps the draft. */
const removeMissingFiles = async (conversationId: string): Promise<void> => {
  for (const upload of stagedIn(conversationId).filter(isUpload)) {
    if (await locateFile(upload.url)) continue;
    const attachments = stagedIn(conversationId).filter((held) => held !== upload);
    chatEngine().setDraft(conversationId, { attachments });
    showToast('Your files are no longer on this device. Add them again.');
  }
};

/** Adds picked files to a conversation's draft, as copies that survive a restart. */
export const useAttaching = (conversationId: string): Attaching => {
  const [reading, setReading] = useState(0);
  const engine = chatEngine();
  const staged = (): Attachment[] => stagedIn(conversationId);
  useEffect(() => void removeMissingFiles(conversationId), [conversationId]);

  const stage = async (files: PickedFile[]): Promise<void> => {
    for (const file of files) {
      const objection = objectionTo(toUpload(file), staged());
      if (objection) {
        showToast(objection);
        continue;
      }
      const kept = toUpload(await keepFile(file));
      engine.setDraft(conversationId, { attachments: [...staged(), kept] });
    }
  };

  return {
    busy: reading > 0,
    add: (picking) => {
      setReading((count) => count + 1);
      void picking
        .then(stage)
        .catch(() => showToast('That file could not be read, or this device has no room for it'))
        .finally(() => setReading((count) => count - 1));
    },
    remove: (attachment) => {
      engine.setDraft(conversationId, { attachments: staged().filter((held) => held !== attachment) });
      if (isUpload(attachment)) dropKeptFile(attachment.url);
    },
  };
};
