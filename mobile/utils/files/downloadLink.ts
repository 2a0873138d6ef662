import { Linking } from 'react-native';

/** The system's browser downloads the file, so it goes on in the background and leaves no copy in the app. */
export const downloadLink = async (url: string): Promise<void> => void (await Linking.openURL(url));
