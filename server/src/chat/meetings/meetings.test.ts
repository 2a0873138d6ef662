import {
  answerApplications,
  createApplication,
  withdrawApplication,
} from '@student-career/contract/applying/applications';
import { listMeetings, settleMeeting } from '@student-career/contract/chat/meetings';
import { deleteMessage, voteOnMessage } from '@student-career/contract/chat/messages';
import { updateMe } from '@student-career/contract/people/accounts';
import { DAY_MS, MINUTE_MS } from '@student-career/contract/platform/time';
import { expect, test } from 'vitest';

import { signUpEmployer } from '../../../testing/listings';
import { useTestServer } from '../../../testing/server';
import type { Tester } from '../../../testing/server';
import { shifted } from '../../platform/local-time';
import { history, refused } from '../testing/calls';
import type { Params } from '../testing/calls';
import { connect, say, signUpCircle, startChat } from '../testing/device';
import { MAX_BOOKINGS_A_DAY } from './settle';

const server = useTestServer();

const noonIn = (days: number) => `${shifted(server.now, days * DAY_MS).slice(0, 10)}T12:00:00.000Z`;
const settle = (member: Tester, { id }: Params, slot: string | null) =>
  member.call(settleMeeting, { params: { id }, body: { slot } });
const notices = async ({ id }: Tester) => {
  const rows = await server.ctx.db
    .selectFrom('notifications')
    .select('body')
    .where('userId', '=', id)
    .orderBy('seq')
    .execute();
  return rows.map(({ body }) => body).filter((body) => /^The (meeting|interview)/.test(body));
};

const proposeInterview = async () => {
  const [employer, student] = [await signUpEmployer(server), await server.signUp()];
  const application = await student.call(createApplication, {
    body: { opportunityId: await employer.post() },
  });
  const chat = await startChat(employer, [student]);
  const slots = [noonIn(2), noonIn(3)] as const;
  const interview = { applicationId: application.id, slots: [...slots], minutes: 30, place: '' };
  const proposal = await say(employer, chat, { interview });
  await settle(student, proposal, slots[0]);
  return { employer, student, application, chat, slots, proposal };
};

test('a group marks its times, the proposer settles on one, and everyone is told and reminded once', async () => {
  const [amara, mei, ravi] = await signUpCircle(server, 'Amara', 'Mei', 'Ravi');
  await ravi.call(updateMe, { body: { timeZone: 'Asia/Kolkata' } });
  const group = await startChat(amara, [mei, ravi], 'Class');
  const slots = [noonIn(3), noonIn(2)];
  const proposal = await say(mei, group, {
    attachments: [{ kind: 'meeting', title: 'Revision', slots, minutes: 60, place: 'Library' }],
  });
  await ravi.call(voteOnMessage, { params: proposal, body: { options: [0, 1] } });
  await refused(settle(ravi, proposal, slots[1]!), 'FORBIDDEN');
  await refused(settle(mei, proposal, noonIn(4)), 'INVALID_INPUT');
  await settle(mei, proposal, slots[1]!);
  await settle(mei, proposal, slots[1]!);
  await refused(amara.call(voteOnMessage, { params: proposal, body: { options: [0] } }), 'CONFLICT');
  expect((await ravi.call(listMeetings)).items).toMatchObject([{ title: 'Revision', startsAt: slots[1] }]);

  await server.runJob('remind-of-meetings');
  server.advance(Date.parse(slots[1]!) - server.now.getTime() - 50 * MINUTE_MS);
  await server.runJob('remind-of-meetings');
  await server.runJob('remind-of-meetings');
  expect(await notices(ravi)).toEqual([
    expect.stringMatching(/booked for .* at 17:30/),
    expect.stringMatching(/starts soon: .* at 17:30/),
  ]);
});

test.each(['rejected', 'withdrawn'])(
  'once an application is %s, its interview is off and cannot be booked',
  async (status) => {
    const { employer, student, application, chat, slots, proposal } = await proposeInterview();
    const devices = [await connect(server, employer), await connect(server, student)];
    if (status === 'withdrawn') await student.call(withdrawApplication, { params: application });
    else await employer.call(answerApplications, { body: { ids: [application.id], status: 'rejected' } });

    for (const device of devices) await device.receives('conversation_changed', { conversationId: chat.id });
    await refused(settle(student, proposal, slots[1]), 'CONFLICT');
    expect((await history(student, chat))[0]!.attachments).toMatchObject([{ picked: null, cancelled: true }]);
    expect((await employer.call(listMeetings)).items).toEqual([]);
    expect((await notices(employer)).at(-1)).toMatch(/called off/);
  },
);

test('deleting a booked interview tells the applicant', async () => {
  const { employer, student, proposal } = await proposeInterview();
  await employer.call(deleteMessage, { params: proposal });
  expect(await notices(student)).toEqual([expect.stringMatching(/^The interview on .* is called off/)]);
});

test('an interview is called off also when whoever proposed it is no longer an owner', async () => {
  const { employer, student, application, chat } = await proposeInterview();
  await server.ctx.db.deleteFrom('organisationOwners').where('userId', '=', employer.id).execute();
  await student.call(withdrawApplication, { params: application });
  expect((await history(student, chat))[0]!.attachments).toMatchObject([{ picked: null, cancelled: true }]);
});

test('moving a meeting back and forth stops at the daily quota, and calling it off does not', async () => {
  const { student, slots, proposal } = await proposeInterview();
  await server.ctx.db
    .updateTable('dailyQuotas')
    .set({ used: MAX_BOOKINGS_A_DAY - 1 })
    .where('userId', '=', student.id)
    .execute();
  await settle(student, proposal, slots[1]);
  await refused(settle(student, proposal, slots[0]), 'RATE_LIMITED');
  await settle(student, proposal, null);
  expect((await student.call(listMeetings)).items).toEqual([]);
});
