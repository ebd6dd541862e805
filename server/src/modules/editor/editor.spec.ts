import { randomUUID } from 'node:crypto';
import { type RouteName, routes } from '@doorstep/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { makePhoto, startTestServer, uploadForm } from '../../testing';
import { issueEditorToken } from '.';

const server = await startTestServer();
const editor = server.client(await issueEditorToken(server.ctx));
const home = await server.createCommunity();
afterAll(() => server.close());

const news = {
  scope: 'city',
  city: 'LYON',
  kind: 'news',
  title: 'Tram',
} as const;
const service = {
  city: 'lyon',
  category: 'Tools',
  name: 'Tool library',
  isPaid: false,
  url: 'https://example.org',
};
const building = {
  name: 'Le Belvédère',
  type: 'student',
  city: 'Nantes',
  neighbourhood: 'Centre',
  country: 'FR',
  timeZone: 'Europe/Paris',
} as const;

describe('the token', () => {
  it('is needed by every editor route, and opens no other', async () => {
    const params = {
      id: 'a',
      communityId: home.id,
      fileId: 'a',
      reportId: 'a',
    };
    const names = (Object.keys(routes) as RouteName[]).filter(name =>
      routes[name].path.startsWith('/editor/'),
    );
    expect(names.length).toBeGreaterThan(10);
    for (const name of names) {
      for (const caller of [server.client(), home.referent]) {
        expect(await caller.refusal(name, { params }), name).toMatchObject({
          status: 401,
        });
      }
    }
    expect(await editor.refusal('listInfo', { params })).toMatchObject({
      status: 401,
    });
  });

  it('is stored hashed, and works until the others are revoked', async () => {
    const own = await startTestServer();
    const [first, second] = [
      await issueEditorToken(own.ctx),
      await issueEditorToken(own.ctx),
    ];
    const status = async (token: string) =>
      (await own.client(token).send('listEditorItems')).status;
    expect([await status(first), await status(second)]).toEqual([200, 200]);
    expect(
      JSON.stringify(
        await own.ctx.db.selectFrom('editorTokens').selectAll().execute(),
      ),
    ).not.toContain(first);
    const third = await issueEditorToken(own.ctx, { revokeOthers: true });
    expect([await status(first), await status(third)]).toEqual([401, 200]);
    await own.close();
  });
});

describe('communities', () => {
  it('are created, changed and listed, with founder codes that make referents', async () => {
    const { id: communityId, founderCode } = await editor.call(
      'createEditorCommunity',
      { body: building },
    );
    const params = { communityId };
    const again = await editor.call('createFounderCode', { params });
    for (const code of [founderCode, again.founderCode]) {
      const joined = await (
        await server.createPerson()
      ).call('redeemInvite', { body: { code, displayName: 'Fay' } });
      expect(joined.membership.role).toBe('referent');
    }
    await editor.call('updateEditorCommunity', {
      params,
      body: { ...building, name: 'Renamed' },
    });
    expect((await editor.call('listEditorCommunities')).items).toContainEqual(
      expect.objectContaining({ name: 'Renamed', referentCount: 2 }),
    );
    expect(
      await editor.refusal('createFounderCode', {
        params: { communityId: 'none' },
      }),
    ).toMatchObject({ status: 404 });
  });

  it('get a referent appointed from among their members', async () => {
    const ana = await home.addMember('Ana');
    await editor.call('appointReferent', {
      params: home.params,
      body: { email: ana.email.toUpperCase() },
    });
    expect((await ana.call('listCommunities')).items[0]!.membership.role).toBe(
      'referent',
    );
    const { email } = await server.createPerson();
    expect(
      (
        await editor.refusal('appointReferent', {
          params: home.params,
          body: { email },
        })
      ).fields,
    ).toHaveProperty('email');
  });
});

describe('items', () => {
  it('are saved, replaced, hidden, shown and deleted, keeping their photo and their age', async () => {
    const params = { id: 'tram' };
    const read = () =>
      home.referent
        .send('getFeedItem', { params: { itemId: 'tram' } })
        .then(answer => answer.status);
    const upload = await editor.send('uploadAsEditor', {
      body: uploadForm(await makePhoto(), 'tram.jpg'),
    });
    const { url: imageUrl } = (await upload.json()) as { url: string };
    const { createdAt } = await editor.call('saveEditorItem', {
      params,
      body: { ...news, imageUrl },
    });
    expect((await home.referent.fetch(imageUrl)).status).toBe(200);
    expect(
      (await editor.fetch(imageUrl.replace('/files/', '/editor/files/')))
        .status,
    ).toBe(200);

    await editor.call('hideEditorItem', { params, body: { hidden: true } });
    await editor.call('saveEditorItem', {
      params,
      body: { ...news, title: 'Bus' },
    });
    expect((await editor.call('listEditorItems')).items).toMatchObject([
      { title: 'Bus', city: 'Lyon', hidden: true, imageUrl, createdAt },
    ]);
    expect(await read()).toBe(404);
    await editor.call('hideEditorItem', { params, body: { hidden: false } });
    expect(await read()).toBe(200);

    await editor.call('deleteEditorItem', { params });
    expect(await read()).toBe(404);
    expect((await home.referent.fetch(imageUrl)).status).toBe(404);
  });

  it('never reach a community’s own news or files', async () => {
    const { url } = await home.referent.upload(await makePhoto());
    const { id } = await home.referent.call('createNews', {
      params: home.params,
      body: { clientId: randomUUID(), title: 'Ours', imageUrl: url },
    });
    expect(
      (await editor.refusal('saveEditorItem', { params: { id }, body: news }))
        .fields,
    ).toHaveProperty('id');
    expect(
      await editor.refusal('hideEditorItem', {
        params: { id },
        body: { hidden: true },
      }),
    ).toMatchObject({ status: 404 });
    expect(
      await editor.refusal('deleteEditorItem', { params: { id } }),
    ).toMatchObject({ status: 404 });
    expect(
      await editor.refusal('saveEditorItem', {
        params: { id: 'x' },
        body: { ...news, imageUrl: url },
      }),
    ).toMatchObject({ code: 'file_not_yours' });
    expect(
      (await editor.fetch(url.replace('/files/', '/editor/files/'))).status,
    ).toBe(404);
    expect((await editor.call('listEditorItems')).items).toEqual([]);
  });

  it.each([
    [{ city: 'Lyons' }, 'city'],
    [{ country: 'DE' }, 'city'],
    [{ scope: 'community' }, 'scope'],
    [{ scope: 'neighbourhood' }, 'neighbourhood'],
    [{ scope: 'neighbourhood', neighbourhood: 'Gerland' }, 'neighbourhood'],
    [{ kind: 'event' }, 'eventStart'],
    [{ kind: 'shop' }, 'category'],
  ])('with %j are refused for their %s', async (change, name) => {
    const refused = await editor.refusal('saveEditorItem', {
      params: { id: 'x' },
      body: { ...news, ...change },
    });
    expect(Object.keys(refused.fields ?? {})).toEqual([name]);
  });

  it('need a country, or a zone, where a name alone could mean two things', async () => {
    await server.createCommunity({
      city: 'Portland',
      country: 'AU',
      timeZone: 'Australia/Melbourne',
    });
    await server.createCommunity({
      city: 'Portland',
      country: 'US',
      timeZone: 'America/New_York',
    });
    await server.createCommunity({
      city: 'Portland',
      country: 'US',
      timeZone: 'America/Los_Angeles',
    });
    const params = { id: 'fair' };
    const fair = {
      ...news,
      city: 'Portland',
      kind: 'event',
      eventStart: '2027-06-01T10:00',
    };
    expect(
      (await editor.refusal('saveEditorItem', { params, body: fair })).fields
        ?.country,
    ).toContain('AU, US');
    expect(
      (
        await editor.refusal('saveEditorItem', {
          params,
          body: { ...fair, country: 'us' },
        })
      ).fields?.eventStart,
    ).toContain('time zones');
  });
});

describe('services', () => {
  it('are saved, replaced, hidden and deleted', async () => {
    const params = { id: 'tools' };
    const offered = async () =>
      (await home.referent.call('listServices', { params: home.params })).items;
    await editor.call('saveEditorService', { params, body: service });
    await editor.call('saveEditorService', {
      params,
      body: { ...service, isDeal: true },
    });
    expect(await offered()).toMatchObject([
      { id: 'tools', city: 'Lyon', isDeal: true },
    ]);

    await editor.call('hideEditorService', { params, body: { hidden: true } });
    expect(await offered()).toEqual([]);
    expect((await editor.call('listEditorServices')).items).toMatchObject([
      { hidden: true },
    ]);
    await editor.call('deleteEditorService', { params });
    expect(
      await editor.refusal('deleteEditorService', { params }),
    ).toMatchObject({ status: 404 });
  });

  it('link only to web pages', async () => {
    const refused = await editor.refusal('saveEditorService', {
      params: { id: 'x' },
      body: { ...service, url: 'file:///notes' },
    });
    expect(refused.fields).toHaveProperty('url');
  });
});
