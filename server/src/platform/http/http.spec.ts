import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { routes } from '@doorstep/contract';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { DAY, startTestServer } from '../../testing';
import { chooseLanguage } from '../texts';

const built = await mkdtemp(join(tmpdir(), 'doorstep-web-'));
const webDir = join(built, 'web');
const script = `/app-${'0123456789abcdef'.repeat(2)}.js`;
await mkdir(webDir);
await writeFile(join(built, 'outside.txt'), 'not to be served');
await writeFile(join(webDir, 'index.html'), '<title>Doorstep</title>');
await writeFile(join(webDir, script), 'start()');
await writeFile(join(webDir, `${script}.br`), brotliCompressSync('start()'));

const server = await startTestServer({ webDir });
afterAll(async () => {
  await server.close();
  await rm(built, { recursive: true });
});
const visitor = server.client();
const person = await server.createPerson();

describe('the API', () => {
  test('every route of the contract has one handler', () => {
    const handled = server.ctx.modules.flatMap(module =>
      Object.keys(module.routes ?? {}),
    );
    expect([...handled, 'readTogether'].sort()).toEqual(
      Object.keys(routes).sort(),
    );
  });

  test.each(['', '/api/v1'])(
    'health and OpenAPI need no token at "%s"',
    async prefix => {
      expect(await (await visitor.fetch(`${prefix}/health`)).json()).toEqual({
        status: 'ok',
      });
      const document = await (
        await visitor.fetch(`${prefix}/openapi.json`)
      ).text();
      expect(document.match(/"operationId"/g)).toHaveLength(
        Object.keys(routes).length,
      );
      expect(
        JSON.parse(document).paths['/communities/{communityId}/invites'].post,
      ).toMatchObject({
        security: [{ session: [] }],
        parameters: [{ name: 'communityId', in: 'path' }],
        requestBody: {
          content: {
            'application/json': {
              schema: {
                properties: {
                  maxUses: { type: 'integer', minimum: 1, maximum: 10_000 },
                },
              },
            },
          },
        },
      });
    },
  );

  test.each([
    ['{"displayName": ', 400],
    ['[]', 422],
    ['"text"', 422],
    ['{"displayName": 5}', 422],
    ['{"displayName": "a\\u0000"}', 422],
    ['{"displayName": "\\ud83d"}', 422],
    [`{"displayName": ${'['.repeat(1000)}${']'.repeat(1000)}}`, 422],
    [`{"displayName": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 413],
    [`{"displayName": "${'a'.repeat(5 << 20)}"}`, 413],
    ['{"constructor": 1, "__proto__": {"displayName": 5}}', 200],
    ['\ufeff{"displayName": "Saved by Notepad"}', 200],
    ['', 200],
  ])('an odd body gets a clear answer (%#)', async (body, status) => {
    const response = await person.fetch('/api/v1/me', {
      method: 'PATCH',
      body,
    });
    expect(response.status).toBe(status);
    expect(await response.json()).toHaveProperty(
      status === 200 ? 'id' : 'message',
    );
  });

  test.each([
    ['/api/v1/nothing', 404],
    ['/api/v1/communities/a%00b', 404],
    [`/api/v1/communities/${'a'.repeat(500)}`, 404],
    ['/api/v1/communities/%E0%A4%A', 400],
    ['/api/v1/files/x?size=thumbnail&size=thumbnail', 422],
  ])('an odd address gets a clear answer (%#)', async (path, status) => {
    const response = await person.fetch(path);
    expect(response.status).toBe(status);
    expect(await response.json()).toHaveProperty('code');
  });

  test('a NUL in an id never reaches the database, as PostgreSQL fails on it', async () => {
    await person.call('getMe');
    expect(
      await server.queriesOf(() => person.fetch('/api/v1/communities/a%00b')),
    ).toEqual([]);
  });

  test.each([
    [undefined, 'en'],
    ['fr-CA', 'fr'],
    ['de, fr;q=0.8, en;q=0.5', 'fr'],
    ['fr;q=0.2, EN-gb', 'en'],
    ['fr;q=0, *', 'en'],
  ])('Accept-Language "%s" is %s', (header, language) => {
    expect(chooseLanguage(header)).toBe(language);
  });

  test("errors are in the caller's language", async () => {
    const response = await visitor.fetch('/api/v1/me', {
      headers: { 'accept-language': 'fr' },
    });
    expect(await response.json()).toMatchObject({
      message: expect.stringContaining('connecter'),
    });
  });

  test("each answer carries the server's time", async () => {
    server.clock.advance(DAY);
    const date = (await visitor.fetch('/health')).headers.get('date');
    expect(Math.abs(Date.parse(date!) - server.clock.now())).toBeLessThan(
      60_000,
    );
  });

  test.each([
    ['ECONNREFUSED', 503],
    ['SQLITE_FULL', 507],
    ['23505', 500],
  ])('the failure %s is a %i that quotes nothing', async (code, status) => {
    vi.spyOn(server.ctx.db, 'selectFrom').mockImplementationOnce(() => {
      throw Object.assign(new Error('Key (ana@example.org)\n    at home'), {
        code,
      });
    });
    const response = await visitor.fetch('/health');
    expect(response.status).toBe(status);
    expect((await response.text()) + server.logs.join('')).not.toMatch(
      /ana@|at home/,
    );
    expect(server.logs.join('')).toContain(code);
  });
});

describe('the web app', () => {
  test.each(['/', '/help/123?community=4', '/link?token=a.b'])(
    '%s opens it, under a strict policy',
    async path => {
      const response = await visitor.fetch(path);
      expect(await response.text()).toBe('<title>Doorstep</title>');
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(response.headers.get('content-security-policy')).toContain(
        "default-src 'none'; script-src 'self';",
      );
    },
  );

  test('a file named by its hash is compressed, and cached for good', async () => {
    const response = await visitor.fetch(script, {
      headers: { 'accept-encoding': 'br' },
    });
    expect(await response.text()).toBe('start()');
    expect(response.headers.get('content-encoding')).toBe('br');
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test.each(['/gone.js', '/..%2foutside.txt', '/%2e%2e/outside.txt'])(
    '%s is not served',
    async path => {
      expect((await visitor.fetch(path)).status).toBeGreaterThanOrEqual(400);
    },
  );
});
