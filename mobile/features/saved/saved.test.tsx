import AsyncStorage from '@react-native-async-storage/async-storage';
import { BLANK_LISTING } from '@student-career/contract/catalogue/listings';
import { listSaved } from '@student-career/contract/discovery/saved';
import { searchListings } from '@student-career/contract/discovery/search';
import { screen } from '@testing-library/react-native';

import { answer, pageWith, unreachable } from '@/testing/cannedServer';
import { aUser, renderApp } from '@/testing/renderApp';

const { level, terms, role, qualification, ...headline } = BLANK_LISTING;
const row = { ...headline, id: 'clerk', title: 'Clerk', orgName: 'Acme', status: 'open' };
const COPIES = {
  '@"/saved",#,#limit:100,group:"jobs",,': pageWith({ ...row, note: 'Ask Ravi' }),
  '@"/opportunities",#,#sort:"best",q:"a: b",kind:"job",currency:"EUR",,': {
    ...pageWith({ ...row, highlights: [] }),
    total: 1,
    counts: null,
  },
};

test.each([
  ['/saved', 'Ask Ravi'],
  ['/search?q=a%3A%20b', 'Clerk'],
])('%s opens offline from what release 0.2.0 kept', async (route, text) => {
  const user = aUser({ country: 'DE' });
  const keep = (key: string, value: unknown) =>
    AsyncStorage.setItem(`account:${user.id}:read:${key}`, JSON.stringify(value));
  for (const [key, data] of Object.entries(COPIES)) await keep(key, { data, savedAt: 1 });
  await keep(
    'index',
    Object.keys(COPIES).map((key) => [key, 1000]),
  );
  answer(listSaved, unreachable);
  answer(searchListings, unreachable);

  await renderApp(route, user);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
