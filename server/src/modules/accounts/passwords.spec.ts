import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { DAY, MINUTE, postgresUrl, startTestServer } from '../../testing';
import { createRecoveryLink } from '.';

const server = await startTestServer();
afterAll(() => server.close());

const visitor = server.client();
const password = 'lime trees in June';
let accounts = 0;

async function signUp() {
  const email = `resident${accounts++}@example.org`;
  const signedIn = await visitor.call('signUp', { body: { email, password } });
  return { email, client: server.client(signedIn.token), ...signedIn };
}

describe('with no mail server', () => {
  test('signing up takes a password alone, and leaves the address unproven', async () => {
    expect(await visitor.call('getAuthOptions')).toEqual({
      mail: false,
      demo: false,
    });
    const { client, user } = await signUp();
    expect(user).toMatchObject({ emailConfirmed: false, hasPassword: true });
    expect(await client.call('getMe')).toEqual(user);
  });

  test('no link can be asked for', async () => {
    const body = { email: 'someone@example.org' };
    expect(await visitor.refusal('requestLink', { body })).toMatchObject({
      status: 403,
      code: 'mail_unavailable',
    });
  });

  test("the host's recovery link sets a password once, and ends every session", async () => {
    const { email, client } = await signUp();
    const link = new URL(await createRecoveryLink(server.ctx, email));
    expect(link.pathname).toBe('/password');
    const body = {
      token: link.hash.replace('#token=', ''),
      password: 'another fine phrase',
    };
    expect((await visitor.refusal('redeemLink', { body })).code).toBe(
      'link_invalid',
    );
    const { user } = await visitor.call('resetPassword', { body });
    expect(user).toMatchObject({ email, emailConfirmed: false });
    expect((await client.refusal('getMe')).status).toBe(401);
    expect((await visitor.refusal('resetPassword', { body })).code).toBe(
      'link_invalid',
    );
  });
});

describe('passwords', () => {
  test('an address matches whatever its case or surrounding spaces', async () => {
    const { email, user } = await signUp();
    const body = { email: `  ${email.toUpperCase()}\n`, password };
    expect((await visitor.call('signIn', { body })).user.id).toBe(user.id);
    expect((await visitor.refusal('signUp', { body })).code).toBe(
      'email_taken',
    );
  });

  test('of several sign-ups at once with one address, one succeeds', async () => {
    const body = { email: 'twice@example.org', password };
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => visitor.send('signUp', { body })),
    );
    expect(answers.map(answer => answer.status).sort()).toEqual([
      200, 422, 422, 422,
    ]);
  });

  test('an accent matches however the keyboard composed it', async () => {
    const email = 'accents@example.org';
    const typed = 'crème brûlée à minuit';
    await visitor.call('signUp', {
      body: { email, password: typed.normalize('NFC') },
    });
    const { user } = await visitor.call('signIn', {
      body: { email, password: typed.normalize('NFD') },
    });
    expect(user.email).toBe(email);
  });

  test.each([
    ['nine long', 'Use at least 10 characters.'],
    ['x'.repeat(257), 'Use at most 256 characters.'],
    ['QwertyUiop', 'This password is too common. Choose another.'],
    ['abababababab', 'This password is too common. Choose another.'],
  ])(
    'a weak or overlong one is refused beside its field (%#)',
    async (weak, message) => {
      const body = { email: 'weak@example.org', password: weak };
      expect(await visitor.refusal('signUp', { body })).toMatchObject({
        status: 422,
        fields: { password: message },
      });
    },
  );

  test('a wrong one is no 401, and answers as an unknown address does', async () => {
    const { email } = await signUp();
    const wrong = await visitor.refusal('signIn', {
      body: { email, password: 'not the password' },
    });
    expect(wrong).toMatchObject({ status: 422, code: 'wrong_credentials' });
    expect(
      await visitor.refusal('signIn', {
        body: { email: 'nobody@example.org', password },
      }),
    ).toEqual(wrong);
  });

  test('ten failures bar an account for 15 minutes, even made all at once', async () => {
    const { email } = await signUp();
    const other = await signUp();
    const guesses = await Promise.all(
      Array.from({ length: 16 }, (_, at) =>
        visitor.refusal('signIn', { body: { email, password: `guess ${at}` } }),
      ),
    );
    expect(
      guesses.filter(({ code }) => code === 'wrong_credentials'),
    ).toHaveLength(10);

    await server.restart();
    const barred = await visitor.refusal('signIn', {
      body: { email, password },
    });
    expect(barred).toMatchObject({ status: 429, code: 'too_many_attempts' });
    expect(barred.retryAfter).toBeGreaterThan(14 * 60);
    await visitor.call('signIn', { body: { email: other.email, password } });

    server.clock.advance(15 * MINUTE);
    await visitor.call('signIn', { body: { email, password } });
  });

  test('changing it takes the current one, and ends the other sessions', async () => {
    const { email, client } = await signUp();
    const elsewhere = server.client(
      (await visitor.call('signIn', { body: { email, password } })).token,
    );
    await elsewhere.call('getMe');
    const next = 'a brand new phrase';
    const wrong = { currentPassword: 'a guess', password: next };
    expect((await client.refusal('changePassword', { body: wrong })).code).toBe(
      'wrong_credentials',
    );

    await client.call('changePassword', {
      body: { currentPassword: password, password: next },
    });
    await client.call('getMe');
    expect((await elsewhere.refusal('getMe')).status).toBe(401);
    await visitor.refusal('signIn', { body: { email, password } });
    await visitor.call('signIn', { body: { email, password: next } });
  });
});

describe('sessions', () => {
  test('neither token nor password is stored or logged', async () => {
    const { email, token, client } = await signUp();
    await client.call('getMe');
    const { db } = server.ctx;
    const stored = JSON.stringify([
      await db.selectFrom('sessions').selectAll().execute(),
      await db.selectFrom('users').selectAll().execute(),
    ]);
    expect(stored).toContain('$argon2id$');
    for (const secret of [token, password])
      expect(stored).not.toContain(secret);
    const logs = server.logs.join('');
    expect(logs).toContain('/auth/sign-up');
    for (const secret of [token, password, email])
      expect(logs).not.toContain(secret);
  });

  test('a missing or made-up token is a 401', async () => {
    for (const token of [null, 'made-up']) {
      expect(await server.client(token).refusal('getMe')).toMatchObject({
        status: 401,
        code: 'unauthenticated',
      });
    }
  });

  test('signing out ends that session at once, with its socket and push token', async () => {
    const { email, client } = await signUp();
    const tablet = server.client(
      (await visitor.call('signIn', { body: { email, password } })).token,
    );
    await client.call('setPushToken', { body: { token: 'phone' } });
    const { pushTokens } = await tablet.call('setPushToken', {
      body: { token: 'tablet' },
    });
    expect(pushTokens).toEqual(['phone', 'tablet']);
    const socket = await client.connect();

    await client.call('signOut');
    expect((await client.refusal('getMe')).status).toBe(401);
    expect(await socket.closed).toBe(4401);
    expect((await tablet.call('getMe')).pushTokens).toEqual(['tablet']);
  });

  test("a device's push token leaves the last person who used it", async () => {
    const [first, second] = [await signUp(), await signUp()];
    await first.client.call('setPushToken', { body: { token: 'shared' } });
    await second.client.call('setPushToken', { body: { token: 'shared' } });
    expect((await first.client.call('getMe')).pushTokens).toEqual([]);
  });

  test('a known token costs no query', async () => {
    const { client } = await signUp();
    await client.call('getMe');
    const queries = await server.queriesOf(() =>
      client.call('listCommunities'),
    );
    expect(queries).toHaveLength(1);
  });

  test.runIf(!postgresUrl)(
    'one that cannot be extended still reads',
    async () => {
      const { client } = await signUp();
      const { db } = server.ctx;
      await sql`create trigger stuck before update on sessions
      begin select raise(fail, 'No room'); end`.execute(db);
      server.clock.advance(2 * DAY);
      await client
        .call('getMe')
        .finally(() => sql`drop trigger stuck`.execute(db));
      expect(server.logs.join('')).toContain('A session was not extended');
    },
  );

  test('a session lasts 400 days from its last use, and is then swept', async () => {
    const { client, user } = await signUp();
    for (let years = 0; years < 2; years++) {
      server.clock.advance(399 * DAY);
      await server.runJobs();
      await client.call('getMe');
    }
    server.clock.advance(400 * DAY);
    expect((await client.refusal('getMe')).status).toBe(401);
    await server.runJobs();
    const left = server.ctx.db
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', user.id);
    expect(await left.execute()).toEqual([]);
  });
});
