// Changes to a thread that are made with no signal, against the real server.
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { messagesSync } from '~/modules/messages/service';
import { startTestServer, type TestServer } from '../server/src/testing';
import { World } from './world/World';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Ana has written to Ben, has the thread open, and has lost her signal. */
async function inTheCellar() {
  const world = await World.create(server, { modules: [messagesSync] });
  onTestFinished(async () => {
    await world.close();
    expect(world.errors).toEqual([]);
  });
  const ana = await world.community.addMember('Ana');
  const ben = await world.community.addMember('Ben');
  await world.sendDirectly(ana, ben, ['keep', 'regret']);
  const phone = await world.addPhone(ana);
  const { timeline } = world;
  async function openThread() {
    phone.tab.show(world.peer(ben));
    await timeline.pass(2000);
  }
  await timeline.pass(1000);
  await openThread();
  phone.setReception('airplane');

  const shown = () => ({
    muted: phone.tab.messaging.conversations.get()[0]!.muted,
    texts: phone.tab.shown!.view.get().messages.map(message => message.text),
  });
  async function stored() {
    const [{ id, muted }] = (await ana.call('listConversations')).items;
    const { items } = await ben.call('listMessages', {
      params: { conversationId: id },
    });
    return { muted, texts: items.map(message => message.text) };
  }
  async function deleteLast() {
    const last = phone.tab.shown!.view.get().messages.at(-1)!;
    await timeline.finish(phone.tab.messaging.deleteMessage(last));
  }
  return { world, ana, phone, openThread, shown, stored, deleteLast };
}

it('a deletion and a muting show at once, outlast a restart, and then reach the server', async () => {
  const { world, phone, openThread, shown, stored, deleteLast } =
    await inTheCellar();
  const { messaging } = phone.tab;
  await deleteLast();
  await world.timeline.finish(
    messaging.setMuted(messaging.conversations.get()[0]!, true),
  );
  const changed = { muted: true, texts: ['keep', null] };
  expect(shown()).toEqual(changed);

  phone.kill();
  const tab = phone.launch();
  await world.timeline.passUntil(() => tab.isSignedIn, 1000);
  await openThread();
  expect(shown()).toEqual(changed);
  expect(await stored()).toEqual({ muted: false, texts: ['keep', 'regret'] });

  phone.setReception('good');
  await world.timeline.pass(5000);
  expect([shown(), await stored()]).toEqual([changed, changed]);
  expect(tab.services.outbox.items.get()).toEqual([]);
});

it('a deletion that is refused shows the message again', async () => {
  const { world, ana, phone, shown, stored, deleteLast } = await inTheCellar();
  await deleteLast();
  const { referent, params } = world.community;
  await referent.call('removeMember', {
    params: { ...params, userId: ana.id },
  });

  phone.setReception('good');
  await world.timeline.pass(5000);
  expect(shown().texts).toEqual(['keep', 'regret']);
  expect((await stored()).texts).toEqual(['keep', 'regret']);
});
