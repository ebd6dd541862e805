import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '../../platform/clock';
import {
  startTestServer,
  type TestCommunity,
  type TestPerson,
  type TestServer,
  type TestSocket,
} from '../../testing';
import { ask, at, reply, replyInput, requestBody } from '../../testing/help';

let server: TestServer;
let home: TestCommunity;
let ana: TestPerson;
let ben: TestPerson;

beforeAll(async () => {
  server = await startTestServer({ mail: true });
});
afterAll(() => server.close());
beforeEach(async () => {
  home = await server.createCommunity();
  ana = await home.addMember('Ana');
  ben = await home.addMember('Ben');
});

async function pushes(socket: TestSocket) {
  await socket.settle();
  return socket.framesOf('push').map(frame => frame.notification);
}

async function kinds(...sockets: TestSocket[]) {
  return Promise.all(
    sockets.map(async socket => (await pushes(socket)).map(push => push.kind)),
  );
}

async function pass(milliseconds: number) {
  server.clock.advance(milliseconds);
  await server.runJobs();
}

const subjects = (person: TestPerson) =>
  server.mailbox.to(person.email).map(mail => mail.subject);
const activity = (person: TestPerson) =>
  person.call('getHelpActivity', { params: home.params });

describe('pushes', () => {
  it('tells each opted-in neighbour of a request once, and nobody across a block', async () => {
    const quiet = await home.addMember('Quiet', { notifyHelp: false });
    await home.referent.call('block', { params: { userId: ana.id } });
    const sockets = await Promise.all(
      [ben, ana, quiet, home.referent].map(person => person.connect()),
    );
    const input = { params: home.params, body: requestBody('Drill') };
    const { id } = await ana.call('createHelp', input);
    await ana.call('createHelp', input);

    expect(await kinds(...sockets)).toEqual([['help_request'], [], [], []]);
    expect(await pushes(sockets[0]!)).toMatchObject([
      { body: 'Drill', path: `/help/${id}?community=${home.id}` },
    ]);
  });

  it('tells only the author and earlier repliers of a reply, unless they muted it', async () => {
    const [cleo, dan] = [
      await home.addMember('Cleo'),
      await home.addMember('Dan'),
    ];
    const request = await ask(ana, home, 'Drill');
    for (const person of [ben, cleo]) await reply(person, request, 'Mine');
    expect(
      await cleo.call('muteHelp', { ...at(request), body: { muted: true } }),
    ).toMatchObject({ muted: true });
    const sockets = await Promise.all(
      [ana, ben, cleo, dan, home.referent].map(person => person.connect()),
    );
    const input = replyInput(request, 'Or mine');
    await dan.call('createReply', input);
    await dan.call('createReply', input);

    expect(await kinds(...sockets)).toEqual([
      ['help_reply'],
      ['help_reply'],
      [],
      [],
      [],
    ]);
    await cleo.call('muteHelp', { ...at(request), body: { muted: false } });
    await reply(dan, request, 'With bits');
    expect(await kinds(sockets[2]!)).toEqual([['help_reply']]);
  });

  it('thanks the helper alone, once', async () => {
    const request = await ask(ana, home, 'Drill');
    const { id: replyId } = await reply(ben, request, 'Mine');
    await reply(home.referent, request, 'Or mine');
    const [helper, other] = [
      await ben.connect(),
      await home.referent.connect(),
    ];
    for (const name of ['resolveHelp', 'reopenHelp', 'resolveHelp'] as const)
      await ana.send(name, { ...at(request), body: { replyId } });

    expect(await kinds(helper, other)).toEqual([['help_thanks'], []]);
    expect(other.framesOf('help').map(frame => frame.request.status)).toEqual([
      'resolved',
      'open',
      'resolved',
    ]);
  });
});

describe('access codes', () => {
  it('are masked in lists, frames, pushes and mail, but not in the request itself', async () => {
    const socket = await ben.connect();
    await home.referent.call('createInfo', {
      params: home.params,
      body: {
        clientId: randomUUID(),
        section: 'codes',
        title: 'Gate',
        body: 'Gate 4521B after 8',
      },
    });
    const request = await ask(ana, home, 'Is 4521b broken?', {
      body: 'I typed 4521B twice',
    });
    await reply(home.referent, request, '4521B works');
    await pass(11 * MINUTE);
    await socket.settle();

    const shown = [
      await ben.call('listHelp', { params: home.params }),
      await ben.call('listSimilarHelp', {
        params: home.params,
        query: { title: 'broken' },
      }),
      socket.framesOf('help'),
      socket.framesOf('push'),
      server.mailbox.to(ben.email),
      server.mailbox.to(ana.email),
    ];
    for (const each of shown) {
      expect(JSON.stringify(each)).toContain('Is •••• broken?');
      expect(JSON.stringify(each)).not.toMatch(/\b4521b\b/i);
    }
    expect(await ben.call('getHelp', at(request))).toMatchObject({
      body: 'I typed 4521B twice',
    });
  });
});

describe('the badge', () => {
  it("counts others' open requests until the list is seen or the request opened", async () => {
    const [first, second, third] = [
      await ask(ana, home, 'One'),
      await ask(ana, home, 'Two'),
      await ask(ana, home, 'Three'),
    ];
    const see = (upTo: string) =>
      ben.call('markHelpSeen', { params: home.params, body: { upTo } });
    expect(await activity(ana)).toMatchObject({ unseenRequests: 0 });
    expect(await activity(ben)).toMatchObject({ unseenRequests: 3 });
    expect(await see(second.createdAt)).toMatchObject({ unseenRequests: 1 });
    expect(await see(first.createdAt)).toMatchObject({ unseenRequests: 1 });
    expect(
      await ben.call('markHelpRead', {
        ...at(third),
        body: { upTo: third.createdAt },
      }),
    ).toMatchObject({ unseenRequests: 0 });

    await see('2999-01-01T00:00:00Z');
    await ask(ana, home, 'Four');
    expect(await activity(ben)).toMatchObject({ unseenRequests: 1 });
  });

  it('counts replies to your request, muted or not, until they are read', async () => {
    const request = await ask(ana, home, 'Drill');
    await ana.call('muteHelp', { ...at(request), body: { muted: true } });
    const [first, second] = [
      await reply(ben, request, 'One'),
      await reply(ben, request, 'Two'),
    ];
    await reply(ana, request, 'Thanks');
    expect((await activity(ana)).unreadReplies).toEqual([
      { requestId: request.id, count: 2 },
    ]);

    const otherDevice = await ana.connect();
    await ana.call('markHelpRead', {
      ...at(request),
      body: { upTo: first.createdAt },
    });
    await otherDevice.next('changed', frame => frame.topic === 'helpActivity');
    expect((await activity(ana)).unreadReplies).toEqual([
      { requestId: request.id, count: 1 },
    ]);
    await ben.call('deleteReply', { params: { replyId: second.id } });
    expect((await activity(ana)).unreadReplies).toEqual([]);
  });
});

describe('mail', () => {
  it('batches unseen requests, at most once in 6 hours', async () => {
    await ask(ana, home, 'Drill');
    await ask(ana, home, 'Ladder');
    await pass(9 * MINUTE);
    expect(subjects(ben)).toEqual([]);
    await pass(2 * MINUTE);
    expect(subjects(ben)).toEqual(['2 requests for help in Les Tilleuls']);

    await ask(ana, home, 'Saw');
    await pass(6 * HOUR - MINUTE);
    expect(subjects(ben)).toHaveLength(1);
    await pass(MINUTE);
    await pass(7 * HOUR);
    const [, next, ...more] = server.mailbox.to(ben.email);
    expect(next?.text).toMatch(/Ana: “Saw”[^]*unsubscribe#token=/);
    expect(next?.text).not.toContain('Drill');
    expect(more).toEqual([]);
  });

  it('spares the author, and those who saw it, opted out, blocked or came later', async () => {
    const [opener, quiet, blocker] = [
      await home.addMember('Opener'),
      await home.addMember('Quiet', { notifyHelp: false }),
      await home.addMember('Blocker'),
    ];
    const french = await home.addMember('Zoé', { language: 'fr' });
    await blocker.call('block', { params: { userId: ana.id } });
    const request = await ask(ana, home, 'Drill');
    const body = { upTo: request.createdAt };
    await ben.call('markHelpSeen', { params: home.params, body });
    await opener.call('markHelpRead', { ...at(request), body });
    await ana.call('resolveHelp', at(await ask(ana, home, 'Settled')));
    server.clock.advance(MINUTE);
    const newcomer = await home.addMember('Newcomer');
    await pass(HOUR);

    expect(
      [ana, ben, opener, quiet, blocker, newcomer].flatMap(subjects),
    ).toEqual([]);
    expect(subjects(french)).toEqual(['Une demande d’aide – Les Tilleuls']);
  });

  it('spares someone removed, and holds nothing against them once they are back', async () => {
    const params = { ...home.params, userId: ben.id };
    await home.referent.call('removeMember', { params });
    await ask(ana, home, 'Drill');
    await pass(HOUR);
    expect(subjects(ben)).toEqual([]);

    await home.referent.call('readmitMember', { params });
    await ask(ana, home, 'Saw');
    await pass(HOUR);
    expect(subjects(ben)).toHaveLength(1);
  });

  it('sends the author, once, the replies still unread after 10 minutes', async () => {
    const [request, read, muted] = [
      await ask(ana, home, 'Drill'),
      await ask(ana, home, 'Read'),
      await ask(ana, home, 'Muted'),
    ];
    await ana.call('muteHelp', { ...at(muted), body: { muted: true } });
    await reply(ben, muted, 'Mine');
    await ana.call('markHelpRead', {
      ...at(read),
      body: { upTo: (await reply(ben, read, 'Mine')).createdAt },
    });
    await reply(ben, request, 'Mine');
    await pass(9 * MINUTE);
    await reply(ben, request, 'With bits');
    expect(subjects(ana)).toEqual([]);

    await pass(MINUTE);
    await pass(HOUR);
    expect(subjects(ana)).toEqual(['2 replies to “Drill”']);
  });
});

describe('after 48 hours', () => {
  it('asks the author once, replies, edits and restarts notwithstanding', async () => {
    server.clock.freeze();
    const request = await ask(ana, home, 'Piano');
    await ana.call('resolveHelp', at(await ask(ana, home, 'Settled')));
    await ana.call('muteHelp', { ...at(request), body: { muted: true } });
    await reply(ben, request, 'Maybe');
    await pass(24 * HOUR);
    await ana.call('editHelp', {
      ...at(request),
      body: { title: 'Piano move' },
    });
    await server.restart();
    const [author, other] = [await ana.connect(), await ben.connect()];

    await pass(24 * HOUR - 1);
    expect(await kinds(author)).toEqual([[]]);
    await pass(1);
    await pass(HOUR);
    expect(await kinds(author, other)).toEqual([['help_still_needed'], []]);

    await server.restart();
    const later = await ana.connect();
    await pass(48 * HOUR);
    expect(await kinds(later)).toEqual([[]]);
    expect(subjects(ana)).toEqual([
      'Do you still need help with “Piano move”?',
    ]);
  });
});
