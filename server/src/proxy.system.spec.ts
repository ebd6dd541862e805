import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { makePdf, startTestServer, uploadForm } from './testing';
import { freePort } from './testing/process';

const hasNginx = !spawnSync('nginx', ['-v']).error;

/** Runs the manual's configuration, changing only its ports and paths. */
async function startProxy(serverUrl: string) {
  const folder = await mkdtemp(join(tmpdir(), 'doorstep-proxy-'));
  const port = await freePort();
  const manual = await readFile(
    new URL('../../docs/hosting.md', import.meta.url),
    'utf8',
  );
  const site = /```nginx\n([^`]+)```/
    .exec(manual)![1]!
    .replace('127.0.0.1:8080', new URL(serverUrl).host)
    .replace('listen 80', `listen 127.0.0.1:${await freePort()}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\/etc\/letsencrypt\/live\/[^/]+|\/var\/log\/nginx/g, folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    name => `${name}_temp_path ${folder}/${name};`,
  );
  await writeFile(
    join(folder, 'nginx.conf'),
    `user ${userInfo().username}; daemon off; master_process off; pid ${folder}/pid; events {} http { access_log off; ${scratch.join(' ')} ${site} }`,
  );
  execFileSync(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
    { cwd: folder, stdio: 'ignore' },
  );
  const args = ['-e', 'stderr', '-c', join(folder, 'nginx.conf')];
  // Throws with nginx's own words if it does not accept the configuration.
  execFileSync('nginx', ['-t', '-q', ...args], { stdio: 'pipe' });
  const nginx = spawn('nginx', args);
  const ended = once(nginx, 'close');
  onTestFinished(async () => {
    nginx.kill();
    await ended;
    await rm(folder, { recursive: true });
  });
  return {
    host: `127.0.0.1:${port}`,
    ca: await readFile(join(folder, 'fullchain.pem')),
  };
}

test.runIf(hasNginx)(
  "the manual's nginx configuration carries the socket and a 100 MB upload (skipped without nginx)",
  { timeout: 180_000 },
  async () => {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    const { host, ca } = await startProxy(server.url);
    const { token } = await server.createPerson();

    async function call(path: string, pdf?: Buffer) {
      const form = pdf && new Response(uploadForm(pdf, 'rules.pdf'));
      const headers = {
        authorization: `Bearer ${token}`,
        ...(form && Object.fromEntries(form.headers)),
      };
      const body = form && Buffer.from(await form.arrayBuffer());
      const sent = request(`https://${host}${path}`, {
        ca,
        headers,
        method: pdf ? 'POST' : 'GET',
      });
      const [response] = await once(sent.end(body), 'response');
      // A refusal comes while the body is still being written.
      return buffer(response).finally(() =>
        sent.on('error', () => {}).destroy(),
      );
    }

    await vi.waitFor(
      async () => expect(String(await call('/health'))).toBe('{"status":"ok"}'),
      20_000,
    );

    const socket = new WebSocket(`wss://${host}/api/v1/socket`, { ca });
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'hello', token }));
    expect(
      JSON.parse(String((await once(socket, 'message'))[0])),
    ).toMatchObject({ type: 'ready' });
    socket.close();

    const pdf = Buffer.concat([makePdf()], 100 << 20);
    const { url } = JSON.parse(String(await call('/api/v1/uploads', pdf)));
    expect(pdf.equals(await call(url))).toBe(true);
    const tooLarge = await call(
      '/api/v1/uploads',
      Buffer.concat([pdf], 101 << 20),
    );
    expect(JSON.parse(String(tooLarge))).toMatchObject({
      code: 'file_too_large',
    });
  },
);
