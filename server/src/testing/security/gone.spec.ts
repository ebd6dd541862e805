// People who have left, and records that never existed.
import { randomUUID } from 'node:crypto';
import { type RouteName, routes } from '@doorstep/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { makePdf, startTestServer, TestChat, type TestServer } from '..';
import { appointReferent } from '../../modules/communities';
import { fileIdOf } from '../../modules/files';
import {
  type Building,
  furnishBuilding,
  uploadPhoto,
  withId,
} from './building';
import { inputFor, rulesOf } from './rules';

let server: TestServer;
let building: Building;
beforeAll(async () => {
  server = await startTestServer();
  building = await furnishBuilding(server);
});
afterAll(() => server.close());

describe('an id that names nothing', () => {
  // For these, an unknown id is an ordinary input.
  const taking = [
    'getReceipt',
    'unblock',
    'saveEditorItem',
    'saveEditorService',
  ];
  const cases = (Object.keys(routes) as RouteName[])
    .filter(name => !taking.includes(name))
    .flatMap(name =>
      [...routes[name].path.matchAll(/:(\w+)/g)].map(
        ([, param]) => [name, param] as const,
      ),
    );

  it.each(cases)('is a 404 in %s, as its %s', async (name, param) => {
    const [rule] = rulesOf(name);
    const role = rule.may.at(-1)!;
    const input = await inputFor(rule, building, role);
    const params = { ...input.params, [param]: randomUUID() };
    expect(
      (await building.people[role].refusal(name, { ...input, params })).status,
    ).toBe(404);
  });
});

describe('a file that is not there is a 404', () => {
  it("a PDF's thumbnail, and one lost from the store", async () => {
    const { member } = building.people;
    const pdf = await member.upload(makePdf());
    expect((await member.fetch(`${pdf.url}?size=thumbnail`)).status).toBe(404);
    // Only a real loss is the host's to hear of.
    const warning = 'A file is missing';
    expect(server.logs.join('')).not.toContain(warning);
    const lost = await uploadPhoto(member);
    await server.ctx.store.remove(fileIdOf(lost));
    expect((await member.fetch(lost)).status).toBe(404);
    expect(server.logs.join('')).toContain(warning);
  });

  it('the photo of a report that has none', async () => {
    const { member, editor } = building.people;
    const { params, referent } = building.home;
    const news = await referent.call('createNews', {
      params,
      body: withId({ title: 'No photo' }),
    });
    const report = await member.call('createReport', {
      body: withId({ targetType: 'feed', targetId: news.id, reason: 'Dull' }),
    });
    expect(
      (
        await editor.refusal('getEditorReportPhoto', {
          params: { reportId: report.id },
        })
      ).status,
    ).toBe(404);
  });
});

describe('someone removed', () => {
  it('has the community in no list, and cannot be written to', async () => {
    const { params, people } = building;
    expect((await people.removed.call('listCommunities')).items).toEqual([]);
    expect(
      (
        await people.member.refusal('openConversation', {
          params,
          body: { userId: people.removed.id },
        })
      ).code,
    ).toBe('person_left');
  });

  it('hears no more of their own alerts, though they are a member elsewhere', async () => {
    const { params, referent, addMember } = await server.createCommunity();
    const ana = await addMember('Ana');
    await (await server.createCommunity()).addMember(ana);
    const alerts = await Promise.all(
      (['all', 'referent'] as const).map(audience =>
        ana.call('raiseAlert', {
          params,
          body: withId({ category: 'lift', audience }),
        }),
      ),
    );
    await referent.call('removeMember', {
      params: { ...params, userId: ana.id },
    });
    const socket = await ana.connect();

    for (const { id } of alerts)
      await referent.call('updateAlert', {
        params: { alertId: id },
        body: { status: 'resolved' },
      });

    await socket.settle();
    expect(socket.frames.map(frame => frame.type)).toEqual(['ready', 'pong']);
  });
});

it('a block cannot be passed by editing an old reply', async () => {
  const { params, referent, addMember } = await server.createCommunity();
  const bob = await addMember('Bob');
  const request = await referent.call('createHelp', {
    params,
    body: withId({ type: 'service', title: 'A drill?' }),
  });
  const reply = await bob.call('createReply', {
    params: { requestId: request.id },
    body: withId({ body: 'Yes' }),
  });
  await referent.call('block', { params: { userId: bob.id } });
  expect(
    (
      await bob.refusal('editReply', {
        params: { replyId: reply.id },
        body: { body: 'New words' },
      })
    ).code,
  ).toBe('person_unavailable');
});

it('the replies of a deleted request cannot be edited', async () => {
  const { params, referent } = await server.createCommunity();
  const request = await referent.call('createHelp', {
    params,
    body: withId({ type: 'service', title: 'A drill?' }),
  });
  const requestId = request.id;
  const reply = await referent.call('createReply', {
    params: { requestId },
    body: withId({ body: 'Yes' }),
  });
  await referent.call('deleteHelp', { params: { requestId } });
  expect(
    (
      await referent.refusal('editReply', {
        params: { replyId: reply.id },
        body: { body: 'No' },
      })
    ).code,
  ).toBe('request_deleted');
});

it('a call that was let in just as its account was deleted does nothing', async () => {
  const late = await server.createPerson();
  await server.ctx.db
    .updateTable('users')
    .set({ deletedAt: server.clock.now(), email: null })
    .where('id', '=', late.id)
    .execute();
  const body = { code: building.code, displayName: 'Back again' };
  for (const name of ['updateMe', 'previewInvite', 'redeemInvite'] as const)
    expect((await late.refusal(name, { body })).status).toBe(401);
});

it('the host cannot appoint an account that has just been deleted', async () => {
  const gone = await server.createPerson();
  await gone.call('deleteMe');
  await expect(
    appointReferent(server.ctx, { ...building.params, userId: gone.id }),
  ).rejects.toThrow('unauthenticated');
});

it('a deleted message cannot be reported', async () => {
  const { author, member } = building.people;
  const chat = await TestChat.open(building.home.id, author, member);
  const { id } = await chat.say('Regret');
  await author.call('deleteMessage', { params: { messageId: id } });
  const body = withId({ targetType: 'message', targetId: id, reason: 'Rude' });
  expect((await member.refusal('createReport', { body })).status).toBe(404);
});
