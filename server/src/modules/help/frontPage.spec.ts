import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.freeze();
});
afterAll(() => server.close());

it('shares the first page among members, until anything on it changes', async () => {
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
  expect(
    await server.queriesOf(() => ana.call('listHelp', { params })),
  ).toHaveLength(1);
  const outsider = await server.createPerson();
  expect((await outsider.refusal('listHelp', { params })).status).toBe(404);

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
