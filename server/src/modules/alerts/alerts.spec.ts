import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { inChunks } from '../../platform/database/chunks';
import {
  DAY,
  HOUR,
  makePdf,
  makePhoto,
  MINUTE,
  startTestServer,
  type TestServer,
} from '../../testing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ mail: true });
  server.clock.freeze();
});
afterAll(() => server.close());

async function building(input = {}) {
  const home = await server.createCommunity(input);
  const ana = await home.addMember('Ana');
  const ben = await home.addMember('Ben');
  const alert = (body = {}) => ({
    params: home.params,
    body: {
      clientId: randomUUID(),
      category: 'water_leak' as const,
      audience: 'all' as const,
      ...body,
    },
  });
  const seenBy = async (person, query = {}) =>
    (await person.call('listAlerts', { params: home.params, query })).items.map(
      item => item.id,
    );
  return { home, ana, ben, rita: home.referent, alert, seenBy };
}

async function received(socket, type) {
  await socket.settle();
  return socket.framesOf(type);
}

describe('raising an alert', () => {
  it('tells every other member at high priority, whatever their toggles and blocks', async () => {
    const { home, ana, ben, rita, alert } = await building();
    await ben.call('updateMembership', {
      params: home.params,
      body: { notifyHelp: false, notifyNews: false, notifyMessages: false },
    });
    await ben.call('block', { params: { userId: ana.id } });
    const [anas, ...others] = await Promise.all(
      [ana, ben, rita].map(person => person.connect()),
    );

    const raised = await ana.call(
      'raiseAlert',
      alert({ description: 'Use code 4521B' }),
    );

    expect(raised).toMatchObject({
      status: 'active',
      note: null,
      raisedAt: null,
      author: { displayName: 'Ana' },
    });
    for (const socket of others) {
      expect((await socket.next('alert')).alert).toEqual(raised);
      expect((await socket.next('push')).notification).toMatchObject({
        priority: 'high',
        title: 'Alert at Les Tilleuls',
        body: 'Water leak',
        targetId: raised.id,
      });
    }
    expect((await anas.next('alert')).alert).toEqual(raised);
    expect(await received(anas, 'push')).toEqual([]);
  });

  it('masks access codes in the excerpts that lists show', async () => {
    const { home, ana, ben, rita, alert } = await building();
    await rita.call('createInfo', {
      params: home.params,
      body: {
        clientId: randomUUID(),
        section: 'codes',
        title: 'Cellar',
        body: '4521B',
      },
    });
    const { id } = await ana.call(
      'raiseAlert',
      alert({ description: 'Behind door 4521b' }),
    );
    const changed = await rita.call('updateAlert', {
      params: { alertId: id },
      body: { status: 'acknowledged', note: 'The plumber has 4521B' },
    });

    const { items } = await ben.call('listAlerts', { params: home.params });
    expect(items).toEqual([changed]);
    expect(changed).toMatchObject({
      description: 'Behind door 4521b',
      note: 'The plumber has 4521B',
      excerpt: 'Behind door ••••',
      noteExcerpt: 'The plumber has ••••',
    });
  });

  it('mails its audience at once, without what was typed', async () => {
    const { ana, ben, rita, alert } = await building();
    await ana.call(
      'raiseAlert',
      alert({ audience: 'referent', description: 'Use code 4521B' }),
    );
    await server.ctx.mail.flush();

    const mail = await server.mailbox.next(rita.email);
    expect(mail.subject).toBe('Alert at Les Tilleuls: Water leak');
    expect(mail.text).not.toContain('4521B');
    expect(server.mailbox.to(ben.email)).toEqual([]);
  });

  it('keeps "Referent only" to the referents and its author', async () => {
    const { ana, ben, rita, alert, seenBy } = await building();
    const [anas, bens, ritas] = await Promise.all(
      [ana, ben, rita].map(person => person.connect()),
    );

    const { id } = await ana.call(
      'raiseAlert',
      alert({ audience: 'referent' }),
    );
    await rita.call('updateAlert', {
      params: { alertId: id },
      body: { status: 'resolved' },
    });

    expect(await received(ritas, 'push')).toHaveLength(1);
    expect(await received(anas, 'alert')).toHaveLength(2);
    expect([
      ...(await received(bens, 'alert')),
      ...bens.framesOf('push'),
    ]).toEqual([]);
    expect([await seenBy(ana), await seenBy(rita), await seenBy(ben)]).toEqual([
      [id],
      [id],
      [],
    ]);
    expect(await ben.refusal('getAlert', { params: { alertId: id } })).toEqual(
      await ben.refusal('getAlert', { params: { alertId: randomUUID() } }),
    );
  });

  it('refuses "Referent only" where there is none, and never widens it', async () => {
    const { home, ana, ben, rita, alert, seenBy } = await building();
    await rita.call('removeMember', {
      params: { ...home.params, userId: rita.id },
    });

    expect(
      await ana.refusal('raiseAlert', alert({ audience: 'referent' })),
    ).toMatchObject({ status: 422, code: 'no_referent' });
    expect(await seenBy(ben)).toEqual([]);
  });

  it('tells a removed member nothing, though their socket is open', async () => {
    const { home, ana, ben, rita, alert } = await building();
    const own = await ben.call('raiseAlert', alert({ audience: 'referent' }));
    const socket = await ben.connect();
    await rita.call('removeMember', {
      params: { ...home.params, userId: ben.id },
    });

    await ana.call('raiseAlert', alert());
    await rita.call('updateAlert', {
      params: { alertId: own.id },
      body: { status: 'resolved' },
    });

    expect([
      ...(await received(socket, 'alert')),
      ...socket.framesOf('push'),
    ]).toEqual([]);
    expect((await ben.refusal('raiseAlert', alert())).status).toBe(404);
  });

  it('takes a description of up to 500 characters, or none', async () => {
    const { ana, alert } = await building();
    expect(
      (await ana.call('raiseAlert', alert({ description: '  ' }))).description,
    ).toBe('');
    await ana.call('raiseAlert', alert({ description: '🏳️‍🌈'.repeat(500) }));
    expect(
      (await ana.refusal('raiseAlert', alert({ description: 'x'.repeat(501) })))
        .fields,
    ).toEqual({ description: 'Use at most 500 characters.' });
  });

  it('stores, counts and notifies a resend once', async () => {
    const { ana, ben, alert, seenBy } = await building();
    const socket = await ben.connect();
    const input = alert();
    const { clientId } = input.body;
    expect(await ana.call('getReceipt', { params: { clientId } })).toEqual({
      id: null,
    });

    const copies = await Promise.all(
      Array.from({ length: 6 }, () => ana.call('raiseAlert', input)),
    );

    expect(new Set(copies.map(copy => copy.id)).size).toBe(1);
    expect(await seenBy(ben)).toHaveLength(1);
    expect(await received(socket, 'push')).toHaveLength(1);
    expect(await ana.call('getReceipt', { params: { clientId } })).toEqual({
      id: copies[0].id,
    });
    expect(await ben.call('getReceipt', { params: { clientId } })).toEqual({
      id: null,
    });
  });

  it('refuses a clientId that was used in another community', async () => {
    const { ana, alert } = await building();
    const other = await server.createCommunity();
    await other.addMember(ana);
    const input = alert();
    await ana.call('raiseAlert', input);
    expect(
      (await ana.refusal('raiseAlert', { ...input, params: other.params }))
        .code,
    ).toBe('client_id_reused');
  });

  it('gives both times to one that waited over 5 minutes', async () => {
    const { ana, alert } = await building();
    expect(
      (await ana.call('raiseAlert', alert({ waitedSeconds: 300 }))).raisedAt,
    ).toBeNull();
    const late = await ana.call('raiseAlert', alert({ waitedSeconds: 301 }));
    expect(Date.parse(late.createdAt) - Date.parse(late.raisedAt!)).toBe(
      301_000,
    );
  });

  it('reaches 5,000 members with as few reads as it reaches three', async () => {
    const alone = await startTestServer({ mail: true });
    try {
      alone.mailbox.refuseWith = '451 Later';
      const home = await alone.createCommunity();
      const ana = await home.addMember('Ana');
      const { db } = alone.ctx;
      const raise = () =>
        ana.call('raiseAlert', {
          params: home.params,
          body: { clientId: randomUUID(), category: 'lift', audience: 'all' },
        });
      const besidesMail = async () =>
        (await alone.queriesOf(raise)).filter(
          sql => !/mailQueue|^(begin|commit)/i.test(sql),
        ).length;
      const few = await besidesMail();

      const user = await db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', ana.id)
        .executeTakeFirstOrThrow();
      const membership = await db
        .selectFrom('memberships')
        .selectAll()
        .where('userId', '=', ana.id)
        .executeTakeFirstOrThrow();
      for (const ids of inChunks(
        Array.from({ length: 5000 }, () => randomUUID()),
      )) {
        await db
          .insertInto('users')
          .values(ids.map(id => ({ ...user, id, email: `${id}@example.org` })))
          .execute();
        await db
          .insertInto('memberships')
          .values(ids.map(userId => ({ ...membership, userId })))
          .execute();
      }
      const socket = await (await home.addMember('Last')).connect();

      expect(await besidesMail()).toBeLessThanOrEqual(few + 2);
      await socket.next('push');
      const queued = await db
        .selectFrom('mailQueue')
        .select('recipient')
        .distinct()
        .execute();
      expect(queued).toHaveLength(5002);
    } finally {
      await alone.close();
    }
  });
});

describe('the limit of 3 an hour', () => {
  it('refuses a fourth for good, naming the emergency number', async () => {
    const { ana, ben, alert } = await building({ emergencyNumber: '999' });
    const first = alert();
    for (const input of [first, alert(), alert()])
      await ana.call('raiseAlert', input);

    expect(await ana.refusal('raiseAlert', alert())).toEqual({
      status: 429,
      code: 'alert_limit',
      message:
        'You can raise at most 3 alerts an hour. In an emergency, call 999.',
    });
    await ana.call('raiseAlert', first);
    await ben.call('raiseAlert', alert());
  });

  it('is per community, over a rolling hour', async () => {
    const { ana, alert } = await building();
    await ana.call('raiseAlert', alert());
    server.clock.advance(40 * MINUTE);
    await ana.call('raiseAlert', alert());
    await ana.call('raiseAlert', alert({ waitedSeconds: DAY / 1000 }));
    const other = await server.createCommunity();
    await other.addMember(ana);
    await ana.call('raiseAlert', { ...alert(), params: other.params });

    server.clock.advance(20 * MINUTE - 1);
    expect((await ana.refusal('raiseAlert', alert())).code).toBe('alert_limit');
    server.clock.advance(1);
    await ana.call('raiseAlert', alert());
    expect((await ana.refusal('raiseAlert', alert())).code).toBe('alert_limit');
  });

  it('lets exactly one of a race take the third place', async () => {
    const { ana, alert, seenBy } = await building();
    await ana.call('raiseAlert', alert());
    await ana.call('raiseAlert', alert());

    const answers = await Promise.all(
      Array.from({ length: 12 }, () => ana.send('raiseAlert', alert())),
    );

    expect(answers.map(answer => answer.status).sort()).toEqual([
      200,
      ...Array(11).fill(429),
    ]);
    expect(await seenBy(ana)).toHaveLength(3);
  });
});

describe('the status', () => {
  async function raised() {
    const place = await building();
    const { id } = await place.ana.call('raiseAlert', place.alert());
    const to = (status, rest = {}) => ({
      params: { alertId: id },
      body: { status, ...rest },
    });
    return { ...place, id, to };
  }

  it('moves forward, live for everyone, and notifies the author of each step', async () => {
    const { ana, ben, rita, to } = await raised();
    const [anas, bens] = [await ana.connect(), await ben.connect()];

    const first = await rita.call(
      'updateAlert',
      to('acknowledged', { note: 'Plumber called' }),
    );
    await rita.call('updateAlert', to('acknowledged'));
    const second = await rita.call('updateAlert', to('resolved'));

    expect(second).toMatchObject({
      status: 'resolved',
      note: 'Plumber called',
    });
    expect(second.updatedAt > first.updatedAt).toBe(true);
    expect((await received(bens, 'alert')).map(frame => frame.alert)).toEqual([
      first,
      second,
    ]);
    expect(
      (await received(anas, 'push')).map(frame => frame.notification.body),
    ).toEqual([
      'Water leak: acknowledged by a referent',
      'Water leak: resolved',
    ]);
  });

  it('may go straight to resolved, which is final', async () => {
    const { rita, to } = await raised();
    await rita.call('updateAlert', to('resolved', { note: 'Fixed' }));
    for (const status of ['active', 'acknowledged']) {
      expect((await rita.refusal('updateAlert', to(status))).code).toBe(
        'alert_status',
      );
    }
    expect(
      await rita.call('updateAlert', to('resolved', { note: '' })),
    ).toMatchObject({ status: 'resolved', note: null });
  });

  it('is changed by referents alone', async () => {
    const { ana, ben, to } = await raised();
    for (const person of [ana, ben]) {
      expect(await person.refusal('updateAlert', to('resolved'))).toMatchObject(
        { status: 403, code: 'referents_only' },
      );
    }
  });

  it('ends resolved when two referents race', async () => {
    const { home, rita, id, to } = await raised();
    const second = await home.addMember('Sam', { role: 'referent' });
    await Promise.all([
      rita.send('updateAlert', to('resolved')),
      second.send('updateAlert', to('acknowledged')),
    ]);
    expect(
      (await rita.call('getAlert', { params: { alertId: id } })).status,
    ).toBe('resolved');
  });
});

describe('the list', () => {
  it('pages newest first, and parts ongoing from resolved', async () => {
    const { home, ana, rita, alert, seenBy } = await building();
    const ids: string[] = [];
    for (let count = 0; count < 3; count++) {
      server.clock.advance(HOUR);
      ids.unshift((await ana.call('raiseAlert', alert())).id);
    }
    await rita.call('updateAlert', {
      params: { alertId: ids[0] },
      body: { status: 'acknowledged' },
    });
    await rita.call('updateAlert', {
      params: { alertId: ids[1] },
      body: { status: 'resolved' },
    });

    expect(await seenBy(ana, { status: 'unresolved' })).toEqual([
      ids[0],
      ids[2],
    ]);
    expect(await seenBy(ana, { status: 'resolved' })).toEqual([ids[1]]);
    const { nextCursor } = await ana.call('listAlerts', {
      params: home.params,
      query: { limit: 2 },
    });
    expect(await seenBy(ana, { cursor: nextCursor })).toEqual([ids[2]]);
  });

  it.each([1, 20])(
    'gives each of those who ask at once the ongoing alerts that they may see, %i to a page',
    async limit => {
      const { ana, ben, rita, alert, seenBy } = await building();
      const open = await ana.call('raiseAlert', alert());
      server.clock.advance(MINUTE);
      const own = await ana.call('raiseAlert', alert({ audience: 'referent' }));
      const query = { status: 'unresolved', limit };
      const both = [own.id, open.id].slice(0, limit);
      expect(
        await Promise.all([rita, ben, ana].map(one => seenBy(one, query))),
      ).toEqual([both, [open.id], both]);
    },
  );
});

describe('the photo', () => {
  it('follows the alert, for its audience alone and with no second notification', async () => {
    const { ana, ben, rita, alert } = await building();
    const socket = await rita.connect();
    const { id } = await ana.call(
      'raiseAlert',
      alert({ audience: 'referent' }),
    );
    const { url } = await ana.upload(await makePhoto());
    const input = { params: { alertId: id }, body: { photoUrl: url } };
    expect((await rita.fetch(url)).status).toBe(404);

    await ana.call('attachAlertPhoto', input);
    await ana.call('attachAlertPhoto', input);

    expect(
      (await received(socket, 'alert')).map(frame => frame.alert.photoUrl),
    ).toEqual([null, url]);
    expect(socket.framesOf('push')).toHaveLength(1);
    expect([
      (await rita.fetch(url)).status,
      (await ben.fetch(url)).status,
    ]).toEqual([200, 404]);
  });

  it("must be the author's own photo", async () => {
    const { ana, rita, alert } = await building();
    const { url: photoUrl } = await rita.upload(await makePhoto());
    const pdf = await ana.upload(makePdf(), 'plan.pdf');
    const params = { alertId: (await ana.call('raiseAlert', alert())).id };

    expect(
      (await rita.refusal('attachAlertPhoto', { params, body: { photoUrl } }))
        .code,
    ).toBe('author_only');
    expect(
      (await ana.refusal('attachAlertPhoto', { params, body: { photoUrl } }))
        .code,
    ).toBe('file_not_yours');
    expect((await ana.refusal('raiseAlert', alert({ photoUrl }))).code).toBe(
      'file_not_yours',
    );
    expect(
      (
        await ana.refusal('attachAlertPhoto', {
          params,
          body: { photoUrl: pdf.url },
        })
      ).code,
    ).toBe('file_type');
  });
});

describe("its author's data", () => {
  it('is in their download, and stays by "Former resident" without its photo', async () => {
    const { ana, ben, alert } = await building();
    const { url } = await ana.upload(await makePhoto());
    const { id } = await ana.call(
      'raiseAlert',
      alert({ description: 'Cellar', photoUrl: url }),
    );
    expect((await ana.call('exportMe')).alerts).toMatchObject([
      { id, description: 'Cellar' },
    ]);
    expect((await ben.call('exportMe')).alerts).toEqual([]);

    await ana.call('deleteMe');

    expect(
      await ben.call('getAlert', { params: { alertId: id } }),
    ).toMatchObject({
      description: 'Cellar',
      photoUrl: null,
      author: { displayName: 'Former resident' },
    });
    expect((await ben.fetch(url)).status).toBe(404);
  });
});

it('counts, for each community, the active alerts that a person may see', async () => {
  const { home, ana, ben, rita, alert } = await building();
  const counts = async person => (await person.call('countActiveAlerts')).items;
  const only = count => [{ communityId: home.id, count }];
  const { id: alertId } = await ana.call('raiseAlert', alert());
  await ana.call('raiseAlert', alert({ audience: 'referent' }));
  expect(await Promise.all([rita, ana, ben].map(counts))).toEqual(
    [2, 2, 1].map(only),
  );

  await rita.call('updateAlert', {
    params: { alertId },
    body: { status: 'acknowledged' },
  });
  await rita.call('removeMember', {
    params: { ...home.params, userId: ana.id },
  });
  expect(await Promise.all([rita, ana, ben].map(counts))).toEqual([
    only(1),
    [],
    [],
  ]);
});
