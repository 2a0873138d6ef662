// First, so that the kit gets the same mock of reanimated as these tests do.
import 'expo-router/testing-library';

import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getMe } from '@student-career/contract/people/accounts';
import { listNotifications } from '@student-career/contract/platform/notifications';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { cancelAllScheduledNotificationsAsync, scheduleNotificationAsync } from 'expo-notifications';
import fc from 'fast-check';
import { Animated } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { invalidate } from '@/api/invalidate';
import ReadCache from '@/api/ReadCache';
import { dropAllReads, loadRead, saveRead } from '@/api/savedReads';
import { useList } from '@/api/useList';
import { useRead } from '@/api/useRead';
import Avatar from '@/common/content/Avatar';
import Button from '@/common/controls/Button';
import { searchOptions } from '@/common/controls/searchOptions';
import { COUNTRY_OPTIONS } from '@/common/form/CountryField';
import ErrorState from '@/common/states/ErrorState';
import Markdown from '@/common/text/markdown/Markdown';
import { setOnline } from '@/stores/connection';
import { saveDraft, useDrafts } from '@/stores/drafts';
import { currentSession, endSession, restoreSession, startSession } from '@/stores/session';
import { answer, refuse, unreachable } from '@/testing/cannedServer';
import { completeAnswer } from '@/testing/completeAnswer';
import { press } from '@/testing/gestures';
import { aUser, chooseFromMenu } from '@/testing/renderApp';
import { replaceReminders } from '@/utils/device/notifications';
import { ApiError } from '@/utils/network/errors';
import { request } from '@/utils/network/http';
import { useMenu } from '@/utils/overlays/useMenu';
import { accountStorage } from '@/utils/storage/accountStorage';

const signIn = (id: string) => startSession({ token: `token of ${id}`, user: aUser({ id }) });
const mount = (hook) => renderHook(hook, { wrapper: ReadCache });

beforeEach(() => signIn('amara'));

test('a draft stays with its own account, and survives a restart', async () => {
  saveDraft('thread', 'Hello');
  await endSession();
  await signIn('mei');
  expect(useDrafts.getState().byKey).toEqual({});

  await signIn('amara');
  await restoreSession();
  expect(useDrafts.getState().byKey).toEqual({ thread: 'Hello' });
  expect(await AsyncStorage.getItem('account:mei:drafts')).toBeNull();
});

test('a late 401 for the last account does not sign out the next', async () => {
  answer(getMe, () => signIn('mei').then(refuse('UNAUTHENTICATED', 'Sign in again')));
  await expect(request(getMe)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(currentSession().user.id).toBe('mei');
});

test('a saved read stands in while offline, with its age, and goes once the server refuses it', async () => {
  answer(getMe, aUser());
  const first = mount(() => useRead(getMe, {}, { offline: true }));
  await waitFor(() => expect(first.result.current.data).toEqual(aUser()));
  expect(first.result.current.savedAt).toBeUndefined();
  first.unmount();

  answer(getMe, unreachable);
  const { result } = mount(() => useRead(getMe, {}, { offline: true }));
  await waitFor(() => expect(result.current.error?.code).toBe('OFFLINE'));
  expect(result.current).toMatchObject({ data: aUser(), savedAt: expect.any(Number) });

  answer(getMe, refuse('FORBIDDEN', 'No'));
  await act(() => result.current.refresh());
  expect(result.current.data).toBeUndefined();
  expect(accountStorage.keys()).toEqual(['read:index']);
});

test('saved reads stay within their limit and keep the newest', () => {
  const saves = fc.array(fc.tuple(fc.nat(20), fc.nat(240_000)), { minLength: 1, maxLength: 30, size: 'max' });
  const property = fc.property(saves, (entries) => {
    dropAllReads();
    for (const [key, size] of entries) saveRead(String(key), 'x'.repeat(size));
    const kept = accountStorage.keys().filter((key) => /^read:\d/.test(key));
    expect(kept.reduce((sum, key) => sum + accountStorage.getItem(key).length, 0)).toBeLessThanOrEqual(
      1_000_000,
    );
    const [key, size] = entries.at(-1);
    expect(loadRead(String(key)).data.length).toBe(size);
  });
  fc.assert(property, { seed: 1, numRuns: 15 });
});

test('a list pages on, and shows a write on every page, also when it was off screen for it', async () => {
  let version = 'old';
  answer(listNotifications, ({ query }) => ({
    items: [{ title: `${version} ${query.cursor ?? 'first'}` }],
    nextCursor: query.cursor ? null : 'second',
  }));
  const { result, rerender } = mount((limit = 1) => useList(listNotifications, { query: { limit } }));
  const shows = (...items) =>
    waitFor(() => expect(result.current.items.map(({ title }) => title)).toEqual(items));

  await shows('old first');
  act(() => result.current.loadMore());
  await shows('old first', 'old second');

  version = 'new';
  act(() => invalidate(listNotifications));
  await shows('new first', 'new second');

  rerender(2);
  await shows('new first');
  version = 'newer';
  rerender(1);
  await shows('newer first', 'newer second');
});

test('a picture that fails gives way to the monogram, and is tried again on reconnecting', () => {
  render(<Avatar name="Mei Lin" url="/media/portrait" />);
  const monogram = () => screen.queryByText('ML', { includeHiddenElements: true });
  act(() => {
    setOnline(false);
    screen.UNSAFE_getByType(Image).props.onError();
  });
  expect(monogram()).not.toBeNull();
  act(() => setOnline(true));
  expect(monogram()).toBeNull();
});

test('only the soonest 64 reminders of all groups are scheduled', async () => {
  const scheduled = [];
  jest.mocked(cancelAllScheduledNotificationsAsync).mockImplementation(() => scheduled.splice(0));
  jest.mocked(scheduleNotificationAsync).mockImplementation(({ content }) => scheduled.push(content.title));
  const inHours = (title, hours) => ({ title, body: '', at: Date.now() + hours * 3_600_000 });

  replaceReminders(
    'goals',
    Array.from({ length: 70 }, (_, index) => inHours(`goal ${index}`, index + 2)),
  );
  replaceReminders('saved', [inHours('past', -1), inHours('deadline', 1)]);
  await waitFor(() =>
    expect([scheduled.length, scheduled[0], scheduled.at(-1)]).toEqual([64, 'deadline', 'goal 62']),
  );
});

test('Markdown keeps text as text, and links only to the web and to mail', () => {
  render(
    <Markdown
      source={
        '## Role\n\nR&D, GPA > 3.0, team \\<10\n\n- [site](https://example.com) [run](javascript:alert(1))\n  - <b>bold</b> ![logo](https://example.com/a.png)'
      }
    />,
  );
  expect(screen.getByRole('heading')).toHaveTextContent('Role');
  expect(screen.getByText('R&D, GPA > 3.0, team <10')).toBeOnTheScreen();
  expect(screen.getByRole('link')).toHaveTextContent('site');
  expect(screen.getByText('<b>bold</b> logo')).toBeOnTheScreen();
});

test('a menu skips the items that do not apply, and runs the chosen one', async () => {
  const [hide, report] = [jest.fn(), jest.fn()];
  const Opener = () => {
    const showMenu = useMenu();
    const items = [false, { label: 'Hide', onPress: hide }, { label: 'Report', onPress: report }];
    return <Button label="Menu" onPress={() => showMenu(items)} />;
  };
  render(
    <SafeAreaInsetsContext value={{ bottom: 0 }}>
      <ActionSheetProvider>
        <Opener />
      </ActionSheetProvider>
    </SafeAreaInsetsContext>,
  );

  await press('Menu');
  await chooseFromMenu('Report');
  await waitFor(() => expect(report).toHaveBeenCalledTimes(1));
  expect(hide).not.toHaveBeenCalled();
});

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, a press starts %i springs', (reduced, springs) => {
  const setting = jest.spyOn(require('react-native-reanimated'), 'useReducedMotion').mockReturnValue(reduced);
  const spring = jest.spyOn(Animated, 'spring').mockReturnValue({ start: jest.fn() });
  render(<Button label="Go" onPress={jest.fn()} />);
  fireEvent(screen.getByText('Go'), 'pressIn');
  expect(spring).toHaveBeenCalledTimes(springs);
  spring.mockRestore();
  setting.mockRestore();
});

test.each([
  ['INTERNAL', 'This did not load', true],
  ['FORBIDDEN', 'No access', false],
  ['NOT_VERIFIED', 'No access', false],
])('%s says "%s", and offers Retry only if that can help', (code, title, retry) => {
  render(<ErrorState error={new ApiError(code, 'Why')} onRetry={jest.fn()} />);
  screen.getByText(title);
  expect(!!screen.queryByText('Retry')).toBe(retry);
});

test.each(
  Object.entries({
    UK: 'GB',
    'u.k.': 'GB',
    England: 'GB',
    USA: 'US',
    us: 'US',
    america: 'US',
    UAE: 'AE',
    Turkey: 'TR',
    turk: 'TR',
    holland: 'NL',
    'ivory coast': 'CI',
    'czech republic': 'CZ',
    'saint lucia': 'LC',
    'trinidad and tobago': 'TT',
    'the gambia': 'GM',
    niger: 'NE',
    "cote d'ivoire": 'CI',
  }),
)('the country picker puts first what is meant by "%s"', (typed, code) => {
  expect(searchOptions(COUNTRY_OPTIONS, typed, ['UA'])[0].value).toBe(code);
});

test('a canned answer is completed from the contract, and checked against it', () => {
  const { body, problems } = completeAnswer(getMe, { name: 'Mei', coins: 'many', colour: 'red' });
  expect(body).toMatchObject({ name: 'Mei', role: 'student', skills: [], gpa: null });
  expect(body).not.toHaveProperty('colour');
  expect(problems).toEqual([expect.stringMatching(/^coins must be a/)]);
});
