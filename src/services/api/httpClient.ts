import { create, isAxiosError, isCancel, type AxiosResponse } from 'axios';

import { getSession } from '../../stores/session';
import { ApiError, parseErrorResponse } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpListeners {
  onRequest: () => void;
  /** The API itself answered, with success or an error. `token` is the one that the request sent. */
  onResponse: (response: AxiosResponse, token: string | null) => void;
  onUnreachable: () => void;
}

/** Points the generated client at `apiUrl`, and makes every failed call reject with an `ApiError`. */
export function configureHttpClient(apiUrl: string, listeners: HttpListeners): void {
  const instance = create();

  instance.interceptors.request.use(
    (config) => {
      const session = getSession();
      const overwrite = false;
      if (session) config.headers.set('Authorization', `Bearer ${session.token}`, overwrite);
      listeners.onRequest();
      return config;
    },
    null,
    // The token is then read in the task that made the call, before another account can sign in.
    { synchronous: true },
  );

  instance.interceptors.response.use(
    (response) => {
      if (isPortalPage(response)) {
        listeners.onUnreachable();
        throw new ApiError('network');
      }
      listeners.onResponse(response, getSentToken(response));
      return response;
    },
    (cause: unknown) => {
      if (isCancel(cause) || !isAxiosError(cause)) throw cause;
      const { response } = cause;
      const error = parseErrorResponse(response);
      if (!response || error.code === 'network' || error.code === 'service_unavailable') {
        listeners.onUnreachable();
      } else {
        listeners.onResponse(response, getSentToken(response));
      }
      throw error;
    },
  );

  client.setConfig({ axios: instance, baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** The API never answers the app with HTML, but a Wi-Fi sign-in page does, with status 200. */
function isPortalPage(response: AxiosResponse): boolean {
  const isHtml = String(response.headers['content-type']).includes('text/html');
  return isHtml && response.status !== 204;
}

function getSentToken(response: AxiosResponse): string | null {
  const header = response.config.headers.get('Authorization');
  return typeof header === 'string' ? header.replace('Bearer ', '') : null;
}
