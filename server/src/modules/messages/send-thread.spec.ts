import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { closeCodes } from '@doorstep/contract';
import { expect, it, onTestFinished, vi } from 'vitest';
import { SECOND, startTestServer, TestChat } from '../../testing';
import { BUILD } from '../../testing/process';
import { BUSY_SENDS_A_SECOND, sendThreadOf } from './send-thread';

async function startChat(workersDir: string) {
  const env = { MESSAGES_PER_MINUTE: '100000' };
  const server = await startTestServer({ env, workersDir });
  onTestFinished(() => server.close());
  server.clock.freeze();
  const home = await server.createCommunity();
  const ana = await TestChat.open(
    home.id,
    await home.addMember(),
    home.referent,
  );
  let sent = 0;
  async function post(count: number) {
    for (let at = 0; at < count; at++) ana.post(`${sent++}`);
    await ana.socket.settle();
  }
  const thread = sendThreadOf(server.ctx);
  const ready = () => vi.waitUntil(() => thread.isReady, 30_000);
  return { server, home, ana, post, thread, ready };
}

async function folderWith(worker: string) {
  const folder = await mkdtemp(join(tmpdir(), 'doorstep-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'send.worker.js'), worker);
  return folder;
}

it('starts in a rush, and keeps the order as it takes over and as it stops', async () => {
  const { server, ana, post, thread, ready } = await startChat(BUILD);
  const start = vi.spyOn(thread, 'start');
  await post(BUSY_SENDS_A_SECOND - 1);
  server.clock.advance(SECOND);
  await post(BUSY_SENDS_A_SECOND - 1);
  expect(start).not.toHaveBeenCalled();

  await post(1);
  await ready();
  const queries = await server.queriesOf(() => post(300));
  expect(queries.filter(query => query.includes('messages'))).toEqual([]);

  server.clock.advance(SECOND);
  const posting = post(300);
  await ana.socket.next('message', ({ message }) => message.text === '1100');
  await thread.stop();
  await posting;
  const confirmed = ana.socket.framesOf('message').map(frame => frame.message);
  expect(confirmed.map(message => message.text)).toEqual(
    Array.from({ length: 1399 }, (_, at) => `${at}`),
  );
  expect(await ana.history()).toEqual(confirmed.slice(-500));
});

it('lets other writes through between its batches', async () => {
  const { home, ana, post, thread, ready } = await startChat(BUILD);
  thread.start();
  await ready();
  const names = ['One', 'Two', 'Three', 'Four'];
  const [, ...renamed] = await Promise.all([
    post(1000),
    ...names.map(displayName =>
      home.referent.call('updateMe', { body: { displayName } }),
    ),
  ]);
  expect(renamed.map(user => user.displayName)).toEqual(names);
  expect(ana.socket.framesOf('message')).toHaveLength(1000);
});

it('leaves the work to the event loop where it cannot start', async () => {
  const { server, ana, thread } = await startChat(
    await folderWith('throw new Error("broken")'),
  );
  thread.start();
  await vi.waitUntil(
    () => server.logs.join().includes('A thread failed'),
    30_000,
  );
  expect((await ana.say('Still here')).text).toBe('Still here');
});

it('makes every app catch up if it dies with a batch, which is not lost', async () => {
  const { home, ana, thread, ready } = await startChat(
    await folderWith(`
      const { parentPort } = require('node:worker_threads');
      parentPort.on('message', () => process.exit());
      parentPort.postMessage('ready');
    `),
  );
  const recipient = await home.referent.connect();
  thread.start();
  await ready();
  const clientId = ana.post('Hello');
  expect(await recipient.closed).toBe(closeCodes.restart);
  const again = new TestChat(ana.person, await ana.person.connect(), ana.id);
  const message = await again.say({ clientId, text: 'Hello' });
  expect(await again.history()).toEqual([message]);
});
