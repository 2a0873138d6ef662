import { BLANK_LISTING, getListing } from '@student-career/contract/catalogue/listings';
import type { Listing } from '@student-career/contract/catalogue/listings';
import { createReport } from '@student-career/contract/console/reports';
import {
  listReminders,
  listSaved,
  markSeen,
  saveListing,
  unsaveListing,
} from '@student-career/contract/discovery/saved';
import { act, screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { openBrowserAsync } from 'expo-web-browser';

import { withAllFields } from '@/api/listings';
import { KEY_FACTS } from '@/features/listings/detail/keyFacts';
import { termsText } from '@/features/listings/wording';
import { answer, pageWith, unreachable } from '@/testing/cannedServer';
import { press, type } from '@/testing/gestures';
import { answerConfirm, aUser, chooseFromMenu, renderApp } from '@/testing/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const LISTING: Listing = {
  ...BLANK_LISTING,
  id: '00000000-0000-4000-8000-0000000000a1',
  title: 'Data Analyst Intern',
  description: 'Turn numbers into charts.',
  countries: ['US'],
  visa: 'none',
  facts: [{ topic: 'visa', value: 'none', sentence: 'We cannot sponsor visas.' }],
  readFields: ['visa'],
  source: 'Northwind',
  outline: [],
  converted: null,
  orgWebsite: null,
  confirmedAt: null,
  sponsorLicence: null,
  note: '',
  orgId: '00000000-0000-4000-8000-0000000000b1',
  orgName: 'Northwind',
  orgLogoUrl: null,
  appliesHere: true,
  contactId: '00000000-0000-4000-8000-0000000000c1',
  answers: { rate: 0.92, usualDays: 4 },
  status: 'open',
  isSample: false,
  createdAt: '2026-01-01T00:00:00.000Z',
  saved: false,
  applied: false,
  seen: true,
};
const TRACKING = { note: 'Ask Ravi', remind: true, appliedAt: null };

const openDetail = (overrides: Partial<Listing> = {}, user = aUser()) => {
  answer(getListing, { ...LISTING, ...overrides });
  return renderApp(`/opportunities/${LISTING.id}`, user);
};

test('Detail paints from the row while the rest loads, and then marks the listing as seen', async () => {
  let arrive: (listing: Listing) => void;
  answer(getListing, () => new Promise<Listing>((resolve) => (arrive = resolve)));
  const { description, facts, contactId, ...row } = LISTING;
  answer(listSaved, pageWith({ ...row, ...TRACKING }));
  const seen = answer(markSeen);
  await renderApp('/saved');
  await press(/^Data Analyst Intern/);

  expect(await screen.findByText('Answers 9 in 10, usually within 4 days')).toBeOnTheScreen();
  expect(screen.queryByText(description)).toBeNull();
  await act(async () => arrive({ ...LISTING, seen: false }));
  expect(screen.getByText(description)).toBeOnTheScreen();
  expect(screen.getByLabelText('Does not fit')).toBeOnTheScreen();
  await waitFor(() => expect(seen).toHaveBeenCalledTimes(1));

  await press('No visa sponsorship: show the sentence');
  expect(await screen.findByText('We cannot sponsor visas.')).toBeOnTheScreen();
});

test('a sorted description shows the note, ticks a requirement, and folds the small print', async () => {
  const [needs, legal] = ['## Requirements\n\n- Good Python skills\n\n', 'We keep your data.'];
  await openDetail(
    {
      saved: true,
      note: 'Ask Ravi',
      description: needs + legal,
      facts: [{ topic: 'skill', value: 'Python', sentence: 'Good Python skills' }],
      outline: [
        { section: 'required', field: 'description', start: 0, end: needs.length },
        { section: 'legal', field: 'description', start: needs.length, end: (needs + legal).length },
      ],
    },
    aUser({ skills: ['Python'] }),
  );
  expect(await screen.findByText('You have Python')).toBeOnTheScreen();
  expect(screen.getByText('Ask Ravi')).toBeOnTheScreen();
  expect(screen.queryByText(legal)).toBeNull();
  await press('Legal notices');
  expect(screen.getByText(legal)).toBeOnTheScreen();
});

test('a copy that release 0.2.0 saved has every field that is drawn', () => {
  const { level, terms, homeTuition, readFields, source, outline, converted, note, ...older } = LISTING;
  const shown = withAllFields(older as Listing);
  expect(termsText(older as Listing)).toBe('');
  expect(KEY_FACTS.internship.map(({ read }) => read(shown, { country: 'DE' }).value)).toContain(
    'No visa sponsorship',
  );
});

test('a bookmark that fails goes back, and one tapped off and on keeps its note', async () => {
  answer(unsaveListing, unreachable);
  await openDetail({ saved: true });
  await screen.findByText(LISTING.description);
  // No refetch answers, so the bookmark shows only what the app itself sets.
  answer(getListing, () => new Promise<Listing>(() => {}));
  await press('Unsave');
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();

  answer(unsaveListing, { removed: TRACKING });
  const save = answer(saveListing);
  await press('Unsave');
  expect(await screen.findByText('Removed from Saved, with your note')).toBeOnTheScreen();
  await press('Save');
  expect(save.mock.lastCall[0].body).toEqual({ note: TRACKING.note, remind: true });
});

test('a listing with no owner opens its site, hides Message, and can be marked as applied', async () => {
  const save = answer(saveListing);
  await openDetail({ appliesHere: false, contactId: null, applyUrl: 'https://jobs.example.com/1' });
  await screen.findByText(LISTING.description);
  await press('Apply on their site');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://jobs.example.com/1');
  expect(screen.queryByRole('button', { name: /^Message/ })).toBeNull();
  await press('I applied');
  expect(save.mock.lastCall[0].body).toEqual({ appliedAt: expect.any(String) });
});

test('a report needs a reason, and typed details are not lost without a question', async () => {
  const send = answer(createReport);
  await openDetail({ status: 'closed' });
  await press('Report this listing');
  await press('Send report');
  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();

  await press('Wrong details', 'radio');
  await type('Details', 'The pay is monthly');
  await press('Close');
  await answerConfirm('Cancel');
  await press('Send report');
  expect(send.mock.lastCall[0].body).toEqual({
    targetType: 'listing',
    targetId: LISTING.id,
    reason: 'Wrong details: The pay is monthly',
  });
  expect(screen.getByRole('button', { name: 'Closed to applications' })).toBeDisabled();
});

test('a reminder is scheduled on the phone, and can be turned off', async () => {
  const reminder = { title: 'Data Analyst Intern at Northwind', body: 'Closes soon', link: '/saved' };
  answer(listReminders, { items: [{ ...reminder, at: '2099-01-16T08:00:00.000Z' }] });
  answer(listSaved, pageWith({ ...LISTING, ...TRACKING, deadline: '2099-01-19' }));
  const save = answer(saveListing);
  await renderApp('/saved');
  await waitFor(() =>
    expect(scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ content: expect.objectContaining({ title: reminder.title }) }),
    ),
  );

  await press('More for Data Analyst Intern');
  await chooseFromMenu('Turn the reminder off');
  await waitFor(() => expect(save.mock.lastCall[0].body).toEqual({ remind: false }));
});
