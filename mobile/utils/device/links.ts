import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';

import { publicLink } from '@/utils/network/serverUrl';
import { showToast } from '@/utils/overlays/toast';

/** Addresses come from other people's text, so no other scheme is ever opened. */
export const isSafeLink = (url: string): boolean => /^(https?:\/\/|mailto:)\S/i.test(url);

export const openLink = (url: string): void => {
  const inAppBrowser = Platform.OS !== 'web' && /^http/i.test(url);
  const fail = (): void => showToast('This link cannot be opened');
  if (isSafeLink(url)) (inAppBrowser ? openBrowserAsync(url) : Linking.openURL(url)).catch(fail);
  else fail();
};

export const copyText = async (text: string, confirmation = 'Copied'): Promise<void> =>
  showToast((await setStringAsync(text)) ? confirmation : 'Could not copy');

/** Shares a link to one of the app's routes. In a browser it is copied. */
export const shareRoute = async (route: string, title: string): Promise<void> => {
  const url = publicLink(route);
  if (Platform.OS === 'web') await copyText(url, 'Link copied');
  else
    await Share.share(
      Platform.OS === 'ios' ? { url, message: title } : { title, message: `${title}\n${url}` },
    );
};

/** Only phones ever refuse a permission that the settings app can give back. */
export const openPermissionSettings = (): void => void Linking.openSettings();
