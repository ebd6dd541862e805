import { findLinks } from './findLinks';

const hrefs = (text: string) =>
  findLinks(text).flatMap(part => part.href ?? []);

test.each([
  ['See https://example.org/a?b=1.', 'https://example.org/a?b=1'],
  ['(www.example.org)', 'https://www.example.org'],
  ['Write to ana@example.org', 'mailto:ana@example.org'],
  ['Call 06 12 34 56 78 after 6', 'tel:0612345678'],
  ['Tel: 04.78.00.11.22', 'tel:0478001122'],
  ['+33 (0)6 12 34 56 78', 'tel:+33612345678'],
  ['(555) 010-4477', 'tel:5550104477'],
])('links %s', (text, href) => {
  expect(hrefs(text)).toEqual([href]);
  expect(
    findLinks(text)
      .map(part => part.text)
      .join(''),
  ).toBe(text);
});

test.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'ftp://example.org/a',
  'Gate 04521B',
  'On 01.02.2027 18 people came',
  '2027-03-28 18:00',
])('leaves %s as text', text => {
  expect(findLinks(text)).toEqual([{ text }]);
});
