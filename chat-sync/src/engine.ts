import { forwardedCopies } from '@student-career/contract/chat/attachments/kinds';
import type { LogFrame, ServerFrame } from '@student-career/contract/chat/frames';
import { isFromBlocked } from '@student-career/contract/chat/rules';
import { Inbox } from './inbox';
import { Outbox } from './outbox';
import type { Parts } from './parts';
import { Receipts } from './receipts';
import { ReconnectingSocket } from './socket';
import { Storage } from './storage';
import { Store } from './store';
import { Threads } from './threads';
import { Timer } from './timer';
import type { ChatEngine, ChatPlatform } from './types';
import { Typing } from './typing';
import { messageIn } from './window';

const RESYNC_PAUSE_MS = 5000;

const refuse = (): Promise<never> =>
  Promise.reject(Object.assign(new Error('Chat has stopped.'), { code: 'UNAVAILABLE' }));

/** Once stopped, an engine keeps no timer and starts no request: the device may by then be another account's. */
const untilStopped = (
  device: ChatPlatform,
  isStopped: () => boolean,
  due: Set<() => void>,
): ChatPlatform => ({
  ...device,
  schedule: (task, milliseconds) => {
    if (isStopped()) return () => undefined;
    const cancel = device.schedule(() => {
      due.delete(cancel);
      task();
    }, milliseconds);
    due.add(cancel);
    return () => void (due.delete(cancel) && cancel());
  },
  request: (endpoint, input) => (isStopped() ? refuse() : device.request(endpoint, input)),
  upload: (...transfer) => (isStopped() ? refuse() : device.upload(...transfer)),
});

/** One account's chat on one device. docs/chat-protocol.md explains how it keeps in step. */
export const createChatEngine = (device: ChatPlatform): ChatEngine => {
  let stopped = false;
  const timersDue = new Set<() => void>();
  const platform = untilStopped(device, () => stopped, timersDue);
  const store = new Store();

  const resync = (): void => {
    laterResync.cancel();
    outbox.sendAll();
    receipts.sendAgain();
    void inbox.refresh();
    threads.catchUp();
  };
  const laterResync = new Timer(platform, () => store.state.connection === 'online' && resync());

  const alertTo = async (frame: LogFrame): Promise<void> => {
    // The conversation may be new, or a block or a mute may be on its way.
    await inbox.loads.idle;
    const conversation = store.state.conversations[frame.conversationId];
    if (!conversation?.accepted || frame.deleted || isFromBlocked(conversation, frame)) return;
    if (!conversation.muted || frame.mentions.includes(platform.userId))
      platform.onAlert?.(messageIn(frame), conversation);
  };

  const receive = (frame: ServerFrame): void => {
    if (frame.type === 'resync') return resync();
    if (frame.type === 'error')
      return outbox.fail(frame.clientId ?? '', { code: frame.code, message: frame.message });
    if (frame.type === 'typing') return typing.show(frame.conversationId, frame.userId, true);
    if (frame.type === 'notified') return platform.onNotified?.();
    if (frame.type === 'pong') return;

    if (frame.type === 'read') receipts.confirmRead(frame.conversationId, frame.seq);
    if (frame.type === 'removed') receipts.confirmRead(frame.conversationId, Infinity);
    inbox.loads.receive(frame);
    threads.receive(frame);
    if (frame.type === 'message_changed') platform.onMessageChanged?.(messageIn(frame));
    if (frame.type === 'conversation_changed' || frame.type === 'removed') platform.onConversationChanged?.();
    if (frame.type !== 'message' || !frame.authorId) return;
    typing.show(frame.conversationId, frame.authorId, false);
    if (frame.authorId === platform.userId) outbox.confirm([frame]);
    else void alertTo(frame);
  };

  const socket = new ReconnectingSocket(platform, {
    onFrame: (frame) => store.batch(() => receive(frame)),
    onRefused: () => void inbox.refresh(),
    onChange: (connection) =>
      store.batch(() => {
        store.set({ connection });
        if (connection === 'online') resync();
        else outbox.sendAll();
      }),
  });
  const parts: Parts = { platform, store, socket, onFailure: () => laterResync.start(RESYNC_PAUSE_MS) };
  const outbox = new Outbox(parts);
  const receipts = new Receipts(parts);
  const typing = new Typing(parts);
  const storage = new Storage(parts, receipts);
  const threads = new Threads(parts, (messages) => outbox.confirm(messages));
  const inbox: Inbox = new Inbox(parts, {
    openIds: () => threads.openIds,
    unconfirmedRead: (id) => receipts.unconfirmedReads.get(id) ?? 0,
    onFetched: (conversation) => threads.keepUpWith(conversation),
  });

  const send: ChatEngine['send'] = (id, message) => {
    if (store.state.threads[id]?.hasNewer) void threads.of(id).jumpTo();
    return outbox.add(id, message);
  };

  return {
    subscribe: store.subscribe,
    getSnapshot: () => store.state,
    start: async () => {
      await storage.restore();
      for (const id of Object.keys(store.state.threads)) threads.of(id);
      if (!stopped) socket.open();
    },
    stop: () => {
      const saved = storage.close();
      stopped = true;
      socket.close();
      for (const cancel of timersDue) cancel();
      return saved;
    },
    wake: () => socket.wake(),
    setForeground: (foreground) => {
      if (foreground) return socket.wake();
      threads.hideAll();
      void storage.flush();
    },

    loadInbox: (filter) => inbox.refresh(filter),
    loadMoreInbox: (filter) => inbox.loadMore(filter),
    loadConversation: (id) => inbox.load(id),
    updateSettings: (id, settings) => inbox.updateSettings(id, settings),

    openThread: (id, seq) => threads.open(inbox, id, seq),
    loadOlder: (id) => threads.of(id).extend('older'),
    loadNewer: (id) => threads.of(id).extend('newer'),
    jumpTo: (id, seq) => threads.of(id).jumpTo(seq),
    catchUp: (id) => threads.of(id).catchUp(),
    setView: (id, view) => threads.of(id).setView(view),
    markRead: (id, seq) => {
      const { readSeq = 0, lastMessage, markedUnread } = store.state.conversations[id] ?? {};
      const reached = seq ?? lastMessage?.seq ?? 0;
      if (reached > readSeq) receipts.read(id, reached);
      inbox.showAsRead(id, reached);
      if (seq === undefined && markedUnread)
        inbox.updateSettings(id, { markedUnread: false }).catch(() => undefined);
    },
    setDraft: (id, changes) => typing.setDraft(id, changes),

    send,
    forward: ({ text, attachments: originals }, toIds) => {
      const attachments = forwardedCopies(originals);
      if (attachments) for (const id of toIds) send(id, { text, attachments, forwarded: true });
    },
    retry: (clientId) => outbox.retry(clientId),
    discard: (clientId) => outbox.discard(clientId),
  };
};
