import { getBadge, getConversation, listConversations } from '@student-career/contract/chat/conversations';
import { createSocketTicket } from '@student-career/contract/chat/frames';
import {
  editMessage,
  getHistory,
  listMessages,
  listShared,
  reactToMessage,
} from '@student-career/contract/chat/messages';
import { createReport } from '@student-career/contract/console/reports';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import fc from 'fast-check';
import { AppState } from 'react-native';

import { chatEngine } from '@/api/chatEngine';
import { directionOf, mentionsIn, spansOf } from '@/features/thread/bubble/spans';
import { proposalFormSchema, toMeeting } from '@/features/thread/attachments/meeting/proposalForm';
import { zoneName } from '@/features/thread/attachments/meeting/wording';
import { headingsOf, newestInView } from '@/features/thread/list/geometry';
import { buildRows } from '@/features/thread/list/rows';
import { answer, pageWith } from '@/testing/cannedServer';
import { press, type } from '@/testing/gestures';
import { aUser, renderApp } from '@/testing/renderApp';
import { sendFile } from '@/utils/network/sendFile';
import { clockTime } from '@/utils/wording/dates';

jest.mock('@/utils/network/sendFile');

const uuid = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const GROUP = uuid(100);
const ME = aUser();
const MEI = aUser({ id: uuid(2), name: 'Mei Lin' });

const aMessage = (seq: number, text: string, author = MEI, more = {}) => ({
  id: uuid(1000 + seq),
  conversationId: GROUP,
  seq,
  version: seq,
  authorId: author.id,
  authorName: author.name,
  authorAvatarUrl: null,
  clientId: null,
  text,
  attachments: [],
  line: null,
  replyTo: null,
  mentions: [],
  reactions: [],
  forwarded: false,
  pinned: false,
  deleted: false,
  editedAt: null,
  createdAt: '2026-03-02T12:00:00.000Z',
  ...more,
});

const HISTORY = [aMessage(1, 'Can we practise?', ME), aMessage(2, 'Thursday works')];

let socket;
class TestSocket {
  sent = [];
  constructor(url) {
    this.url = url;
    // eslint-disable-next-line @typescript-eslint/no-this-alias
    socket = this;
  }
  send(text) {
    this.sent.push(JSON.parse(text));
  }
  close() {}
}
Object.assign(globalThis, { WebSocket: TestSocket });

const receive = (message) =>
  act(async () =>
    socket.onmessage({ data: JSON.stringify({ ...message, type: 'message', position: message.seq }) }),
  );

const openGroup = async (route = `/conversations/${GROUP}`, settings = {}) => {
  const standing = { position: 2, joinedSeq: 1 };
  const member = { orgId: null, orgName: null, isAdmin: false, joinedSeq: 1, deliveredSeq: 2, seenSeq: 2 };
  const group = {
    id: GROUP,
    chatServiceId: GROUP,
    isGroup: true,
    name: 'Practice',
    title: 'Practice',
    pictureUrl: null,
    memberIds: [ME.id, MEI.id],
    members: [ME, MEI].map((person) => ({ ...person, ...member })),
    applications: [],
    accepted: true,
    blocked: false,
    blockedIds: [],
    formerMembers: [],
    canSend: true,
    pinned: false,
    muted: false,
    archived: false,
    markedUnread: false,
    lastMessage: HISTORY[1],
    unread: 0,
    unreadMentions: 0,
    readSeq: 2,
    activeAt: HISTORY[1].createdAt,
    ...standing,
    ...settings,
  };
  answer(getBadge, { badge: 0, requests: 0, items: [] });
  answer(listConversations, pageWith(group));
  answer(getConversation, group);
  answer(getHistory, { items: HISTORY, hasOlder: false, hasNewer: false, ...standing });
  answer(listMessages, { ...pageWith(), ...standing });
  answer(listShared, pageWith());
  answer(createSocketTicket, { ticket: 'ticket.once' });
  socket = undefined;
  await renderApp(route);
  await waitFor(() => expect(socket?.url).toMatch(/token=ticket.once$/));
  await act(async () => socket.onopen());
};

const longPress = async (text: string) => fireEvent(await screen.findByText(text), 'longPress');

test('a reply with a mention waits offline, and goes once on reconnecting', async () => {
  await openGroup();
  expect(await screen.findByText(/Seen by 1/)).toBeOnTheScreen();
  await longPress('Thursday works');
  await press('Reply');
  await type('Message', 'Good, @me');
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 9, end: 9 } },
  });
  await press('Mention Mei Lin');

  await act(async () => socket.onclose({ code: 1006 }));
  await press('Send');
  const dropped = socket;
  await press(/You're offline/);
  await waitFor(() => expect(socket).not.toBe(dropped));
  await act(async () => socket.onopen());
  const sends = () => socket.sent.filter((frame) => frame.type === 'send');
  await waitFor(() =>
    expect(sends()).toMatchObject([{ text: 'Good, @Mei Lin', mentions: [MEI.id], replyToId: HISTORY[1].id }]),
  );

  await receive(aMessage(3, 'Good, @Mei Lin', ME, { clientId: sends()[0].clientId }));
  expect(screen.getAllByText('Good, @Mei Lin')).toHaveLength(1);
  expect(screen.getByText(/· Sent/)).toBeOnTheScreen();
});

test('a photo shows how far its upload is, and is sent once that is done', async () => {
  let finish;
  jest.mocked(sendFile).mockImplementation(() => new Promise((resolve) => (finish = resolve)));
  await openGroup();
  await act(async () =>
    chatEngine().send(GROUP, { attachments: [{ kind: 'image', url: 'file:///a.jpg', width: 4, height: 3 }] }),
  );
  await waitFor(() => expect(sendFile).toHaveBeenCalled());

  await act(async () => jest.mocked(sendFile).mock.lastCall[2](0.4));
  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({ now: 40 });
  await act(async () => finish({ status: 201, data: { url: '/media/a', type: 'image' } }));
  await waitFor(() =>
    expect(socket.sent.at(-1)).toMatchObject({ type: 'send', attachments: [{ url: '/media/a' }] }),
  );
  expect(screen.queryByRole('progressbar', { name: 'Uploading' })).toBeNull();
});

test('a long press reacts, edits and reports', async () => {
  const [react, edit] = [answer(reactToMessage), answer(editMessage)];
  const report = answer(createReport);
  await openGroup();

  await longPress('Thursday works');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  await press('React with 🎉', 'checkbox');
  expect(react.mock.lastCall[0]).toMatchObject({ params: { id: HISTORY[1].id }, body: { emoji: '🎉' } });

  await longPress('Can we practise?');
  await press('Edit');
  await type('Message', 'Can we practise today?');
  await press('Save changes');
  expect(edit.mock.lastCall[0].body).toEqual({ text: 'Can we practise today?', mentions: [] });

  await longPress('Thursday works');
  await press('Report');
  await press(/Spam/, 'radio');
  await press('Send report');
  expect(report.mock.lastCall[0].body).toMatchObject({ targetType: 'message', targetId: HISTORY[1].id });
});

test('in a muted group only a mention alerts: by banner in front, by notification behind', async () => {
  await openGroup('/messages', { muted: true });
  await screen.findByText(/^Practice/);
  await receive(aMessage(3, 'Anyone?'));
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  await receive(aMessage(4, '@Amara Okoye?', MEI, { mentions: [ME.id] }));
  await press('Dismiss');

  AppState.currentState = 'background';
  await receive(aMessage(5, '@Amara Okoye!', MEI, { mentions: [ME.id] }));
  AppState.currentState = 'active';
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(jest.mocked(scheduleNotificationAsync).mock.lastCall[0].content).toEqual({
    title: 'Practice',
    body: 'Mei: @Amara Okoye!',
    data: { link: `/conversations/${GROUP}` },
  });
});

test('rows get one heading a day and one divider, and an unsent message goes last whatever its clock', () => {
  const nextDay = { createdAt: '2026-03-03T12:00:00.000Z' };
  const messages = [...HISTORY, aMessage(3, 'Or Friday'), aMessage(4, 'Well?', MEI, nextDay)];
  const unsent = { clientId: 'c', conversationId: GROUP, text: 'Yes', createdAt: '2020-01-01T00:00:00.000Z' };
  const rows = buildRows({ messages, hasNewer: false, divider: { afterSeq: 0, count: 3 } }, [unsent], ME.id);

  expect(
    rows.map((row) => [row.message.text, row.startsDay, row.unread, row.startsRun, row.endsRun]),
  ).toEqual([
    ['Yes', false, 0, true, true],
    ['Well?', true, 0, true, true],
    ['Or Friday', false, 0, false, true],
    ['Thursday works', false, 3, true, false],
    ['Can we practise?', true, 0, true, true],
  ]);
  const heights = new Map(rows.map((row) => [row.rowKey, 50 + headingsOf(row)]));
  expect([0, 80, 90, 230].map((offset) => newestInView(rows, heights, offset))).toEqual([4, 4, 3, 1]);
});

test('spans lose no text, link only safe addresses, and give a mention to the longest name', () => {
  const people = [
    { id: 'short', name: 'Mei' },
    { id: 'long', name: 'Mei Lin' },
  ];
  const piece = fc.constantFrom(
    '@',
    'Mei',
    ' Lin',
    ' ',
    'a.com',
    'ftp://',
    'javascript:',
    'https://',
    '/',
    '(',
    'שלום',
  );
  fc.assert(
    fc.property(fc.string({ unit: piece }), (text) => {
      const spans = spansOf(text, people);
      expect(spans.map((span) => span.text).join('')).toBe(text);
      for (const { url } of spans) if (url) expect(url).toMatch(/^(https:\/\/|mailto:)/);
    }),
    { seed: 4, numRuns: 500 },
  );
  expect(['@Mei Lin!', '@Mei, hi', '@Meier', 'me@Mei.com'].map((text) => mentionsIn(text, people))).toEqual([
    ['long'],
    ['short'],
    [],
    [],
  ]);
  const namesakes = ['one', 'other'].map((id) => ({ id, name: 'Sam Lee' }));
  expect(mentionsIn('@Sam Lee?', namesakes, ['one', 'other'])).toEqual(['other']);
  expect(['Zoom בשעה חמש', 'שלום means peace', 'שלום Mei', '12:30'].map(directionOf)).toEqual([
    'rtl',
    'ltr',
    'rtl',
    'ltr',
  ]);
});

test('an interview time is read on either clock, and one that could be night or day is asked about', () => {
  const hourOf = (time: string) => {
    const form = proposalFormSchema.validateSync({
      applicationId: '00000000-0000-4000-8000-000000000001',
      title: '',
      minutes: '30',
      place: '',
      slots: [{ date: '2099-01-05', time }],
    });
    return clockTime(toMeeting(form, []).options[0].start);
  };
  const times = ['14:30', '1430', '2:30 PM', '2pm', '12 am', '12p.m.', '9', '02:30'];
  expect(times.map(hourOf)).toEqual(['14:30', '14:30', '14:30', '14:00', '0:00', '12:00', '9:00', '2:30']);
  expect(() => hourOf('2:30')).toThrow('Add am or pm');
  for (const time of ['14:30 am', '0:15 pm']) expect(() => hourOf(time)).toThrow('Write it as');
  expect(zoneName('Asia/Calcutta')).toBe('Kolkata time');
});
