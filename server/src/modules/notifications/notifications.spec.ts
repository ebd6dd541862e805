import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import {
  DAY,
  startTestServer,
  type TestCommunity,
  type TestPerson,
  type TestServer,
} from '../../testing';
import { mailMembers, type Notice, notify } from '.';

let server: TestServer;
let home: TestCommunity;

beforeAll(async () => {
  server = await startTestServer({ mail: true });
});
beforeEach(async () => {
  home = await server.createCommunity();
});
afterAll(() => server.close());

function news(text: string): Notice {
  const id = randomUUID();
  return {
    kind: 'news',
    id,
    targetId: id,
    communityId: home.id,
    to: 'members',
    text,
  };
}

const send = (notice: Notice) =>
  server.ctx.transaction(tx => notify(server.ctx, tx, notice));

async function mail(...people: TestPerson[]) {
  const letters = people.map(({ id }) => ({
    userId: id,
    path: '/help/1',
    compose: (language: string, name: string) => ({
      subject: language,
      text: name,
    }),
  }));
  await server.ctx.transaction(tx =>
    mailMembers(server.ctx, tx, {
      communityId: home.id,
      toggle: 'notifyHelp',
      letters,
    }),
  );
  await server.ctx.mail.flush();
}

it('pushes once to each, in their language, by their toggle', async () => {
  const ana = await home.addMember('Ana');
  const luc = await home.addMember('Luc', { language: 'fr' });
  const quiet = await home.addMember('Quiet', { notifyNews: false });
  const gone = await home.addMember('Gone');
  await gone.call('removeMember', {
    params: { ...home.params, userId: gone.id },
  });
  const sockets = await Promise.all(
    [ana, luc, quiet, gone, home.referent].map(each => each.connect()),
  );
  const notice = { ...news('Lift works'), except: [home.referent.id] };
  expect((await send(notice)).sort()).toEqual([ana.id, luc.id].sort());
  expect(await send(notice)).toEqual([]);
  await Promise.all(sockets.map(socket => socket.settle()));
  expect(
    sockets.map(socket =>
      socket.framesOf('push').map(frame => frame.notification.title),
    ),
  ).toEqual([
    ['News from Les Tilleuls'],
    ['Actualité – Les Tilleuls'],
    [],
    [],
    [],
  ]);
});

it('pushes nothing after a rollback', async () => {
  const socket = await home.referent.connect();
  const failing = server.ctx.transaction(async tx => {
    await notify(server.ctx, tx, news('Never'));
    throw new Error('Rolled back');
  });
  await expect(failing).rejects.toThrow('Rolled back');
  await socket.settle();
  expect(socket.framesOf('push')).toEqual([]);
});

it('masks the codes of the moment', async () => {
  const socket = await home.referent.connect();
  const bodyOf = async (text: string) => {
    await send(news(text));
    return (await socket.next('push')).notification.body;
  };
  expect(await bodyOf('Now 7788A')).toBe('Now 7788A');
  await home.referent.call('createInfo', {
    params: home.params,
    body: {
      clientId: randomUUID(),
      section: 'codes',
      title: 'Door',
      body: '7788a',
    },
  });
  expect(await bodyOf('Now 7788A')).toBe('Now ••••');
});

it('pushes and mails an alert whatever the toggles, with no query per person', async () => {
  const off = { notifyHelp: false, notifyNews: false, notifyMessages: false };
  const ana = await home.addMember('Ana', off);
  const unproven = await home.addMember('Una', { emailConfirmed: false });
  for (let more = 0; more < 20; more++) await home.addMember();
  const socket = await unproven.connect();
  const alert: Notice = { ...news(''), kind: 'alert', category: 'fire_smoke' };
  const queries = await server.ctx.transaction(tx =>
    server.queriesOf(() => notify(server.ctx, tx, alert)),
  );
  expect(queries.length).toBeLessThanOrEqual(5);
  expect((await socket.next('push')).notification).toMatchObject({
    title: 'Alert at Les Tilleuls',
    body: 'Fire or smoke',
    priority: 'high',
    path: `/alerts/${alert.id}?community=${home.id}`,
  });
  await server.ctx.mail.flush();
  expect(server.mailbox.to(ana.email)).toMatchObject([
    {
      subject: 'Alert at Les Tilleuls: Fire or smoke',
      text: expect.stringContaining('112'),
    },
  ]);
  expect(server.mailbox.to(unproven.email)).toEqual([]);
});

it('mails only confirmed members who have the toggle on', async () => {
  const people = [
    await home.addMember('Luc', { language: 'fr' }),
    await home.addMember('Off', { notifyHelp: false }),
    await home.addMember('Una', { emailConfirmed: false }),
    await server.createPerson(),
  ];
  await mail(...people);
  expect(
    people.map(({ email }) =>
      server.mailbox.to(email).map(each => each.subject),
    ),
  ).toEqual([['fr'], [], [], []]);
});

it("turns one toggle off by a mail's link, until that expires", async () => {
  const ana = await home.addMember('Ana');
  await mail(ana);
  const { text } = await server.mailbox.next(ana.email);
  const body = { token: /\/unsubscribe#token=(\S+)/.exec(text)?.[1] ?? '' };
  await server.client().call('unsubscribe', { body });
  await server.client().call('unsubscribe', { body });
  expect(
    (await ana.call('listCommunities')).items[0]?.membership,
  ).toMatchObject({
    notifyHelp: false,
    notifyMessages: true,
  });
  const wrong = await server
    .client()
    .refusal('unsubscribe', { body: { token: 'x' } });
  expect(wrong.code).toBe('link_invalid');
  server.clock.advance(91 * DAY);
  expect((await server.client().refusal('unsubscribe', { body })).code).toBe(
    'link_invalid',
  );
});
