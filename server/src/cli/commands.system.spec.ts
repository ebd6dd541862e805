import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { version } from '../platform/version';
import {
  Mailbox,
  makePhoto,
  postgresUrl,
  TestClient,
  uploadForm,
} from '../testing';
import {
  freePort,
  Installation,
  type Outcome,
  Process,
} from '../testing/process';

const password = 'lime trees in June';
const serve = ['serve', '--port', '0'];
const create =
  'community create --name Lilas --type student --city Lyon --neighbourhood Centre --country fr --time-zone Europe/Paris --json'.split(
    ' ',
  );

async function install(database = postgresUrl) {
  const site = await Installation.create(database);
  onTestFinished(() => site.close());
  return site;
}

async function signUp(url: string, email: string) {
  const { token } = await new TestClient(url).call('signUp', {
    body: { email, password },
  });
  return new TestClient(url, token);
}

function expectOneLine(
  { code, stderr }: Outcome,
  exitCode: number,
  cause: string,
) {
  expect(stderr).toMatch(/^error: [^\n]+\n$/);
  expect(stderr).toContain(cause);
  expect(code).toBe(exitCode);
}

test('every command has --help and --data', async () => {
  expect((await new Process(['--version'], {}).ended).stdout).toBe(
    `${version}\n`,
  );
  const leaves = [];
  for (const pending = [[] as string[]]; pending.length > 0;) {
    const path = pending.pop()!;
    const { code, stdout } = await new Process([...path, '--help'], {}).ended;
    expect(code).toBe(0);
    const names = stdout
      .split('Commands:')[1]
      ?.match(/(?<=^ {2})(?!help)[a-z-]+/gm);
    if (names) pending.push(...names.map(name => [...path, name]));
    else leaves.push(stdout);
  }
  expect(leaves.length).toBeGreaterThan(10);
  for (const help of leaves) expect(help).toContain('--data <dir>');
});

test('from nothing to a community, with the commands run beside the server', async () => {
  const site = await install();
  const server = site.start(serve);
  const url = await server.url();
  await server.prints(/no community yet[^]*doorstep community create/);
  expect((await stat(site.dataDir)).mode & 0o077).toBe(0);

  const { id, founderCode } = JSON.parse((await site.run(create)).stdout);
  const ana = await signUp(url, 'ana@example.org');
  const { url: photoUrl } = await ana.upload(await makePhoto());
  const joined = await ana.call('redeemInvite', {
    body: { code: founderCode, displayName: 'Ana', photoUrl },
  });
  expect(joined).toMatchObject({
    community: { id, country: 'FR' },
    membership: { role: 'referent' },
  });

  const bob = await signUp(url, 'bob@example.org');
  expectOneLine(
    await site.run(['community', 'appoint', id, 'bob@example.org']),
    1,
    'no profile yet',
  );
  const { code } = await ana.call('createInvite', {
    params: { communityId: id },
  });
  await bob.call('redeemInvite', { body: { code, displayName: 'Bob' } });
  const socket = await bob.connect();
  expect(
    (await site.run(['community', 'appoint', id, 'Bob@example.org'])).code,
  ).toBe(0);
  await socket.next('changed', frame => frame.topic === 'communities');
  expect((await site.run(['community', 'list'])).stdout).toContain(
    `${id}  Lilas (Centre, Lyon, FR)  members: 2, referents: 2`,
  );
  expect((await site.run(['community', 'founder-code', id])).stdout).toMatch(
    /^\w{8}\n$/,
  );

  const link = (
    await site.run(['recovery-link', 'bob@example.org'], { PUBLIC_URL: url })
  ).stdout.trim();
  expect(link).toContain(`${url}/password#token=`);
  await new TestClient(url).call('resetPassword', {
    body: { token: link.split('=')[1], password: 'another fine phrase' },
  });

  await server.kill('SIGKILL');
  const again = new TestClient(await site.start(serve).url(), ana.token);
  expect((await again.call('listCommunities')).items).toHaveLength(1);
  expect((await again.fetch(photoUrl)).status).toBe(200);
});

test('a second community of the same name needs a yes at a terminal, and warns a script', async () => {
  const site = await install();
  const again = [...create, '--name', 'LILAS ', '--city', 'lyon'];
  const count = async () =>
    JSON.parse((await site.run(['community', 'list', '--json'])).stdout).length;
  async function answer(line: string) {
    const asking = site.start(
      again.filter(word => word !== '--json'),
      {
        NODE_OPTIONS:
          '--import=data:text/javascript,process.stdin.isTTY=process.stdout.isTTY=true',
      },
    );
    await asking.prints(/Create another/);
    asking.type(line);
    return asking.ended;
  }
  const { id } = JSON.parse((await site.run(create)).stdout);

  expect(await answer('')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`${id}  Lilas`),
  });
  expect(await count()).toBe(1);
  expect((await answer('y')).code).toBe(0);
  expect(await count()).toBe(2);

  const { code, stdout, stderr } = await site.run(again);
  expect(code).toBe(0);
  expect(Object.keys(JSON.parse(stdout))).toEqual(['id', 'founderCode']);
  expect(stderr).toMatch(/^warning: .* already has a community/);
  expect((await site.run([...create, '--city', 'Lille'])).stderr).toBe('');
});

test('a command that starts new data says so, once', async () => {
  const site = await install(null);
  const notice = `Starting new data in ${site.dataDir}.`;
  expect((await site.run(['editor-token'])).stderr).toContain(notice);
  expect((await site.run(['editor-token'])).stderr).not.toContain(notice);
});

test('several processes that meet empty data at once migrate it once', async () => {
  const site = await install();
  const outcomes = await Promise.all(
    [1, 2, 3, 4].map(n => site.run([...create, '--name', `Lilas ${n}`])),
  );
  expect(outcomes.map(({ stderr }) => stderr)).toEqual(['', '', '', '']);
  expect(
    JSON.parse((await site.run(['community', 'list', '--json'])).stdout),
  ).toHaveLength(4);
});

test('SIGTERM finishes the call in hand, sends apps elsewhere, and exits with 0', async () => {
  const server = (await install()).start(serve);
  const url = await server.url();
  const ana = await signUp(url, 'ana@example.org');
  const socket = await ana.connect();
  const slow = request(`${url}/api/v1/me`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${ana.token}`, expect: '100-continue' },
  });
  await once(slow, 'continue');

  const ended = server.kill('SIGTERM');
  expect(await socket.closed).toBe(1012);
  const [response] = await once(slow.end('{"displayName": "Ana"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
});

test.runIf(process.platform === 'linux')(
  'with no room to write, reading goes on, and writing resumes by itself',
  async () => {
    const server = (await install(null)).start(serve);
    const ana = await signUp(await server.url(), 'ana@example.org');
    const limitFiles = (bytes: string) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
    const rename = { body: { displayName: 'Ana' } };
    const photo = await makePhoto();

    limitFiles('100');
    expect(await ana.refusal('updateMe', rename)).toMatchObject({
      status: 503,
      retryAfter: 5,
    });
    expect(
      await ana.refusal('upload', { body: uploadForm(photo, 'a.jpg') }),
    ).toMatchObject({ status: 507, retryAfter: 5 });
    expect((await ana.call('getMe')).displayName).toBe('');

    limitFiles('unlimited');
    expect((await ana.call('updateMe', rename)).displayName).toBe('Ana');
    await ana.upload(photo);
  },
);

test('a file store that does not work is named at the start, and the server runs on', async () => {
  const server = (await install()).start(serve, {
    S3_URL: `http://127.0.0.1:${await freePort()}/bucket`,
    S3_ACCESS_KEY_ID: 'key',
    S3_SECRET_ACCESS_KEY: 'hunter2',
  });
  const ana = await signUp(await server.url(), 'ana@example.org');
  const body = uploadForm(await makePhoto(), 'a.jpg');
  expect((await ana.refusal('upload', { body })).status).toBe(503);
  const { stderr } = await server.kill('SIGTERM');
  expect(stderr).toContain(
    'uploads will fail, as the S3 store does not answer',
  );
  expect(stderr).not.toContain('hunter2');
});

describe('a mistake gets one line that names its cause', () => {
  test('a port in use, and a second server on one SQLite folder', async () => {
    const site = await install(null);
    const { port } = new URL(await site.start(serve).url());
    expectOneLine(await site.run(serve), 1, 'Another Doorstep server is using');
    expectOneLine(
      await (await install()).run(['serve', '--port', port]),
      1,
      `Port ${port} is in use`,
    );
  });

  test('a folder that cannot be written, a bad setting, a database that is down', async () => {
    const site = await install(null);
    await writeFile(join(site.folder, 'file'), '');
    expectOneLine(
      await site.run([...serve, '--data', join(site.folder, 'file/data')]),
      1,
      'Cannot write to the folder',
    );
    expectOneLine(
      await site.run(serve, { MESSAGES_PER_MINUTE: 'many' }),
      1,
      'MESSAGES_PER_MINUTE',
    );
    const down = await site.run(serve, {
      DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await freePort()}/db`,
    });
    expectOneLine(down, 1, 'ECONNREFUSED');
    expect(down.stderr).not.toContain('hunter2');
  });

  test('a bad option, or a mistyped folder, which is not created', async () => {
    const site = await install(null);
    expectOneLine(await site.run(['serve', '--port', 'http']), 2, '--port');
    expectOneLine(
      await site.run([...create, '--time-zone', 'Paris']),
      2,
      '--time-zone: Give a time zone',
    );
    expectOneLine(
      await site.run(['community', 'list']),
      1,
      'There is no Doorstep data',
    );
    expectOneLine(
      await site.run(['backup', join(site.folder, 'out.tar')]),
      1,
      'There is no Doorstep data',
    );
    expect(existsSync(site.dataDir)).toBe(false);
  });
});

test("a test mail shows the mail server's own answer", async () => {
  const site = await install(null);
  const mailbox = new Mailbox();
  const env = { SMTP_URL: await mailbox.open() };
  onTestFinished(() => mailbox.close());
  const command = ['test-mail', 'host@example.org'];
  expectOneLine(await site.run(command), 1, 'SMTP_URL is not set');
  expect((await site.run(command, env)).code).toBe(0);
  expect(mailbox.to('host@example.org')).toHaveLength(1);
  const SMTP_URL = env.SMTP_URL.replace('//', '//me:hunter2@');
  expectOneLine(await site.run(command, { SMTP_URL }), 1, 'STARTTLS');
  mailbox.refuseWith = '554 No';
  expectOneLine(await site.run(command, env), 1, '554');
});

test('the demo prints its sign-ins and its mail, and keeps its data to itself', async () => {
  const site = await install(null);
  const command = ['demo', '--port', '0'];
  const demo = site.start(command, {
    DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/real`,
  });
  const url = await demo.url();
  const visitor = new TestClient(url);
  const sample = {
    email: await demo.prints(/(\S+@\S+)/),
    password: await demo.prints(/the password (\S+):/),
  };
  await visitor.call('signIn', { body: sample });

  const email = 'new@example.org';
  await visitor.call('requestLink', { body: { email, purpose: 'sign_up' } });
  const { token } = await visitor.call('signUp', {
    body: { email, password, code: await demo.prints(/^(\d{8})$/m) },
  });
  const code = await demo.prints(/join with the code (\w+)/);
  const { community } = await new TestClient(url, token).call('redeemInvite', {
    body: { code, displayName: 'New' },
  });
  expect(community.name).toContain('sample');
  expect((await demo.kill('SIGINT')).code).toBe(0);

  expectOneLine(await site.run(serve), 1, "the demo's accounts");
  const again = new TestClient(await site.start(command).url(), token);
  expect((await again.call('listCommunities')).items).toMatchObject([
    { community },
  ]);

  const real = await install(null);
  await real.run(create);
  expectOneLine(await real.run(command), 1, "not the demo's");
});
