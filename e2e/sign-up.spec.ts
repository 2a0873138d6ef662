import sharp from 'sharp';

import { listClaims } from '../contract/src/console/claims';
import { BLANK_DETAILS, getMe } from '../contract/src/people/accounts';
import { CV_LINES, pdfOf } from '../server/testing/documents';
import { freshEmail } from './support/accounts';
import { expect, test } from './support/fixtures';

const lastPrinted = (output: string, pattern: RegExp) => [...output.matchAll(pattern)].at(-1)?.[1] ?? '';

test('a new student signs up by the mail’s link and arrives at the screen that they first asked for', async ({
  page,
  server,
  account,
}) => {
  const email = freshEmail();
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await page.goto('/app/notifications');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button('Continue with email').click();
  await expect.poll(() => server.output).toContain(email);

  await page.goto(lastPrinted(server.output, /(http:\S+sign-in\?token=\S+)/g));
  await button('Sign in').click();
  await button(/Student/).click();
  await button('Continue').click();
  await expect(page.getByText('Enter your name')).toBeVisible();

  await page.getByLabel('Name').fill('Mei Lin');
  await button(/^Country/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('jap');
  await page.getByRole('radio', { name: 'Japan' }).click();
  await page.getByRole('radio', { name: 'Undergraduate' }).click();
  await page.getByRole('checkbox', { name: 'Data and AI' }).click();
  await page.getByLabel('GPA').fill('3.6');
  await page.getByRole('radio', { name: 'Out of 5' }).click();
  await button('Continue').click();

  const chooser = page.waitForEvent('filechooser');
  await button('Choose your CV').click();
  const buffer = Buffer.from(await pdfOf(CV_LINES).bytes());
  await (await chooser).setFiles({ name: 'cv.pdf', mimeType: 'application/pdf', buffer });
  await page.getByRole('checkbox', { name: 'Beekeeping' }).click();
  await button('Use these').click();
  await page.getByRole('checkbox', { name: 'Internships' }).click();
  await page.getByLabel('Town or city').fill('Leeds');
  await button('Finish').click();
  await expect(page.getByText('“Leeds” was not found in Japan.')).toBeVisible();
  await page.getByLabel('Town or city').fill('Kyoto');
  await button('Finish').click();

  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await expect(page).toHaveURL('/app/notifications');
  expect(await (await account({ email })).api(getMe)).toMatchObject({
    name: 'Mei Lin',
    country: 'JP',
    interests: ['data'],
    grade: { scale: 'five', value: 3.6 },
    city: 'Kyoto',
    skills: ['Python', 'SQL'],
    fieldOfStudy: 'Data Science',
    lookingFor: { kinds: ['internship'] },
    timeZone: 'Europe/Berlin',
    coins: 15,
  });

  await button('Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  // This route begins with the letters of the base URL, which the router must not strip.
  await button('My applications').click();
  await expect(page).toHaveURL('/app/applications');
  await page.goBack();

  await button('Sign out').click();
  await expect(button('Continue with email')).toBeVisible();
});

test('a profile that an earlier version stored opens Home, which offers the new details until they are given', async ({
  account,
  browse,
}) => {
  const person = await account();
  for (const field of Object.keys(BLANK_DETAILS)) Reflect.deleteProperty(person.user, field);
  const { page, open } = await browse(person);
  await open('/');
  await page.getByRole('button', { name: 'Add details' }).click();
  await page.getByRole('checkbox', { name: 'Scholarships' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await expect(page.getByText('Add details')).toHaveCount(0);
  expect((await person.api(getMe)).lookingFor.kinds).toEqual(['scholarship']);
});

test('an educator signs in by code, after a reload, and claims a university with evidence', async ({
  page,
  server,
  account,
}) => {
  const email = freshEmail();
  await page.goto('/app/');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.keyboard.press('Enter');
  await expect.poll(() => server.output).toContain(email);
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.reload();
  await page.getByLabel('Code', { exact: true }).fill(lastPrinted(server.output, /code: (\d+)/g));
  await page.keyboard.press('Enter');

  await page.getByRole('button', { name: 'Educator' }).click();
  await page.getByLabel('Name').fill('Jonas Weber');
  await page.getByRole('button', { name: 'Country' }).click();
  await page.getByRole('radio', { name: 'Austria' }).click();
  await page.getByRole('radio', { name: 'Doctorate' }).click();
  await page.getByLabel('University').fill('Alpine University');

  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach a file' }).click();
  await (await chooser).setFiles('mobile/assets/favicon.png');
  await expect(page.getByRole('button', { name: 'Remove file' })).toBeVisible();
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const { items } = await (await account({ email })).api(listClaims);
  expect(items).toMatchObject([
    { orgName: 'Alpine University', status: 'pending', evidenceUrl: expect.stringMatching(/^\/media\//) },
  ]);
});

test('a profile edit outlives a lost connection, with its photo at 1,600 px', async ({ signUp, server }) => {
  const { page, open, api } = await signUp();
  await open('/profile/edit');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  const wide = sharp({ create: { width: 3200, height: 800, channels: 3, background: 'teal' } });
  await (
    await chooser
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await wide.jpeg().toBuffer() });
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await page.getByLabel('Name').fill('Amara O.');

  await server.stop();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await server.start();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Your profile, Amara O.' })).toBeVisible();
  expect((await api(getMe)).avatarUrl).toMatch(/^\/media\//);
});
