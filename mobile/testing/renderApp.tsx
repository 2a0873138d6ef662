import AsyncStorage from '@react-native-async-storage/async-storage';
import { BLANK_DETAILS, getMe } from '@student-career/contract/people/accounts';
import type { User } from '@student-career/contract/people/accounts';
import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { ActionSheetIOS, Alert } from 'react-native';

import ReadCache from '@/api/ReadCache';
import { returnTo } from '@/features/shell/returnTo';
import { awaitMail } from '@/stores/awaitedMail';
import { setOnline } from '@/stores/connection';
import { endSession, startSession } from '@/stores/session';
import { answer, forgetAnswers } from '@/testing/cannedServer';
import { hideToast } from '@/utils/overlays/toast';

// The router's test library brings reanimated's mock, which leaves this out.
require('react-native-reanimated').useReducedMotion = () => false;

export const aUser = (overrides: Partial<User> = {}): User => ({
  ...BLANK_DETAILS,
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Amara Okoye',
  email: 'amara@example.com',
  role: 'student',
  avatarUrl: null,
  verified: false,
  plan: 'free',
  level: 1,
  isSample: false,
  country: 'DE',
  educationLevel: 'undergrad',
  interests: [],
  skills: [],
  graduationYear: null,
  gpa: null,
  needFlag: false,
  timeZone: 'Europe/Berlin',
  premiumUntil: null,
  coins: 15,
  xp: 0,
  orgId: null,
  profileComplete: true,
  createdAt: '2026-01-01T00:00:00.000Z',
  ...overrides,
});

/** The real routes, each loaded only when it is opened. Timers are real. */
const routes = getMockContext(`${__dirname}/../app`);

const openApp = (route: string) =>
  render(
    <ReadCache>
      <ExpoRoot context={routes} location={route} />
    </ReadCache>,
  );

/** Opens the whole app at a route, signed in as `user`, or signed out with `null`. */
export const renderApp = async (route: string, user: User | null = aUser()) => {
  if (user) {
    answer(getMe, user);
    await startSession({ token: 'test-token', user });
  }
  openApp(route);
  await waitFor(() => expect(screen.queryAllByRole('button').length).toBeGreaterThan(0));
};

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
const iosMenu = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(() => {});

/** Presses a button of the system alert that `confirm` opened. */
export const answerConfirm = async (label: string) => {
  await waitFor(() => expect(alert).toHaveBeenCalled());
  const buttons = alert.mock.lastCall[2];
  alert.mockClear();
  await act(async () => buttons.find(({ text }) => text === label).onPress());
};

/** Picks an item of the menu that `useMenu` opened. */
export const chooseFromMenu = async (label: string) => {
  await waitFor(() => expect(iosMenu).toHaveBeenCalled());
  const [{ options }, choose] = iosMenu.mock.lastCall;
  iosMenu.mockClear();
  expect(options).toContain(label);
  await act(async () => choose(options.indexOf(label)));
};

afterEach(async () => {
  cleanup();
  hideToast();
  forgetAnswers();
  setOnline(true);
  returnTo('/');
  awaitMail(null);
  await endSession();
  await AsyncStorage.clear();
});
