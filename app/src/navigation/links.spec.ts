import { stateForPath } from './links';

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
