import * as chat from '@student-career/contract/chat/conversations';
import * as messages from '@student-career/contract/chat/messages';
import { describeLine } from '@student-career/contract/chat/rules';
import { expect } from 'vitest';

import type { Tester } from '../../../testing/server';

export type Params = { id: string };

export const refused = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });
export const history = async (reader: Tester, params: Params, query = {}) =>
  (await reader.call(messages.getHistory, { params, query })).items;
export const lines = async (reader: Tester, params: Params) =>
  (await history(reader, params)).flatMap((item) =>
    item.line ? describeLine(item, item.line, reader.id) : [],
  );
export const found = async (reader: Tester, q: string) =>
  (await reader.call(messages.searchMessages, { query: { q } })).items.map(({ message }) => message.text);
export const inbox = async (reader: Tester, query = {}) =>
  (await reader.call(chat.listConversations, { query })).items.map(({ title }) => title);
export const add = (admin: Tester, params: Params, ...people: Tester[]) =>
  admin.call(chat.addMembers, { params, body: { memberIds: people.map(({ id }) => id) } });
export const remove = (admin: Tester, { id }: Params, member: Tester) =>
  admin.call(chat.removeMember, { params: { id, userId: member.id } });
