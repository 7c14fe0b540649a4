import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { resolveApiUrl } from '../src/services/device/apiUrl';
import { createBrowserDevice } from './stand-ins/createBrowserDevice';

const apiUrl = resolveApiUrl({
  // The tests serve the exported preview at the API's origin.
  configuredUrl: __DEV__ ? process.env.EXPO_PUBLIC_API_URL : window.location.origin,
  developmentBundleUrl: window.location.href,
});
const device = createBrowserDevice({ apiUrl });

registerRootComponent(function Preview() {
  return <App device={device} apiUrl={apiUrl} />;
});
