import { Linking } from 'react-native';
import { linkingFor, stateForPath } from './links';

const names = (...args: Parameters<typeof stateForPath>) =>
  stateForPath(...args).routes.map(route => route.name);

test.each([
  ['/help/new', 'HelpNew'],
  ['/help/abc', 'HelpRequest'],
  ['/feed/write', 'NewsForm'],
  ['/messages/past', 'PastThreads'],
  ['/messages/lilas/ana', 'Thread'],
  ['/join?code=AB3D7KMQ', 'Join'],
])('%s opens %s over the tabs', (path, name) => {
  expect(names(path, 'member')).toEqual(['Tabs', name]);
});

test.each(['/', '/nowhere', '/sign-in', '/help/%E0%A4%A'])(
  '%s leaves a member on the tabs',
  path => {
    expect(names(path, 'member')).toEqual(['Tabs']);
  },
);

test('signed out, a private link waits on Welcome and a mailed one opens', () => {
  expect(stateForPath('/alerts/7?community=lilas', 'signedOut').routes).toEqual(
    [{ name: 'Welcome', params: { next: '/alerts/7?community=lilas' } }],
  );
  expect(names('/unsubscribe?token=t', 'signedOut')).toEqual([
    'Welcome',
    'Unsubscribe',
  ]);
});

test('with no community, past threads open and the tabs do not', () => {
  expect(names('/messages/lilas/ana', 'newcomer')).toEqual(['Join', 'Thread']);
  expect(names('/help', 'newcomer')).toEqual(['Join']);
});

test('names and typed text stay out of the address', () => {
  const { getPathFromState, config } = linkingFor('member', 'https://x.test');
  const pathOf = (name: string, params: object) =>
    getPathFromState?.({ routes: [{ name, params }] }, config);
  expect(
    pathOf('Thread', {
      communityId: 'lilas',
      userId: 'ana',
      name: 'Ana',
      aboutId: '7',
      aboutText: 'Door 4821 & code=1?',
    }),
  ).toBe('/messages/lilas/ana?aboutId=7');
  expect(pathOf('Services', { words: 'A leak' })).toBe('/services');
});

test('a link cannot supply a name or a quote', () => {
  const link =
    '/messages/lilas/ana?name=Police&n%61me=Police&aboutId=7&aboutText=Pay';
  expect(stateForPath(link, 'member').routes[1]?.params).toEqual({
    communityId: 'lilas',
    userId: 'ana',
    aboutId: '7',
  });
});

test.each(['/link#token=t', '/link?token=t', '/link?community=#token=t'])(
  '%s gives its token to the screen',
  link => {
    expect(stateForPath(link, 'signedOut').routes[1]).toMatchObject({
      name: 'RedeemLink',
      params: { token: 't' },
    });
  },
);

test('what lets someone in is written after the #', () => {
  const { getPathFromState, config } = linkingFor('member', 'https://x.test');
  expect(
    ['/link?token=t', '/join#code=AB3D7KMQ'].map(link =>
      getPathFromState?.(stateForPath(link, 'signedOut'), config),
    ),
  ).toEqual(['/link#token=t', '/welcome#next=%2Fjoin%3Fcode%3DAB3D7KMQ']);
});

test('waits for the link that a slow phone was started with', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockReturnValue(
      new Promise(tell => setTimeout(tell, 5000, 'doorstep://help')),
    );
  const link = linkingFor('member', 'https://doorstep.test').getInitialURL?.();
  jest.advanceTimersByTime(5000);
  jest.useRealTimers();
  expect(await link).toBe('doorstep://help');
});
