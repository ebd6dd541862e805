import { closeCodes } from '@doorstep/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer, TestSocket } from '..';
import { TestChat } from '../chat';
import {
  type Building,
  furnishBuilding,
  uploadPhoto,
  withId,
  write,
} from './building';
import { listenAsEveryone } from './frames';
import { accounts, type Role } from './roles';
import { planted } from './secrets';

let server: TestServer;
let building: Building;
beforeAll(async () => {
  server = await startTestServer();
  building = await furnishBuilding(server);
});
afterAll(() => server.close());

async function chatOf(role: Role) {
  const person = building.people[role];
  return new TestChat(
    person,
    await person.connect(),
    building.writings(role).message.conversationId,
  );
}

it.each(['signedOut', 'editor'] as const)(
  'closes on the hello of %s',
  async role => {
    const socket = await TestSocket.open(server.url);
    socket.send({ type: 'hello', token: building.people[role].token ?? '' });
    expect(await socket.closed).toBe(closeCodes.unauthenticated);
    expect(socket.frames).toEqual([]);
  },
);

it.each(accounts.filter(role => role !== 'author' && role !== 'hidden'))(
  'refuses a send by %s',
  async role => {
    const chat = await chatOf(role);
    const before = await (await chatOf('hidden')).history();
    // With the clientId of a stored message too, as a resend is answered with that message.
    for (const content of [
      'Let me in',
      { text: 'Again', clientId: building.writings('author').message.clientId },
    ]) {
      expect((await chat.refusal(content)).code).toBe(
        role === 'removedAuthor' ? 'not_a_member' : 'not_found',
      );
    }
    expect(chat.socket.framesOf('message')).toEqual([]);
    expect(await (await chatOf('hidden')).history()).toEqual(before);
  },
);

it("sends no photo but one's own, and quotes nothing that the sender cannot read", async () => {
  const chat = await chatOf('hidden');
  expect(
    (
      await chat.refusal({
        imageUrl: await uploadPhoto(building.people.member),
      })
    ).code,
  ).toBe('file_not_yours');
  const about = {
    type: 'alert' as const,
    id: building.writings('author').referentAlert.id,
  };
  expect((await chat.say({ text: 'What was it?', about })).about).toBeNull();
});

it("quotes no third person's post, though both can read it", async () => {
  const about = { type: 'feed' as const, id: building.news.id };
  const message = await (await chatOf('author')).say({ text: 'Look', about });
  expect(message.about).toBeNull();
});

it('quotes nothing that the recipient cannot read', async () => {
  const about = {
    type: 'alert' as const,
    id: building.writings('author').referentAlert.id,
  };
  await (await chatOf('author')).say({ text: 'Look', about });
  expect(
    JSON.stringify(await (await chatOf('hidden')).history()),
  ).not.toContain(planted.referentAlert);
});

it('sends each frame of a day of posts and messages to its readers alone', async () => {
  const fresh = await furnishBuilding(server);
  const { author, hidden, referent } = fresh.people;
  const listening = await listenAsEveryone(fresh);

  server.clock.advance(3_600_000);
  const { request } = await write(
    fresh.home,
    author,
    hidden,
    planted.privateMessage,
  );
  await (
    await TestChat.open(fresh.home.id, hidden, author)
  ).say({ text: 'About this', about: { type: 'help', id: request.id } });
  await referent.call('createNews', {
    params: fresh.params,
    body: withId({ title: `New code ${planted.doorCode}` }),
  });

  expect(await listening.faults()).toEqual([]);
  const heard = (role: Role) =>
    [
      ...new Set(listening.sockets.get(role)!.frames.map(frame => frame.type)),
    ].sort();
  expect(heard('hidden')).toEqual(
    expect.arrayContaining([
      'alert',
      'changed',
      'help',
      'message',
      'push',
      'unread',
    ]),
  );
  for (const role of ['outsider', 'foreignReferent', 'removed'] as const)
    expect(heard(role)).toEqual(['pong', 'ready']);
  const pushes = listening.sockets.get('blocked')!.framesOf('push');
  expect(pushes.map(frame => frame.notification.kind)).toEqual([
    'alert',
    'news',
  ]);
});
