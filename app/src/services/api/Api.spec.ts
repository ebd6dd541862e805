import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { FAKE_TOKEN, Refusal } from '~/testing/FakeApi';
import { createWorld } from '~/testing/fakeWorld';
import { pass, startServices } from '~/testing/startServices';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const photo = { uri: 'file:///a.jpg', name: 'a.jpg', mimeType: 'image/jpeg' };
const never = () => new Promise<never>(() => {});

async function apiAnswering(answer: object, language = 'en') {
  const requests: InternalAxiosRequestConfig[] = [];
  const httpAdapter: AxiosAdapter = async config => {
    requests.push(config);
    return {
      config,
      status: 200,
      statusText: '',
      headers: {},
      data: {},
      ...answer,
    };
  };
  const world = await createWorld({ signedIn: false, device: { httpAdapter } });
  return { ...(await startServices(world, [], language)), requests };
}

test('sends the token and the language, and no content type without a body', async () => {
  const { api, requests } = await apiAnswering({ status: 204 }, 'fr-CA');
  await api.withToken('secret').call('signOut');
  expect(requests[0]!.headers.toJSON()).toMatchObject({
    Authorization: 'Bearer secret',
    'Accept-Language': 'fr',
  });
  expect(requests[0]!.headers.getContentType()).toBeFalsy();
});

test.each([
  ['forbidden', {}, false],
  ['invalid', { fields: { title: 'Too long' } }, false],
  ['alert_limit', {}, false],
  ['daily_requests', { retryAfter: 60 }, true],
  ['internal', {}, true],
] as const)('%s %j is passing: %s', async (code, details, passing) => {
  const listBlocks = () =>
    Promise.reject(new Refusal(code, { message: 'As said', ...details }));
  const { api } = await startServices(
    await createWorld({ routes: { listBlocks } }),
  );
  await expect(api.call('listBlocks')).rejects.toMatchObject({
    code,
    message: 'As said',
    passing,
    ...details,
  });
});

test.each([
  [200, 'unavailable', true],
  [401, 'unavailable', true],
  [404, 'unavailable', true],
  [413, 'too_large', false],
])("a %i page that is not Doorstep's is %s", async (status, code, passing) => {
  const { api } = await apiAnswering({
    status,
    data: '<html>Hotel Wi-Fi</html>',
  });
  await expect(api.call('getHealth')).rejects.toMatchObject({ code, passing });
  await expect(api.call('signOut')).rejects.toMatchObject({ code });
});

test('gives up after 15 seconds, in the language of the app', async () => {
  const world = await createWorld({ routes: { listBlocks: never } });
  const { api } = await startServices(world, [], 'fr');
  const failed = jest.fn();
  api.call('listBlocks').catch(failed);
  await pass(14_999);
  expect(failed).not.toHaveBeenCalled();
  await pass(1);
  expect(failed.mock.calls[0][0]).toMatchObject({
    code: 'timeout',
    message: expect.stringContaining('Réessayez'),
  });
});

test('an upload may take any time while it progresses', async () => {
  let request: InternalAxiosRequestConfig;
  const httpAdapter: AxiosAdapter = config =>
    new Promise((_resolve, reject) => {
      request = config;
      config.signal!.addEventListener!('abort', reject);
    });
  const { api } = await startServices(
    await createWorld({ signedIn: false, device: { httpAdapter } }),
  );
  const [onProgress, failed] = [jest.fn(), jest.fn()];
  api.upload(photo, { onProgress }).catch(failed);
  for (const progress of [0.2, 0.4, 0.6]) {
    await pass(14_000);
    request!.onUploadProgress!({ progress } as never);
  }
  expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.4, 0.6]);
  expect(failed).not.toHaveBeenCalled();
  await pass(15_000);
  expect(failed.mock.calls[0][0].code).toBe('timeout');
});

test('refuses an oversized file before sending a byte', async () => {
  const { api, requests } = await apiAnswering({});
  await expect(
    api.upload({ ...photo, size: 31 * 2 ** 20 }),
  ).rejects.toMatchObject({
    message: 'This file is larger than 30 MB.',
    passing: false,
  });
  expect(requests).toEqual([]);
});

test('withholds an answer that comes after its account signed out', async () => {
  let answer = () => {};
  const world = await createWorld({
    routes: {
      listBlocks: () =>
        new Promise(
          resolve => (answer = () => resolve({ items: [], nextCursor: null })),
        ),
    },
  });
  const { api, session } = await startServices(world);
  const call = api.call('listBlocks');
  await session.signOut();
  answer();
  await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(world.api.callsTo('listBlocks')[0]!.token).toBe(FAKE_TOKEN);
});

test("learns the server's time, and ignores the header's rounding", async () => {
  jest.setSystemTime(new Date('2030-01-01T12:00:00.700Z'));
  const right = await apiAnswering({
    headers: { date: 'Tue, 01 Jan 2030 12:00:00 GMT' },
  });
  await right.api.call('getHealth');
  expect(right.clock.offset.get()).toBe(0);

  const wrong = await apiAnswering({
    headers: { date: 'Thu, 03 Jan 2030 09:00:00 GMT' },
  });
  await wrong.api.call('getHealth');
  expect(new Date(wrong.clock.now()).toISOString()).toBe(
    '2030-01-03T09:00:00.000Z',
  );
});
