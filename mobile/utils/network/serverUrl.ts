import Constants from 'expo-constants';
import { Platform } from 'react-native';

const configured = (Constants.expoConfig?.extra?.apiUrl as string | undefined) ?? 'http://localhost:3000';

/** The backend's origin. The web build is served by the backend, so there it is the page's own. */
export const SERVER_URL = Platform.OS === 'web' ? window.location.origin : configured.replace(/\/$/, '');

/** The address at which anyone can open one of the app's routes. */
export const publicLink = (route: string): string => `${SERVER_URL}/app${route}`;
