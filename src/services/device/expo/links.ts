import { openSettings, openURL } from 'expo-linking';

import type { Links } from '../types';

export const links: Links = {
  // canOpenURL is false for tel: on Android 11 and later, although openURL works. A rejection
  // means that no app handles the URL, or that the user cancelled the prompt.
  openUrl: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings,
};
