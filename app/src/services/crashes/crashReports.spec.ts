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
