import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { NativeModules } from 'react-native';

import { App } from './src/App';
import { resolveApiUrl } from './src/services/device/apiUrl';
import { createExpoDevice } from './src/services/device/expo/createExpoDevice';

const apiUrl = resolveApiUrl({
  configuredUrl: process.env.EXPO_PUBLIC_API_URL,
  developmentBundleUrl: __DEV__ ? NativeModules.SourceCode.getConstants().scriptURL : undefined,
});
const device = createExpoDevice({ apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });

registerRootComponent(() => createElement(App, { device, apiUrl }));
