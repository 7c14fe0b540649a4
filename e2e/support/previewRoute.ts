import path from 'node:path';

import type { BrowserContext } from '@playwright/test';

import { PREVIEW_DIRECTORY } from '../../dev/scripts/preview';

const PREVIEW_PATH_PATTERN = /^\/($|favicon\.ico$|_expo\/|assets\/)/;

/**
 * Serves the exported app at the API's `origin`. Routed files still load under
 * `context.setOffline(true)`, as an installed app's files do.
 */
export async function routePreview(context: BrowserContext, origin: string): Promise<void> {
  await context.route(
    (url) => url.origin === origin && PREVIEW_PATH_PATTERN.test(url.pathname),
    (route) => {
      const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
      const filePath = pathname === '/' ? 'index.html' : pathname;
      return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, filePath) });
    },
  );
}
