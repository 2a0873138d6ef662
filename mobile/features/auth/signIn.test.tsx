import { createClaim } from '@student-career/contract/console/claims';
import { searchUniversities } from '@student-career/contract/discovery/organisations';
import { getMe, updateMe } from '@student-career/contract/people/accounts';
import {
  getSignInOptions,
  requestEmailLink,
  signInWithApple,
  verifySignIn,
} from '@student-career/contract/people/auth';
import { listNotifications } from '@student-career/contract/platform/notifications';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { getMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { getItemAsync } from 'expo-secure-store';
import { createHash } from 'node:crypto';

import { invalidate } from '@/api/invalidate';
import { answer, pageWith, refuse, unreachable } from '@/testing/cannedServer';
import { press, type } from '@/testing/gestures';
import { answerConfirm, aUser, renderApp } from '@/testing/renderApp';

jest.mock('expo-apple-authentication', () => {
  const { Button } = require('react-native');
  return {
    signInAsync: jest.fn(),
    AppleAuthenticationScope: {},
    AppleAuthenticationButtonStyle: {},
    AppleAuthenticationButtonType: {},
    AppleAuthenticationButton: ({ onPress }) => <Button title="Continue with Apple" onPress={onPress} />,
  };
});

const options = { apple: true, mailPrinted: false, sampleAccounts: [] };
const newcomer = aUser({ name: '', country: null, educationLevel: null, profileComplete: false });

test('a link opened while signed out leads to its screen once the code is right', async () => {
  answer(getSignInOptions, options);
  answer(requestEmailLink, {});
  answer(verifySignIn, refuse('SIGN_IN_FAILED', 'That code is wrong'));
  await renderApp('/notifications', null);

  await type('Email', ' Amara@Example.com ');
  await press('Continue with email');
  await type('Code', '123 456');
  await press('Sign in');
  await screen.findByText('That code is wrong');

  const verify = answer(verifySignIn, { token: 'secret', user: aUser() });
  answer(listNotifications, { ...pageWith(), unread: 0 });
  await press('Sign in');

  await screen.findByText('Nothing new');
  expect(verify.mock.lastCall[0].body).toEqual({ email: 'amara@example.com', code: '123456' });
  expect(await getItemAsync('session-token')).toBe('secret');
});

test('Apple sign-in shows Apple only the hash of the nonce', async () => {
  const asked = answer(getSignInOptions, options);
  const signIn = answer(signInWithApple, { token: 'secret', user: newcomer });
  jest
    .mocked(signInAsync)
    .mockResolvedValue({ identityToken: 'jwt', fullName: { givenName: 'Mei', familyName: 'Lin' } });
  await renderApp('/welcome', null);
  await waitFor(() => expect(asked).toHaveBeenCalled());

  await press('Continue with Apple');
  await screen.findByText('What brings you here?');
  const { nonce, ...sent } = signIn.mock.lastCall[0].body;
  expect(sent).toEqual({ identityToken: 'jwt', name: 'Mei Lin' });
  expect(jest.mocked(signInAsync).mock.lastCall[0].nonce).toBe(
    createHash('sha256').update(nonce).digest('hex'),
  );
});

test('an educator’s claim that fails keeps the form, and is repeated under the same idempotency key', async () => {
  const educator = aUser({ role: 'educator' });
  answer(updateMe, educator);
  const failed = answer(createClaim, unreachable);
  await renderApp('/', newcomer);

  // A wrong grade, typed under a role that has that field, must not hold up the form.
  await press(/Student/);
  await type('GPA or grade (optional)', '85');
  await press('Back');
  await press(/Educator/);
  await press('Finish');
  await screen.findByText('Enter the name of your organisation');

  await type('Name', 'Jonas Weber');
  await press(/^Country/);
  await type('Search', 'turkey');
  await press(/rkiye/, 'radio');
  await press('Doctorate', 'radio');
  answer(
    searchUniversities,
    pageWith({ id: 'lakeside', name: 'Lakeside University', city: null, country: 'CA' }),
  );
  await type('University', 'lakes');
  await press(/^Lakeside University/, 'radio');
  await press('Finish');
  await screen.findByText("You're offline");

  const claimed = answer(createClaim, {});
  answer(getMe, educator);
  await press('Finish');
  await screen.findByRole('tab', { name: 'More' });
  expect(claimed.mock.lastCall[0].body).toEqual({
    orgName: 'Lakeside University',
    orgId: 'lakeside',
    evidenceUrl: null,
  });
  expect(claimed.mock.lastCall[0].headers['Idempotency-Key']).toBe(
    failed.mock.lastCall[0].headers['Idempotency-Key'],
  );
});

test('Edit profile asks before discarding, and reads a decimal comma', async () => {
  const save = answer(updateMe, aUser());
  await renderApp('/more');
  await press('Edit profile');
  await type('GPA or grade (optional)', '3,5');
  await type('Skills', 'SQL, Figma');
  await press('Back');
  await answerConfirm('Keep editing');

  await press('Save');
  await screen.findByText('Profile saved');
  expect(save.mock.lastCall[0].body).toMatchObject({ gpa: 3.5, skills: ['SQL', 'Figma'] });
  await waitFor(() => expect(screen.queryByLabelText('GPA or grade (optional)')).toBeNull());
});

test('refused photo access hides the attach option and links to the settings', async () => {
  jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await renderApp('/profile/edit');
  await screen.findByRole('button', { name: 'Open settings' });
  expect(screen.queryByRole('button', { name: 'Choose photo' })).toBeNull();
});

test('a 401 signs out', async () => {
  await renderApp('/more');
  answer(getMe, refuse('UNAUTHENTICATED', 'Sign in again'));
  act(() => invalidate(getMe));
  await screen.findByRole('button', { name: 'Continue with email' });
  expect(await getItemAsync('session-token')).toBeNull();
});
