// What a server leaves behind or sends out: mail, logs, its database, and connections.
import { Socket } from 'node:net';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import {
  DAY,
  dumpDatabase,
  HOUR,
  Mailbox,
  postgresUrl,
  startTestServer,
  type TestServer,
} from '..';
import { s3Settings } from '../s3';
import { type Building, furnishBuilding, withId } from './building';
import { accounts, except } from './roles';
import { addressesIn, leaksIn, planted, secretsIn } from './secrets';

const connect = vi.spyOn(Socket.prototype, 'connect');
/** Listens on loopback, and is linked to from posts: a link preview would call it. */
const linked = new Mailbox();
const password = 'plum-tree by the gate';
const leaver = 'leaver@example.org';
let server: TestServer;
let building: Building;
let tokens: string[];

beforeAll(async () => {
  const link = (await linked.open()).replace('smtp', 'http');
  server = await startTestServer({
    mail: true,
    // The DSN is for the app: the server itself reports to nobody.
    env: { ...s3Settings(), EXPO_PUBLIC_SENTRY_DSN: `${link}/1` },
  });
  building = await furnishBuilding(server, { withPhotos: true });
  const { params, people } = building;
  await people.member.call('createHelp', {
    params,
    body: withId({ type: 'service', title: 'See this', body: link }),
  });
  await people.editor.call('saveEditorService', {
    params: { id: 'linked' },
    body: {
      city: 'Lyon',
      category: 'Home',
      name: 'Linked',
      isPaid: false,
      url: link,
    },
  });

  await people.signedOut.call('requestLink', {
    body: { email: leaver, purpose: 'sign_up' },
  });
  const mail = await server.mailbox.next(leaver);
  const { token } = await people.signedOut.call('signUp', {
    body: { email: leaver, password, code: mail.code },
  });
  await server.client(token).call('redeemInvite', {
    body: { code: building.code, displayName: planted.deletedName },
  });
  await people.signedOut.refusal('signIn', {
    body: { email: leaver, password: `${password}?` },
  });
  await server.client(token).call('deleteMe');
  tokens = [
    token,
    mail.token,
    password,
    people.author.token,
    people.editor.token!,
  ];

  for (const wait of [HOUR, 7 * HOUR, 30 * DAY]) {
    server.clock.advance(wait);
    await server.runJobs();
  }
});
afterAll(() => Promise.all([server.close(), linked.close()]));

it('mails nobody a secret, and mails no outsider at all', () => {
  const { people } = building;
  for (const role of except(accounts, 'removed', 'removedAuthor')) {
    const { email } = people[role];
    expect(
      leaksIn(JSON.stringify(server.mailbox.to(email!)), 'mail', role, email),
    ).toEqual([]);
  }
  expect(
    secretsIn(JSON.stringify(server.mailbox.to(people.removed.email))),
  ).toEqual([]);
  expect(
    [people.outsider, people.foreignReferent].flatMap(({ email }) =>
      server.mailbox.to(email),
    ),
  ).toEqual([]);
  // Typed text does go out by mail, so the search had something to find.
  expect(JSON.stringify(server.mailbox.all)).toContain(`${planted.post} ••••`);
});

it('logs no secret, address, token or password', () => {
  const log = server.logs.join('');
  expect([
    ...secretsIn(log),
    ...addressesIn(log),
    ...tokens.filter(token => log.includes(token)),
  ]).toEqual([]);
});

it('stores no token or password, and nothing of who a deleted account was', async () => {
  const stored = JSON.stringify(await dumpDatabase(server.ctx)).toLowerCase();
  expect(stored).toContain(planted.privateMessage.toLowerCase());
  expect(
    [...tokens, planted.deletedName, leaver].filter(secret =>
      stored.includes(secret.toLowerCase()),
    ),
  ).toEqual([]);
});

it('connects to its database, its mail server and its file store, and to nothing else', () => {
  const targets = connect.mock.calls.map(([first, second]) => {
    const options = Array.isArray(first) ? first[0] : first;
    return typeof options === 'object'
      ? `${options.host}:${options.port}`
      : `${second}:${options}`;
  });
  const { SMTP_URL, S3_URL } = server.env;
  // The tests' own calls to the server come from this process too.
  const expected = [server.url, SMTP_URL, S3_URL, postgresUrl].flatMap(url =>
    url ? new URL(url).host : [],
  );
  expect([...new Set(targets)].sort()).toEqual(expected.sort());
});
