import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import { listSavedSearches, markSearchSeen } from '@student-career/contract/discovery/saved-searches';
import { listScholarshipMatches } from '@student-career/contract/discovery/scholarships';
import { searchListings, suggestSearches } from '@student-career/contract/discovery/search';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { plainText } from '@/common/text/markdown/plainText';
import { dateNote, rowTags } from '@/features/listings/tags';
import { placeSeenFrom, termsText } from '@/features/listings/wording';
import { fromAddress, toAddress, toCriteria, withCriteria } from '@/features/search/search';
import { answer, pageWith } from '@/testing/cannedServer';
import { renderApp } from '@/testing/renderApp';

const ORG_ID = '00000000-0000-4000-8000-0000000000aa';

const aHit = (title, more = {}) => ({
  ...BLANK_LISTING,
  id: title,
  title,
  orgId: ORG_ID,
  orgName: 'Northwind Labs',
  answers: null,
  status: 'open',
  highlights: [],
  ...more,
});
const found = (items, more = {}) => ({ ...pageWith(...items), total: items.length, nearTotal: 0, ...more });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const inDays = (days) => dayjs().add(days, 'day').format('YYYY-MM-DD');

describe('the address', () => {
  test('carries every criterion there and back', () => {
    const criteria = {
      kind: 'job',
      q: 'C++ "100%" -c#',
      orgId: ORG_ID,
      country: ['DE', 'FR'],
      city: ['Washington, DC'],
      visa: 'possible',
      paid: true,
      maxYears: 0,
      minPay: 53_000,
      currency: 'EUR',
    };
    expect(toCriteria(fromAddress(toAddress(withCriteria(criteria))))).toEqual(criteria);
  });

  test('loses what the server would refuse, and what does not suit the tab', () => {
    const address = {
      tab: 'program',
      sort: 'pay',
      country: 'ZZ',
      intake: '13',
      paid: 'true',
      maxTuition: '0',
    };
    expect(fromAddress(address).sort).toBe('best');
    expect(toCriteria(fromAddress(address))).toEqual({ kind: 'program', maxTuition: 0, currency: 'USD' });
  });
});

describe("a row's words", () => {
  test('say what is pressing in tags, and the rest in small print', () => {
    const pay = { min: 25.5, max: 25.5, currency: 'USD', period: 'hour' };
    const soon = aHit('A', { pay, durationMonths: 6, deadline: inDays(3), minYears: 5, visa: 'sponsors' });
    expect(termsText(soon)).toBe('$25.50 an hour · 6 months');
    expect(rowTags(soon).map(({ label }) => label)).toEqual([
      'Closes in 3 days',
      'Sponsors visas',
      'Asks for 5+ years',
    ]);

    const yearly = aHit('B', { deadline: '2099-12-31', deadlineRecurs: true });
    expect([rowTags(yearly), dateNote(yearly)]).toEqual([[], 'Usually closes 31 Dec']);
  });

  test('name the country of a town abroad', () => {
    const hit = aHit('A', { locations: [{ city: 'Berlin', country: 'DE' }], workMode: 'hybrid' });
    expect([placeSeenFrom('DE', hit), placeSeenFrom('IN', hit)]).toEqual([
      'Berlin · Hybrid',
      'Berlin, Germany · Hybrid',
    ]);
  });
});

test('Compare shows requirements without their marks', () => {
  expect(plainText('## Entry\n\n- **IELTS** 6.5\n- GPA \\> 3 & a [CV](https://example.org)')).toBe(
    'Entry\n• IELTS 6.5\n• GPA > 3 & a CV',
  );
});

describe('Search', () => {
  test('shows the mended query and labels near matches, then offers the query again', async () => {
    const hits = [aHit('Data Analyst'), aHit('Data Clerk', { near: true })];
    answer(searchListings, ({ query }) =>
      query.q ? found(hits, { nearTotal: 1, correctedQuery: 'data analyst' }) : found([]),
    );
    await renderApp('/search');
    const field = screen.getByLabelText('Search jobs');
    fireEvent.changeText(field, 'data analist');
    expect(await screen.findByText('1 result for data analyst')).toBeOnTheScreen();
    expect(screen.getByText('Near matches')).toBeOnTheScreen();

    fireEvent(field, 'submitEditing');
    await press('Clear search');
    fireEvent(field, 'focus');
    await press('Recent search: data analist');
    expect(field).toHaveDisplayValue('data analist');
  });

  test('full matches that follow near ones have a heading of their own', async () => {
    answer(searchListings, () => found([aHit('Statistician', { near: true }), aHit('Lead Data Scientist')]));
    await renderApp('/search');
    expect(await screen.findByText('Harder to get')).toBeOnTheScreen();
    expect(screen.queryByText('Probably closed')).toBeNull();
  });

  test('typed words open their tab and become chips, which one tap takes back', async () => {
    const remote = { start: 0, end: 6, criteria: { workMode: ['remote'] } };
    answer(searchListings, ({ query }) =>
      found([aHit('Designer', { lacks: [0] })], {
        understood: query.q?.startsWith('remote') ? [remote] : [],
      }),
    );
    await renderApp('/search');
    const field = screen.getByLabelText('Search jobs');
    fireEvent.changeText(field, 'intern');
    await screen.findByLabelText('Search internships');
    fireEvent.changeText(field, 'international');
    await screen.findByLabelText('Search jobs');

    fireEvent.changeText(field, 'remote design intern');
    await screen.findByText('Missing: Remote');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Remote', checked: true }));
    await waitFor(() =>
      expect(screen.getByLabelText('Search internships')).toHaveDisplayValue('design intern'),
    );
    fireEvent.press(screen.getByRole('tab', { name: 'Jobs' }));
    expect(await screen.findByLabelText('Search jobs')).toHaveDisplayValue('design intern');
  });

  test('the sheet counts what the list counts, and words a further country as an addition', async () => {
    const country = [
      { value: 'US', count: 7 },
      { value: 'CA', count: 3, adds: 2 },
    ];
    const kind = [
      { value: 'internship', count: 40 },
      { value: 'job', count: 7 },
    ];
    answer(
      searchListings,
      found([aHit('Nurse')], { total: 1280, nearTotal: 1273, counts: { country, kind } }),
    );
    await renderApp('/search?q=nurse&country=US');
    expect(await screen.findByText('40 matches in Internships')).toBeOnTheScreen();
    await press('Filters · 1');
    expect(await screen.findByText('Canada · +2')).toBeOnTheScreen();
    expect(screen.getByText('Show 7 results')).toBeOnTheScreen();
  });

  test('unfolds look-alikes beneath their row', async () => {
    answer(searchListings, ({ query }) =>
      found([
        query.lookalikesOf === ORG_ID
          ? aHit('Barista', { probablyClosed: true })
          : aHit('Barista', { id: ORG_ID, lookalikes: 1 }),
      ]),
    );
    await renderApp('/search');
    await press('and 1 more titled Barista');
    expect(await screen.findByText('Probably closed')).toBeOnTheScreen();
  });

  test('shows a listing once although it comes twice', async () => {
    answer(searchListings, found([aHit('Data Analyst'), aHit('Data Clerk'), aHit('Data Analyst')]));
    await renderApp('/search');
    await screen.findByText('Data Clerk');
    expect(screen.getAllByText('Data Analyst')).toHaveLength(1);
  });

  test('follows a suggested place as a filter', async () => {
    const search = answer(searchListings, found([aHit('Data Analyst')]));
    answer(suggestSearches, {
      items: [{ type: 'place', label: 'Zürich', count: 4, criteria: { q: '', city: ['Zürich'] } }],
    });
    await renderApp('/search');
    fireEvent.changeText(screen.getByLabelText('Search jobs'), 'zur');
    await press('Suggested place: Zürich, 4 results');
    expect(await screen.findByRole('checkbox', { name: 'Zürich' })).toBeChecked();
    await waitFor(() => expect(search.mock.lastCall[0].query).toMatchObject({ city: ['Zürich'] }));
    expect(search.mock.lastCall[0].query.q).toBeUndefined();
  });

  test('with no matches, offers the one filter to drop', async () => {
    answer(searchListings, ({ query }) =>
      query.workMode
        ? found([], { dropFilter: { name: 'workMode', count: 1 } })
        : found([aHit('Data Analyst')]),
    );
    await renderApp('/search?country=FR&workMode=remote');
    expect(await screen.findByText('No matches — clear filters')).toBeOnTheScreen();
    await press('Drop “Remote” for 1 result');
    expect(await screen.findByText('Data Analyst')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'France' })).toBeChecked();
  });

  test('leads Scholarships with the matches and their reasons', async () => {
    answer(searchListings, found([aHit('Other Award')]));
    answer(listScholarshipMatches, pageWith(aHit('Horizons Award', { reasons: ['Open to your country'] })));
    await renderApp('/search?tab=scholarship');
    expect(await screen.findByText('Open to your country')).toBeOnTheScreen();
  });

  test('opens a saved search with its new matches first', async () => {
    const search = answer(
      searchListings,
      found([aHit('Data Intern', { isNew: true })], { latestArrival: 9 }),
    );
    const criteria = { kind: 'internship', q: 'data', paid: true };
    answer(
      listSavedSearches,
      pageWith({ id: ORG_ID, name: 'data · Internships', criteria, seenUpTo: 7, newCount: 2 }),
    );
    const seen = answer(markSearchSeen);
    await renderApp('/search?country=FR');
    await press('Saved');
    await press(/Saved searches/);
    fireEvent.press(await screen.findByText('2 new'));

    await waitFor(() => expect(search.mock.lastCall[0].query).toMatchObject({ ...criteria, newSince: 7 }));
    expect(search.mock.lastCall[0].query.country).toBeUndefined();
    expect(screen.getByText('New')).toBeOnTheScreen();
    await waitFor(() => expect(seen.mock.lastCall[0].query).toEqual({ upTo: 9 }));
  });
});
