import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.freeze();
});
afterAll(() => server.close());

it('shows each change on the very next page', async () => {
  const home = await server.createCommunity();
  const { params, referent } = home;
  const ana = await home.addMember('Ana');
  const page = async () => (await referent.call('listHelp', { params })).items;
  expect(await page()).toEqual([]);

  const { id } = await ana.call('createHelp', {
    params,
    body: { clientId: randomUUID(), type: 'service', title: 'Is it 4521?' },
  });
  expect(await page()).toMatchObject([{ id, replyCount: 0 }]);

  await referent.call('createReply', {
    params: { requestId: id },
    body: { clientId: randomUUID(), body: 'Yes' },
  });
  expect(await page()).toMatchObject([{ replyCount: 1 }]);
  await ana.call('updateMe', { body: { displayName: 'Anaïs' } });
  expect(await page()).toMatchObject([{ author: { displayName: 'Anaïs' } }]);
  await referent.call('createInfo', {
    params,
    body: {
      clientId: randomUUID(),
      section: 'codes',
      title: 'Gate',
      body: '4521',
    },
  });
  expect(await page()).toMatchObject([{ title: 'Is it ••••?' }]);
  await ana.call('deleteMe');
  expect(await page()).toEqual([]);
});

it('keeps apart the pages of people who ask at the same moment', async () => {
  const homes = [
    await server.createCommunity(),
    await server.createCommunity(),
  ];
  const people = [];
  for (const home of homes) {
    const { params, referent } = home;
    for (const person of [referent, await home.addMember('Ana')]) {
      const { id } = await person.call('createHelp', {
        params,
        body: { clientId: randomUUID(), type: 'service', title: 'A drill' },
      });
      people.push({ person, params, id });
    }
  }
  const outsider = await server.createPerson();
  const idsOf = async page => (await page).items.map(({ id }) => id).sort();

  const asking = [...people, ...people, ...people].map(
    async ({ person, params, id }) => {
      const home = people.filter(other => other.params === params);
      const all = home.map(other => other.id).sort();
      expect(
        await Promise.all([
          idsOf(person.call('listHelp', { params, query: { only: 'mine' } })),
          idsOf(person.call('listHelp', { params })),
          idsOf(person.call('listFeed', { params })),
          person.call('getMe').then(me => me.id),
          outsider.refusal('listHelp', { params }).then(no => no.status),
          outsider.refusal('listFeed', { params }).then(no => no.status),
        ]),
      ).toEqual([[id], all, all, person.id, 404, 404]);
    },
  );
  await Promise.all(asking);
});
