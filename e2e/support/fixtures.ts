import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Client } from '../../src/services/api/generated/client';
import { createApiClient } from './apiClient';
import { Arrange } from './arrange';
import { routePreview } from './previewRoute';
import { startServer, type TestServer } from './server';
import { ADMIN, type Credentials } from './staff';

const SERVER_TIMEOUT_MS = 120_000;

export interface TestOptions {
  /** Starts each test from the demo data instead of a database that holds only the admin. */
  demoData: boolean;
}

interface TestFixtures {
  resetDatabase: void;
  /** Returns an API client that is signed in as `staff`. */
  connectAs: (staff: Credentials) => Promise<Client>;
  adminClient: Client;
  arrange: Arrange;
  /** Returns a page with its own storage and connection, as on another person's phone. */
  openPhone: () => Promise<Page>;
}

/** Serves the app to `context`, and returns the list that collects its uncaught errors. */
async function prepareContext(context: BrowserContext, origin: string): Promise<Error[]> {
  const uncaughtErrors: Error[] = [];
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
  await routePreview(context, origin);
  return uncaughtErrors;
}

export const test = base.extend<TestOptions & TestFixtures, { server: TestServer }>({
  demoData: [false, { option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_TIMEOUT_MS },
  ],

  resetDatabase: [
    async ({ server, demoData }, provide) => {
      await server.control.post('/reset', { demoData });
      await provide();
    },
    { auto: true, timeout: SERVER_TIMEOUT_MS },
  ],

  baseURL: ({ server }, provide) => provide(server.origin),

  context: async ({ context, server }, provide) => {
    const uncaughtErrors = await prepareContext(context, server.origin);
    await provide(context);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  openPhone: async ({ browser, server }, provide) => {
    const phones: { context: BrowserContext; uncaughtErrors: Error[] }[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      phones.push({ context, uncaughtErrors: await prepareContext(context, server.origin) });
      return context.newPage();
    });
    await Promise.all(phones.map(({ context }) => context.close()));
    const uncaughtErrors = phones.flatMap((phone) => phone.uncaughtErrors);
    expect(uncaughtErrors, 'uncaught errors in the other pages').toEqual([]);
  },

  connectAs: ({ server }, provide) => provide((staff) => createApiClient(server.origin, staff)),

  adminClient: async ({ connectAs }, provide) => provide(await connectAs(ADMIN)),

  arrange: ({ server, adminClient }, provide) => provide(new Arrange(server, adminClient)),
});
