import { act, renderHook } from '@testing-library/react-native';
import { useDates } from './dates';
import { i18n } from './setup';

afterEach(() => act(() => i18n.changeLanguage('en')));

test('weekday 1 is Monday, in the language in use', async () => {
  const { result } = renderHook(useDates);
  expect([1, 7].map(result.current.weekday)).toEqual(['Monday', 'Sunday']);
  await act(() => i18n.changeLanguage('fr'));
  expect(result.current.weekday(2)).toBe('Mardi');
});

test("an event's time is that of the zone given", async () => {
  await i18n.changeLanguage('fr');
  const { result } = renderHook(useDates);
  expect(
    result.current.dateTime('2027-03-28T16:00:00Z', 'Europe/Paris'),
  ).toMatch(/28 mars 2027.*18:00/);
});

test('French writes the first of a month as an ordinal, and no other day', async () => {
  const { result } = renderHook(useDates);
  const dateOf = (day: string) => result.current.date(`${day}T12:00Z`, 'UTC');
  expect(dateOf('2021-03-01')).not.toContain('1er');
  await act(() => i18n.changeLanguage('fr'));
  expect(
    ['2021-03-01', '2021-08-01', '2021-12-01', '2021-03-21'].map(dateOf),
  ).toEqual([
    '1er mars 2021',
    '1er août 2021',
    '1er déc. 2021',
    '21 mars 2021',
  ]);
  expect(result.current.day(new Date(2021, 4, 1))).toBe('Samedi 1er mai 2021');
});

test('a recent moment loses detail as it ages', () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 0, 30) });
  const { recent } = renderHook(useDates).result.current;
  expect(recent(new Date(2027, 2, 1, 0, 5))).toMatch(/:05/);
  expect(recent(new Date(2027, 1, 28, 23, 55))).toBe('Yesterday');
  expect(recent(new Date(2027, 0, 9))).not.toContain('2027');
  expect(recent(new Date(2026, 11, 31))).toContain('2026');
  jest.useRealTimers();
});

test("plurals follow the language's rules without the engine's help", async () => {
  expect(i18n.t('communities:picker.unread', { count: 2, lng: 'fr' })).toBe(
    '2 non lus',
  );
  expect(i18n.t('communities:picker.unread', { count: 0, lng: 'fr' })).toBe(
    '0 non lu',
  );
});

test("a zone that the phone does not know gives way to the phone's own", () => {
  const { time } = renderHook(useDates).result.current;
  expect(time(0, 'Europe/Newly_Named')).toBe(time(0));
});
