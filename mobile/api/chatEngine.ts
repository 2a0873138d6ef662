import { createChatEngine } from '@student-career/chat-sync/engine';
import { CACHE_KEY } from '@student-career/chat-sync/storage';
import type { ChatEngine, ChatPlatform, ChatState } from '@student-career/chat-sync/types';
import type { Upload } from '@student-career/contract/chat/attachments/kinds';
import type { Conversation } from '@student-career/contract/chat/conversations';
import { listMeetings } from '@student-career/contract/chat/meetings';
import { listShared, searchMessages } from '@student-career/contract/chat/messages';
import type { Message } from '@student-career/contract/chat/messages';
import { getStars, listStarred } from '@student-career/contract/chat/stars';
import type { Session } from '@student-career/contract/people/auth';
import type { ResponseOf } from '@student-career/contract/platform/endpoint';
import { randomUUID } from 'expo-crypto';
import { useSyncExternalStore } from 'react';

import { openChatSocket } from '@/api/chatSocket';
import { invalidate, invalidateAll } from '@/api/invalidate';
import { uploadFile } from '@/api/media';
import { currentSession, useSession } from '@/stores/session';
import { dropKeptFile } from '@/utils/files/keptFiles';
import type { PickedFile } from '@/utils/files/pickFiles';
import { requestLoosely } from '@/utils/network/http';
import { accountStorage } from '@/utils/storage/accountStorage';

interface Signal<Args extends unknown[]> {
  emit: (...args: Args) => void;
  /** Returns the way to stop. */
  listen: (listener: (...args: Args) => void) => () => void;
}

const createSignal = <Args extends unknown[]>(): Signal<Args> => {
  const listeners = new Set<(...args: Args) => void>();
  return {
    emit: (...args) => listeners.forEach((listener) => listener(...args)),
    listen: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

const alerts = createSignal<[Message, Conversation]>();
const changes = createSignal<[Message]>();

let engine: ChatEngine | undefined;
let running = false;

/** The server reads the real type from the bytes. */
const toPicked = (upload: Upload): PickedFile => ({
  uri: upload.url,
  mimeType: 'application/octet-stream',
  ...(upload.kind === 'image'
    ? { name: 'photo', kind: 'image' }
    : { name: upload.name, kind: upload.isVideo ? 'video' : 'file' }),
});

const platformFor = ({ token, user }: Session): ChatPlatform => ({
  userId: user.id,
  openSocket: (events) => openChatSocket(token, events),
  request: (endpoint, input) => requestLoosely(endpoint, input) as Promise<ResponseOf<typeof endpoint>>,
  upload: async (file, onProgress, signal) => (await uploadFile(toPicked(file), onProgress, signal)).url,
  discardFile: dropKeptFile,
  storage: {
    getItem: (key) => Promise.resolve(accountStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(accountStorage.setItem(key, value)),
  },
  schedule: (task, milliseconds) => {
    const timer = setTimeout(task, milliseconds);
    return () => clearTimeout(timer);
  },
  random: Math.random,
  newId: randomUUID,
  now: () => new Date(),
  onAlert: alerts.emit,
  onMessageChanged: changes.emit,
  onConversationChanged: () => invalidate(listShared, searchMessages, getStars, listStarred, listMeetings),
  // What a notification tells of, such as a verdict or a refund, may be on screen.
  onNotified: invalidateAll,
});

// This runs before the account's storage closes, so the engine's last save lands in the right one.
useSession.subscribe(({ session }) => {
  if (session || !running) return;
  running = false;
  void engine?.stop();
  // Drafts and unsent messages wait for the next sign-in. What others wrote does not stay on the device.
  accountStorage.removeItem(CACHE_KEY);
});

/** The signed-in account's engine, started on first use. Screens that close after sign-out get the stopped one. */
export const chatEngine = (): ChatEngine => {
  const session = currentSession();
  if (session && !running) {
    running = true;
    engine = createChatEngine(platformFor(session));
    void engine.start();
  }
  if (!engine) throw new Error('Chat needs a screen under app/(signed-in)');
  return engine;
};

/** `select` must return a part of the state or a primitive, never a new object. */
export const useChat = <Part>(select: (state: ChatState) => Part): Part => {
  const { subscribe, getSnapshot } = chatEngine();
  return useSyncExternalStore(subscribe, () => select(getSnapshot()));
};

/** Hears of each new message that mutes and requests let through. */
export const onChatAlert = alerts.listen;

/** Hears of each edit, deletion, reaction and pin, also outside the loaded threads. */
export const onMessageChanged = changes.listen;
