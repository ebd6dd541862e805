import { randomUUID } from 'node:crypto';
import type {
  EditorItemInput,
  FeedFilter,
  NewsInput,
} from '@doorstep/contract';
import { afterAll, describe, expect, it } from 'vitest';
import {
  makePdf,
  makePhoto,
  SECOND,
  startTestServer,
  type TestCommunity,
} from '../../testing';
import { issueEditorToken } from '../editor';

const server = await startTestServer();
const editor = server.client(await issueEditorToken(server.ctx));
afterAll(() => server.close());

/** In a city of its own, so that no other test's items reach it. */
async function newHome(input = {}) {
  const city = randomUUID();
  return { ...(await server.createCommunity({ city, ...input })), city };
}

const post = (home: TestCommunity, news: NewsInput, clientId = randomUUID()) =>
  home.referent.call('createNews', {
    params: home.params,
    body: { ...news, clientId },
  });

const ask = (home: TestCommunity, title: string) =>
  home.referent.call('createHelp', {
    params: home.params,
    body: { clientId: randomUUID(), type: 'service', title },
  });

const publish = (
  city: string,
  title: string,
  more: Partial<EditorItemInput> = {},
) =>
  editor.call('saveEditorItem', {
    params: { id: randomUUID() },
    body: { scope: 'city', kind: 'news', city, title, ...more },
  });

async function titles(home: TestCommunity, filter?: FeedFilter) {
  const { items } = await home.referent.call('listFeed', {
    params: home.params,
    query: { filter },
  });
  return items.map(item => item.title);
}

const local = {
  scope: 'neighbourhood',
  neighbourhood: 'Croix-Rousse',
} as const;
const eventStart = '2027-03-28T18:00';

describe('the list', () => {
  it('merges the three scopes and open requests, newest first, under each filter', async () => {
    const home = await newHome();
    for (const write of [
      () => publish(home.city, 'City news'),
      () => post(home, { title: 'Our party', eventStart }),
      () =>
        publish(home.city, 'Local market', {
          ...local,
          kind: 'event',
          eventStart,
        }),
      () => ask(home, 'A drill?'),
      () => post(home, { title: 'Our news' }),
    ]) {
      server.clock.advance(SECOND);
      await write();
    }
    expect(await titles(home)).toEqual([
      'Our news',
      'A drill?',
      'Local market',
      'Our party',
      'City news',
    ]);
    expect(await titles(home, 'community')).toEqual(['Our news', 'Our party']);
    expect(await titles(home, 'neighbourhood')).toEqual(['Local market']);
    expect(await titles(home, 'city')).toEqual(['City news']);
    expect(await titles(home, 'events')).toEqual(['Local market', 'Our party']);
    expect(await titles(home, 'help')).toEqual(['A drill?']);
  });

  it('keeps apart places that share a name', async () => {
    const home = await newHome();
    const nextDoor = await server.createCommunity({
      city: home.city.toUpperCase(),
      neighbourhood: 'croix rousse',
    });
    const acrossTown = await server.createCommunity({
      city: home.city,
      neighbourhood: 'Gerland',
    });
    const abroad = await server.createCommunity({
      city: home.city,
      country: 'US',
    });
    const elsewhere = await newHome();
    await publish(home.city, 'City', { country: 'FR' });
    const item = await publish(home.city, 'Local', { ...local, country: 'FR' });
    await post(home, { title: 'Ours' });

    expect((await titles(home)).sort()).toEqual(['City', 'Local', 'Ours']);
    expect((await titles(nextDoor)).sort()).toEqual(['City', 'Local']);
    expect(await titles(acrossTown)).toEqual(['City']);
    expect(await titles(abroad)).toEqual([]);
    expect(await titles(elsewhere)).toEqual([]);
    expect(
      await acrossTown.referent.refusal('getFeedItem', {
        params: { itemId: item.id },
      }),
    ).toMatchObject({ status: 404 });
  });

  it('leaves out hidden items and resolved requests', async () => {
    const home = await newHome();
    const itemId = (await post(home, { title: 'Oops' })).id;
    await home.referent.call('hideNews', { params: { itemId } });
    await home.referent.call('hideNews', { params: { itemId } });
    await editor.call('hideEditorItem', {
      params: { id: (await publish(home.city, 'Old')).id },
      body: { hidden: true },
    });
    await home.referent.call('resolveHelp', {
      params: { requestId: (await ask(home, 'Done')).id },
    });

    expect(await titles(home)).toEqual([]);
    expect(
      await home.referent.refusal('getFeedItem', { params: { itemId } }),
    ).toMatchObject({ status: 404 });
    expect(
      await home.referent.refusal('updateNews', {
        params: { itemId },
        body: { title: 'Back' },
      }),
    ).toMatchObject({ status: 404 });
  });

  it('pages with no gap or repeat, through ties and new posts, in a few queries', async () => {
    const home = await newHome();
    server.clock.freeze();
    const ids: string[] = [];
    for (let round = 0; round < 6; round++) {
      if (round % 2) server.clock.advance(SECOND);
      const written = [
        post(home, { title: 'N' }),
        ask(home, 'H'),
        publish(home.city, 'C'),
        publish(home.city, 'L', local),
      ];
      ids.push(...(await Promise.all(written)).map(item => item.id));
    }
    const seen: string[] = [];
    let cursor: string | null = null;
    do {
      const query: { cursor: string | null; limit: number } = {
        cursor,
        limit: 4,
      };
      const page = await home.referent.call('listFeed', {
        params: home.params,
        query,
      });
      expect(page.items).toHaveLength(4);
      seen.push(...page.items.map(item => item.id));
      cursor = page.nextCursor;
      server.clock.advance(SECOND);
      await post(home, { title: 'Meanwhile' });
    } while (cursor);
    expect(seen.sort()).toEqual(ids.sort());
    expect(
      (await server.queriesOf(() => titles(home))).length,
    ).toBeLessThanOrEqual(9);
    expect(
      await home.referent.refusal('listFeed', {
        params: home.params,
        query: { cursor: 'x' },
      }),
    ).toMatchObject({ status: 422 });
  });

  it('masks access codes in excerpts and notifications, even codes added later', async () => {
    const home = await newHome();
    const socket = await (await home.addMember('Ana')).connect();
    const body = `The gate is now 4521b. ${'More. '.repeat(100)}`.trim();
    const first = await post(home, { title: 'Gate', body });
    await socket.next('push');
    await titles(home);
    await home.referent.call('createInfo', {
      params: home.params,
      body: {
        clientId: randomUUID(),
        section: 'codes',
        title: 'Gate',
        body: 'Gate 4521B after 8',
      },
    });
    await post(home, { title: 'Use 4521B', place: 'Behind 4521B' });

    const { items } = await home.referent.call('listFeed', {
      params: home.params,
    });
    const { notification } = await socket.next('push');
    expect(`${notification.title} ${notification.body}`).toContain('Use');
    expect(JSON.stringify([items, notification])).not.toMatch(/ 4521b/i);
    expect(items.find(item => item.id === first.id)!.body).toMatch(
      /^The gate is now .{200,280}…$/,
    );
    expect(
      await home.referent.call('getFeedItem', { params: { itemId: first.id } }),
    ).toMatchObject({ body });
  });
});

describe('community news', () => {
  it('is posted and notified once, to those who want it; the editor’s items never notify', async () => {
    const home = await newHome();
    const people = [
      await home.addMember('Ana'),
      await home.addMember('Quiet', { notifyNews: false }),
      home.referent,
    ];
    const sockets = await Promise.all(people.map(person => person.connect()));
    const clientId = randomUUID();
    const [{ id }] = await Promise.all([
      post(home, { title: 'Water off' }, clientId),
      post(home, { title: 'Water off' }, clientId),
    ]);
    await home.referent.call('updateNews', {
      params: { itemId: id },
      body: { title: 'Water on' },
    });
    await publish(home.city, 'Tram');

    for (const socket of sockets) await socket.settle();
    expect(
      sockets.map(socket =>
        socket.framesOf('push').map(frame => frame.notification.targetId),
      ),
    ).toEqual([[id], [], []]);
    expect(
      sockets[1]!.framesOf('changed').filter(frame => frame.topic === 'feed'),
    ).toHaveLength(3);
    expect((await titles(home)).sort()).toEqual(['Tram', 'Water on']);
    expect(
      await home.referent.call('getReceipt', { params: { clientId } }),
    ).toEqual({ id });
  });

  it('is written by its own referents alone, who cannot touch the editor’s items', async () => {
    const home = await newHome();
    const ana = await home.addMember('Ana');
    const outsider = (await server.createCommunity({ city: home.city }))
      .referent;
    const body = { title: 'Mine', clientId: randomUUID() };
    const params = {
      ...home.params,
      itemId: (await post(home, { title: 'Ours' })).id,
    };
    for (const name of ['createNews', 'updateNews', 'hideNews'] as const) {
      expect(await ana.refusal(name, { params, body })).toMatchObject({
        status: 403,
      });
      expect(await outsider.refusal(name, { params, body })).toMatchObject({
        status: 404,
      });
    }
    for (const name of ['listFeed', 'getFeedItem'] as const) {
      expect(await outsider.refusal(name, { params })).toMatchObject({
        status: 404,
      });
    }
    const itemId = (await publish(home.city, 'Tram')).id;
    for (const name of ['updateNews', 'hideNews'] as const) {
      expect(
        await home.referent.refusal(name, { params: { itemId }, body }),
      ).toMatchObject({ status: 403 });
    }
  });

  it('shows its photo to its readers until it is hidden, and takes no PDF', async () => {
    const home = await newHome();
    const ana = await home.addMember('Ana');
    const { url: imageUrl } = await home.referent.upload(await makePhoto());
    const itemId = (await post(home, { title: 'Garden', imageUrl })).id;
    expect((await ana.fetch(imageUrl)).status).toBe(200);
    expect((await (await server.createPerson()).fetch(imageUrl)).status).toBe(
      404,
    );
    await home.referent.call('hideNews', { params: { itemId } });
    expect((await ana.fetch(imageUrl)).status).toBe(404);

    const pdf = await home.referent.upload(makePdf(), 'a.pdf');
    await expect(
      post(home, { title: 'Flyer', imageUrl: pdf.url }),
    ).rejects.toThrow('file_type');
  });

  it('is in its author’s download, and outlives their account without the photo', async () => {
    const home = await newHome();
    const ana = await home.addMember('Ana');
    const { url: imageUrl } = await home.referent.upload(await makePhoto());
    const itemId = (await post(home, { title: 'Garden', imageUrl })).id;
    expect((await home.referent.call('exportMe')).news).toMatchObject([
      { title: 'Garden' },
    ]);
    await home.referent.call('deleteMe');
    expect(await ana.call('getFeedItem', { params: { itemId } })).toMatchObject(
      {
        title: 'Garden',
        imageUrl: null,
        author: { displayName: 'Former resident' },
      },
    );
  });

  it('lets a reader write to its hidden author', async () => {
    const home = await newHome();
    const ana = await home.addMember('Ana');
    await home.referent.call('updateMembership', {
      params: home.params,
      body: { directoryVisible: false },
    });
    const about = {
      type: 'feed',
      id: (await post(home, { title: 'Keys' })).id,
    } as const;
    const body = { userId: home.referent.id };
    await ana.refusal('openConversation', { params: home.params, body });
    const opened = await ana.call('openConversation', {
      params: home.params,
      body: { ...body, about },
    });
    expect(opened.memberIds).toContain(home.referent.id);
  });

  it('is hidden by the editor after a report on one of the editor’s items', async () => {
    const home = await newHome();
    const targetId = (await publish(home.city, 'Spam')).id;
    const report = await home.referent.call('createReport', {
      body: {
        clientId: randomUUID(),
        targetType: 'feed',
        targetId,
        reason: 'An advert',
      },
    });
    await editor.call('handleEditorReport', {
      params: { reportId: report.id },
      body: { outcome: 'hidden' },
    });
    expect(await titles(home)).toEqual([]);
  });
});

describe('an event’s start', () => {
  it('stays at 18:00 in Paris on the day the clocks change, however often it is saved', async () => {
    const home = await newHome();
    let item = await post(home, { title: 'Meeting', eventStart });
    for (const field of [
      'eventLocalStart',
      'eventStart',
      'eventLocalStart',
    ] as const) {
      item = await home.referent.call('updateNews', {
        params: { itemId: item.id },
        body: { title: 'Meeting', eventStart: item[field] },
      });
      expect(item).toMatchObject({
        kind: 'event',
        eventStart: '2027-03-28T16:00:00.000Z',
        eventLocalStart: eventStart,
      });
    }
  });

  it('is read on the community’s clocks', async () => {
    const home = await newHome({ country: 'CA', timeZone: 'America/Toronto' });
    expect(await post(home, { title: 'Meeting', eventStart })).toMatchObject({
      eventStart: '2027-03-28T22:00:00.000Z',
    });
  });

  it.each([
    '2027-03-28T02:30',
    '2027-02-30T10:00',
    '2027-03-28T25:00',
    'tomorrow',
  ])('cannot be %s', async start => {
    const home = await newHome();
    const refused = await home.referent.refusal('createNews', {
      params: home.params,
      body: { clientId: randomUUID(), title: 'When', eventStart: start },
    });
    expect(Object.keys(refused.fields ?? {})).toEqual(['eventStart']);
  });
});
