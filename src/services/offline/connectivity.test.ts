import { getIsOnline, useConnectivityStore } from '../../stores/connectivity';
import { buildErrorReply } from '../../testing/mockApi';
import { ServiceHarness } from '../../testing/serviceHarness';
import { api, rethrowUnexpectedError } from '../api';

let app;

beforeEach(async () => {
  app = await ServiceHarness.start();
});

afterEach(() => app.stop());

const requestSettings = () => api.getSettings().catch(rethrowUnexpectedError);

function delayHealth(delayMs) {
  app.server.on('GET /health', ({ timeoutMs }) => {
    const reply = delayMs < timeoutMs ? { status: 204 } : 'networkError';
    return new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeoutMs), reply));
  });
}

function reportSignal(isConnected) {
  app.device.connectivity.subscribe.mock.lastCall[0](isConnected);
}

describe('with signal', () => {
  test.each([
    ['no response', 'networkError', false],
    ["a proxy's 502 page", { status: 502, body: '<html>' }, false],
    ['a Wi-Fi sign-in page', { body: '<html>', headers: { 'content-type': 'text/html' } }, false],
    ['a 503 from the API', buildErrorReply(503, 'service_unavailable'), false],
    ['a refusal from the API', buildErrorReply(403, 'permission_denied'), true],
  ])('after %s, isOnline follows the server', async (_name, reply, expectedIsOnline) => {
    app.server.on('GET /settings', reply);

    await requestSettings();

    expect(getIsOnline()).toBe(expectedIsOnline);
  });

  test('a server that does not answer is offline after 6 s', async () => {
    app.holdReply('GET /settings');
    delayHealth(Infinity);

    void requestSettings();
    await jest.advanceTimersByTimeAsync(6000);

    expect(getIsOnline()).toBe(false);
  });

  test('one slow request to a healthy server is not offline', async () => {
    app.holdReply('GET /settings');

    void requestSettings();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getIsOnline()).toBe(true);
  });

  test.each([0, 4000])(
    'a server that answers again in %i ms is found unprompted',
    async (delayMs) => {
      app.server.isUnreachable = true;
      await requestSettings();
      await jest.advanceTimersByTimeAsync(60_000);
      delayHealth(delayMs);

      await app.reconnect();
      await jest.advanceTimersByTimeAsync(delayMs + 1);

      expect(getIsOnline()).toBe(true);
    },
  );

  test('an idle app sends no probes', async () => {
    await jest.advanceTimersByTimeAsync(600_000);

    expect(app.server.getRequests('GET /health')).toEqual([]);
  });
});

describe('without signal', () => {
  beforeEach(() => reportSignal(false));

  test('the app is offline at once', () => {
    expect(getIsOnline()).toBe(false);
  });

  test('the server is probed as soon as the signal returns', async () => {
    reportSignal(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getIsOnline()).toBe(true);
  });

  test('a server on the local network is still found', async () => {
    await jest.advanceTimersByTimeAsync(5000);

    expect(getIsOnline()).toBe(true);
  });
});

test('the time of the last sync survives an offline start', async () => {
  jest.setSystemTime(new Date('2027-03-04T06:15:30Z'));
  await requestSettings();
  useConnectivityStore.setState({ lastSyncedAt: null });
  app.server.isUnreachable = true;

  await app.restart();

  expect(useConnectivityStore.getState().lastSyncedAt).toBe(Date.parse('2027-03-04T06:15:00Z'));
});
