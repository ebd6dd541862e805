import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { messagesSync, sendMessage } from '~/modules/messages/service';
import { startTestServer, type TestServer } from '../server/src/testing';
import { playSeed } from './playSeed';

const seeds = Number(process.env.SEEDS ?? 200);
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const SEEDS_PER_TEST = 20;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('through drops, delays, restarts, blocks and removals', () => {
  const end = firstSeed + seeds;
  for (let from = firstSeed; from < end; from += SEEDS_PER_TEST) {
    const to = Math.min(from + SEEDS_PER_TEST, end) - 1;
    it(`nothing is lost, doubled or reordered: seeds ${from} to ${to}`, async () => {
      for (let seed = from; seed <= to; seed++) await playSeed(server, seed);
    });
  }
});

describe('the simulation', () => {
  async function faultsWith(broken: typeof messagesSync, sought: RegExp) {
    for (let seed = 1; seed <= 50; seed++) {
      const fault = await playSeed(server, seed, [broken]).catch(String);
      if (sought.test(String(fault))) return fault;
    }
    return 'none';
  }

  it('catches a resend that the server cannot recognise', async () => {
    const forgetful: typeof sendMessage = {
      ...sendMessage,
      send: (delivery, services) =>
        sendMessage.send(
          { ...delivery, clientId: crypto.randomUUID() },
          services,
        ),
    };
    const outbox = [...messagesSync.outbox!, forgetful];
    expect(await faultsWith({ ...messagesSync, outbox }, /Doubled/)).toMatch(
      /Doubled/,
    );
  });

  it('catches an app that does not catch up', async () => {
    const stale = /Differs from a fresh fetch/;
    expect(
      await faultsWith({ ...messagesSync, resync: undefined }, stale),
    ).toMatch(stale);
  });

  it('plays a seed the same way twice', async () => {
    const first = await playSeed(server, 7);
    expect((await playSeed(server, 7)).steps).toEqual(first.steps);
  });
});
