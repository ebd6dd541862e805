import { deepStrictEqual, ok } from 'node:assert';
import type { Conversation, Message } from '@doorstep/contract';
import type { TestPerson } from '../server/src/testing';
import type { Ledger, Written } from './Ledger';
import type { Tab } from './world/Tab';
import type { World } from './world/World';

/** What a fresh fetch gives one person. */
export interface Truth {
  conversations: Conversation[];
  threads: Map<string, Message[]>;
}

export async function fetchTruth(
  world: World,
  person: TestPerson,
): Promise<Truth> {
  const { items: conversations } = await person.call('listConversations');
  const threads = new Map<string, Message[]>();
  for (const { id, other } of conversations) {
    threads.set(other.id, await world.fetchThread(person, id));
  }
  return { conversations, threads };
}

function checkMessage(written: Written, copies: Message[]): void {
  const { text, phone, clientId } = written;
  const [stored] = copies;
  const queued = phone.tab.services.outbox.items
    .get()
    .find(item => item.clientId === clientId);
  ok(copies.length <= 1, `Doubled: ${text}`);
  ok(!queued || queued.refusal, `Stuck: ${text}`);
  if (!stored) {
    const isExcused = !written.isAccepted || queued || written.isDiscardAsked;
    return ok(isExcused, `Lost: ${text}`);
  }
  ok(!queued, `Shown as refused, though it arrived: ${text}`);
  ok(!written.isDiscarded, `Called discarded, yet it arrived: ${text}`);
  if (!stored.removed)
    ok(Boolean(stored.imageUrl) === written.hasPhoto, `Photo lost: ${text}`);
  else ok(stored.text === null, `Deleted, yet readable: ${text}`);
  if (written.isDeleted && !stored.removed) {
    const isRefused = phone.world.phones.some(({ tab }) =>
      tab.services.outbox.items
        .get()
        .some(item => JSON.stringify(item.payload).includes(stored.id)),
    );
    ok(isRefused, `Deletion lost: ${text}`);
  }
}

/** Nothing is lost, doubled or reordered. */
export function checkDelivery(
  ledger: Ledger,
  truths: Map<TestPerson, Truth>,
): void {
  const lastSentAt = new Map<unknown, Map<string, string>>();
  for (const written of ledger.messages.values()) {
    const { text, phone, recipientId, clientId } = written;
    const thread = truths.get(phone.owner)?.threads.get(recipientId) ?? [];
    const copies = thread.filter(
      m => m.text === text || m.clientId === clientId,
    );
    checkMessage(written, copies);

    const sentAt = copies[0]?.sentAt;
    if (!sentAt || written.wasRefused || written.isDiscardAsked) continue;
    const lanes = lastSentAt.get(phone) ?? new Map<string, string>();
    ok(sentAt > (lanes.get(recipientId) ?? ''), `Reordered: ${text}`);
    lastSentAt.set(phone, lanes.set(recipientId, sentAt));
  }
}

/** The device equals a fresh fetch, without any thread being opened to make it so. */
export async function checkDevice(
  world: World,
  tab: Tab,
  truth: Truth,
): Promise<void> {
  const whose = tab.phone.owner.displayName;
  const differs = (what: string, actual: unknown, expected: unknown): void => {
    try {
      deepStrictEqual(actual, expected);
    } catch (cause) {
      throw new Error(`Differs from a fresh fetch: ${whose}'s ${what}`, {
        cause,
      });
    }
  };
  // A revision is bookkeeping: the sender of a message is not told that it rose.
  const byId = (list: Conversation[]): object[] =>
    list
      .map(({ revision, ...row }) => row)
      .sort((a, b) => a.id.localeCompare(b.id));
  const rows = tab.messaging.conversations.get();
  differs('list', byId(rows), byId(truth.conversations));
  differs(
    "list's order",
    rows.map(row => row.lastMessageAt),
    truth.conversations.map(row => row.lastMessageAt),
  );

  const views = truth.conversations.map(({ communityId, other }) => ({
    other,
    view: tab.messaging.watchThread({ communityId, userId: other.id }),
  }));
  await world.timeline.passUntil(
    () => views.every(({ view }) => view.get().isLoaded),
    200,
  );
  for (const { other, view } of views) {
    const { messages, hasOlder } = view.get();
    const all = truth.threads.get(other.id) ?? [];
    const expected = hasOlder ? all.slice(-messages.length) : all;
    differs(`thread with ${other.displayName}`, messages, expected);
  }
}
