import { sendMessage } from '~/modules/messages/service';
import { CallFailure, DAY, type TestPerson } from '../server/src/testing';
import type { Ledger } from './Ledger';
import type { Reception } from './world/Signal';
import type { Tab } from './world/Tab';
import { photo, type World } from './world/World';

export interface Scene {
  world: World;
  ledger: Ledger;
  /** The app in whose hands, or to which, it happens. */
  tab: Tab;
  /** Another resident. */
  other: TestPerson;
}

type Happening = (scene: Scene) => unknown;

const receptions: Reception[] = [
  'good',
  'good',
  'weak',
  'weak',
  'basement',
  'airplane',
];

/** The app's promises settle as time passes, so none is awaited. A rejection is a fault. */
function start({ world }: Scene, task: Promise<unknown>): void {
  task.catch(error => world.errors.push(error));
}

/** From some other device. The server may well refuse: a removed member cannot write. */
async function elsewhere(
  { world }: Scene,
  act: () => Promise<unknown>,
): Promise<void> {
  if (!world.wire.isServerUp) return;
  try {
    await act();
  } catch (error) {
    if (!(error instanceof CallFailure)) throw error;
  }
  await world.wire.settle();
}

function send(scene: Scene): void {
  const { world, ledger, tab, other } = scene;
  const hasPhoto = world.dice.chance(0.06);
  const { text } = ledger.write(tab, other.id, hasPhoto);
  const message = { ...world.peer(other), recipientName: '', text };
  start(scene, tab.messaging.send(message, hasPhoto ? photo : null));
}

function relaunch({ world, tab }: Scene): void {
  tab.kill();
  world.timeline.after(world.dice.between(0, 10_000), () => tab.phone.launch());
}

/** Each with its weight: how often it happens, against the others. */
export const happenings: Record<string, [weight: number, Happening]> = {
  sends: [30, send],
  'sends three at once': [5, scene => [scene, scene, scene].forEach(send)],
  'sends, and is killed a moment later': [
    4,
    async scene => {
      send(scene);
      await scene.world.timeline.pass(scene.world.dice.between(0, 150));
      relaunch(scene);
    },
  ],
  'opens a thread': [8, ({ world, tab, other }) => tab.show(world.peer(other))],
  'reads the thread': [
    8,
    scene => {
      const { shown, messaging } = scene.tab;
      const last = shown?.view.get().messages.at(-1);
      if (shown && last)
        start(scene, messaging.markRead(shown.peer, last.sentAt));
    },
  ],
  'scrolls back': [
    2,
    scene => {
      const { shown, messaging } = scene.tab;
      if (shown) start(scene, messaging.loadOlder(shown.peer));
    },
  ],
  'deletes a message': [
    6,
    scene => {
      const { world, ledger, tab, other } = scene;
      const own = tab
        .show(world.peer(other))
        .get()
        .messages.filter(message => message.senderId === tab.phone.owner.id);
      const message = world.dice.pick(own);
      if (!message) return;
      const markDeleted = (): void => {
        const written = ledger.of(message);
        if (written) written.isDeleted = true;
      };
      start(scene, tab.messaging.deleteMessage(message).then(markDeleted));
    },
  ],
  'toggles mute': [
    2,
    scene => {
      const { messaging } = scene.tab;
      const row = scene.world.dice.pick(messaging.conversations.get());
      if (row) start(scene, messaging.setMuted(row, !row.muted));
    },
  ],
  'retries what was refused': [
    3,
    scene => {
      const { outbox } = scene.tab.services;
      for (const item of outbox.items.get()) {
        if (item.refusal) start(scene, outbox.retry(item.clientId));
      }
    },
  ],
  'discards a message': [
    3,
    scene => {
      const { world, ledger, tab } = scene;
      const { outbox } = tab.services;
      const item = world.dice.pick(outbox.itemsOf(sendMessage).get());
      const written = item && ledger.of(item.payload);
      if (!written) return;
      written.isDiscardAsked = true;
      const believe = (verdict: string): void => {
        written.isDiscarded ||= verdict === 'discarded';
      };
      start(scene, outbox.discard(item.clientId).then(believe));
    },
  ],

  'moves to other reception': [
    12,
    ({ world, tab }) => tab.phone.setReception(world.dice.one(receptions)),
  ],
  'has its sockets die silently': [
    3,
    ({ tab }) => tab.phone.signal.silenceSockets(),
  ],
  'leaves or returns to the foreground': [
    4,
    ({ tab }) => tab.isInForeground.set(!tab.isInForeground.get()),
  ],
  'is killed': [4, relaunch],
  'opens a second tab': [
    2,
    ({ tab }) => tab.phone.tabs.length < 2 && tab.phone.launch(),
  ],
  'has its clock changed': [
    1,
    ({ world, tab }) => (tab.phone.clockError = world.dice.between(-DAY, DAY)),
  ],

  'gets more than a page of messages': [
    0.5,
    scene => {
      const { world, tab, other } = scene;
      const texts = Array.from({ length: 60 }, (_, index) => `burst ${index}`);
      return elsewhere(scene, () =>
        world.sendDirectly(other, tab.phone.owner, texts),
      );
    },
  ],
  'blocks someone, for a while': [
    2,
    async scene => {
      const { world, tab, other } = scene;
      const change = (name: 'block' | 'unblock'): Promise<void> =>
        elsewhere(scene, () =>
          tab.phone.owner.call(name, { params: { userId: other.id } }),
        );
      await change('block');
      world.timeline.after(world.dice.between(0, 60_000), () =>
        change('unblock'),
      );
    },
  ],
  'is removed, and perhaps readmitted': [
    1,
    async scene => {
      const { world, tab } = scene;
      const params = { ...world.community.params, userId: tab.phone.owner.id };
      const change = (name: 'removeMember' | 'readmitMember'): Promise<void> =>
        elsewhere(scene, () => world.community.referent.call(name, { params }));
      await change('removeMember');
      if (world.dice.chance(0.5)) {
        world.timeline.after(world.dice.between(0, 60_000), () =>
          change('readmitMember'),
        );
      }
    },
  ],
  'sees the server restart': [
    0.6,
    async ({ world }) => {
      // A crash says no goodbye.
      if (world.dice.chance(0.5)) {
        world.phones.forEach(phone => phone.signal.silenceSockets());
      }
      await world.wire.stopServer();
      world.timeline.after(world.dice.between(0, 20_000), () =>
        world.wire.startServer(),
      );
    },
  ],
};
