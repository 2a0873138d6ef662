import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import {
  buyExtraSlot,
  createApplication,
  listApplications,
  withdrawApplication,
} from '../contract/src/applying/applications';
import { createAttempt, getActivity } from '../contract/src/applying/learning';
import { searchListings } from '../contract/src/discovery/search';
import { getMe } from '../contract/src/people/accounts';
import { createAccount, freshEmail } from './support/accounts';
import type { Account } from './support/accounts';
import { expect, test } from './support/fixtures';

const A_CV = { name: 'Amara CV.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') };

let jobs: { id: string; title: string }[];
/** Tries each quiz first, to learn its answers. */
let scout: Account;

test.beforeAll(async ({ server }) => {
  const file = join(server.dataDir, 'tidewater.csv');
  const rows = Array.from(
    { length: 11 },
    (_, index) => `Tidewater Analyst ${index},job,Work for team ${index}.`,
  );
  await writeFile(file, ['title,kind,description', ...rows].join('\n'));
  await server.cli('import', file, '--org', 'Tidewater Works', '--owner', freshEmail());
  scout = await createAccount(server.url);
  jobs = (await scout.api(searchListings, { query: { q: 'tidewater' } })).items;
});

const answersTo = async (slug: string, right: number) => {
  const { review } = await scout.api(createAttempt, { params: { slug }, body: { answers: [0, 0, 0, 0, 0] } });
  return review.map(({ correctIndex }, index) => (index < right ? correctIndex : (correctIndex + 1) % 4));
};
const earn = async ({ api }: Account, slug: string, right = 5) =>
  api(createAttempt, { params: { slug }, body: { answers: await answersTo(slug, right) } });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
/** Twice on one spot, whatever is there by then. */
const doubleTap = async (control: Locator, apartMs = 0) => {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const cdp = await control.page().context().newCDPSession(control.page());
  const start = Date.now();
  // The taps carry their own times, so that a busy machine cannot stretch the gap.
  for (const after of [0, apartMs]) {
    await control.page().waitForTimeout(after);
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      const spot = { x: x + width / 2, y: y + height / 2, timestamp: (start + after) / 1000 };
      await cdp.send('Input.dispatchMouseEvent', { type, button: 'left', clickCount: 1, ...spot });
    }
  }
};

/** The next such request reaches the server, and its answer is lost. */
const loseAnswer = (page: Page, path: string) =>
  page.route(
    (url) => url.pathname === path,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

test('the 11th application of a day meets the limit, and an extra slot lifts it', async ({ signUp }) => {
  const student = await signUp();
  const { page, open, api } = student;
  for (const topic of ['cv', 'cover-notes', 'interviews', 'offers', 'scams', 'funding'])
    await earn(student, `${topic}-quiz`);
  await earn(student, 'programs-quiz', 4);
  for (const { id } of jobs.slice(0, 10)) await api(createApplication, { body: { opportunityId: id } });

  await open(`/opportunities/${jobs[10].id}`);
  await button(page, /^Apply/).click();
  await expect(shown(page, 'You have 101 coins · 0 of 10 applications left today')).toBeVisible();
  await expect(shown(page, 'Daily limit reached')).toBeVisible();
  await expect(button(page, 'Upgrade')).toBeVisible();
  await expect(button(page, /^Submit/)).toBeDisabled();
  expect((await api(listApplications)).items).toHaveLength(10);

  await doubleTap(button(page, 'Redeem an extra slot'));
  await button(page, 'Spend 20 coins').click();
  await button(page, /^Submit/).click();
  await expect(page.getByRole('heading', { name: 'My applications' })).toBeVisible();
  expect((await api(getMe)).coins).toBe(76);
});

test('with 3 coins Submit is disabled and the sheet says "2 coins short"', async ({ signUp }) => {
  const student = await signUp();
  const { page, open, api } = student;
  await earn(student, 'cv-quiz', 2);
  await api(buyExtraSlot);

  await open(`/opportunities/${jobs[0].id}`);
  await button(page, /^Apply/).click();
  await expect(shown(page, 'You have 3 coins')).toBeVisible();
  await expect(shown(page, /^2 coins short$/)).toBeVisible();
  await expect(button(page, /^Submit/)).toBeDisabled();

  await page.getByLabel('Cover note').fill('Kept while I learn');
  await button(page, 'Earn coins in Learn').click();
  await expect(page.getByRole('heading', { name: 'Modules' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByLabel('Cover note')).toHaveValue('Kept while I learn');
});

test('withdrawing a boosted application refunds 15 coins', async ({ signUp }) => {
  const { page, open } = await signUp();
  await open(`/opportunities/${jobs[0].id}`);
  await button(page, /^Apply/).click();
  await page.getByLabel('Cover note').fill('I like tides.');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a file').click();
  await (await chooser).setFiles(A_CV);
  await expect(button(page, 'Remove file')).toBeVisible();
  await page.getByRole('switch', { name: 'Boost' }).click();
  await button(page, 'Submit · 15 coins').click();

  await button(page, /Submitted.*Boosted/).click();
  await expect(shown(page, 'I like tides.')).toBeVisible();
  await expect(button(page, 'Open your CV')).toBeVisible();
  await button(page, 'Withdraw application').click();
  await button(page, /^Withdraw$/).click();
  await expect(button(page, 'Withdraw application')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, /Withdrawn.*15 coins refunded/)).toBeVisible();

  await open('/wallet');
  await expect(shown(page, /^15 coins$/)).toBeVisible();
  await expect(shown(page, /^Refund/).locator('../..')).toContainText('+15');
});

test('a double tap on Apply sends nothing, the draft is kept whole, and a lost answer is not replayed', async ({
  signUp,
}) => {
  const { page, open, api } = await signUp();
  await open(`/opportunities/${jobs[1].id}`);
  await doubleTap(button(page, /^Apply/), 600);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a file').click();
  await (await chooser).setFiles(A_CV);
  await expect(button(page, 'Remove file')).toBeVisible();
  await page.getByRole('switch', { name: 'Boost' }).click();
  expect((await api(listApplications)).items).toEqual([]);

  await page.reload();
  await button(page, /^Apply/).click();
  await expect(shown(page, A_CV.name)).toBeVisible();
  await loseAnswer(page, '/applications');
  await button(page, 'Submit · 15 coins').click();
  await expect(shown(page, "You're offline").first()).toBeVisible();
  const [first] = (await api(listApplications)).items;
  await api(withdrawApplication, { params: { id: first.id } });

  await page.reload();
  await button(page, /^Apply/).click();
  await button(page, 'Submit · 15 coins').click();
  await expect(shown(page, 'Application sent')).toBeVisible();
  expect((await api(listApplications)).items).toMatchObject([
    { status: 'submitted', boosted: true, cvUrl: first.cvUrl },
    { status: 'withdrawn' },
  ]);
});

test('after a lost answer, a second extra slot is a second purchase', async ({ signUp }) => {
  const student = await signUp();
  const { page, open, api } = student;
  for (const topic of ['cv', 'offers']) await earn(student, `${topic}-quiz`);
  await open('/wallet');
  await loseAnswer(page, '/applications/extra-slot');
  for (const left of [10, 11]) {
    await expect(shown(page, `${left} of ${left} applications left`)).toBeVisible();
    await button(page, 'Redeem an extra slot').click();
    await expect(shown(page, `You still have ${left} applications left today`)).toBeVisible();
    await button(page, 'Spend 20 coins').click();
  }
  await expect(shown(page, '12 of 12 applications left')).toBeVisible();
  expect((await api(getMe)).coins).toBe(15);
});

test('4 of 5 right in a 20-coin quiz earns 16, and a retake earns 0', async ({ signUp }) => {
  const { page, open, api } = await signUp();
  const { questions } = await api(getActivity, { params: { slug: 'cv-quiz' } });
  const answers = await answersTo('cv-quiz', 4);
  const takeQuiz = async () => {
    await button(page, 'Start the questions').click();
    for (const [index, { options }] of questions.entries()) {
      await page.getByRole('radio', { name: options[answers[index]], exact: true }).click();
      if (index < questions.length - 1) await button(page, /^Next$/).click();
      else await doubleTap(button(page, /^Finish$/), 400);
    }
    await expect(shown(page, '4 of 5 right')).toBeVisible();
  };

  await open('/');
  await button(page, /^Learn$/).click();
  await button(page, /CV check-up.*Up to 20 coins/).click();
  await takeQuiz();
  await expect(shown(page, '16 coins earned')).toBeVisible();
  await button(page, 'Try again').click();
  await takeQuiz();
  await expect(shown(page, /^0 coins earned/)).toBeVisible();

  await button(page, /^Done$/).click();
  await expect(button(page, /CV check-up.*Done · 80%/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Coins.*31.*60 XP to go/)).toBeVisible();
});

test('an advanced activity shows a lock and an upgrade prompt, and no player', async ({ signUp }) => {
  const { page, open } = await signUp();
  await open('/learn');
  await button(page, /Negotiating your first offer.*Premium/).click();
  await expect(shown(page, 'Locked on the free plan')).toBeVisible();
  await expect(button(page, 'Start the questions')).toBeHidden();

  await button(page, 'Upgrade to Premium').click();
  await button(page, 'Get Premium').click();
  await button(page, 'Confirm purchase').click();
  await expect(shown(page, 'You are on Premium')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Start the questions')).toBeVisible();
});

test('test checkout gives Premium, the badge and 50 coins once, and keeping it stops a deletion', async ({
  signUp,
}) => {
  const { page, open, api } = await signUp();
  await open('/more');
  await button(page, /^Plan$/).click();
  await button(page, 'Get Premium').click();
  await button(page, 'Confirm purchase').click();

  await button(page, 'Manage or cancel').click();
  await button(page, 'Cancel Premium').click();
  await expect(shown(page, 'Cancelled. Premium lasts until')).toBeVisible();
  await button(page, 'Resume Premium').click();
  await button(page, 'Confirm purchase').click();
  await expect(shown(page, 'Paid until')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, 'Your profile')).toContainText('Premium');
  await button(page, /^Wallet$/).click();
  await expect(shown(page, '65 coins')).toBeVisible();
  await expect(shown(page, '+50')).toHaveCount(1);

  await open('/settings/delete');
  await page.getByLabel('Type DELETE').fill('DELETE');
  await button(page, 'Delete my account').click();
  await button(page, 'Keep it').click();
  await expect(shown(page, 'Nothing was deleted')).toBeVisible();
  expect((await api(getMe)).plan).toBe('premium');
});
