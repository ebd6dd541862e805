import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.close());

describe('who may do what', async () => {
  const home = await server.createCommunity();
  const member = await home.addMember();
  const target = await home.addMember();
  const removed = await home.addMember('Removed', { role: 'referent' });
  await home.referent.call('removeMember', {
    params: { ...home.params, userId: removed.id },
  });
  const outsider = (await server.createCommunity()).referent;
  const { code } = await home.referent.call('createInvite', {
    params: home.params,
  });
  const params = { ...home.params, userId: target.id, code };

  const forReferents = [
    'listInvites',
    'createInvite',
    'revokeInvite',
    'listMembers',
    'setMemberRole',
    'removeMember',
    'readmitMember',
  ] as const;
  const inputFor = (route: string) => ({
    params,
    body: route === 'setMemberRole' ? { role: 'referent' } : undefined,
  });

  test.each(forReferents)('%s is refused to a member', async route => {
    expect(await member.refusal(route, inputFor(route))).toMatchObject({
      status: 403,
      code: 'referents_only',
    });
  });

  test.each([...forReferents, 'getCommunity', 'updateMembership'] as const)(
    '%s answers outsiders and the removed as if there were no such community',
    async route => {
      const input = inputFor(route);
      const absent = await outsider.refusal(route, {
        ...input,
        params: { ...params, communityId: 'none' },
      });
      expect(absent.status).toBe(404);
      expect(await outsider.refusal(route, input)).toEqual(absent);
      expect(await removed.refusal(route, input)).toEqual(absent);
    },
  );

  test('an outsider can neither leave nor be given a role', async () => {
    const theirs = { ...home.params, userId: outsider.id };
    expect(
      (await outsider.refusal('removeMember', { params: theirs })).status,
    ).toBe(404);
    expect(
      (await home.referent.refusal('readmitMember', { params: theirs })).status,
    ).toBe(404);
    for (const userId of [outsider.id, removed.id]) {
      const input = {
        params: { ...home.params, userId },
        body: { role: 'referent' },
      };
      expect((await home.referent.refusal('setMemberRole', input)).status).toBe(
        404,
      );
    }
  });
});

test('a membership changes only in what is given, and only in that community', async () => {
  const [home, other] = [
    await server.createCommunity(),
    await server.createCommunity(),
  ];
  const ana = await home.addMember('Ana', { unitLabel: '4B' });
  await other.addMember(ana);
  const { params } = home;
  await Promise.all([
    ana.call('updateMembership', { params, body: { notifyNews: false } }),
    ana.call('updateMembership', {
      params,
      body: { skills: ['Drill', 'Drill'] },
    }),
    ana.send('updateMembership', { params, body: { role: 'referent' } }),
  ]);
  const { items } = await ana.call('listCommunities');
  expect(items.map(({ membership }) => membership)).toMatchObject([
    {
      role: 'member',
      unitLabel: '4B',
      notifyNews: false,
      notifyHelp: true,
      skills: ['Drill'],
    },
    { unitLabel: null, notifyNews: true, skills: [] },
  ]);
  expect(
    (await ana.call('updateMembership', { params, body: { unitLabel: '' } }))
      .unitLabel,
  ).toBeNull();
});

test('neighbours hear of a new unit, and not of a notification toggle', async () => {
  const { referent, params, addMember } = await server.createCommunity();
  const socket = await (await addMember()).connect();
  await referent.call('updateMembership', {
    params,
    body: { notifyHelp: false },
  });
  await referent.call('updateMembership', {
    params,
    body: { unitLabel: '1A' },
  });
  await socket.settle();
  expect(
    socket.framesOf('changed').filter(({ topic }) => topic === 'directory'),
  ).toHaveLength(1);
});

test('Admin lists hidden members too, by name, without addresses', async () => {
  const home = await server.createCommunity();
  const { params, referent } = home;
  await home.addMember('zoe');
  await home.addMember('Émile', { directoryVisible: false, unitLabel: '4B' });
  const left = await home.addMember('Bob');
  await left.call('removeMember', { params: { ...params, userId: left.id } });

  const first = await referent.call('listMembers', {
    params,
    query: { limit: 2 },
  });
  const rest = await referent.call('listMembers', {
    params,
    query: { cursor: first.nextCursor },
  });
  expect([...first.items, ...rest.items].map(item => item.displayName)).toEqual(
    ['Émile', 'Rita Referent', 'zoe'],
  );
  expect(
    (await referent.call('listMembers', { params, query: { q: 'emi 4b' } }))
      .items,
  ).toMatchObject([{ unitLabel: '4B' }]);
  expect(
    (
      await referent.call('listMembers', {
        params,
        query: { status: 'removed' },
      })
    ).items,
  ).toMatchObject([{ userId: left.id, left: true }]);
  for (const cursor of [
    'nonsense',
    Buffer.from('[1,2]').toString('base64url'),
  ]) {
    expect(
      (await referent.refusal('listMembers', { params, query: { cursor } }))
        .fields,
    ).toHaveProperty('cursor');
  }
});

test('the last referent may hand over, or leave, and everyone hears', async () => {
  const home = await server.createCommunity();
  const ana = await home.addMember();
  const bystander = await home.addMember();
  const socket = await bystander.connect();
  const counts = () => bystander.call('getCommunity', { params: home.params });
  const params = { ...home.params, userId: ana.id };

  for (let repeats = 0; repeats < 2; repeats++) {
    await home.referent.call('setMemberRole', {
      params,
      body: { role: 'referent' },
    });
  }
  await socket.next('changed', frame => frame.topic === 'communities');
  expect(await counts()).toMatchObject({ memberCount: 3, referentCount: 2 });

  await ana.call('setMemberRole', {
    params: { ...params, userId: home.referent.id },
    body: { role: 'member' },
  });
  expect(await ana.call('removeMember', { params })).toMatchObject({
    status: 'removed',
    left: true,
  });
  expect(await counts()).toMatchObject({ memberCount: 2, referentCount: 0 });
});

test('someone removed is told, keeps their session, and hears nothing more', async () => {
  const home = await server.createCommunity();
  const ana = await home.addMember();
  const socket = await ana.connect();
  await home.referent.call('removeMember', {
    params: { ...home.params, userId: ana.id },
  });
  await socket.next('changed', frame => frame.topic === 'communities');
  await socket.settle();
  const heard = socket.framesOf('changed').length;
  await home.addMember();
  await socket.settle();
  expect(socket.framesOf('changed')).toHaveLength(heard);
  expect((await ana.call('listCommunities')).items).toEqual([]);
});

test('a referent cannot bring back someone who left, or whose account is gone', async () => {
  const home = await server.createCommunity();
  const [left, deleted] = [await home.addMember(), await home.addMember()];
  const paramsOf = ({ id }: { id: string }) => ({
    params: { ...home.params, userId: id },
  });
  await left.call('removeMember', paramsOf(left));
  await home.referent.call('removeMember', paramsOf(deleted));
  await deleted.call('deleteMe');
  expect(
    (await home.referent.refusal('readmitMember', paramsOf(left))).status,
  ).toBe(403);
  expect(
    (await home.referent.refusal('readmitMember', paramsOf(deleted))).status,
  ).toBe(404);
});

test('of two referents who remove each other at once, one stays', async () => {
  const home = await server.createCommunity();
  const rival = await home.addMember('Rival', { role: 'referent' });
  const answers = await Promise.all([
    home.referent.send('removeMember', {
      params: { ...home.params, userId: rival.id },
    }),
    rival.send('removeMember', {
      params: { ...home.params, userId: home.referent.id },
    }),
  ]);
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 404]);
});

test('someone removed can read where from, until they are readmitted', async () => {
  const [home, other] = [
    await server.createCommunity(),
    await server.createCommunity({ name: 'Left' }),
  ];
  const ana = await other.addMember(await home.addMember('Ana'));
  const params = { ...home.params, userId: ana.id };
  await ana.call('removeMember', {
    params: { ...other.params, userId: ana.id },
  });
  const { removedAt } = await home.referent.call('removeMember', { params });

  expect((await ana.call('listRemovals')).items).toEqual([
    { communityId: home.id, name: home.name, removedAt },
  ]);
  expect((await home.referent.call('listRemovals')).items).toEqual([]);
  await home.referent.call('readmitMember', { params });
  expect((await ana.call('listRemovals')).items).toEqual([]);
});
