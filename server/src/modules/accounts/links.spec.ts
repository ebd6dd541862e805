import { afterAll, describe, expect, test } from 'vitest';
import { HOUR, MINUTE, startTestServer } from '../../testing';

const server = await startTestServer({
  mail: true,
  env: { PUBLIC_URL: 'https://doorstep.example/' },
});
afterAll(() => server.close());

const visitor = server.client();
const password = 'lime trees in June';
let addresses = 0;
const newAddress = () => `resident${addresses++}@example.org`;

async function askForMail(email: string, purpose?: 'sign_up' | 'password') {
  await visitor.call('requestLink', { body: { email, purpose } });
  return server.mailbox.next(email);
}

describe('signing in by mail', () => {
  test('a link creates the account, and works once', async () => {
    const email = newAddress();
    const { link, token } = await askForMail(email);
    expect(link).toBe(`https://doorstep.example/link#token=${token}`);
    const { user } = await visitor.call('redeemLink', { body: { token } });
    expect(user).toMatchObject({
      email,
      emailConfirmed: true,
      hasPassword: false,
    });
    expect(
      (await visitor.refusal('redeemLink', { body: { token } })).code,
    ).toBe('link_invalid');
  });

  test('a link carries an invitation code, and no other text', async () => {
    const email = newAddress();
    await visitor.call('requestLink', {
      body: { email, invitation: 'TG35BPH8' },
    });
    const { link, token } = await server.mailbox.next(email);
    expect(link).toBe(
      `https://doorstep.example/link#token=${token}&next=%2Fjoin%3Fcode%3DTG35BPH8`,
    );
    expect(
      await visitor.refusal('requestLink', {
        body: { email, invitation: 'a.co/pay' },
      }),
    ).toMatchObject({ status: 422 });
  });

  test('used five times at once, it signs in once', async () => {
    const { token } = await askForMail(newAddress());
    const answers = await Promise.all(
      [1, 2, 3, 4, 5].map(() =>
        visitor.send('redeemLink', { body: { token } }),
      ),
    );
    expect(answers.filter(answer => answer.ok)).toHaveLength(1);
  });

  test('a mail scanner that opens the link spends nothing', async () => {
    const { token } = await askForMail(newAddress());
    for (const method of ['HEAD', 'GET'])
      await visitor.fetch(`/link#token=${token}`, { method });
    await visitor.call('redeemLink', { body: { token } });
    expect(server.logs.join('')).not.toContain(token);
  });

  test('the code opens an existing account, typed with spaces too', async () => {
    const person = await server.createPerson();
    const { code, token } = await askForMail(person.email);
    const body = {
      email: person.email.toUpperCase(),
      code: `${code.slice(0, 4)} ${code.slice(4)}`,
    };
    expect((await visitor.call('redeemLink', { body })).user.id).toBe(
      person.id,
    );
    await visitor.refusal('redeemLink', { body: { token } });
  });

  test("a code is no good for someone else's address", async () => {
    const victim = await server.createPerson();
    await askForMail(victim.email);
    const { code } = await askForMail(newAddress());
    const refused = await visitor.refusal('redeemLink', {
      body: { email: victim.email, code },
    });
    expect(refused.code).toBe('mail_code_invalid');
  });

  test.each([
    [4, true],
    [5, false],
  ])('after %i wrong guesses, the code works: %s', async (wrong, works) => {
    const email = newAddress();
    const { code, token } = await askForMail(email);
    await Promise.all(
      Array.from({ length: wrong }, () =>
        visitor.refusal('redeemLink', { body: { email, code: '1' } }),
      ),
    );
    expect(
      (await visitor.send('redeemLink', { body: { email, code } })).ok,
    ).toBe(works);
    // Someone else's guesses do not spoil the link.
    expect((await visitor.send('redeemLink', { body: { token } })).ok).toBe(
      !works,
    );
  });

  test('a link lasts ten minutes, and is then swept', async () => {
    const [early, late] = [
      await askForMail(newAddress()),
      await askForMail(newAddress()),
    ];
    server.clock.advance(9 * MINUTE);
    await visitor.call('redeemLink', { body: { token: early.token } });
    server.clock.advance(MINUTE);
    await visitor.refusal('redeemLink', { body: { token: late.token } });
    await visitor.refusal('redeemLink', {
      body: { email: late.to, code: late.code },
    });
    await server.runJobs();
    expect(
      await server.ctx.db.selectFrom('mailedLinks').select('id').execute(),
    ).toEqual([]);
  });

  test('an address gets ten mails an hour', async () => {
    const email = newAddress();
    for (let sent = 0; sent < 10; sent++)
      await visitor.call('requestLink', { body: { email } });
    const refused = await visitor.refusal('requestLink', { body: { email } });
    expect(refused).toMatchObject({
      status: 429,
      message: 'Too many attempts. Try again in 60 min.',
    });
    server.clock.advance(HOUR);
    await visitor.call('requestLink', { body: { email } });
  });

  test("the mail and the new account take the caller's language", async () => {
    const french = server.client();
    french.language = 'fr';
    const email = newAddress();
    await french.call('requestLink', { body: { email } });
    const { subject, token } = await server.mailbox.next(email);
    expect(subject).toBe('Connexion à Doorstep');
    expect(
      (await french.call('redeemLink', { body: { token } })).user.language,
    ).toBe('fr');
  });

  test('with neither link nor code, the field is named', async () => {
    expect(
      (await visitor.refusal('redeemLink', { body: {} })).fields,
    ).toHaveProperty('code');
    expect(
      (await visitor.refusal('redeemLink', { body: { code: '1' } })).fields,
    ).toHaveProperty('email');
  });
});

describe('signing up', () => {
  test('takes the mailed code, which a refused password does not spend', async () => {
    const email = newAddress();
    expect(
      (await visitor.refusal('signUp', { body: { email, password } })).fields,
    ).toHaveProperty('code');
    const { code } = await askForMail(email, 'sign_up');
    expect(
      (
        await visitor.refusal('signUp', {
          body: { email, password, code: '1' },
        })
      ).code,
    ).toBe('mail_code_invalid');
    await visitor.refusal('signUp', {
      body: { email, code, password: 'qwertyuiop' },
    });
    const { user } = await visitor.call('signUp', {
      body: { email, password, code },
    });
    expect(user).toMatchObject({ emailConfirmed: true, hasPassword: true });
  });

  test('only whoever reads the mail learns that an address is taken', async () => {
    const { email } = await server.createPerson();
    const { subject, code } = await askForMail(email, 'sign_up');
    expect(subject).toBe('You already have a Doorstep account');
    expect(
      (
        await visitor.refusal('signUp', {
          body: { email, password, code: '1' },
        })
      ).code,
    ).toBe('mail_code_invalid');
    expect(
      (await visitor.refusal('signUp', { body: { email, password, code } }))
        .code,
    ).toBe('email_taken');
    await visitor.call('redeemLink', { body: { email, code } });
  });
});

test('a new password ends other sessions and links, and lifts the bar on guesses', async () => {
  const person = await server.createPerson();
  const { email } = person;
  await person.call('getMe');
  for (let tries = 0; tries < 10; tries++)
    await visitor.refusal('signIn', { body: { email, password } });
  const earlier = await askForMail(email);
  const { link, token } = await askForMail(email, 'password');
  expect(link).toContain('/password#token=');

  const signedIn = await visitor.call('resetPassword', {
    body: { token, password },
  });
  await server.client(signedIn.token).call('getMe');
  expect((await person.refusal('getMe')).status).toBe(401);
  await visitor.refusal('redeemLink', { body: { token: earlier.token } });
  await visitor.call('signIn', { body: { email, password } });
});

describe('an unproven address', () => {
  test('opens no account until its owner confirms it while signed in', async () => {
    const person = await server.createPerson('Una', { emailConfirmed: false });
    const { token } = await askForMail(person.email);
    expect(
      (await visitor.refusal('redeemLink', { body: { token } })).code,
    ).toBe('email_unconfirmed');
    expect(
      (await visitor.refusal('resetPassword', { body: { token, password } }))
        .code,
    ).toBe('email_unconfirmed');

    await person.call('requestConfirmation');
    const { code } = await server.mailbox.next(person.email);
    await person.refusal('confirmEmail', { body: { code: '1' } });
    expect(
      (await person.call('confirmEmail', { body: { code } })).emailConfirmed,
    ).toBe(true);
    await visitor.call('redeemLink', { body: { token } });
  });

  test('a confirmation link signs nobody in, and confirms no other account', async () => {
    const owner = await server.createPerson('Una', { emailConfirmed: false });
    const other = await server.createPerson('Otto', { emailConfirmed: false });
    await owner.call('requestConfirmation');
    const { link, token } = await server.mailbox.next(owner.email);
    expect(link).toContain('/confirm#token=');
    await visitor.refusal('redeemLink', { body: { token } });
    await other.refusal('confirmEmail', { body: { token } });
    expect(
      (await owner.call('confirmEmail', { body: { token } })).emailConfirmed,
    ).toBe(true);
  });
});
