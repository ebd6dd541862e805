import { randomUUID } from 'node:crypto';
import {
  apiPrefix,
  closeCodes,
  errorStatus,
  messageInput,
  type RouteName,
  routes,
} from '@doorstep/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  DAY,
  makePdf,
  makePhoto,
  startTestServer,
  type TestServer,
  TestSocket,
  uploadForm,
} from '..';
import { type Building, furnishBuilding, withId } from './building';
import {
  anyValue,
  fuzzing,
  hostileCursors,
  hostileTimes,
  hostileValues,
  toJson,
  toUrlPart,
} from './hostile-values';
import { inputFor, rulesOf } from './rules';
import { textLimits } from './text-limits';

const { seed, runs } = fuzzing;
const timeout = 120_000 + runs * 200;
const roomy = '1000000';
let server: TestServer;
let shared: Building;

beforeAll(async () => {
  server = await startTestServer({
    env: {
      MESSAGES_PER_MINUTE: roomy,
      REQUESTS_PER_DAY: roomy,
      REPLIES_PER_DAY: roomy,
    },
  });
  shared = await furnishBuilding(server);
});
afterAll(() => server.close());

/** Every place where a caller can put something, as [part, field]. */
function placesOf(route) {
  const inside = (part, schema) =>
    Object.entries(schema?.fields ?? {}).flatMap(([name, field]) => [
      [part, name],
      ...Object.keys(field.fields ?? {}).map(inner => [part, name, inner]),
    ]);
  return [
    ...[...route.path.matchAll(/:(\w+)/g)].map(match => ['params', match[1]]),
    ...inside('query', route.query),
    ...inside('body', route.body),
    ...(route.body ? [['body']] : []),
  ];
}

function valuesFor(place) {
  const field = place.at(-1);
  return [
    ...hostileValues,
    ...(field === 'cursor' ? hostileCursors : []),
    ...(/At$|upTo|since|before|Start/.test(field) ? hostileTimes : []),
  ];
}

function replacing(input, [key, ...rest], value) {
  return {
    ...input,
    [key]: rest.length ? replacing(input?.[key], rest, value) : value,
  };
}

function send(caller, route, { params = {}, query = {}, body }) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) =>
    toUrlPart(params[name]),
  );
  const search = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map(each => `${name}=${toUrlPart(each)}`),
  );
  return caller.fetch(`${apiPrefix}${path}?${search.join('&')}`, {
    method: route.method,
    headers: { 'content-type': 'application/json' },
    body: route.method === 'GET' ? undefined : toJson(body),
  });
}

/** A success that fits the contract, or a refusal that says why. Never the server's own failure. */
async function expectOrderly(route, response: Response) {
  if (response.ok && !route.response)
    return void (await response.arrayBuffer());
  const answer = await response.json();
  if (response.ok)
    return void route.response.validateSync(answer, { strict: true });
  expect(response.status).toBeLessThan(500);
  expect(response.status).toBe(errorStatus[answer.code]);
  for (const text of [answer.message, ...Object.values(answer.fields ?? {})])
    expect(text).toMatch(/^[A-Z](?!.*\{\{).* /);
}

/** One success of these would leave nothing for the next route to work on. */
const spendsItsTarget = (name: RouteName) =>
  routes[name].method === 'DELETE' ||
  /^(hide|handle|resolve|redeemInvite|revoke|updateEditorCommunity)/.test(name);

const names = (Object.keys(routes) as RouteName[]).filter(
  name => placesOf(routes[name]).length > 0,
);

describe('bad input to', () => {
  it.each(names)('%s', { timeout }, async name => {
    const route = routes[name];
    const [rule] = rulesOf(name);
    const role = rule.may.at(-1)!;
    const building = spendsItsTarget(name)
      ? await furnishBuilding(server)
      : shared;
    const places = placesOf(route);
    const examples = places.flatMap(place =>
      valuesFor(place).map(value => [place, value]),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...places),
        anyValue,
        async (place, value) => {
          const input = replacing(
            await inputFor(rule, building, role),
            place,
            value,
          );
          const response = await send(building.people[role], route, input);
          await expectOrderly(route, response);
          // Or the limit would answer in the route's place from here on.
          if (response.status === 429) server.clock.advance(DAY / 12);
        },
      ),
      { seed, numRuns: examples.length + runs, examples },
    );
  });

  it.each(['upload', 'uploadAsEditor'] as const)(
    '%s',
    { timeout },
    async name => {
      const caller = shared.people[name === 'upload' ? 'member' : 'editor'];
      const originals = [
        await makePhoto(),
        makePdf(),
        Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'),
        Buffer.alloc(0),
      ];
      const damaged = fc
        .tuple(
          fc.constantFrom(...originals),
          fc.nat(600),
          fc.uint8Array({ maxLength: 20 }),
          fc.boolean(),
        )
        .map(([file, at, bytes, isCut]) =>
          Buffer.concat([
            file.subarray(0, at),
            bytes,
            file.subarray(isCut ? file.length : at + bytes.length),
          ]),
        );
      await fc.assert(
        fc.asyncProperty(
          damaged,
          fc.oneof(
            fc.string({ unit: 'binary' }),
            fc.constantFrom(
              '',
              '..',
              'a\0.jpg',
              '%00.jpg',
              '%ED%A0%80.jpg',
              'é'.repeat(3000),
            ),
          ),
          async (content, fileName) => {
            const response = await caller.send(name, {
              body: uploadForm(content, fileName),
            });
            const { url } = await response.clone().json();
            await expectOrderly(routes[name], response);
            if (url && name === 'upload')
              expect((await caller.fetch(url)).status).toBe(200);
          },
        ),
        { seed, numRuns: runs * 3 },
      );
      for (const [type, body] of [
        ['multipart/form-data', 'x'],
        ['multipart/form-data; boundary=b', '--b\r\nbroken'],
        [
          'multipart/form-data; boundary=b',
          '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
        ],
        [
          'multipart/form-data; boundary=b',
          '--b\r\nContent-Disposition: form-data; name="__proto__"\r\n\r\nx\r\n--b--',
        ],
        ['application/json', '{}'],
      ]) {
        const response = await caller.fetch(apiPrefix + routes[name].path, {
          method: 'POST',
          headers: { 'content-type': type },
          body,
        });
        expect(response.ok).toBe(false);
        await expectOrderly(routes[name], response);
      }
    },
  );

  it('a send', { timeout }, async () => {
    const { author } = shared.people;
    const { message, request } = shared.writings('author');
    const places = placesOf({ path: '', body: messageInput }).filter(
      place => place.length > 1,
    );
    const examples = places.flatMap(place =>
      hostileValues.map(value => [place, value]),
    );
    const socket = await author.connect();
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...places),
        anyValue,
        async (place, value) => {
          const valid = withId({
            type: 'send',
            conversationId: message.conversationId,
            text: 'Hi',
            about: { type: 'help', id: request.id },
          });
          const before = socket.frames.length;
          socket.raw.send(
            toJson(replacing({ body: valid }, place, value).body),
          );
          await socket.settle();
          const answers = socket.frames
            .slice(before)
            .filter(({ type }) => type === 'message' || type === 'refused');
          expect(answers).toHaveLength(1);
          if (answers[0].type === 'refused')
            expect(errorStatus[answers[0].code]).toBeLessThan(500);
        },
      ),
      { seed, numRuns: examples.length + runs * 5, examples },
    );
  });

  it('a hello, or a frame of no known shape', { timeout }, async () => {
    const { token } = shared.people.member;
    const shapes = [
      value => value,
      value => ({ type: value }),
      value => ({ type: 'hello', token: value }),
      value => ({ type: 'hello', token, language: value }),
    ];
    const examples = shapes.flatMap(shape =>
      hostileValues.map(value => [shape, value]),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...shapes),
        anyValue,
        async (shape, value) => {
          const socket = await TestSocket.open(server.url);
          const frame = shape(value);
          socket.raw.send(toJson(frame));
          if (frame?.token !== token)
            return void expect([
              closeCodes.misbehaving,
              closeCodes.unauthenticated,
            ]).toContain(await socket.closed);
          await socket.next('ready');
          await socket.close();
        },
      ),
      { seed, numRuns: examples.length + runs, examples },
    );
  });

  it('leaves a server that is well, and has logged no failure', async () => {
    expect(await server.client().call('getHealth')).toEqual({ status: 'ok' });
    expect(
      server.logs.find(line => line.includes('"level":"error"')),
    ).toBeUndefined();
  });
});

describe('past a limit', () => {
  // One character as a person sees it, and fourteen bytes.
  const flag = '🏳️‍🌈';

  it.each(textLimits)(
    '%s takes a %s of %i characters, and names that limit',
    async (name, field, max) => {
      const [rule] = rulesOf(name);
      const role = rule.may.at(-1)!;
      const having = async text =>
        replacing(await inputFor(rule, shared, role), ['body', field], text);
      const caller = shared.people[role];
      const full = `x${flag.repeat(max - 1)}`;
      expect(
        (await caller.refusal(name, await having(`${full}x`))).fields[
          field
        ].replace(/\D/g, ''),
      ).toBe(String(max));
      expect((await caller.send(name, await having(full))).status).toBe(200);
    },
  );

  it('one letter under a heap of accents is refused', async () => {
    const body = withId({
      type: 'service',
      title: `e${'\u0301'.repeat(500_000)}`,
    });
    expect(
      (
        await shared.people.member.refusal('createHelp', {
          params: shared.params,
          body,
        })
      ).fields,
    ).toHaveProperty('title');
  });

  it('a list that is far too long gets one short refusal', async () => {
    const body = { skills: Array(1500).fill('a') };
    expect(
      (
        await shared.people.member.refusal('updateMembership', {
          params: shared.params,
          body,
        })
      ).fields,
    ).toEqual({ skills: 'Give at most 5.' });
  });

  it('JSON of more values than any input has is refused unread, in a body or a frame', async () => {
    const { member } = shared.people;
    const nested = `{"type":"ping","displayName":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
    expect(
      (await member.fetch(`${apiPrefix}/me`, { method: 'PATCH', body: nested }))
        .status,
    ).toBe(413);
    const socket = await member.connect();
    socket.raw.send(nested);
    expect(await socket.closed).toBe(closeCodes.misbehaving);

    const body = '\\", [{'.repeat(5000);
    const news = await shared.people.referent.call('createNews', {
      params: shared.params,
      body: withId({ title: 'Brackets in text', body }),
    });
    expect(news.body).toBe(body);
  });

  it.each([
    ['signIn', 'signedOut', 1 << 20],
    ['updateMe', 'member', 8 << 20],
  ] as const)('%s refuses an oversized body', async (name, role, bytes) => {
    const body = { padding: randomUUID().padEnd(bytes, 'x') };
    expect(await shared.people[role].refusal(name, { body })).toMatchObject({
      status: 413,
      code: 'too_large',
    });
  });
});
