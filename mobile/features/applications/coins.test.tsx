import {
  boostApplication,
  createApplication,
  getApplication,
  getApplyContext,
  listApplications,
} from '@student-career/contract/applying/applications';
import { createAttempt, getActivity } from '@student-career/contract/applying/learning';
import { getPlan } from '@student-career/contract/applying/plan';
import { getQuestions } from '@student-career/contract/applying/screening';
import { getWallet } from '@student-career/contract/applying/wallet';
import { BLANK_LISTING, getListing } from '@student-career/contract/catalogue/listings';
import { getHome } from '@student-career/contract/discovery/home';
import { listTracked } from '@student-career/contract/tracker/tracked';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { invalidate } from '@/api/invalidate';
import { useDrafts } from '@/stores/drafts';
import { answer, pageWith, unreachable } from '@/testing/cannedServer';
import { press, type } from '@/testing/gestures';
import { renderApp } from '@/testing/renderApp';

const allowance = { used: 3, limit: 10, left: 7 };
const bursary = {
  ...BLANK_LISTING,
  id: 'bursary',
  kind: 'scholarship',
  basis: 'need',
  title: 'First Steps Bursary',
  orgId: 'trust',
  orgName: 'Baobab Trust',
  appliesHere: true,
  status: 'open',
  answers: null,
  facts: [],
};

test('the Apply sheet keeps the note, offers the last CV, and retries an unsent application as the same write', async () => {
  answer(getListing, bursary);
  answer(getApplyContext, { coins: 12, allowance, lastCv: { url: '/media/cv', name: 'Amara CV.pdf' } });
  answer(listTracked, { ...pageWith(), counts: [] });
  answer(getQuestions, { questions: ['Which course?', 'Anything else?'] });
  await renderApp('/opportunities/bursary');

  await press(/^Apply/);
  await screen.findByText(/email, grades and whether you have financial need/);
  await type('Cover note', 'I am the first in my family');
  await type('Which course?', 'Law');
  await press('Close');
  await press(/^Apply/);
  await screen.findByDisplayValue('I am the first in my family');
  await screen.findByText('Amara CV.pdf');

  const lost = answer(createApplication, unreachable);
  await press('Submit · 5 coins');
  expect(await screen.findAllByText("You're offline")).not.toEqual([]);
  const sent = answer(createApplication, { id: 'sent' });
  answer(getApplication, { status: 'submitted' });
  await press('Submit · 5 coins');
  await screen.findByText('My applications');

  const [{ body, headers }] = sent.mock.lastCall;
  expect(body).toEqual({
    opportunityId: 'bursary',
    coverNote: 'I am the first in my family',
    cvUrl: '/media/cv',
    boosted: false,
    answers: [{ question: 'Which course?', answer: 'Law' }],
    sharesNeed: true,
  });
  expect(headers['Idempotency-Key']).toBe(lost.mock.lastCall[0].headers['Idempotency-Key']);
  expect(useDrafts.getState().byKey).toEqual({});
});

test('a tap on what has just appeared under the finger is ignored, and a later one is not', async () => {
  answer(getListing, bursary);
  answer(getApplyContext, { coins: 12, allowance, lastCv: null });
  const sent = answer(createApplication, unreachable);
  await renderApp('/opportunities/bursary');
  const tap = async (name: RegExp, timestamp: number) => {
    const control = await screen.findByRole('button', { name });
    await act(
      async () => void fireEvent.press(control, { nativeEvent: { pageX: 200, pageY: 800, timestamp } }),
    );
  };

  await tap(/^Apply/, 1000);
  await tap(/^Submit/, 1700);
  expect(sent).not.toHaveBeenCalled();
  await tap(/^Submit/, 2000);
  expect(sent).toHaveBeenCalledTimes(1);
});

test('the player keeps its answers when handing in fails, then explains the wrong one', async () => {
  const questions = [{ text: 'What is gross pay?', options: ['After tax', 'Before tax'] }];
  answer(getActivity, {
    id: 'pay',
    type: 'quiz',
    title: 'Pay',
    questionCount: 1,
    completed: null,
    questions,
  });
  await renderApp('/learn/pay');
  await press('Start the questions');
  await press('After tax', 'radio');

  answer(createAttempt, unreachable);
  await press('Finish');
  const review = [{ correctIndex: 1, explanation: 'Deductions come out of it.' }];
  const marked = answer(createAttempt, { coinsAwarded: 0, xpAwarded: 0, newLevel: null, review });
  await press('Finish');
  await screen.findByText('0 of 1 right');
  await screen.findByText('Deductions come out of it.');
  expect(marked.mock.lastCall[0].body).toEqual({ answers: [0] });
});

test('Home takes one request, and gives a new user prompts', async () => {
  const home = answer(getHome, {
    allowance,
    coins: 42,
    xp: 520,
    challenges: [],
    matches: [],
    scholarships: [],
  });
  await renderApp('/');
  for (const text of ['7 of 10', 'Level 3 · 380 XP to go', 'Save your first search', /Check your profile/]) {
    await screen.findByText(text);
  }
  expect(home).toHaveBeenCalledTimes(1);
});

test('the Wallet stays readable offline', async () => {
  const entry = {
    id: 'one',
    amount: 15,
    reason: 'activity',
    label: 'Welcome coins',
    createdAt: '2027-01-01T00:00:00Z',
  };
  answer(getWallet, { ...pageWith(entry), coins: 15 });
  await renderApp('/wallet');
  await screen.findByText('+15');

  answer(getWallet, unreachable);
  await act(async () => invalidate(getWallet));
  await screen.findByText(/^Last updated /);
  expect(screen.getByText('Welcome coins')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /extra slot/ })).toBeDisabled();
});

test('the Wallet boosts the chosen application and shows the new balance', async () => {
  answer(getWallet, { ...pageWith(), coins: 12 });
  const offered = answer(listApplications, pageWith({ id: 'waiting', listing: bursary }));
  await renderApp('/wallet');
  await press(/Redeem a boost/);

  const boost = answer(boostApplication, {});
  answer(getWallet, { ...pageWith(), coins: 2 });
  await press(/Boost First Steps Bursary/);
  await screen.findByText('2 coins');
  expect(offered.mock.calls[0][0].query).toMatchObject({ boostable: true });
  expect(boost.mock.lastCall[0].params).toEqual({ id: 'waiting' });
});

test('with no store, Plan says that Premium cannot be bought', async () => {
  answer(getPlan, { subscription: null, testPurchases: false });
  await renderApp('/plan');
  await screen.findByText(/Premium cannot be bought/);
  expect(screen.queryByRole('button', { name: 'Get Premium' })).toBeNull();
});
