import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  startTestServer,
  type TestCommunity,
  type TestPerson,
  type TestServer,
} from '../../testing';
import { ask, at, reply, replyInput } from '../../testing/help';

let server: TestServer;
let home: TestCommunity;
let ana: TestPerson;
let ben: TestPerson;

beforeAll(async () => {
  server = await startTestServer({ env: { REPLIES_PER_DAY: '12' } });
});
afterAll(() => server.close());
beforeEach(async () => {
  home = await server.createCommunity();
  ana = await home.addMember('Ana');
  ben = await home.addMember('Ben');
});

async function bodiesOf(request: { id: string }) {
  const { items } = await ana.call('listReplies', {
    ...at(request),
    query: { limit: 100 },
  });
  expect((await ana.call('getHelp', at(request))).replyCount).toBe(
    items.length,
  );
  return items.map(each => each.body);
}

describe('replying', () => {
  it('lists replies oldest first, in pages, and sends the new count', async () => {
    const request = await ask(ana, home, 'Drill');
    const socket = await home.referent.connect();
    for (const body of ['One', 'Two', '<b>Three</b>'])
      await reply(ben, request, body);

    await socket.next('help', frame => frame.request.replyCount === 3);
    const first = await ana.call('listReplies', {
      ...at(request),
      query: { limit: 2 },
    });
    const second = await ana.call('listReplies', {
      ...at(request),
      query: { cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items].map(each => each.body)).toEqual([
      'One',
      'Two',
      '<b>Three</b>',
    ]);
    expect(
      (await server.queriesOf(() => ana.call('listReplies', at(request))))
        .length,
    ).toBeLessThanOrEqual(5);
  });

  it('answers a resend with the stored reply, even once the request is resolved', async () => {
    const request = await ask(ana, home, 'Drill');
    const input = replyInput(request, 'Mine');
    const [stored, twin] = await Promise.all([
      ben.call('createReply', input),
      ben.call('createReply', input),
    ]);
    await ana.call('resolveHelp', at(request));

    expect(twin).toEqual(stored);
    expect(await ben.call('createReply', input)).toEqual(stored);
    expect(await bodiesOf(request)).toEqual(['Mine']);
    expect(
      await ben.call('getReceipt', { params: { clientId: stored.clientId } }),
    ).toEqual({ id: stored.id });
    expect(
      await ben.refusal('createReply', {
        ...input,
        ...at(await ask(ana, home, 'Saw')),
      }),
    ).toMatchObject({ code: 'client_id_reused' });
  });

  it('says why a resolved or deleted request takes none', async () => {
    const request = await ask(ana, home, 'Drill');
    await ana.call('resolveHelp', at(request));
    expect(
      await ben.refusal('createReply', replyInput(request, 'Mine')),
    ).toMatchObject({
      status: 403,
      message: 'This request is resolved, so it takes no more replies.',
    });
    await ana.call('deleteHelp', at(request));
    expect(
      await ben.refusal('createReply', replyInput(request, 'Mine')),
    ).toMatchObject({ status: 404, message: 'This request was deleted.' });
  });

  it('is stopped both ways by a block, edits too', async () => {
    const [hers, his] = [
      await ask(ana, home, 'Drill'),
      await ask(ben, home, 'Saw'),
    ];
    const { id: replyId } = await reply(ben, hers, 'Mine');
    await ana.call('block', { params: { userId: ben.id } });
    expect(
      await ben.refusal('createReply', replyInput(hers, 'Again')),
    ).toMatchObject({ code: 'person_unavailable' });
    expect(
      await ben.refusal('editReply', {
        params: { replyId },
        body: { body: 'Again' },
      }),
    ).toMatchObject({ code: 'person_unavailable' });
    expect(
      await ana.refusal('createReply', replyInput(his, 'Mine')),
    ).toMatchObject({ code: 'person_blocked' });
  });

  it('tells the blocked person alone, beforehand, that the author is unavailable', async () => {
    const [hers, his] = [
      await ask(ana, home, 'Drill'),
      await ask(ben, home, 'Saw'),
    ];
    const isUnavailable = async (reader, request) =>
      (await reader.call('getHelp', at(request))).authorUnavailable;
    await ana.call('block', { params: { userId: ben.id } });
    expect(await isUnavailable(ben, hers)).toBe(true);
    expect(await isUnavailable(home.referent, hers)).toBe(false);
    expect(await isUnavailable(ana, his)).toBe(false);
    await ana.call('unblock', { params: { userId: ben.id } });
    expect(await isUnavailable(ben, hers)).toBe(false);
  });

  it("follows the host's daily limit", async () => {
    const request = await ask(ana, home, 'Drill');
    await Promise.all(
      Array.from({ length: 14 }, () =>
        ben.send('createReply', replyInput(request, 'Mine')),
      ),
    );
    expect(await bodiesOf(request)).toHaveLength(12);
    expect(
      await ben.refusal('createReply', replyInput(request, 'Mine')),
    ).toMatchObject({ code: 'daily_replies', retryAfter: expect.any(Number) });
  });
});

describe('changing a reply', () => {
  it('lets its author edit it, and its author or a referent delete it', async () => {
    const request = await ask(ana, home, 'Drill');
    const params = { replyId: (await reply(ben, request, 'Mien')).id };
    const edit = { params, body: { body: 'Mine' } };
    expect(await home.referent.refusal('editReply', edit)).toMatchObject({
      status: 403,
    });
    expect(await ana.refusal('deleteReply', { params })).toMatchObject({
      status: 403,
    });
    expect(await ben.call('editReply', edit)).toMatchObject({
      body: 'Mine',
      editedAt: expect.any(String),
    });

    await home.referent.call('deleteReply', { params });
    await ben.call('deleteReply', { params });
    expect(await bodiesOf(request)).toEqual([]);
    expect(await ben.refusal('editReply', edit)).toMatchObject({ status: 404 });
  });

  it('never leaves a deleted reply as the one that helped', async () => {
    const request = await ask(ana, home, 'Drill');
    const { id: replyId } = await reply(ben, request, 'Mine');
    const resolve = { ...at(request), body: { replyId } };
    await ana.call('resolveHelp', resolve);
    await ben.call('deleteReply', { params: { replyId } });
    expect(await ana.call('getHelp', at(request))).toMatchObject({
      helpfulReplyId: null,
    });
    expect(await ana.call('resolveHelp', resolve)).toMatchObject({
      status: 'resolved',
      helpfulReplyId: null,
    });
  });
});

describe('races', () => {
  it('keeps the count right while many reply and delete at once', async () => {
    const request = await ask(ana, home, 'Drill');
    const people = await Promise.all(
      [...'abcdefghij'].map(name => home.addMember(name)),
    );
    await Promise.all(
      people.map(async person => {
        const [, { id: replyId }] = await Promise.all([
          reply(person, request, 'Kept'),
          reply(person, request, 'Gone'),
        ]);
        await Promise.all(
          [person, home.referent].map(each =>
            each.call('deleteReply', { params: { replyId } }),
          ),
        );
      }),
    );
    expect(await bodiesOf(request)).toEqual(Array(10).fill('Kept'));
  });

  it('takes no reply after the resolving that it races', async () => {
    const request = await ask(ana, home, 'Drill');
    const people = await Promise.all(
      [...'abcdefghij'].map(name => home.addMember(name)),
    );
    const send = (person: TestPerson) =>
      person.send('createReply', replyInput(request, 'Mine'));
    const early = people.slice(0, 5).map(send);
    const resolving = ana.call('resolveHelp', at(request));
    const answers = await Promise.all([...early, ...people.slice(5).map(send)]);

    const { replyCount } = await resolving;
    expect(answers.filter(answer => answer.ok)).toHaveLength(replyCount);
    expect(answers.filter(answer => answer.status === 403)).toHaveLength(
      10 - replyCount,
    );
    expect(await bodiesOf(request)).toHaveLength(replyCount);
  });
});
