import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text as readAll } from 'node:stream/consumers';

import { answerApplications, createApplication } from '../contract/src/applying/applications';
import { createConversation, getConversation, removeMember } from '../contract/src/chat/conversations';
import { deleteMessage, editMessage, listMessages } from '../contract/src/chat/messages';
import { listSaved } from '../contract/src/discovery/saved';
import { searchListings } from '../contract/src/discovery/search';
import { getMe } from '../contract/src/people/accounts';
import { DAY_MS } from '../contract/src/platform/time';
import { freshEmail } from './support/accounts';
import { befriend, composer, converse, expectThread, messageWith, say, write } from './support/chat';
import { expect, test } from './support/fixtures';

test('both members of a new group get its message within 5 seconds', async ({ signUp }) => {
  const [amara, mei, ravi] = await Promise.all(
    ['Amara Okoye', 'Mei Lin', 'Ravi Shah'].map((name) => signUp({ name })),
  );
  await Promise.all([befriend(amara, mei), befriend(amara, ravi)]);
  await Promise.all([amara.open('/messages/new-group'), mei.open('/messages'), ravi.open('/more')]);

  await amara.page
    .getByRole('checkbox', { name: /Mei Lin/ })
    .first()
    .click();
  await amara.page
    .getByRole('checkbox', { name: /Ravi Shah/ })
    .first()
    .click();
  await amara.page.getByRole('button', { name: 'Next' }).click();
  await amara.page.getByLabel('Group name').fill('Interview practice');
  await amara.page.getByRole('button', { name: 'Create group' }).click();
  await expect(amara.page.getByText('You created the group “Interview practice”')).toBeVisible();
  await write(amara.page, 'Thursday at 5?');

  const banner = ravi.page.getByRole('alert', { name: 'New message' });
  await Promise.all([
    expect(mei.page.getByText('Amara: Thursday at 5?').first()).toBeVisible({ timeout: 5000 }),
    expect(banner).toContainText('Amara: Thursday at 5?', { timeout: 5000 }),
  ]);
  await banner.getByText('Interview practice').click();
  await expectThread(ravi.page, ['Thursday at 5?']);
  await expect(amara.page.getByText('Seen by 1')).toBeVisible();
});

test('three people talk while one, whose clock is two days behind, goes offline and returns', async ({
  signUp,
}) => {
  const people = await Promise.all(['Amara Okoye', 'Mei Lin', 'Ravi Shah'].map((name) => signUp({ name })));
  const [amara, mei, ravi] = people;
  const id = await converse(people, 'Study group');
  const typo = await say(amara, id, 'Chapter tow');
  const regret = await say(mei, id, 'Wrong chat');
  await ravi.page.clock.setSystemTime(Date.now() - 2 * DAY_MS);
  await Promise.all(people.map(({ open }) => open(`/conversations/${id}`)));
  await expectThread(ravi.page, ['Chapter tow', 'Wrong chat']);

  await ravi.page.context().setOffline(true);
  await write(ravi.page, 'On the train');
  await expect(ravi.page.getByRole('button', { name: "You're offline · Retry" })).toBeVisible();

  await composer(amara.page).pressSequentially('Ready, @me');
  await expect(mei.page.getByText('Amara is typing…')).toBeVisible();
  await amara.page.getByRole('button', { name: 'Mention Mei Lin' }).click();
  await composer(amara.page).press('Enter');
  await expect(messageWith(mei.page, 'Ready, @Mei Lin')).toBeVisible();
  await write(mei.page, 'Ready');
  await amara.api(editMessage, { params: { id: typo.id }, body: { text: 'Chapter two' } });
  await mei.api(deleteMessage, { params: { id: regret.id } });
  await expectThread(amara.page, ['Chapter two', 'Message deleted', 'Ready, @Mei Lin', 'Ready']);
  await expectThread(ravi.page, ['Chapter tow', 'Wrong chat', 'On the train']);

  await ravi.page.context().setOffline(false);
  const all = ['Chapter two', 'Message deleted', 'Ready, @Mei Lin', 'Ready', 'On the train'];
  for (const { page } of people) await expectThread(page, all);
  await expect(messageWith(ravi.page, 'Chapter two')).toContainText('Edited');
  await expect(messageWith(ravi.page, 'On the train')).toContainText('Seen by 2');
  const { items } = await mei.api(listMessages, { params: { id } });
  expect(items.flatMap(({ mentions }) => mentions)).toEqual([mei.user.id]);

  await amara.api(removeMember, { params: { id, userId: mei.user.id } });
  await expect(mei.page.getByText('You are not in this conversation')).toBeVisible();
  await expect(amara.page.getByText('You removed Mei Lin')).toBeVisible();
  for (const { page } of [amara, ravi]) await page.getByRole('button', { name: 'Back' }).click();
  await say(amara, id, 'See you');
  await expect(amara.page.getByText('You: See you')).toBeVisible();
  await expect(ravi.page.getByText('Amara: See you').first()).toBeVisible();
});

test('a request gives no alert or receipt until it is accepted', async ({ signUp, account }) => {
  const [amara, stranger] = await Promise.all([signUp(), account({ name: 'Tomás Medina' })]);
  const { id } = await stranger.api(createConversation, { body: { memberIds: [amara.user.id] } });
  const seenByAmara = async () =>
    (await stranger.api(getConversation, { params: { id } })).members.find((one) => one.id === amara.user.id)
      .seenSeq;

  await amara.open('/messages');
  await amara.page.getByRole('tab', { name: 'Requests' }).click();
  const { seq } = await say(stranger, id, 'Hello from the fair');
  await expect(amara.page.getByText('Hello from the fair')).toHaveCount(1);
  await expect(amara.page.getByRole('alert', { name: 'New message' })).toHaveCount(0);
  await amara.page.getByText('Hello from the fair').click();
  await expect(amara.page.getByText('Tomás Medina wants to message you.')).toBeVisible();
  expect(await seenByAmara()).toBe(0);

  await amara.page.getByRole('button', { name: 'Decline' }).click();
  await expect(amara.page.getByRole('heading', { name: 'No requests' })).toBeVisible();
  await amara.page.getByRole('button', { name: 'Archived' }).click();
  await amara.page.getByRole('button', { name: /Hello from the fair/ }).click();
  await expect(amara.page.getByText('Tomás Medina wants to message you.')).toBeVisible();
  expect(await seenByAmara()).toBe(0);

  await amara.page.getByRole('button', { name: 'Accept' }).click();
  await expect(amara.page.getByRole('button', { name: 'Accept' })).toBeHidden();
  await expect.poll(seenByAmara).toBe(seq);
});

test('an employer proposes interview times, and the student picks one in her own zone', async ({
  signUp,
  server,
}) => {
  const [email, org, file] = [
    freshEmail(),
    `Harbour ${randomUUID().slice(0, 8)}`,
    join(server.dataDir, 'harbour.csv'),
  ];
  await writeFile(
    file,
    'title,kind,description\nHarbour Analyst,job,Count ships.\nHarbour Pilot,job,Steer ships.',
  );
  await server.cli('import', file, '--org', org, '--owner', email);
  const jonas = await signUp({ email, name: 'Jonas Weber' }, { timezoneId: 'Africa/Lagos' });
  const amara = await signUp({}, { timezoneId: 'Asia/Kolkata' });
  const { items } = await amara.api(searchListings, { query: { q: org } });
  const [analyst, pilot] = ['Harbour Analyst', 'Harbour Pilot'].map((name) =>
    items.find(({ title }) => title === name),
  );
  const application = await amara.api(createApplication, { body: { opportunityId: analyst.id } });
  const { id } = await jonas.api(createConversation, { body: { memberIds: [amara.user.id] } });
  await Promise.all([
    jonas.open(`/conversations/${id}?listing=${pilot.id}`),
    amara.open(`/conversations/${id}`),
  ]);

  await expect.poll(async () => (await jonas.api(getMe)).timeZone).toBe('Africa/Lagos');

  await expect(jonas.page.getByRole('button', { name: 'Remove listing' })).toBeVisible();
  await write(jonas.page, 'This may suit you too');
  await amara.page.getByRole('button', { name: 'Save Harbour Pilot' }).click();
  await expect(amara.page.getByRole('button', { name: 'Unsave Harbour Pilot' })).toBeVisible();
  await expect
    .poll(async () => (await amara.api(listSaved)).items.map(({ title }) => title))
    .toContain('Harbour Pilot');

  await expect(amara.page.getByRole('img', { name: 'Verified' })).toBeVisible();
  await expect(amara.page.getByLabel('Application for Harbour Analyst: Submitted')).toBeVisible();
  await jonas.api(answerApplications, { body: { ids: [application.id], status: 'reviewed' } });
  await expect(amara.page.getByLabel('Application for Harbour Analyst: Reviewed')).toBeVisible();
  await expect(amara.page.getByRole('button', { name: 'Propose interview times' })).toHaveCount(0);

  await jonas.page.getByRole('button', { name: 'Propose interview times' }).click();
  await jonas.page.getByRole('button', { name: 'Add another time' }).click();
  await jonas.page.getByRole('textbox', { name: 'Time 2' }).fill('25:00');
  await jonas.page.getByRole('button', { name: 'Send times' }).click();
  await expect(jonas.page.getByText('Write it as 14:30')).toBeVisible();
  await jonas.page.getByRole('textbox', { name: 'Time 2' }).fill('14:15');
  await jonas.page.getByRole('textbox', { name: 'Place' }).fill('Pier 4');
  await jonas.page.getByRole('button', { name: 'Send times' }).click();

  await amara.page.getByRole('radio', { name: /18:45–19:15/ }).click();
  await expect(messageWith(jonas.page, 'Interview booked')).toContainText('14:15–14:45');
  await expect(amara.page.getByText('Shown in Kolkata time')).toBeVisible();
  const download = amara.page.waitForEvent('download');
  await amara.page.getByRole('button', { name: 'Add to calendar' }).click();
  const event = await readAll(await (await download).createReadStream());
  expect(event).toMatch(/DTSTART:\d{8}T131500Z\r\nDTEND:\d{8}T134500Z/);
  expect(event).toContain('SUMMARY:Interview: Harbour Analyst');
  expect(event).toContain('SEQUENCE:1');
  expect(event).toContain('LOCATION:Pier 4');

  await jonas.api(answerApplications, { body: { ids: [application.id], status: 'rejected' } });
  await expect(amara.page.getByText('Interview called off')).toBeVisible();
  await expect(amara.page.getByLabel('Application for Harbour Analyst: Reviewed')).toBeHidden();
});
