import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { messageInput, parseInput, parseQuery, routes, shorten } from '..';

const clientId = '0b0e7c1e-5a53-4c57-9d2b-3f1f6f0a9c11';
const ask = title =>
  parseInput(routes.createHelp.body, { clientId, type: 'service', title });

describe('inputs', () => {
  test('count a flag made of four code points as one character', () => {
    expect(ask(`${'a'.repeat(79)}🏳️‍🌈`).ok).toBe(true);
    expect(ask(`${'a'.repeat(80)}🏳️‍🌈`)).toEqual({
      ok: false,
      problems: { title: { key: 'tooLong', values: { max: 80 } } },
    });
  });

  test('refuse one letter under thousands of accents', () => {
    expect(ask(`a${'\u0301'.repeat(5000)}`).ok).toBe(false);
  });

  test('trim text, drop unknown fields and make empty optional text null', () => {
    const body = { clientId, type: 'service', title: ' Drill ', body: '\n' };
    expect(
      parseInput(routes.createHelp.body, { ...body, constructor: 1 }),
    ).toEqual({ ok: true, value: { ...body, title: 'Drill', body: null } });
  });

  test('keep the spaces of a password', () => {
    const body = { email: 'a@example.org', password: ' ten letters ' };
    expect(parseInput(routes.signUp.body, body).value).toEqual(body);
  });

  test.each([
    ['   ', 'required'],
    [12, 'invalid'],
    ['a\0', 'unreadable'],
    ['a\ud83d', 'unreadable'],
  ])('refuse the title %j as %s', (title, key) => {
    expect(ask(title).problems.title.key).toBe(key);
  });

  test('need text or a photo in a message', () => {
    const message = { clientId, conversationId: 'c', text: ' ' };
    expect(parseInput(messageInput, message).problems.text.key).toBe(
      'emptyMessage',
    );
    expect(parseInput(messageInput, { ...message, imageUrl: '/f' }).ok).toBe(
      true,
    );
  });

  test.each(['2027-02-31T10:00:00Z', '2027-03-28T18:00', 'tomorrow'])(
    'refuse the time %s',
    expiresAt => {
      expect(parseInput(routes.createInvite.body, { expiresAt }).ok).toBe(
        false,
      );
    },
  );

  test('read numbers and empty values in a query string', () => {
    const query = routes.listHelp.query;
    expect(parseQuery(query, { limit: '5', status: '' }).value).toEqual({
      limit: 5,
    });
    expect(parseQuery(query, { limit: 'x' }).problems.limit.key).toBe('range');
  });

  test('never throw, whatever a field holds', () => {
    const schemas = Object.values(routes).flatMap(route => route.body ?? []);
    for (const schema of schemas) {
      const fields = Object.keys(schema.fields).map(n => [n, fc.jsonValue()]);
      const bodies = fc.oneof(
        fc.jsonValue(),
        fc.record(Object.fromEntries(fields)),
      );
      fc.assert(
        fc.property(bodies, body => {
          const parsed = parseInput(schema, body);
          return parsed.ok || Object.keys(parsed.problems).length > 0;
        }),
        { seed: 1, numRuns: 50 },
      );
    }
  });
});

test('shortening cuts between characters', () => {
  expect(shorten('ab🏳️‍🌈', 3)).toBe('ab🏳️‍🌈');
  expect(shorten('a🏳️‍🌈cd', 3)).toBe('a🏳️‍🌈…');
});
