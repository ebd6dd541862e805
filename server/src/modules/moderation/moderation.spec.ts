import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  makePhoto,
  startTestServer,
  type TestClient,
  type TestServer,
} from '../../testing';
import { issueEditorToken } from '../editor';

let server: TestServer;
let editor: TestClient;
beforeAll(async () => {
  server = await startTestServer();
  editor = server.client(await issueEditorToken(server.ctx));
});
afterAll(() => server.close());

const about = (targetType, targetId, rest = {}) => ({
  body: {
    clientId: randomUUID(),
    targetType,
    targetId,
    reason: 'Rude',
    ...rest,
  },
});
const decision = ({ id }, outcome) => ({
  params: { reportId: id },
  body: { outcome },
});

async function passedUp(status?) {
  return (
    await editor.call('listEditorReports', { query: { status, limit: 500 } })
  ).items;
}
const isPassedUp = async ({ id }, status?) =>
  (await passedUp(status)).some(report => report.id === id);

async function building() {
  const home = await server.createCommunity();
  const { params, referent: rita } = home;
  const [ana, ben] = [await home.addMember('Ana'), await home.addMember('Ben')];
  return {
    home,
    rita,
    ana,
    ben,
    ask: (author, body = {}) =>
      author.call('createHelp', {
        params,
        body: {
          clientId: randomUUID(),
          type: 'service',
          title: 'A drill?',
          ...body,
        },
      }),
    async write(sender, recipient, content) {
      const conversation = await sender.call('openConversation', {
        params,
        body: { userId: recipient.id },
      });
      const socket = await sender.connect();
      socket.send({
        type: 'send',
        clientId: randomUUID(),
        conversationId: conversation.id,
        ...content,
      });
      return (await socket.next('message')).message;
    },
    reviewedBy: async (referent, status?) =>
      (await referent.call('listReports', { params, query: { status } })).items,
  };
}

describe('reporting', () => {
  it('keeps the target as it was, photo included, though its author deletes it', async () => {
    const { ana, ben, rita, ask, reviewedBy } = await building();
    const { url } = await ben.upload(await makePhoto());
    const request = await ask(ben, { body: 'Rude words', photoUrl: url });
    const socket = await rita.connect();

    const report = await ana.call('createReport', about('help', request.id));
    await ben.call('deleteHelp', { params: { requestId: request.id } });

    await socket.next('changed', frame => frame.topic === 'reports');
    expect(await reviewedBy(rita)).toMatchObject([
      {
        ...report,
        reporter: { displayName: 'Ana' },
        snapshot: {
          author: { displayName: 'Ben' },
          title: 'A drill?',
          text: 'Rude words',
          photoUrl: url,
        },
      },
    ]);
    expect([
      (await rita.fetch(url)).status,
      (await ana.fetch(url)).status,
    ]).toEqual([200, 404]);
    expect(
      (await rita.call('handleReport', decision(report, 'hidden'))).outcome,
    ).toBe('hidden');
  });

  it('stores a resend once, even after the target is hidden', async () => {
    const { ana, ben, rita, ask, reviewedBy } = await building();
    const input = about('help', (await ask(ben)).id);
    const [report] = await Promise.all(
      Array.from({ length: 5 }, () => ana.call('createReport', input)),
    );
    expect(await reviewedBy(rita)).toHaveLength(1);
    await rita.call('handleReport', decision(report, 'hidden'));

    expect((await ana.call('createReport', input)).id).toBe(report.id);
    const { clientId } = input.body;
    expect(await ana.call('getReceipt', { params: { clientId } })).toEqual({
      id: report.id,
    });
    expect(
      (
        await ana.refusal(
          'createReport',
          about('help', (await ask(ben)).id, { clientId }),
        )
      ).code,
    ).toBe('client_id_reused');
  });

  it('needs a reason, and a target that the reporter can read', async () => {
    const { ana, ben, rita, ask, write } = await building();
    const message = await write(ben, ana, { text: 'Private' });
    expect(
      (await rita.refusal('createReport', about('message', message.id))).status,
    ).toBe(404);
    expect(
      (
        await ana.refusal(
          'createReport',
          about('help', (await ask(ben)).id, { reason: ' ' }),
        )
      ).fields,
    ).toEqual({ reason: 'This is required.' });
  });

  it('shows referents a reported message alone, also from someone removed', async () => {
    const { home, ana, ben, rita, write, reviewedBy } = await building();
    await write(ben, ana, { text: 'Said before' });
    const message = await write(ben, ana, { text: 'A threat' });
    await rita.call('removeMember', {
      params: { ...home.params, userId: ana.id },
    });

    await ana.call('createReport', about('message', message.id));

    const reports = JSON.stringify(await reviewedBy(rita));
    expect(reports).toContain('A threat');
    expect(reports).not.toContain('Said before');
    expect(
      (
        await rita.refusal('listMessages', {
          params: { conversationId: message.conversationId },
        })
      ).status,
    ).toBe(404);
  });
});

describe('reviewing', () => {
  it('hides each of the four kinds', async () => {
    const { home, ana, ben, rita, ask, write } = await building();
    const { params } = home;
    const sam = await home.addMember('Sam', { role: 'referent' });
    const news = await sam.call('createNews', {
      params,
      body: { clientId: randomUUID(), title: 'News' },
    });
    const [kept, request] = [await ask(ana), await ask(ben)];
    const reply = await ben.call('createReply', {
      params: { requestId: kept.id },
      body: { clientId: randomUUID(), body: 'No' },
    });
    const message = await write(ben, ana, { text: 'A threat' });

    for (const [type, { id }] of Object.entries({
      feed: news,
      help: request,
      reply,
      message,
    })) {
      await rita.call(
        'handleReport',
        decision(await ana.call('createReport', about(type, id)), 'hidden'),
      );
    }

    expect((await ana.call('listFeed', { params })).items).toMatchObject([
      { id: kept.id, request: { replyCount: 0 } },
    ]);
    expect(
      (await ana.call('listReplies', { params: { requestId: kept.id } })).items,
    ).toEqual([]);
    expect(
      (
        await ana.call('listMessages', {
          params: { conversationId: message.conversationId },
        })
      ).items,
    ).toMatchObject([{ text: null, removed: 'hidden' }]);
  });

  it('dismisses one report and leaves the rest; hiding settles them all, for good', async () => {
    const { ana, ben, rita, ask, reviewedBy } = await building();
    const { id } = await ask(ben);
    const first = await ana.call('createReport', about('help', id));
    await rita.call('createReport', about('help', id));

    expect(
      await rita.call('handleReport', decision(first, 'dismissed')),
    ).toMatchObject({ handled: true, outcome: 'dismissed' });
    expect(
      (await ana.call('getHelp', { params: { requestId: id } })).status,
    ).toBe('open');
    expect(await reviewedBy(rita)).toHaveLength(1);

    await rita.call('handleReport', decision(first, 'hidden'));
    await rita.call('handleReport', decision(first, 'dismissed'));
    expect(await reviewedBy(rita)).toEqual([]);
    expect(await reviewedBy(rita, 'handled')).toMatchObject([
      { outcome: 'hidden' },
      { outcome: 'hidden' },
    ]);
  });

  it('never shows a referent a report about themself', async () => {
    const { home, ana, rita, ask, reviewedBy } = await building();
    const sam = await home.addMember('Sam', { role: 'referent' });
    const request = await ask(rita);
    const socket = await rita.connect();

    const report = await ana.call('createReport', about('help', request.id));

    expect(await reviewedBy(rita)).toEqual([]);
    expect(
      (await rita.refusal('handleReport', decision(report, 'dismissed')))
        .status,
    ).toBe(404);
    await sam.call('handleReport', decision(report, 'dismissed'));
    expect(await reviewedBy(rita, 'handled')).toEqual([]);
    await socket.settle();
    expect(socket.framesOf('changed').map(frame => frame.topic)).not.toContain(
      'reports',
    );
    expect(JSON.stringify(await rita.call('exportMe'))).not.toContain(
      report.id,
    );
  });
});

describe('the editor', () => {
  it('gets a report once no other referent is left, with access codes masked', async () => {
    const { home, ana, rita, ask } = await building();
    const { params } = home;
    const sam = await home.addMember('Sam', { role: 'referent' });
    await rita.call('createInfo', {
      params,
      body: {
        clientId: randomUUID(),
        section: 'codes',
        title: 'Gate',
        body: '4521B',
      },
    });
    const { url } = await rita.upload(await makePhoto());
    const request = await ask(rita, {
      title: 'Code 4521B',
      body: 'It is 4521b',
      photoUrl: url,
    });
    const report = await ana.call(
      'createReport',
      about('help', request.id, { reason: 'She gave out 4521B' }),
    );
    const photo = () =>
      editor.send('getEditorReportPhoto', { params: { reportId: report.id } });
    expect(await isPassedUp(report)).toBe(false);
    expect(
      (await editor.refusal('handleEditorReport', decision(report, 'hidden')))
        .status,
    ).toBe(404);
    expect((await photo()).status).toBe(404);

    await rita.call('setMemberRole', {
      params: { ...params, userId: sam.id },
      body: { role: 'member' },
    });

    expect(await isPassedUp(report)).toBe(true);
    expect((await photo()).status).toBe(200);
    const answers = [
      await passedUp(),
      await editor.call('handleEditorReport', decision(report, 'hidden')),
    ];
    expect(JSON.stringify(answers)).not.toMatch(/4521b/i);
    expect(
      (await ana.refusal('getHelp', { params: { requestId: request.id } }))
        .status,
    ).toBe(404);
    expect(await isPassedUp(report, 'handled')).toBe(true);
  });

  it('never gets what a referent handled', async () => {
    const { home, ana, ben, rita, ask } = await building();
    const report = await ana.call(
      'createReport',
      about('help', (await ask(ben)).id),
    );
    await rita.call('handleReport', decision(report, 'dismissed'));
    await rita.call('removeMember', {
      params: { ...home.params, userId: rita.id },
    });
    expect([
      await isPassedUp(report),
      await isPassedUp(report, 'handled'),
    ]).toEqual([false, false]);
  });

  it("alone reviews reports on the editor's items", async () => {
    const { ana, rita, reviewedBy } = await building();
    const item = await editor.call('saveEditorItem', {
      params: { id: 'fair' },
      body: { scope: 'city', city: 'Lyon', kind: 'news', title: 'A fair' },
    });
    const report = await ana.call('createReport', about('feed', item.id));

    expect(await reviewedBy(rita)).toEqual([]);
    expect(
      (await rita.refusal('handleReport', decision(report, 'hidden'))).status,
    ).toBe(404);
    expect(
      (
        await editor.refusal('getEditorReportPhoto', {
          params: { reportId: report.id },
        })
      ).status,
    ).toBe(404);
    expect(
      await editor.call('handleEditorReport', decision(report, 'hidden')),
    ).toMatchObject({ communityId: null, snapshot: { author: null } });
    expect(
      (await ana.refusal('getFeedItem', { params: { itemId: item.id } }))
        .status,
    ).toBe(404);
  });
});

describe('a deleted account', () => {
  it('leaves its text in a snapshot, without its name or photo', async () => {
    const { ana, ben, rita, ask, reviewedBy } = await building();
    const { url } = await ben.upload(await makePhoto());
    const report = await ana.call(
      'createReport',
      about('help', (await ask(ben, { photoUrl: url })).id),
    );
    expect((await ana.call('exportMe')).reports).toEqual([report]);

    await ben.call('deleteMe');
    await ana.call('deleteMe');

    const former = { displayName: 'Former resident' };
    expect(await reviewedBy(rita)).toMatchObject([
      {
        reporter: former,
        snapshot: { author: former, title: 'A drill?', photoUrl: null },
      },
    ]);
    expect((await rita.fetch(url)).status).toBe(404);
  });
});
