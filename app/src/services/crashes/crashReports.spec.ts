import { reportCrash, startCrashReports } from './crashReports';

const sdk = { init: jest.fn(), captureException: jest.fn() };
const load = jest.fn(async () => sdk);

test('loads nothing without a DSN', async () => {
  await startCrashReports('', load);
  expect(load).not.toHaveBeenCalled();
});

test('with a DSN, reports where the code failed and nothing about anyone', async () => {
  await startCrashReports('https://key@sentry.example/1', load);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error();
  reportCrash(error);
  await Promise.resolve();
  expect(sdk.captureException).toHaveBeenCalledWith(error);

  const event = sdk.init.mock.calls[0][0].beforeSend({
    release: 'doorstep@1.0.0',
    message: 'SECRET',
    user: { email: 'SECRET' },
    request: { url: 'https://home.example/join?code=SECRET' },
    breadcrumbs: [{ message: 'SECRET' }],
    extra: { body: 'SECRET' },
    tags: { route: 'SECRET' },
    transaction: 'SECRET',
    contexts: {
      device: { name: "SECRET's phone", model: 'Pixel 8' },
      state: { a: 'SECRET' },
    },
    exception: {
      values: [
        {
          type: 'SyntaxError',
          value: 'Unexpected token in "SECRET"',
          mechanism: {
            type: 'onerror',
            handled: false,
            data: { target: 'SECRET' },
          },
          stacktrace: {
            frames: [
              {
                filename: 'https://home.example/link?token=SECRET',
                vars: { text: 'SECRET' },
              },
              {
                filename: 'https://SECRET.example/js/index-1.js?SECRET',
                function: 'parse',
                lineno: 4,
              },
            ],
          },
        },
      ],
    },
  });
  expect(JSON.stringify(event)).not.toContain('SECRET');
  expect(event).toMatchObject({
    release: 'doorstep@1.0.0',
    contexts: { device: { model: 'Pixel 8' } },
    exception: {
      values: [
        {
          type: 'SyntaxError',
          stacktrace: {
            frames: [{}, { filename: 'app:///index-1.js', lineno: 4 }],
          },
        },
      ],
    },
  });
});

test('what the real SDK would send holds nothing personal', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  // A development build would ask the bundler to read the stack.
  jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);
  const Sentry = require('@sentry/react-native');
  const envelopes: unknown[] = [];
  const transport = () => ({
    send: async (envelope: unknown) => envelopes.push(envelope) && {},
    flush: async () => true,
  });
  await startCrashReports('https://key@sentry.example/1', async () => ({
    ...Sentry,
    init: (options: object) =>
      Sentry.init({ ...options, transport, enableNative: false }),
  }));
  Sentry.setUser({ email: 'SECRET@example.org' });
  Sentry.addBreadcrumb({ message: 'SECRET' });
  reportCrash(new RangeError('SECRET', { cause: new Error('SECRET') }));
  await Promise.resolve();
  await Sentry.flush();

  expect(JSON.stringify(envelopes)).toContain('RangeError');
  expect(JSON.stringify(envelopes)).not.toContain('SECRET');
  jest.clearAllTimers();
});
