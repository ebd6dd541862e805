import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { HOUR, MINUTE, postgresUrl, startTestServer } from '../../testing';
import { freePort } from '../../testing/process';
import type { QueuedMail } from './queue';
import { smtpTransport } from './transport';

const server = await startTestServer({ mail: true });
afterAll(() => server.close());
const { mailbox } = server;

const letter = (to: string, more = {}) => ({
  to,
  subject: 'Hello',
  text: 'Hello',
  ...more,
});

async function enqueue(...mails: QueuedMail[]) {
  await server.ctx.transaction(tx => server.ctx.mail.enqueue(tx, mails));
  await server.ctx.mail.flush();
}

async function whileRefusing(answer: string, ...mails: QueuedMail[]) {
  mailbox.refuseWith = answer;
  await enqueue(...mails);
  mailbox.refuseWith = null;
}

test('a mail whose transaction is undone is never sent', async () => {
  const undone = server.ctx.transaction(async tx => {
    await server.ctx.mail.enqueue(tx, [letter('undone@example.org')]);
    throw new Error('Undone');
  });
  await expect(undone).rejects.toThrow('Undone');
  await server.runJobs();
  expect(mailbox.to('undone@example.org')).toEqual([]);
});

test('a mail that fails is sent later, once, after a restart too', async () => {
  await whileRefusing('451 Later', letter('later@example.org'));
  await server.restart();
  expect(mailbox.to('later@example.org')).toEqual([]);
  for (let hours = 0; hours < 2; hours++) {
    server.clock.advance(HOUR);
    await server.runJobs();
  }
  expect(mailbox.to('later@example.org')).toHaveLength(1);
  expect(server.logs.join('')).not.toContain('later@');
});

test('one that has expired, or whose recipient does not exist, is dropped', async () => {
  await whileRefusing(
    '451 Later',
    letter('stale@example.org', { expiresAt: server.clock.now() + MINUTE }),
  );
  for (const answer of ['550 Unknown user', '550 5.1.1 Unknown user'])
    await whileRefusing(answer, letter('nobody@example.org'));
  server.clock.advance(HOUR);
  await server.runJobs();
  expect([
    ...mailbox.to('stale@example.org'),
    ...mailbox.to('nobody@example.org'),
  ]).toEqual([]);
  expect(
    await server.ctx.db.selectFrom('mailQueue').select('id').execute(),
  ).toEqual([]);
});

test.each([
  '554 5.7.1 Relay access denied',
  '553 5.7.1 Sender address rejected: not owned by user',
  '550 5.1.8 Sender address rejected: Domain not found',
  '550 5.4.5 Daily sending limit exceeded',
  '550 relay not permitted',
  '552 Too many recipients',
])('a mail refused with "%s" waits until the host mends that', async answer => {
  const address = `${randomUUID()}@example.org`;
  await whileRefusing(answer, letter(address));
  server.clock.advance(HOUR);
  await server.runJobs();
  expect(mailbox.to(address)).toHaveLength(1);
});

test('a password is not sent without TLS, unless the host says so', async () => {
  const passwords: string[] = [];
  const plain = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ password }, _session, done) {
      passwords.push(password!);
      done(null, { user: 'me' });
    },
  });
  onTestFinished(() => plain.close());
  const port = await freePort();
  await once(plain.listen(port, '127.0.0.1'), 'listening');
  async function send(query: string) {
    const url = `smtp://me:p%40ss@127.0.0.1:${port}${query}`;
    const transport = smtpTransport(url, 'doorstep@example.org');
    await transport
      .send(letter('ana@example.org'), 'id')
      .finally(transport.close);
  }

  await expect(send('')).rejects.toThrow('STARTTLS');
  expect(passwords).toEqual([]);
  await send('?requireTLS=false');
  expect(passwords).toEqual(['p@ss']);
});

test('an alert overtakes sign-in links, which overtake the rest', async () => {
  const before = mailbox.all.length;
  const letters = (name, options?) =>
    Array.from({ length: 12 }, () => letter(`${name}@example.org`, options));
  await enqueue(
    ...letters('digest'),
    ...letters('link', { lane: 'link' }),
    letter('alert@example.org', { lane: 'alert' }),
  );
  expect(mailbox.all.slice(before).map(mail => mail.to.split('@')[0])).toEqual([
    'alert',
    ...Array(12).fill('link'),
    ...Array(12).fill('digest'),
  ]);
});

test('typed text adds no header and no recipient', async () => {
  await enqueue(
    letter('ana@example.org', {
      subject: 'Hi\r\nBcc: spy@example.org',
      text: '<b>\n.\nQUIT',
    }),
  );
  const mail = await mailbox.next('ana@example.org');
  expect(mail.headers).not.toHaveProperty('bcc');
  expect(mail.headers['content-type']).toContain('text/plain');
  expect(mail.text.trim()).toBe('<b>\n.\nQUIT');
});

test('a mail server that never answers delays no call', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const called = once(silent, 'connection');
  const stuck = await startTestServer({
    env: {
      SMTP_URL: `smtp://127.0.0.1:${(silent.address() as AddressInfo).port}`,
    },
  });
  await stuck
    .client()
    .call('requestLink', { body: { email: 'first@example.org' } });
  const [connection] = await called;
  await stuck
    .client()
    .call('requestLink', { body: { email: 'second@example.org' } });
  expect(connection.destroyed).toBe(false);
  expect(
    await stuck.ctx.db.selectFrom('mailQueue').select('attempts').execute(),
  ).toEqual([{ attempts: 0 }, { attempts: 0 }]);
  silent.close();
  connection.destroy();
  await stuck.close();
});

test('a mail server that is down is not tried with the whole queue', async () => {
  const SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
  const cutOff = await startTestServer({ env: { SMTP_URL } });
  const { transaction, mail, db } = cutOff.ctx;
  const mails = Array.from({ length: 100 }, () => letter('ana@example.org'));
  await transaction(tx => mail.enqueue(tx, mails));
  await mail.flush();
  const rows = await db.selectFrom('mailQueue').select('attempts').execute();
  await cutOff.close();
  expect(rows).toHaveLength(100);
  expect(rows.filter(row => row.attempts > 0).length).toBeLessThan(20);
});

test.runIf(postgresUrl)('two servers send each mail once', async () => {
  const peer = await server.startPeer();
  await whileRefusing(
    '451 Later',
    ...Array.from({ length: 30 }, () => letter('shared@example.org')),
  );
  server.clock.advance(HOUR);
  await Promise.all([server.runJobs(), peer.runJobs()]);
  expect(mailbox.to('shared@example.org')).toHaveLength(30);
});
