import { createPost, likePost, listFeed } from '@student-career/contract/community/posts';
import type { Post } from '@student-career/contract/community/posts';
import { act, screen } from '@testing-library/react-native';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { answer, pageWith, refuse, unreachable } from '@/testing/cannedServer';
import { press, type } from '@/testing/gestures';
import { answerConfirm, aUser, renderApp } from '@/testing/renderApp';
import { sendFile } from '@/utils/network/sendFile';

jest.mock('@/utils/network/sendFile', () => ({ sendFile: jest.fn() }));
jest.mock('@/utils/files/fileStore', () => ({
  fileStore: { put: async () => {}, locate: async () => 'file:///kept.mp4', removeStarting: async () => {} },
}));

const aPost = (overrides: Partial<Post> = {}): Post => ({
  id: 'post-1',
  authorId: 'mei',
  author: aUser({ id: 'mei', name: 'Mei Tanaka' }),
  text: 'Hello',
  media: [],
  repostOf: null,
  original: null,
  liked: false,
  likeCount: 2,
  commentCount: 0,
  repostCount: 0,
  hidden: false,
  trending: false,
  createdAt: '2026-01-01T00:00:00.000Z',
  ...overrides,
});

const pickVideoOf = async (seconds: number) => {
  const assets = [{ uri: 'file:///talk.mp4', duration: seconds * 1000, width: 640, height: 360 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ assets, canceled: false });
  await press('Add video');
};

test('refused photo access hides the attach options and links to system settings', async () => {
  jest
    .mocked(getMediaLibraryPermissionsAsync)
    .mockResolvedValueOnce({ granted: false, canAskAgain: false } as never);
  await renderApp('/posts/new');
  await screen.findByText('Photo access is off.');
  expect(screen.queryByRole('button', { name: /^Add / })).toBeNull();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a failed upload keeps the draft, and Retry sends the file only until it has arrived', async () => {
  jest
    .mocked(sendFile)
    .mockImplementationOnce(async () => unreachable())
    .mockResolvedValue({ status: 200, data: { url: '/media/talk' } });
  answer(listFeed, pageWith());
  answer(createPost, refuse('UNAVAILABLE', 'Try again in a moment'));
  await renderApp('/posts/new');
  await type('Your post', 'My talk');
  await pickVideoOf(181);
  expect(screen.getByText('A video can last 3 minutes at most.')).toBeOnTheScreen();
  await pickVideoOf(180);
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();

  await press('Post');
  expect(await screen.findByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
  await press('Retry');
  await screen.findByText('Try again in a moment');
  const create = answer(createPost, aPost());
  await press('Retry');
  await screen.findByText('No posts yet');
  expect(create.mock.lastCall[0].body).toEqual({ text: 'My talk', mediaUrls: ['/media/talk'] });
  expect(sendFile).toHaveBeenCalledTimes(2);
});

test('discarding a post during its upload does not publish it', async () => {
  let arrive: (sent: { status: number; data: unknown }) => void;
  jest.mocked(sendFile).mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  answer(listFeed, pageWith());
  const create = answer(createPost, aPost());
  await renderApp('/community');
  await press('New post');
  await pickVideoOf(5);
  await press('Post');
  await press('Back');
  await answerConfirm('Discard');
  await act(async () => arrive({ status: 200, data: { url: '/media/talk' } }));
  expect(create).not.toHaveBeenCalled();
});

test('an upload can be cancelled, which keeps the draft for another try', async () => {
  jest
    .mocked(sendFile)
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue({ status: 200, data: { url: '/media/talk' } });
  answer(listFeed, pageWith());
  const create = answer(createPost, aPost());
  await renderApp('/posts/new');
  await pickVideoOf(5);
  await press('Post');
  await press('Cancel upload');
  expect(create).not.toHaveBeenCalled();
  await press('Post');
  await screen.findByText('No posts yet');
  expect(create.mock.lastCall[0].body).toMatchObject({ mediaUrls: ['/media/talk'] });
});

test('a like that fails is put back, and a repost of what has gone cannot be shared', async () => {
  answer(listFeed, pageWith(aPost({ repostOf: 'gone' })));
  const like = answer(likePost, refuse('NOT_FOUND', 'That post was not found.'));
  await renderApp('/community');
  await press('Like, 2 likes');
  expect(like).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Like, 2 likes' })).toBeOnTheScreen();
  expect(screen.getByText('The shared post is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
