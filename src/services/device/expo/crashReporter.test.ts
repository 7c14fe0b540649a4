import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

const DSN = 'https://key@sentry.invalid/1';
const NAME = 'Siti Aminah';
const PHONE = '+60123456789';
const PERSONAL_DATA = /Siti|Aminah|123456789/;

const mockSend = jest.fn();

// The real SDK builds each event. Only its transport and its call to Metro are replaced.
jest.mock('@sentry/react-native', () => {
  // The SDK starts intervals that would keep Jest running.
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual('@sentry/react-native');
  return {
    ...sdk,
    init: jest.fn((options) =>
      sdk.init({
        ...options,
        enableNative: false,
        enableNativeNagger: false,
        transport: () => ({ send: mockSend, flush: async () => true }),
        integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
      }),
    ),
  };
});

afterAll(() => jest.useRealTimers());

function captureOutgoingEvent(report) {
  return new Promise((resolve) => {
    mockSend.mockImplementation(async ([, [[header, payload]]]) => {
      if (header.type === 'event') {
        resolve(payload);
      }
      return {};
    });
    report(createCrashReporter(DSN));
  });
}

test.each([undefined, ''])('DSN %p leaves Sentry uninitialised', (dsn) => {
  const reporter = createCrashReporter(dsn);

  reporter.reportError(new Error('Failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('an error is sent with its type and stack', async () => {
  const createRangeError = () => new RangeError('Failure');

  const event = await captureOutgoingEvent((reporter) => reporter.reportError(createRangeError()));

  const [exception] = event.exception.values;
  expect(exception.type).toBe('RangeError');
  expect(exception.stacktrace.frames.at(-1)).toMatchObject({
    function: 'createRangeError',
    lineno: expect.any(Number),
  });
});

test.each([
  ['an error message', new Error(`Cannot register ${NAME}, ${PHONE}`)],
  ['a multi-line message', new Error(`Cannot register\n    at ${NAME} (${PHONE})`)],
  ['a cause', new Error('Failure', { cause: new Error(`${NAME} ${PHONE}`) })],
  ['a thrown string', `${NAME} ${PHONE}`],
  ['a thrown object', { name: NAME, phone: PHONE }],
])('a name and phone number in %s are not sent', async (_location, error) => {
  const event = await captureOutgoingEvent((reporter) => reporter.reportError(error));

  expect(JSON.stringify(event)).not.toMatch(PERSONAL_DATA);
});

test('a name and phone number in the URL, breadcrumbs, extras, user or device are not sent', async () => {
  const event = await captureOutgoingEvent(() =>
    Sentry.captureEvent({
      message: NAME,
      request: { url: `https://api.example.com/customers?phone=${PHONE}` },
      breadcrumbs: [{ message: NAME, data: { url: `tel:${PHONE}` } }],
      extra: { phone: PHONE },
      tags: { customer: NAME },
      user: { username: NAME },
      contexts: { device: { name: `${NAME}'s iPhone`, model: 'iPhone15,2' } },
    }),
  );

  expect(JSON.stringify(event)).not.toMatch(PERSONAL_DATA);
});

test('a failed sync is sent with its kind and code', async () => {
  const event = await captureOutgoingEvent((reporter) =>
    reporter.reportFailedSync({ kind: 'logVisit', code: 'customer_deleted' }),
  );

  expect(event).toMatchObject({
    level: 'warning',
    message: 'Failed sync: logVisit (customer_deleted)',
    tags: { 'sync.kind': 'logVisit', 'sync.code': 'customer_deleted' },
  });
});

test('a failed sync replaces a value that is not an identifier', async () => {
  const event = await captureOutgoingEvent((reporter) =>
    reporter.reportFailedSync({ kind: NAME, code: PHONE }),
  );

  expect(event.message).toBe('Failed sync: unknown (unknown)');
});

test('the native SDKs record no breadcrumbs', () => {
  createCrashReporter(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ maxBreadcrumbs: 0 }));
});
