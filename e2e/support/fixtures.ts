import { test as base, expect } from '@playwright/test';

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
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await routePreview(context, server.origin);
    await provide(context);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  connectAs: ({ server }, provide) => provide((staff) => createApiClient(server.origin, staff)),

  adminClient: async ({ connectAs }, provide) => provide(await connectAs(ADMIN)),

  arrange: ({ server, adminClient }, provide) => provide(new Arrange(server, adminClient)),
});
