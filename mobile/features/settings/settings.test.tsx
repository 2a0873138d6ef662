import { createExportLink } from '@student-career/contract/people/privacy';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import { answer } from '@/testing/cannedServer';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-file-system', () => ({ Paths: {}, Directory: jest.fn() }));

test("a phone hands the export to its browser, and signing out removes the account's files", async () => {
  const cache = new Set(['DocumentPicker', 'ImagePicker', 'student-career-data.json', 'ExponentAsset-1.ttf']);
  const list = () => [...cache].map((name) => ({ name, delete: () => cache.delete(name) }));
  jest.mocked(Directory).mockImplementation(() => ({ list }));
  const clearImages = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  answer(createExportLink, { url: '/me/export/archive?pass=1' });
  await renderApp('/settings');

  fireEvent.press(screen.getByText('Download my data'));
  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^http.*archive\?pass=1$/)));

  fireEvent.press(screen.getByText('Sign out'));
  await waitFor(() => expect([...cache]).toEqual(['ExponentAsset-1.ttf']));
  expect(clearImages).toHaveBeenCalled();
});
