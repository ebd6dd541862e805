import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY } from '../../platform/clock';
import { describeRecord, hideRecord } from '../../platform/records';
import {
  makePhoto,
  startTestServer,
  type TestCommunity,
  type TestPerson,
  type TestServer,
} from '../../testing';
import {
  ask,
  at,
  listedTitles,
  reply,
  replyInput,
  requestBody,
} from '../../testing/help';

let server: TestServer;
let home: TestCommunity;
let ana: TestPerson;
let ben: TestPerson;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  home = await server.createCommunity();
  ana = await home.addMember('Ana');
  ben = await home.addMember('Ben');
});

describe('asking', () => {
  it('lists the request first, open and with no replies, and sends it to members alone', async () => {
    await ask(ben, home, 'Earlier');
    const [member, outsider] = [
      await ben.connect(),
      await (await server.createPerson()).connect(),
    ];
    const request = await ask(ana, home, '  Ladder?  ', { type: 'service' });

    expect(request).toMatchObject({
      title: 'Ladder?',
      body: null,
      status: 'open',
      replyCount: 0,
      author: { displayName: 'Ana' },
    });
    expect(await listedTitles(ben, home)).toEqual(['Ladder?', 'Earlier']);
    const { items } = await ben.call('listHelp', { params: home.params });
    expect((await member.next('help')).request).toEqual(items[0]);
    await outsider.settle();
    expect(outsider.framesOf('help')).toEqual([]);
  });

  it('counts 79 letters and a flag as 80 characters', async () => {
    const title = `${'a'.repeat(79)}🏳️‍🌈`;
    expect((await ask(ana, home, title)).title).toBe(title);
    expect(
      await ana.refusal('createHelp', {
        params: home.params,
        body: requestBody(`a${title}`),
      }),
    ).toMatchObject({
      status: 422,
      fields: { title: 'Use at most 80 characters.' },
    });
  });

  it.each([
    ['title', { title: '   ' }],
    ['body', { body: 'a'.repeat(1001) }],
    ['type', { type: 'favour' }],
  ])('refuses a bad %s', async (name, fields) => {
    const refused = await ana.refusal('createHelp', {
      params: home.params,
      body: { ...requestBody('Drill'), ...fields },
    });
    expect(Object.keys(refused.fields!)).toEqual([name]);
  });

  it('stores a request once however often it is sent, and keeps a receipt', async () => {
    const input = { params: home.params, body: requestBody('Drill') };
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => ana.call('createHelp', input)),
    );
    const { id } = answers[0]!;
    expect(answers.map(answer => answer.id)).toEqual(Array(8).fill(id));
    expect(await listedTitles(ben, home)).toEqual(['Drill']);

    const receipt = { params: { clientId: input.body.clientId } };
    expect(await ana.call('getReceipt', receipt)).toEqual({ id });
    expect(await ben.call('getReceipt', receipt)).toEqual({ id: null });
    await ana.call('deleteHelp', at({ id }));
    expect(await ana.call('createHelp', input)).toMatchObject({
      id,
      status: 'deleted',
    });
  });

  it('refuses a clientId that was used in another community', async () => {
    const other = await server.createCommunity();
    await other.addMember(ana);
    const { clientId } = await ask(ana, home, 'Drill');
    expect(
      await ana.refusal('createHelp', {
        params: other.params,
        body: requestBody('Drill', { clientId }),
      }),
    ).toMatchObject({ code: 'client_id_reused' });
  });

  it('takes 20 requests a day, even at once', async () => {
    const answers = await Promise.all(
      Array.from({ length: 24 }, () =>
        ana.send('createHelp', {
          params: home.params,
          body: requestBody('More'),
        }),
      ),
    );
    expect(answers.filter(answer => answer.ok)).toHaveLength(20);
    const refused = await ana.refusal('createHelp', {
      params: home.params,
      body: requestBody('More'),
    });
    expect(refused).toMatchObject({
      status: 429,
      message: 'You have reached the limit of 20 requests a day.',
    });
    expect(refused.retryAfter).toBeLessThanOrEqual(DAY / 1000 + 1);
    server.clock.advance(refused.retryAfter! * 1000);
    await ask(ana, home, 'Tomorrow');
  });
});

describe('a photo', () => {
  it('is for members alone, and goes with its request', async () => {
    const { url } = await ana.upload(await makePhoto());
    expect(
      await ben.refusal('createHelp', {
        params: home.params,
        body: requestBody('Not mine', { photoUrl: url }),
      }),
    ).toMatchObject({ code: 'file_not_yours' });
    const request = await ask(ana, home, 'This leak', { photoUrl: url });
    expect((await ben.fetch(url)).status).toBe(200);
    expect((await (await server.createPerson()).fetch(url)).status).toBe(404);

    await ana.call('editHelp', {
      ...at(request),
      body: { title: 'That leak' },
    });
    expect((await ben.fetch(url)).status).toBe(200);
    await ana.call('deleteHelp', at(request));
    expect((await ben.fetch(url)).status).toBe(404);
  });
});

describe('the list', () => {
  it('filters by status, replies, author and type', async () => {
    await reply(ben, await ask(ana, home, 'Answered'), 'Yes');
    await ask(ben, home, 'Waiting', { type: 'service' });
    await ana.call('resolveHelp', at(await ask(ana, home, 'Settled')));
    await ana.call('deleteHelp', at(await ask(ana, home, 'Deleted')));

    expect(await listedTitles(ana, home)).toEqual(['Waiting', 'Answered']);
    expect(await listedTitles(ana, home, { only: 'unanswered' })).toEqual([
      'Waiting',
    ]);
    expect(
      await listedTitles(ana, home, { only: 'mine', status: 'all' }),
    ).toEqual(['Settled', 'Answered']);
    expect(await listedTitles(ana, home, { status: 'resolved' })).toEqual([
      'Settled',
    ]);
    expect(await listedTitles(ana, home, { type: 'recommendation' })).toEqual([
      'Answered',
    ]);
  });

  it('pages without repeats or gaps while requests arrive', async () => {
    await Promise.all(
      [...'abcdefg'].map((title, index) =>
        ask(index % 2 ? ana : ben, home, title),
      ),
    );
    const expected = await listedTitles(ana, home);
    const paged: string[] = [];
    let cursor: string | null = null;
    do {
      const page = await ana.call('listHelp', {
        params: home.params,
        query: { cursor, limit: 2 },
      });
      paged.push(...page.items.map(request => request.title));
      cursor = page.nextCursor as string | null;
      await ask(ben, home, 'Newer');
    } while (cursor);
    expect(paged).toEqual(expected);
    expect(paged).toHaveLength(7);
  });

  it('takes no query per row', async () => {
    for (const author of [ana, ben, home.referent]) {
      for (const title of ['One tap', 'Two taps', 'Three taps'])
        await ask(author, home, title);
    }
    expect(
      (await server.queriesOf(() => listedTitles(ana, home))).length,
    ).toBeLessThanOrEqual(4);
    expect(
      (await server.queriesOf(() => listedTitles(ana, home, { q: 'tap' })))
        .length,
    ).toBeLessThanOrEqual(5);
  });
});

describe('changing a request', () => {
  it('marks an edit, and keeps what is left out', async () => {
    const request = await ask(ana, home, 'Dril', { body: 'Tonight' });
    expect(
      await ana.call('editHelp', { ...at(request), body: { title: 'Dril' } }),
    ).toEqual(request);
    expect(
      await ana.call('editHelp', { ...at(request), body: { title: 'Drill' } }),
    ).toMatchObject({
      title: 'Drill',
      body: 'Tonight',
      createdAt: request.createdAt,
      editedAt: expect.any(String),
    });
    expect(
      await ana.call('editHelp', { ...at(request), body: { body: '' } }),
    ).toMatchObject({ title: 'Drill', body: null });
    for (const title of [' ', null]) {
      expect(
        await ana.refusal('editHelp', { ...at(request), body: { title } }),
      ).toMatchObject({ status: 422 });
    }
  });

  it('is for its author, though a referent may delete it', async () => {
    const request = await ask(ana, home, 'Drill');
    for (const name of ['editHelp', 'resolveHelp', 'reopenHelp'] as const) {
      expect(await home.referent.refusal(name, at(request))).toMatchObject({
        status: 403,
        code: 'author_only',
      });
    }
    expect(await ben.refusal('deleteHelp', at(request))).toMatchObject({
      status: 403,
    });
    expect(await home.referent.call('deleteHelp', at(request))).toMatchObject({
      status: 'deleted',
      title: '',
    });
    expect(await ana.call('deleteHelp', at(request))).toMatchObject({
      status: 'deleted',
    });
    expect(await ben.refusal('getHelp', at(request))).toMatchObject({
      status: 404,
      code: 'request_deleted',
    });
  });

  it('resolves with the reply that helped, and reopens', async () => {
    const request = await ask(ana, home, 'Drill');
    const { id: replyId } = await reply(ben, request, 'Mine');
    const elsewhere = await reply(ben, await ask(ana, home, 'Saw'), 'Mine');
    expect(
      await ana.refusal('resolveHelp', {
        ...at(request),
        body: { replyId: elsewhere.id },
      }),
    ).toMatchObject({ status: 422 });

    const resolved = await ana.call('resolveHelp', {
      ...at(request),
      body: { replyId },
    });
    expect(resolved).toMatchObject({
      status: 'resolved',
      helpfulReplyId: replyId,
      resolvedAt: expect.any(String),
    });
    expect(await ana.call('resolveHelp', at(request))).toEqual(resolved);
    expect(await ana.call('reopenHelp', at(request))).toMatchObject({
      status: 'open',
      helpfulReplyId: null,
      resolvedAt: null,
    });
    await reply(ben, request, 'Still here');
  });
});

describe('outsiders', () => {
  it('get the same answer as for what does not exist', async () => {
    const request = await ask(ana, home, 'Drill');
    const deleted = await ask(ana, home, 'Saw');
    await ana.call('deleteHelp', at(deleted));
    const { id: replyId } = await reply(ben, request, 'Mine');
    await ben.call('removeMember', {
      params: { ...home.params, userId: ben.id },
    });
    const missing = await ana.refusal('getHelp', at({ id: 'nothing' }));
    const body = {
      ...requestBody('Drill'),
      body: 'Text',
      muted: true,
      upTo: request.createdAt,
    };

    for (const outsider of [ben, (await server.createCommunity()).referent]) {
      for (const requestId of [request.id, deleted.id]) {
        const params = { ...home.params, requestId, replyId };
        for (const name of [
          'listHelp',
          'listSimilarHelp',
          'getHelpActivity',
          'getHelp',
          'listReplies',
          'deleteHelp',
          'deleteReply',
        ] as const) {
          expect(
            await outsider.refusal(name, { params, query: { title: 'Drill' } }),
            name,
          ).toEqual(missing);
        }
        for (const name of [
          'createHelp',
          'markHelpSeen',
          'editHelp',
          'resolveHelp',
          'reopenHelp',
          'muteHelp',
          'markHelpRead',
          'createReply',
          'editReply',
        ] as const) {
          expect(await outsider.refusal(name, { params, body }), name).toEqual(
            missing,
          );
        }
      }
    }
  });
});

describe('when its author goes', () => {
  it('closes a request on leaving', async () => {
    const request = await ask(ana, home, 'Drill');
    await ana.call('removeMember', {
      params: { ...home.params, userId: ana.id },
    });
    expect(await listedTitles(ben, home)).toEqual([]);
    expect(
      await ben.refusal('createReply', replyInput(request, 'Mine')),
    ).toMatchObject({ code: 'request_resolved' });
  });

  it('exports their text, then keeps it by "Former resident" without the photo', async () => {
    const { url } = await ana.upload(await makePhoto());
    const request = await ask(ana, home, 'Drill', { photoUrl: url });
    await reply(ana, request, 'Any size');
    await reply(ben, request, 'Mine');
    expect(await ana.call('exportMe')).toMatchObject({
      helpRequests: [{ title: 'Drill' }],
      helpReplies: [{ body: 'Any size' }],
    });

    await ana.call('deleteMe');
    const author = { displayName: 'Former resident', deleted: true };
    expect(await ben.call('getHelp', at(request))).toMatchObject({
      title: 'Drill',
      photoUrl: null,
      status: 'resolved',
      author,
    });
    expect((await ben.call('listReplies', at(request))).items[0]).toMatchObject(
      { body: 'Any size', author },
    );
  });
});

describe('for reports and private messages', () => {
  it('describes a request and a reply to members, until they are hidden', async () => {
    const { ctx } = server;
    const request = await ask(ana, home, 'Drill', { body: 'Tonight' });
    const refs = [
      { type: 'reply', id: (await reply(ben, request, 'Mine')).id },
      { type: 'help', id: request.id },
    ] as const;
    const outsider = await server.createPerson();
    for (const [ref, summary] of [
      [refs[0], { authorId: ben.id, text: 'Mine' }],
      [refs[1], { authorId: ana.id, title: 'Drill', text: 'Tonight' }],
    ] as const) {
      expect(await describeRecord(ctx, ctx.db, ben.id, ref)).toMatchObject({
        communityId: home.id,
        ...summary,
      });
      expect(await describeRecord(ctx, ctx.db, outsider.id, ref)).toBeNull();
      await ctx.transaction(tx => hideRecord(ctx, tx, ref));
      expect(await describeRecord(ctx, ctx.db, ben.id, ref)).toBeNull();
    }
  });
});
