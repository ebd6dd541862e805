import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { dumpDatabase, makePhoto, startTestServer } from '../../testing';

const server = await startTestServer();
afterAll(() => server.close());

test('a profile changes only in what is given, and other devices hear of it', async () => {
  const home = await server.createCommunity();
  const ana = await home.addMember('Ana');
  const socket = await ana.connect();
  const { url } = await ana.upload(await makePhoto());
  await ana.call('updateMe', { body: { photoUrl: url } });
  const user = await ana.call('updateMe', {
    body: { displayName: ' Zoé ', language: 'fr' },
  });
  expect(user).toMatchObject({
    displayName: 'Zoé',
    photoUrl: url,
    language: 'fr',
  });
  await socket.next('changed', frame => frame.topic === 'me');

  const { items } = await home.referent.call('listMembers', {
    params: home.params,
    query: { q: 'zoe' },
  });
  expect(items).toMatchObject([{ userId: ana.id, photoUrl: url }]);
  expect(
    (await ana.refusal('updateMe', { body: { displayName: ' ' } })).fields,
  ).toHaveProperty('displayName');
  expect(
    (await ana.call('updateMe', { body: { photoUrl: null } })).photoUrl,
  ).toBeNull();
});

test('a receipt names what its author stored, and tells others nothing', async () => {
  const home = await server.createCommunity();
  const params = { clientId: randomUUID() };
  expect(await home.referent.call('getReceipt', { params })).toEqual({
    id: null,
  });
  const { id } = await home.referent.call('createHelp', {
    params: home.params,
    body: { ...params, type: 'service', title: 'A drill?' },
  });
  expect(await home.referent.call('getReceipt', { params })).toEqual({ id });
  expect(await (await home.addMember()).call('getReceipt', { params })).toEqual(
    { id: null },
  );
});

test("an export holds one's own data, and no neighbour's address", async () => {
  const home = await server.createCommunity();
  const ana = await home.addMember('Ana', { unitLabel: '4B' });
  const { url } = await ana.upload(await makePhoto(), 'cat.jpg');
  const data = await ana.call('exportMe');
  expect(data).toMatchObject({
    user: { email: ana.email },
    memberships: [{ communityName: home.name, unitLabel: '4B' }],
    uploads: [{ url, name: 'cat.jpg' }],
  });
  expect(JSON.stringify(data)).not.toContain(home.referent.email);
});

test('deleting an account leaves its text, by "Former resident", and nothing of the person', async () => {
  const home = await server.createCommunity();
  const gone = await home.addMember('Quentin Vanished', {
    role: 'referent',
    email: 'quentin@example.org',
    unitLabel: 'Penthouse',
    skills: ['Falconry'],
  });
  const avatar = await gone.upload(await makePhoto(), 'selfie.jpg');
  await gone.call('updateMe', { body: { photoUrl: avatar.url } });
  await gone.call('setPushToken', { body: { token: 'his-phone' } });
  const request = await gone.call('createHelp', {
    params: home.params,
    body: { clientId: randomUUID(), type: 'service', title: 'A drill?' },
  });
  const socket = await gone.connect();

  await gone.call('deleteMe');

  expect((await gone.refusal('getMe')).status).toBe(401);
  expect(await socket.closed).toBe(4401);
  expect((await home.referent.fetch(avatar.url)).status).toBe(404);
  expect(
    await home.referent.call('getHelp', { params: { requestId: request.id } }),
  ).toMatchObject({
    title: 'A drill?',
    author: { displayName: 'Former resident', photoUrl: null, deleted: true },
  });
  expect(
    await home.referent.call('getCommunity', { params: home.params }),
  ).toMatchObject({ memberCount: 1, referentCount: 1 });
  await server.runJobs();
  expect(JSON.stringify(await dumpDatabase(server.ctx))).not.toMatch(
    /quentin|vanished|penthouse|falconry|selfie|his-phone/i,
  );
  expect(await server.ctx.store.open(avatar.url.split('/').pop()!)).toBeNull();

  const body = { email: gone.email, password: 'lime trees in June' };
  expect((await server.client().call('signUp', { body })).user.id).not.toBe(
    gone.id,
  );
});
