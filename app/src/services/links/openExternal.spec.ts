import { openURL } from 'expo-linking';
import { openExternal } from './openExternal';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
beforeEach(() => jest.mocked(openURL).mockClear());

test.each([
  [' HTTPS://example.org/Menu', 'https://example.org/Menu'],
  ['http://example.org', 'http://example.org'],
  ['tel:+33123', 'tel:+33123'],
  ['mailto:a@example.org', 'mailto:a@example.org'],
])('opens %s', async (url, opened) => {
  expect(await openExternal(url)).toBe(true);
  expect(openURL).toHaveBeenCalledWith(opened);
});

test.each([
  'javascript:alert(1)',
  'data:text/html,x',
  'file:///a',
  'intent://a',
  'doorstep://join',
  '//example.org',
  '',
])('refuses "%s"', async url => {
  expect(await openExternal(url)).toBe(false);
  expect(openURL).not.toHaveBeenCalled();
});

test('says so when nothing on the device can open it', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error());
  expect(await openExternal('tel:112')).toBe(false);
});
