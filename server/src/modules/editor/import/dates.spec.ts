import { expect, it } from 'vitest';
import { provenOrder, readDate } from './dates';

it.each([
  '2027-03-28 18:00',
  '2027-03-28T18:00:00',
  '2027/3/28 18:00',
  '28/03/2027 18:00',
  '28.03.2027 18:00:00',
  '28-03-27 18h',
  '3/28/2027 6:00 PM',
  '3/28/27 6pm',
  '28 March 2027, 18:00',
  'Sunday, March 28th, 2027 at 6:00 p.m.',
  '28-Mar-27 18:00',
  'dimanche 28 mars 2027 à 18h00',
  '28 MARS 2027 18 h',
  '28\u00a0mars\u00a02027 18 h 00',
])('reads %s', cell => {
  expect(readDate(cell, provenOrder([cell]))).toBe('2027-03-28T18:00:00');
});

it.each([
  ['2027-03-28', '2027-03-28T00:00:00'],
  ['mar. 1er juin 2027 12:15 am', '2027-06-01T00:15:00'],
  ['5/5/2027 12:15 pm', '2027-05-05T12:15:00'],
  ['2027-03-28T16:00:00.000Z', '2027-03-28T16:00:00Z'],
  ['2027-03-28 18:00 +0200', '2027-03-28T18:00:00+02:00'],
])('reads %s as %s', (cell, expected) => {
  expect(readDate(cell, undefined)).toBe(expected);
});

it('takes the order of day and month from the other dates, and never guesses it', () => {
  expect(
    readDate('04/06/2027', provenOrder(['04/06/2027', '28/03/2027'])),
  ).toMatch(/^2027-06-04/);
  expect(
    readDate('04/06/2027', provenOrder(['04/06/2027', '03/28/2027'])),
  ).toMatch(/^2027-04-06/);
  expect(() => readDate('04/06/2027', provenOrder(['04/06/2027']))).toThrow(
    '--date-order',
  );
  expect(provenOrder(['28/03/2027', '03/28/2027'])).toBeUndefined();
});

it.each([
  'soon',
  '28 March',
  '18:00',
  '28 to 30 March 2027',
  '2027-03-28 18:00 EST',
  '28/03/2027 18:00-20:00',
  '46474.75',
])('refuses %s', cell => {
  expect(() => readDate(cell, 'dmy')).toThrow(cell);
});
