import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { clientIdAt, messageInput, parseInput } from '.';

it('makes clientIds that the server accepts, and that sort by time', () => {
  const times = [0, 15, 16.5, Date.UTC(2027, 0, 6), Date.UTC(2100, 0, 1)];
  const ids = times.map(time => clientIdAt(time, randomUUID()));
  expect(ids.toSorted()).toEqual(ids);
  for (const clientId of ids) {
    const input = { clientId, conversationId: 'c', text: 'Hello' };
    expect(parseInput(messageInput, input)).toEqual({ ok: true, value: input });
  }
});

it('keeps apart those made in one millisecond', () => {
  const ids = Array.from({ length: 1000 }, () => clientIdAt(1, randomUUID()));
  expect(new Set(ids).size).toBe(1000);
});
