import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { startSession } from '@/stores/session';
import { talkTo } from '@/testing/liveServer';
import { openApp } from '@/testing/renderApp';

import { TestServer } from '../../../e2e/support/server';
import { prepareTour, routesLeftOut, STOPS } from '../../../e2e/support/tour';
import type { Tour } from '../../../e2e/support/tour';

let server: TestServer;
let tour: Tour;

beforeAll(async () => {
  server = await TestServer.launch(true);
  talkTo(server.url);
  tour = await prepareTour(server.url);
});

afterAll(() => server.dispose());

/** A browser draws text anywhere. A phone draws it only inside a Text. */
const looseText = (node, parent = ''): string[] => {
  if (typeof node === 'string') return parent === 'Text' ? [] : [`"${node}" in a ${parent}`];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) => looseText(child, node.type));
};

test('every route has a stop on the tour', () => expect(routesLeftOut()).toEqual([]));

test.each(STOPS)('$route draws what the server holds', async ({ as, address, shows }) => {
  await AsyncStorage.multiSet(Object.entries(tour.stored));
  const account = tour.accounts[as];
  if (account) await startSession({ token: account.token, user: account.user });
  openApp(address(tour));

  await screen.findAllByText(shows);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  expect(
    screen.queryByText(/^(Retry|Not found|This did not load|The app hit a problem)$/),
  ).not.toBeOnTheScreen();
  expect(looseText(screen.toJSON())).toEqual([]);
});
