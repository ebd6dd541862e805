// Each limit, met by the built server under a cap of 1 GB. Nothing is timed: a
// refusal is quick where it comes before the rest of the input has been sent.
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { routePath, routes } from '@doorstep/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { untyped } from './backup/tables';
import {
  DAY,
  makePdf,
  makePhoto,
  postgresUrl,
  startTestServer,
  TestChat,
  type TestClient,
  type TestServer,
  uploadForm,
} from './testing';
import {
  deepPngClaiming,
  heicClaiming,
  jpegClaiming,
} from './testing/oversized';
import { Installation, type Process } from './testing/process';
import {
  type Building,
  furnishBuilding,
  withId,
} from './testing/security/building';
import { inputFor, rulesOf } from './testing/security/rules';
import { textLimits } from './testing/security/text-limits';

const MB = 1 << 20;
const AT_ONCE = 10;
const FILE_START =
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
// It counts all writable memory, touched or not, so it is stricter than a cgroup.
const CAP = ['prlimit', `--data=${1024 * MB}`];

const allocates = (megabytes: number) =>
  spawnSync(CAP[0]!, [
    ...CAP.slice(1),
    process.execPath,
    '-e',
    `Buffer.allocUnsafe(${megabytes * MB})`,
  ]).status === 0;

// The limits are the same code on both databases.
describe.runIf(!postgresUrl && allocates(1))(
  'capped at 1 GB (skipped without prlimit)',
  () => {
    let setUp: TestServer;
    let site: Installation;
    let server: Process;
    let building: Building;
    let spent: Awaited<ReturnType<typeof spendAllowances>>;

    /** Makes `count` rows like the one that matches, as that many calls would. */
    async function repeatRow(table, match, count, vary) {
      const db = untyped(setUp.ctx.db);
      const row = await db
        .selectFrom(table)
        .selectAll()
        .where(eb => eb.and(match))
        .executeTakeFirstOrThrow();
      const copies = Array.from({ length: count - 1 }, (_, at) => ({
        ...row,
        ...vary(row, at + 1),
      }));
      await db.insertInto(table).values(copies).execute();
    }

    /** People and communities that are exactly at each limit. */
    async function spendAllowances() {
      const { ctx, clock } = setUp;
      const home = await setUp.createCommunity();
      const { params, referent } = home;
      const [busy, other] = [await home.addMember(), await home.addMember()];
      const unwrittenTo = await home.addMember();

      const question = () => withId({ type: 'service', title: 'A drill?' });
      const { id } = await busy.call('createHelp', {
        params,
        body: question(),
      });
      await busy.call('createReply', {
        params: { requestId: id },
        body: withId({ body: 'Anyone?' }),
      });
      const earlier = (row, at) =>
        withId({ id: randomUUID(), createdAt: row.createdAt - at });
      await repeatRow('helpRequests', { authorId: busy.id }, 20, earlier);
      await repeatRow('helpReplies', { authorId: busy.id }, 300, earlier);
      await busy.upload(makePdf());
      await ctx.db
        .updateTable('files')
        .set({ uploadedBytes: 1024 * MB })
        .where('ownerId', '=', busy.id)
        .execute();

      const strangers = Array.from({ length: 1000 }, () => randomUUID());
      await repeatRow('users', { id: other.id }, 1000, (_, at) => ({
        id: strangers[at],
        email: `${strangers[at]}@example.org`,
      }));
      for (const [person, count] of [
        [busy, 100],
        [referent, 1000],
      ] as const) {
        const body = { userId: other.id };
        await person.call('openConversation', { params, body });
        await repeatRow('threads', { userId: person.id }, count, (_, at) => ({
          id: randomUUID(),
          otherId: strangers[at],
        }));
      }

      const full = await setUp.createCommunity();
      await ctx.db
        .updateTable('communities')
        .set({ memberCount: 10_000 })
        .where('id', '=', full.id)
        .execute();
      const manager = await home.addMember();
      const places = Array.from({ length: 200 }, () => randomUUID());
      await repeatRow('communities', { id: home.id }, 200, (_, at) => ({
        id: places[at],
      }));
      await repeatRow('memberships', { userId: manager.id }, 200, (_, at) => ({
        communityId: places[at],
      }));

      clock.advance(-400 * DAY);
      const absent = await setUp.createPerson();
      clock.advance(400 * DAY - 600_000);
      await setUp
        .client()
        .call('requestLink', { body: { email: other.email } });
      const oldLink = await setUp.mailbox.next(other.email);
      clock.advance(600_000);
      return { home, busy, other, unwrittenTo, full, manager, absent, oldLink };
    }

    beforeAll(async () => {
      setUp = await startTestServer({ mail: true });
      building = await furnishBuilding(setUp);
      spent = await spendAllowances();
      await setUp.stop();
      site = await Installation.create(null, setUp.env);
      const { port } = new URL(setUp.url);
      const args = ['serve', '--port', port, '--data', setUp.dataDir];
      server = site.start(args, {}, CAP);
      await server.url();
    });
    afterAll(async () => {
      await site.close();
      await setUp.close();
    });

    const manyAtOnce = <Answer>(call: () => Promise<Answer>, count = AT_ONCE) =>
      Promise.all(Array.from({ length: count }, call));

    /** How many calls got each error code. */
    async function outcomesOf(count: number, send: () => Promise<Response>) {
      const outcomes = {};
      for (const answer of await manyAtOnce(send, count)) {
        const code = answer.ok ? 'ok' : (await answer.json()).code;
        outcomes[code] = (outcomes[code] ?? 0) + 1;
      }
      return outcomes;
    }

    /** The answer to a call whose body starts like this and never ends. */
    async function answerToEndless(client: TestClient, name, ...start) {
      const call = request(client.serverUrl + routePath(name), {
        method: routes[name].method,
        headers: {
          authorization: `Bearer ${client.token}`,
          ...(name === 'upload' && {
            'content-type': 'multipart/form-data; boundary=edge',
          }),
        },
      });
      call.on('error', () => {});
      for (const part of start) call.write(part);
      const [response] = await once(call, 'response');
      return json(response).finally(() => call.destroy());
    }

    test('the cap bites, and is on the server', () => {
      expect([allocates(500), allocates(1024)]).toEqual([true, false]);
      expect(readFileSync(`/proc/${server.pid}/limits`, 'utf8')).toMatch(
        /Max data size\s+1073741824/,
      );
    });

    test(
      'three photos at the limit, which would not fit together, take turns',
      { timeout: 180_000 },
      async () => {
        const size = { width: 12_000, height: 10_000 };
        const photo = await sharp({
          create: { ...size, channels: 3, background: 'teal' },
        })
          .jpeg({ progressive: true, quality: 1 })
          .toBuffer();
        expect(
          await outcomesOf(3, () =>
            building.people.member.send('upload', {
              body: uploadForm(photo, 'photo'),
            }),
          ),
        ).toEqual({ ok: 3 });
      },
    );

    test.each(textLimits)(
      '%s refuses a %s far past %i characters',
      async (name, field, max) => {
        const [rule] = rulesOf(name);
        const role = rule.may.at(-1)!;
        const input = await inputFor(rule, building, role);
        const length = routes[name].auth === 'none' ? 60_000 : MB;
        const body = { ...input.body!, [field]: 'é'.repeat(length / 2) };
        for (const { fields } of await manyAtOnce(() =>
          building.people[role].refusal(name, { ...input, body }),
        ))
          expect(fields![field]!.replace(/\D/g, '')).toBe(String(max));
      },
    );

    test('JSON without end is refused', async () => {
      const start = Buffer.alloc(5 * MB, ' ');
      expect(
        await manyAtOnce(() =>
          answerToEndless(building.people.member, 'updateMe', start),
        ),
      ).toMatchObject(Array(AT_ONCE).fill({ code: 'too_large' }));
    });

    test('a message: 2000 characters, and 120 a minute', async () => {
      const { home, other, busy } = spent;
      const chat = await TestChat.open(home.id, other, busy);
      const { fields } = await chat.refusal('x'.repeat(200_000));
      expect(fields).toEqual({ text: 'Use at most 2000 characters.' });
      for (let sent = 0; sent < 500; sent++) chat.post('x'.repeat(2000));
      await chat.socket.settle();
      expect(await chat.history()).toHaveLength(120);
      expect(chat.socket.framesOf('refused').at(-1)?.message).toContain('120');
      chat.post('x'.repeat(20 * MB));
      expect(await chat.socket.closed).toBe(1009);
    });

    test('a password: 10 characters, not a common one, and 10 failures', async () => {
      const { author, signedOut } = building.people;
      for (const [password, cause] of [
        ['nine-long', '10'],
        ['1234567890', 'too common'],
      ]) {
        const body = { email: 'new@example.org', password, code: '00000000' };
        expect(
          (await signedOut.refusal('signUp', { body })).fields?.password,
        ).toContain(cause);
      }
      const body = { email: author.email, password: 'not the password' };
      expect(
        await outcomesOf(100, () => signedOut.send('signIn', { body })),
      ).toEqual({ wrong_credentials: 10, too_many_attempts: 90 });
    });

    test('a link: 10 minutes, one use, 10 an hour and 5 guesses', async () => {
      const visitor = setUp.client();
      const redeem = body => visitor.send('redeemLink', { body });
      const ask = email => visitor.send('requestLink', { body: { email } });
      expect(
        await outcomesOf(1, () => redeem({ token: spent.oldLink.token })),
      ).toEqual({ link_invalid: 1 });
      expect(await outcomesOf(50, () => ask('many@example.org'))).toEqual({
        ok: 10,
        too_many_attempts: 40,
      });

      const email = 'one@example.org';
      await ask(email);
      const { code, token } = await setUp.mailbox.next(email);
      await manyAtOnce(() => redeem({ email, code: 'wrong' }), 5);
      expect(await outcomesOf(1, () => redeem({ email, code }))).toEqual({
        mail_code_invalid: 1,
      });
      expect(await outcomesOf(5, () => redeem({ token }))).toEqual({
        ok: 1,
        link_invalid: 4,
      });
    });

    test('a session: 400 days', async () => {
      expect((await spent.absent.refusal('getMe')).status).toBe(401);
    });

    test('an invitation: 10,000 uses, 400 days and 5 wrong codes', async () => {
      const { params, people } = building;
      const expiresAt = new Date(Date.now() + 401 * DAY).toISOString();
      for (const [body, limit] of [
        [{ maxUses: 10_001 }, /10,?000/],
        [{ expiresAt }, /400/],
      ] as const) {
        const refused = await people.referent.refusal('createInvite', {
          params,
          body,
        });
        expect(Object.values(refused.fields!).join()).toMatch(limit);
      }
      const guess = { body: { code: 'ZZZZZZZZ' } };
      expect(
        await outcomesOf(50, () =>
          people.outsider.send('previewInvite', guess),
        ),
      ).toEqual({ unknown: 5, locked: 45 });
    });

    test('10,000 members, and 200 communities', async () => {
      const { params, referent } = spent.full;
      const invite = await referent.call('createInvite', { params });
      for (const [person, code, limit] of [
        [spent.other, invite.code, /10,?000 members/],
        [spent.manager, building.code, /200 communities/],
      ] as const) {
        const body = { code, displayName: 'Ana' };
        expect(
          (await person.refusal('redeemInvite', { body })).message,
        ).toMatch(limit);
      }
    });

    test('a day: 20 requests, 300 replies, 100 or 1,000 threads, 1 GB of uploads', async () => {
      const { home, busy, unwrittenTo } = spent;
      const { params } = home;
      const { items } = await busy.call('listHelp', { params });
      const thread = { params, body: { userId: unwrittenTo.id } };
      const refusals = await Promise.all([
        busy.refusal('createHelp', {
          params,
          body: withId({ type: 'service', title: 'One more' }),
        }),
        busy.refusal('createReply', {
          params: { requestId: items[0]!.id },
          body: withId({ body: 'One more' }),
        }),
        busy.refusal('openConversation', thread),
        home.referent.refusal('openConversation', thread),
        answerToEndless(busy, 'upload', FILE_START, makePdf()),
      ]);
      expect(refusals.map(({ message }) => message.replace(/\D/g, ''))).toEqual(
        ['20', '300', '100', '1000', '1024'],
      );
    });

    test('3 alerts an hour', async () => {
      const { params, people } = building;
      const alert = () => withId({ category: 'lift', audience: 'all' });
      expect(
        await outcomesOf(50, () =>
          people.member.send('raiseAlert', { params, body: alert() }),
        ),
      ).toEqual({ ok: 3, alert_limit: 47 });
    });

    test.each([
      ['photo', 30, makePhoto],
      ['document', 100, makePdf],
    ])('a %s without end is refused at %i MB', async (_kind, limit, make) => {
      const content = Buffer.concat([await make()], (limit + 1) * MB);
      for (const answer of await manyAtOnce(
        () =>
          answerToEndless(
            building.people.member,
            'upload',
            FILE_START,
            content,
          ),
        4,
      ))
        expect(answer.message).toBe(`This file is larger than ${limit} MB.`);
    });

    const fullColour = { progressive: true, chromaSubsampling: '4:4:4' };
    test.each([
      ['120 megapixels', () => jpegClaiming(12_001, 10_000)],
      ['120 megapixels', () => jpegClaiming(60_000, 60_000)],
      ['80 megapixels', () => jpegClaiming(12_000, 10_000, fullColour)],
      ['60 megapixels', () => deepPngClaiming(12_000, 10_000)],
      ['50 megapixels', () => heicClaiming(10_002, 5000)],
      ['32000 pixels', () => jpegClaiming(32_001, 12)],
      ['16000 pixels', () => deepPngClaiming(5_000_000, 12)],
    ])('a photo past %s is never decoded', async (limit, make) => {
      const body = uploadForm(await make(), 'photo');
      for (const { message } of await manyAtOnce(
        () => building.people.member.refusal('upload', { body }),
        3,
      ))
        expect(message).toContain(`more than ${limit}`);
    });

    test('after all that, the server is well, and has logged no failure', async () => {
      await building.people.member.upload(await makePhoto());
      const { code, stderr } = await server.kill('SIGTERM');
      expect(stderr).not.toContain('"error"');
      expect(code).toBe(0);
    });
  },
);
