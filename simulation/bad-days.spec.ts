// Faults that people have met in other apps, each played on purpose.
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { alertsSync, raiseAlert } from '~/modules/alerts/service/alertsSync';
import { helpSync } from '~/modules/help/service/helpSync';
import { askForHelp, replyToRequest } from '~/modules/help/service/outboxKinds';
import { messagesSync } from '~/modules/messages/service';
import { mailboxOf } from '~/modules/messages/service/Mailbox';
import type { LocalFile, OutboxKind } from '~/services/core';
import {
  DAY,
  startTestServer,
  type TestPerson,
  type TestServer,
} from '../server/src/testing';
import type { Phone } from './world/Phone';
import type { Packet } from './world/Signal';
import { photo, World } from './world/World';

let server: TestServer;
let world: World;
let ana: TestPerson;
let ben: TestPerson;
let anasPhone: Phone;
let bensPhone: Phone;

beforeAll(async () => {
  server = await startTestServer({ env: { MESSAGES_PER_MINUTE: '10000' } });
});
afterAll(() => server.close());

beforeEach(async () => {
  world = await World.create(server, {
    modules: [messagesSync, helpSync, alertsSync],
  });
  ana = await world.community.addMember('Ana');
  ben = await world.community.addMember('Ben');
  anasPhone = await world.addPhone(ana);
  bensPhone = await world.addPhone(ben);
  await pass(1000);
});
afterEach(async () => {
  await world.close();
  expect(world.errors).toEqual([]);
});

const pass = (ms: number) => world.timeline.pass(ms);
const numbered = (count: number, from = 1) =>
  Array.from({ length: count }, (_, index) => String(from + index));

const anaWrites = (text: string, attachment?: LocalFile) =>
  world.timeline.finish(
    anasPhone.tab.messaging.send(
      { ...world.peer(ben), recipientName: 'Ben', text },
      attachment,
    ),
  );

const viewOf = (phone: Phone) => phone.tab.shown!.view.get();
const textsOn = (phone: Phone) =>
  viewOf(phone).messages.map(message => message.text);

async function openThread(phone: Phone, other: TestPerson) {
  phone.tab.show(world.peer(other));
  await pass(1000);
}

async function restart(phone: Phone) {
  phone.kill();
  const tab = phone.launch();
  await world.timeline.passUntil(() => tab.isSignedIn, 1000);
}

/** Loses the first packet that matches, and counts every match. */
function loseFirst(phone: Phone, way: Packet['way'], pattern: RegExp) {
  const seen = { count: 0 };
  phone.signal.interfere = packet =>
    packet.way === way && pattern.test(packet.content) && seen.count++ === 0
      ? 'lost'
      : undefined;
  return seen;
}

function notificationsOn(phone: Phone) {
  const kinds: string[] = [];
  phone.tab.services.push.onReceive(({ kind }) => kinds.push(kind));
  return kinds;
}

it('stores and notifies a message once when its confirmation is lost', async () => {
  const notified = notificationsOn(bensPhone);
  const confirmations = loseFirst(anasPhone, 'toApp', /"type":"message"/);
  await anaWrites('hi');
  await pass(30_000);

  await openThread(bensPhone, ana);
  expect(confirmations.count).toBeGreaterThan(1);
  expect(textsOn(bensPhone)).toEqual(['hi']);
  expect(notified).toEqual(['message']);
  expect(anasPhone.tab.services.outbox.items.get()).toEqual([]);
});

async function anaPostsOnAWeakSignal<Payload>(
  kind: OutboxKind<Payload>,
  payload: Payload,
) {
  const answers = loseFirst(anasPhone, 'toApp', /^POST/);
  const { outbox } = anasPhone.tab.services;
  await world.timeline.finish(outbox.add(kind, payload));
  await pass(30_000);
  expect(answers.count).toBe(2);
  expect(outbox.items.get()).toEqual([]);
}

it('stores and notifies a request once when its answer is lost', async () => {
  const notified = notificationsOn(bensPhone);
  const { params } = world.community;
  await anaPostsOnAWeakSignal(askForHelp, {
    ...params,
    type: 'service',
    title: 'A ladder?',
    body: null,
  });
  expect((await ben.call('listHelp', { params })).items).toHaveLength(1);
  expect(notified).toEqual(['help_request']);
});

it('stores and notifies a reply once when its answer is lost', async () => {
  const notified = notificationsOn(bensPhone);
  const { params } = world.community;
  const { id: requestId } = await ben.call('createHelp', {
    params,
    body: {
      clientId: crypto.randomUUID(),
      type: 'service',
      title: 'A ladder?',
    },
  });
  await anaPostsOnAWeakSignal(replyToRequest, {
    ...params,
    requestId,
    body: 'I have one',
  });
  expect(
    (await ben.call('listReplies', { params: { requestId } })).items,
  ).toHaveLength(1);
  expect(notified).toEqual(['help_reply']);
});

it('stores and notifies an alert once when its answer is lost', async () => {
  const notified = notificationsOn(bensPhone);
  const { params } = world.community;
  await anaPostsOnAWeakSignal(raiseAlert, {
    ...params,
    category: 'lift',
    audience: 'all',
    writtenAt: Date.now(),
  });
  expect((await ben.call('listAlerts', { params })).items).toHaveLength(1);
  expect(notified).toEqual(['alert']);
});

it('never calls discarded a message that arrived unconfirmed', async () => {
  loseFirst(anasPhone, 'toApp', /"type":"message"/);
  const clientId = await anaWrites('too late');
  await pass(1000);
  const verdict = anasPhone.tab.services.outbox.discard(clientId);
  expect(await world.timeline.finish(verdict)).toBe('delivered');
});

/** Holds up for a minute the first packet to the server that matches. */
function stickFirst(phone: Phone, pattern: RegExp) {
  const seen = { count: 0 };
  phone.signal.interfere = ({ way, content }) =>
    way === 'toServer' && pattern.test(content) && seen.count++ === 0
      ? 60_000
      : undefined;
}

const aFalseAlarm = () => ({
  ...world.community.params,
  category: 'fire_smoke' as const,
  audience: 'all' as const,
  writtenAt: Date.now(),
});

it('lets no cancelled alert go out, though it was stuck in the network', async () => {
  const notified = notificationsOn(bensPhone);
  const { outbox } = anasPhone.tab.services;
  const { timeline, community } = world;
  stickFirst(anasPhone, /^POST .*alerts$/);
  const clientId = await timeline.finish(outbox.add(raiseAlert, aFalseAlarm()));
  await pass(1000);
  expect(await timeline.finish(outbox.discard(clientId))).toBe('discarded');
  await pass(90_000);
  const { params } = community;
  expect((await ben.call('listAlerts', { params })).items).toEqual([]);
  expect(notified).toEqual([]);
});

it('sends the edit of an alert that was stuck in the network, and never the original', async () => {
  const { outbox } = anasPhone.tab.services;
  const { timeline, community } = world;
  stickFirst(anasPhone, /^POST .*alerts$/);
  const clientId = await timeline.finish(outbox.add(raiseAlert, aFalseAlarm()));
  await pass(1000);
  const milder = { ...aFalseAlarm(), category: 'other' as const };
  await timeline.finish(outbox.edit(raiseAlert, clientId, milder));
  await pass(90_000);
  const { items } = await ben.call('listAlerts', { params: community.params });
  expect(items.map(alert => alert.category)).toEqual(['other']);
});

it('delivers no discarded message, though it was stuck in the network', async () => {
  stickFirst(anasPhone, /"type":"send"/);
  const clientId = await anaWrites('never mind');
  await pass(1000);
  const verdict = anasPhone.tab.services.outbox.discard(clientId);
  expect(await world.timeline.finish(verdict)).toBe('discarded');
  await pass(90_000);
  await openThread(bensPhone, ana);
  expect(textsOn(bensPhone)).toEqual([]);
});

it('keeps the order behind a slow photo', async () => {
  anasPhone.signal.interfere = ({ content }) =>
    content.endsWith('/uploads') ? 6000 : undefined;
  await openThread(anasPhone, ben);
  await openThread(bensPhone, ana);
  await anaWrites('1', photo);
  await anaWrites('2');
  await anaWrites('3');
  await pass(5000);
  expect(textsOn(bensPhone)).toEqual([]);
  expect(viewOf(anasPhone).pending.map(item => item.payload.text)).toEqual(
    numbered(3),
  );

  await pass(10_000);
  expect(textsOn(anasPhone)).toEqual(numbered(3));
  expect(textsOn(bensPhone)).toEqual(numbered(3));
  expect(viewOf(bensPhone).messages[0]!.imageUrl).not.toBeNull();
});

it('delivers once what was written offline before the app was killed', async () => {
  anasPhone.setReception('airplane');
  await anaWrites('from the cellar', photo);
  anasPhone.kill();
  anasPhone.setReception('good');
  await restart(anasPhone);
  await pass(2000);

  await openThread(bensPhone, ana);
  expect(textsOn(bensPhone)).toEqual(['from the cellar']);
  expect(viewOf(bensPhone).messages[0]!.imageUrl).not.toBeNull();
});

async function benMisses(count: number) {
  await world.sendDirectly(ana, ben, ['0']);
  await openThread(bensPhone, ana);
  bensPhone.setReception('airplane');
  await world.sendDirectly(ana, ben, numbered(count));
  await pass(1000);
}

it.each([false, true])(
  'leaves no gap when a message overtakes the catch-up (killed meanwhile: %s)',
  async isKilled => {
    await benMisses(120);
    bensPhone.signal.interfere = ({ way, content }) =>
      way === 'toApp' && content.endsWith('/messages') ? 5000 : undefined;
    bensPhone.setReception('good');
    await pass(1000);
    await world.sendDirectly(ana, ben, ['121']);
    await pass(1000);
    expect(textsOn(bensPhone)).toEqual(['0', '121']);

    if (isKilled) {
      await restart(bensPhone);
      await openThread(bensPhone, ana);
    }
    await pass(20_000);
    expect(textsOn(bensPhone)).toEqual(numbered(122, 0));
  },
);

it('jumps to the newest page when thousands behind, and pages back without a gap', async () => {
  await benMisses(2100);
  bensPhone.setReception('good');
  await pass(3000);
  expect(textsOn(bensPhone)).toEqual(numbered(50, 2051));

  const { messaging } = bensPhone.tab;
  await world.timeline.finish(
    messaging.loadOlder(world.peer(ana), { backTo: null }),
  );
  expect(textsOn(bensPhone)).toEqual(numbered(2101, 0));
  expect(viewOf(bensPhone).hasOlder).toBe(false);
});

it('keeps the last 500 messages for offline, and pages on from there', async () => {
  await benMisses(800);
  bensPhone.setReception('good');
  await pass(3000);
  bensPhone.setReception('airplane');
  await restart(bensPhone);
  await openThread(bensPhone, ana);
  expect(textsOn(bensPhone)).toEqual(numbered(500, 301));

  bensPhone.setReception('good');
  await world.timeline.finish(
    bensPhone.tab.messaging.loadOlder(world.peer(ana)),
  );
  expect(textsOn(bensPhone)).toEqual(numbered(700, 101));
});

it("shows the server's order on a phone whose clock was set back a day", async () => {
  await world.sendDirectly(ben, ana, numbered(100));
  anasPhone.setReception('airplane');
  await anaWrites('101');
  anasPhone.clockError = -DAY;
  await restart(anasPhone);
  for (const text of numbered(4, 102)) await anaWrites(text);
  anasPhone.setReception('good');
  await pass(3000);

  await openThread(anasPhone, ben);
  while (viewOf(anasPhone).hasOlder) {
    await world.timeline.finish(
      anasPhone.tab.messaging.loadOlder(world.peer(ben)),
    );
  }
  expect(textsOn(anasPhone)).toEqual(numbered(105));
  const clockLag = world.timeline.now() - anasPhone.tab.services.clock.now();
  expect(Math.abs(clockLag)).toBeLessThan(2000);
});

it('shows within 3 seconds of resuming what a silently dead socket missed', async () => {
  await openThread(bensPhone, ana);
  bensPhone.tab.isInForeground.set(false);
  bensPhone.signal.silenceSockets();
  await anaWrites('are you there?');
  await pass(2000);
  expect(textsOn(bensPhone)).toEqual([]);

  bensPhone.tab.isInForeground.set(true);
  await pass(2000);
  expect(textsOn(bensPhone)).toEqual(['are you there?']);
  await anaWrites('and now?');
  await pass(1000);
  expect(textsOn(bensPhone)).toEqual(['are you there?', 'and now?']);
});

it('keeps a draft with its own thread when the app is left at once', async () => {
  const draftTo = (name: string) =>
    anasPhone.tab.services.drafts.watch(['thread', name]).get();
  anasPhone.tab.services.drafts.set(['thread', 'A'], 'half a thought');
  expect(draftTo('B')).toBeUndefined();
  await pass(10);
  await restart(anasPhone);
  expect([draftTo('A'), draftTo('B')]).toEqual(['half a thought', undefined]);
});

it('waits out the limit on messages, and drops none', async () => {
  server.ctx.settings.messagesPerMinute = 3;
  try {
    for (const text of numbered(5)) await anaWrites(text);
    await pass(5000);
    await openThread(bensPhone, ana);
    expect(textsOn(bensPhone).length).toBeLessThan(5);
    await pass(120_000);
    expect(textsOn(bensPhone)).toEqual(numbered(5));
  } finally {
    server.ctx.settings.messagesPerMinute = 10_000;
  }
});

it('changes no other row or message when one arrives, and stores that thread alone', async () => {
  await world.sendDirectly(world.community.referent, ben, ['welcome']);
  await world.sendDirectly(ana, ben, numbered(3));
  await openThread(bensPhone, ana);
  const { conversations } = bensPhone.tab.messaging;
  const { cache } = bensPhone.hardware.storages.get(ben.id)!;
  const before = {
    rows: conversations.get(),
    messages: viewOf(bensPhone).messages,
    stored: new Map(await cache.entries('')),
  };
  await world.sendDirectly(ana, ben, ['4']);
  await pass(1000);

  expect(conversations.get()[1]).toBe(before.rows[1]);
  before.messages.forEach((message, index) =>
    expect(viewOf(bensPhone).messages[index]).toBe(message),
  );
  const { id } = before.rows[0]!;
  const changed = (await cache.entries('')).filter(
    ([key, text]) => before.stored.get(key) !== text,
  );
  expect(changed.map(([key]) => key).sort()).toEqual([
    `conversation/${id}`,
    `thread/${id}`,
  ]);
});

it('stores the list again after the cache was emptied for room', async () => {
  await world.sendDirectly(ana, ben, ['hello']);
  await pass(1000);
  await bensPhone.hardware.storages.get(ben.id)!.cache.clear('');
  bensPhone.tab.services.resync();
  await pass(1000);
  bensPhone.setReception('airplane');
  await restart(bensPhone);
  expect(bensPhone.tab.messaging.conversations.get()).toMatchObject([
    { lastText: 'hello' },
  ]);
});

it('reopens an empty thread that was unblocked unheard, once a message gets through', async () => {
  const blocking = { params: { userId: ana.id } };
  loseFirst(anasPhone, 'toServer', /"type":"send"/);
  await anaWrites('first words');
  await openThread(anasPhone, ben);
  anasPhone.setReception('airplane');
  await ben.call('block', blocking);
  const conversation = await ana.call('getConversation', {
    params: { conversationId: viewOf(anasPhone).conversation!.id },
  });
  mailboxOf(anasPhone.tab.services).conversations.receive(conversation);
  expect(viewOf(anasPhone).conversation!.readOnly).toBe('person_unavailable');
  await ben.call('unblock', blocking);

  // The list is read before the message is stored, and arrives after it.
  anasPhone.signal.interfere = ({ way, content }) => {
    if (content.includes('"type":"send"')) return 500;
    return way === 'toApp' && content.endsWith('/conversations')
      ? 2000
      : undefined;
  };
  anasPhone.setReception('good');
  await pass(5000);
  expect(textsOn(anasPhone)).toEqual(['first words']);
  expect(viewOf(anasPhone).conversation!.readOnly).toBeNull();
});
