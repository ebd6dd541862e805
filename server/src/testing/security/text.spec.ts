import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  HOUR,
  makePdf,
  makePhoto,
  startTestServer,
  type TestCommunity,
  type TestPerson,
  type TestServer,
  uploadForm,
} from '..';
import { issueEditorToken } from '../../modules/editor';
import { withId } from './building';

const markup =
  '<img src=x onerror=alert(1)> $t(errors.internal) {{name}} $& %s';
const header = 'Lilas\r\nBcc: spy@example.org\r\n\r\n.\r\n';
let folder: string;
let server: TestServer;
let home: TestCommunity;
let ana: TestPerson;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'doorstep-pages-'));
  for (const page of ['web', 'viewer']) {
    await mkdir(join(folder, page));
    await writeFile(join(folder, page, 'index.html'), '<!doctype html>');
  }
  await writeFile(join(folder, 'beside.txt'), 'Not for serving');
  server = await startTestServer({
    mail: true,
    webDir: join(folder, 'web'),
    env: { PUBLIC_URL: 'https://doorstep.example' },
  });
  home = await server.createCommunity({ name: header + markup });
  ana = await home.addMember(markup + header);
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

describe('typed text stays text', () => {
  it('in the headers and body of a mail, and in a push', async () => {
    const { params, referent } = home;
    const socket = await referent.connect();
    await ana.call('raiseAlert', {
      params,
      body: withId({ category: 'lift', audience: 'all' }),
    });
    await ana.call('createHelp', {
      params,
      body: withId({ type: 'service', title: markup }),
    });
    server.clock.advance(7 * HOUR);
    await server.runJobs();

    const mails = server.mailbox.all;
    expect(mails.map(mail => mail.to)).toEqual([
      referent.email,
      referent.email,
    ]);
    for (const { headers, subject, text } of mails) {
      expect(headers).not.toHaveProperty('bcc');
      expect(headers['content-type']).toBe('text/plain; charset=utf-8');
      expect(subject).not.toMatch(/[\r\n]/);
      expect(text).toContain(markup);
    }
    const { notification } = await socket.next(
      'push',
      frame => frame.notification.kind === 'help_request',
    );
    expect([
      notification.title.slice(0, markup.length),
      notification.body,
    ]).toEqual([markup, markup]);
  });

  it.each([
    'a@example.org\r\nBcc: spy@example.org',
    'a@example.org, spy@example.org',
    '"a" <spy@example.org>',
  ])('in an address: %j is refused', async email => {
    expect(
      (await server.client().refusal('requestLink', { body: { email } }))
        .fields,
    ).toHaveProperty('email');
  });

  it.each([
    'p%mbier',
    'p_ombier',
    'p.ombier',
    'p.*r',
    '%mbier',
    "x' OR '1'='1",
    'x\\',
    '(x',
  ])('in a search: %j is no pattern', async q => {
    const { params, referent, addMember } = await server.createCommunity();
    const plumber = await addMember('Plombier');
    await plumber.call('createHelp', {
      params,
      body: withId({ type: 'service', title: 'Plombier' }),
    });
    const found = (q: string) =>
      Promise.all(
        (['listDirectory', 'listMembers', 'listHelp'] as const).map(
          async name =>
            (await referent.call(name, { params, query: { q } })).items.length,
        ),
      );
    expect(await found(q)).toEqual([0, 0, 0]);
    expect(await found('plombier')).toEqual([1, 1, 1]);
  });

  it.each([
    '../../etc/passwd',
    'a"; filename="b.html',
    'a%0D%0ASet-Cookie: x=1.pdf',
    'plan.html',
    'fdp.\u202Eexe',
  ])('in the file name %j', async name => {
    const upload = await ana.upload(makePdf(), name);
    const { headers } = await ana.fetch(upload.url);
    expect(upload.url).toMatch(/^\/api\/v1\/files\/[\w-]+$/);
    expect(upload.name).toMatch(/^[^/\\\r\n\u202E]+\.pdf$/);
    expect(headers.get('content-disposition')).toMatch(/^attachment; /);
    expect(headers.has('set-cookie')).toBe(false);
  });

  it('in the log', async () => {
    await ana.fetch(`/api/v1/help/${encodeURIComponent(header)}?q=spy`, {
      headers: { 'user-agent': 'spy', 'accept-language': 'spy' },
    });
    expect(server.logs.map(line => JSON.parse(line).level)).toContain('debug');
    expect(server.logs.join()).not.toContain('spy');
  });
});

describe('an upload never runs as a page', () => {
  const script = '<script>alert(1)</script>';

  it.each([
    ['photo.jpg', `<!doctype html>${script}`],
    [
      'photo.png',
      `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${script}</svg>`,
    ],
    [
      'photo.svg',
      `<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>`,
    ],
  ])('%s holding markup is refused', async (name, content) => {
    expect(
      (
        await ana.refusal('upload', {
          body: uploadForm(Buffer.from(content), name),
        })
      ).code,
    ).toBe('file_type');
  });

  it('a photo loses what was appended to it, and every file is a sandboxed download', async () => {
    const photo = await ana.fetch(
      (
        await ana.upload(
          Buffer.concat([await makePhoto(), Buffer.from(script)]),
          'a.html',
        )
      ).url,
    );
    const pdf = await ana.fetch(
      (
        await ana.upload(
          Buffer.concat([makePdf(), Buffer.from(script)]),
          'a.html',
        )
      ).url,
    );
    expect(await photo.text()).not.toContain(script);
    for (const { headers } of [photo, pdf]) {
      expect(headers.get('content-type')).toMatch(
        /^(image\/(jpeg|webp)|application\/pdf)$/,
      );
      expect(headers.get('content-security-policy')).toBe(
        "default-src 'none'; sandbox",
      );
    }
  });

  it.each([
    'javascript:alert(1)',
    'data:text/html,x',
    ' JavaScript://x/%0aalert(1)',
  ])("a service's link cannot be %j", async url => {
    const body = {
      city: 'Lyon',
      category: 'Home',
      name: 'A plumber',
      isPaid: true,
      url,
    };
    const editor = server.client(await issueEditorToken(server.ctx));
    expect(
      (
        await editor.refusal('saveEditorService', {
          params: { id: 'one' },
          body,
        })
      ).fields,
    ).toHaveProperty('url');
  });
});

describe('every answer', () => {
  const paths = [
    '/',
    '/help/x',
    '/viewer/',
    '/health',
    '/api/v1/me',
    '/api/v1/nothing',
    '/nothing.js',
    '/api/v1/help/%E0%A4%A',
    `/api/v1/help/${'x'.repeat(500)}`,
  ];

  it.each(paths)(
    'to %s is typed, kept to HTTPS, and closed to other sites',
    async path => {
      const { headers } = await server
        .client()
        .fetch(path, { headers: { origin: 'https://elsewhere.example' } });
      expect(Object.fromEntries(headers)).toMatchObject({
        'content-type': expect.stringMatching(/; charset=utf-8$/i),
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
        'strict-transport-security': 'max-age=31536000',
      });
      expect(
        [...headers.keys()].filter(name =>
          /^(access-control|set-cookie)/.test(name),
        ),
      ).toEqual([]);
    },
  );

  it.each(['/', '/help/x', '/viewer/'])(
    'that is the page %s runs only its own scripts, and reaches no other host',
    async path => {
      const policy = (await server.client().fetch(path)).headers.get(
        'content-security-policy',
      )!;
      expect(policy).toMatch(
        /^default-src 'none'; script-src 'self'( 'wasm-unsafe-eval')?;/,
      );
      expect(policy).toMatch(/frame-ancestors '(none|self)'/);
      expect(policy).not.toMatch(/https?:|\*|'unsafe-eval'/);
    },
  );

  it.each([
    '/../beside.txt',
    '/%2e%2e/beside.txt',
    '/..%2fbeside.txt',
    '/viewer/../../beside.txt',
    '/viewer/..%5cbeside.txt',
    '/%00.js',
  ])('to %s stays inside the web folder', async path => {
    // fetch would tidy the dots away.
    const { port } = new URL(server.url);
    const status = await new Promise((resolve, reject) =>
      request({ host: '127.0.0.1', port, path }, response =>
        resolve(response.resume().statusCode),
      )
        .on('error', reject)
        .end(),
    );
    expect([400, 404]).toContain(status);
  });

  it('puts no header of the caller in a mailed link', async () => {
    const email = 'new@example.org';
    await server.client().fetch('/api/v1/auth/request-link', {
      method: 'POST',
      headers: { 'x-forwarded-host': 'elsewhere.example' },
      body: JSON.stringify({ email }),
    });
    expect((await server.mailbox.next(email)).link).toMatch(
      /^https:\/\/doorstep\.example\//,
    );
  });
});
