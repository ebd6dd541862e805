import { deepStrictEqual } from 'node:assert';
import type { SyncModule } from '~/services/core';
import {
  MINUTE,
  type TestPerson,
  type TestServer,
} from '../server/src/testing';
import { checkDelivery, checkDevice, fetchTruth, type Truth } from './checks';
import { happenings } from './happenings';
import { Ledger } from './Ledger';
import { World } from './world/World';

const STEPS = 30;
const totalWeight = Object.values(happenings).reduce(
  (sum, [weight]) => sum + weight,
  0,
);

async function moveIn(world: World): Promise<TestPerson[]> {
  const { community, dice } = world;
  const ana = await community.addMember('Ana');
  const ben = await community.addMember('Ben');
  const people = dice.chance(0.4)
    ? [ana, ben, await community.addMember('Cleo')]
    : [ana, ben];
  for (const owner of dice.chance(0.5) ? [...people, ana] : people) {
    const phone = await world.addPhone(owner);
    phone.hasLocks = dice.chance(0.8);
    if (dice.chance(0.4)) phone.setReception('weak');
  }
  return people;
}

async function live(
  world: World,
  ledger: Ledger,
  people: TestPerson[],
): Promise<void> {
  const { dice, timeline } = world;
  const startedAt = timeline.now();
  for (let step = 0; step < STEPS; step++) {
    await timeline.pass(
      dice.chance(0.7) ? dice.between(50, 500) : dice.between(500, 8000),
    );
    const tab = dice.pick(
      world.phones.flatMap(phone => phone.tabs).filter(tab => tab.isSignedIn),
    );
    if (!tab) continue;
    const { owner } = tab.phone;
    const other = dice.one(people.filter(person => person !== owner));
    let rest = dice.fraction() * totalWeight;
    for (const [name, [weight, happen]] of Object.entries(happenings)) {
      if ((rest -= weight) >= 0) continue;
      const phone = world.phones.indexOf(tab.phone);
      ledger.steps.push(
        `${timeline.now() - startedAt} ms: ${owner.displayName} (phone ${phone}) ${name} [${other.displayName}]`,
      );
      await happen({ world, ledger, tab, other });
      break;
    }
  }
}

/** No reconnect is forced: a socket that died silently is the app's own to notice. */
async function calmDown(world: World): Promise<void> {
  world.phones.forEach(phone => phone.setReception('good'));
  // Outlasts every pending unblock, late packet, heartbeat and backoff.
  await world.timeline.pass(110_000);
  const isDrained = (): boolean =>
    world.phones.every(({ tab }) =>
      tab.services.outbox.items.get().every(item => item.refusal),
    );
  await world.timeline.passUntil(isDrained, 5 * MINUTE);
  await world.timeline.pass(2000);
}

async function judge(
  world: World,
  ledger: Ledger,
  people: TestPerson[],
): Promise<void> {
  deepStrictEqual(world.errors, []);
  const truths = new Map<TestPerson, Truth>();
  for (const person of people)
    truths.set(person, await fetchTruth(world, person));
  checkDelivery(ledger, truths);

  for (const phone of world.phones) {
    const truth = truths.get(phone.owner) as Truth;
    for (const tab of phone.tabs) await checkDevice(world, tab, truth);

    // What it stored must be as good as what it showed.
    phone.kill();
    phone.setReception('airplane');
    const tab = phone.launch();
    await world.timeline.passUntil(() => tab.isSignedIn, 1000);
    await checkDevice(world, tab, truth);
    phone.kill();
  }
}

/** Plays one seed's story, and throws, with the story, if it ends wrong. */
export async function playSeed(
  server: TestServer,
  seed: number,
  modules?: SyncModule[],
): Promise<Ledger> {
  const world = await World.create(server, { seed, modules });
  const ledger = new Ledger();
  world.onLaunch = ledger.watch;
  try {
    const people = await moveIn(world);
    await live(world, ledger, people);
    await calmDown(world);
    await judge(world, ledger, people);
    return ledger;
  } catch (cause) {
    const story = ledger.steps.join('\n');
    throw new Error(`Seed ${seed}: ${(cause as Error).message}\n${story}`, {
      cause,
    });
  } finally {
    await world.close();
  }
}
