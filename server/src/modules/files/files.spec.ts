import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import {
  DAY,
  makePdf,
  makePhoto,
  startTestServer,
  type TestPerson,
  uploadForm,
} from '../../testing';

const server = await startTestServer();
afterAll(() => server.close());

const home = await server.createCommunity();
const ana = await home.addMember('Ana');
const MB = 1 << 20;
const samples = join(import.meta.dirname, '../../../../../shared/samples');

async function download(url: string, person: TestPerson = ana) {
  const response = await person.fetch(url);
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

function refusalOf(content: Uint8Array, name = 'photo.jpg') {
  return ana.refusal('upload', { body: uploadForm(content, name) });
}

function padded(start: Buffer, bytes: number) {
  return Buffer.concat([start], bytes);
}

const waiting = () => readdir(join(server.dataDir, 'incoming'));

describe('photos', () => {
  test('are kept upright at 2048 pixels, with a thumbnail and no metadata', async () => {
    const sideways = await sharp(await makePhoto(4000, 3000))
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 46/1 0/1' },
      })
      .toBuffer();
    const { url } = await ana.upload(sideways);
    for (const [address, size] of [
      [url, { width: 1536, height: 2048 }],
      [`${url}?size=thumbnail`, { width: 480, height: 640 }],
    ] as const) {
      const stored = await sharp(await download(address)).metadata();
      expect(stored).toMatchObject({ format: 'jpeg', ...size });
      expect([stored.exif, stored.xmp, stored.orientation]).toEqual([
        undefined,
        undefined,
        undefined,
      ]);
    }
  });

  // Orientations 2, 4, 5 and 7 also mirror, which no width or height shows.
  test.each([
    [1, 'top left'],
    [2, 'top right'],
    [3, 'bottom right'],
    [4, 'bottom left'],
    [5, 'top left'],
    [6, 'top right'],
    [7, 'bottom right'],
    [8, 'bottom left'],
  ])(
    'with orientation %i, the first pixel stored is shown at the %s, in an avatar too',
    async (orientation, corner) => {
      const marked = await sharp(await makePhoto(16, 16))
        .extend({ right: 48, bottom: 32, background: 'white' })
        .withMetadata({ orientation })
        .toBuffer();
      const person = await home.addMember();
      const { url } = await person.upload(marked);
      await person.call('updateMe', { body: { photoUrl: url } });
      for (const address of [url, `${url}?size=thumbnail`]) {
        const quarters = await sharp(await download(address))
          .greyscale()
          .resize(2, 2, { fit: 'fill' })
          .raw()
          .toBuffer();
        expect(
          ['top left', 'top right', 'bottom left', 'bottom right'][
            quarters.indexOf(Math.min(...quarters))
          ],
        ).toBe(corner);
      }
    },
  );

  test.each(['png', 'webp', 'gif'] as const)(
    'a transparent %s becomes a JPEG on white, whatever its name',
    async format => {
      const clear = sharp({
        create: { width: 8, height: 8, channels: 4, background: '#0000' },
      });
      const { url, name } = await ana.upload(
        await clear.toFormat(format).toBuffer(),
        'plan.pdf',
      );
      expect(name).toBe('plan.jpg');
      expect(
        (
          await sharp(await download(url))
            .raw()
            .toBuffer()
        )[0],
      ).toBe(255);
    },
  );

  test('one of over 120 megapixels is refused', async () => {
    const image = sharp({
      create: {
        width: 11_000,
        height: 11_000,
        channels: 3,
        background: 'white',
      },
    });
    const refused = await refusalOf(
      await image.jpeg({ quality: 1, optimiseCoding: false }).toBuffer(),
    );
    expect(refused.message).toBe('This photo has more than 120 megapixels.');
  });
});

describe.skipIf(!existsSync(samples))(
  'real files (skipped without the samples folder)',
  () => {
    test.each([
      ['Portrait_6.jpg', 1200, 1800],
      ['Landscape_5.jpg', 1800, 1200],
      ['IMG_5195.HEIC', 1586, 2048],
    ])('%s is upright, and tells no place', async (name, width, height) => {
      const { url } = await ana.upload(
        await readFile(join(samples, name)),
        name,
      );
      const stored = await sharp(await download(url)).metadata();
      expect(stored).toMatchObject({ format: 'jpeg', width, height });
      const thumbnail = await sharp(
        await download(`${url}?size=thumbnail`),
      ).metadata();
      expect(thumbnail.width / thumbnail.height).toBeCloseTo(width / height);

      const id = url.split('/').pop()!;
      const kept = (await readdir(server.dataDir, { recursive: true })).filter(
        path => path.includes(id),
      );
      expect(kept).toHaveLength(2);
      for (const path of kept) {
        const { exif, xmp } = await sharp(
          join(server.dataDir, path),
        ).metadata();
        expect([exif, xmp]).toEqual([undefined, undefined]);
      }
    });

    test('a HEIC cut short is refused', async () => {
      const whole = await readFile(join(samples, 'IMG_5195.HEIC'));
      for (const bytes of [100, 50_000])
        expect((await refusalOf(whole.subarray(0, bytes))).code).toBe(
          'file_type',
        );
    });
  },
);

describe('documents', () => {
  test('a PDF of 100 MB comes back whole, and can never run as a page', async () => {
    const pdf = padded(makePdf(), 100 * MB);
    const { url, name } = await ana.upload(pdf, 'Règlement été 2027 – №1.PDF');
    expect(name).toBe('Règlement été 2027 – №1.pdf');
    const response = await ana.fetch(url);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    expect(pdf.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    expect((await ana.fetch(`${url}?size=thumbnail`)).status).toBe(404);
  });

  test.each([
    ['../../etc/passwd', 'passwd.pdf'],
    ['invoice\u202efdp.exe', 'invoicefdp.exe.pdf'],
    ['.pdf', 'file.pdf'],
    ['R%C3%A8glement%20int%C3%A9rieur.pdf', 'Règlement intérieur.pdf'],
    ['100% recyclé.pdf', '100% recyclé.pdf'],
    ['..%2F..%2Fa%0D%0A%00.pdf', '....a.pdf'],
    ['é'.repeat(400), `${'é'.repeat(149)}….pdf`],
  ])('a name stays a harmless name (%#)', async (given, kept) => {
    const { url, name } = await ana.upload(makePdf(), given);
    expect(name).toBe(kept);
    await download(url);
  });
});

describe('refusals', () => {
  test.each([
    ['a page', Buffer.from('<html><script>alert(1)</script>')],
    [
      'a drawing with a script',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>',
      ),
    ],
    ['nothing', Buffer.alloc(0)],
    ['20 MB of zeros', Buffer.alloc(20 * MB)],
  ])('%s is not a photo', async (_what, content) => {
    expect(await refusalOf(content)).toMatchObject({
      status: 422,
      code: 'file_type',
    });
  });

  test('nor is half of one', async () => {
    const photo = await makePhoto(2000, 2000);
    expect((await refusalOf(photo.subarray(0, photo.length / 2))).code).toBe(
      'file_type',
    );
  });

  test.each([
    [30, 1, makePhoto],
    [100, 1, makePdf],
    [100, 5 * MB, makePdf],
  ])(
    'past %i MB by %i bytes, the limit is named',
    async (limit, excess, make) => {
      const refused = await refusalOf(
        padded(await make(), limit * MB + excess),
      );
      expect(refused).toMatchObject({
        status: 413,
        message: `This file is larger than ${limit} MB.`,
      });
      expect(await waiting()).toEqual([]);
    },
  );

  test('a call without the field "file" says so', async () => {
    const form = new FormData();
    form.set('photo', new Blob([new Uint8Array(makePdf())]), 'a.pdf');
    for (const body of [form, new FormData(), { file: 'text' }, undefined]) {
      expect((await ana.refusal('upload', { body })).fields).toHaveProperty(
        'file',
      );
    }
  });

  test('an upload cut short leaves nothing behind', async () => {
    const person = await server.createPerson();
    const call = request(`${server.url}/api/v1/uploads`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${person.token}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
    });
    call.write(
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n',
    );
    call.write(padded(makePdf(), MB));
    await vi.waitFor(
      async () => expect(await waiting()).toHaveLength(1),
      10_000,
    );
    await once(call.destroy(), 'error');
    await vi.waitFor(async () => expect(await waiting()).toEqual([]), 10_000);
    expect((await person.call('exportMe')).uploads).toEqual([]);
  });

  test('one that ends before its closing mark says so, and is not kept', async () => {
    const person = await server.createPerson();
    const answer = await person.fetch('/api/v1/uploads', {
      method: 'POST',
      headers: { 'content-type': 'multipart/form-data; boundary=edge' },
      body: `--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${makePdf()}${' '.repeat(MB)}`,
    });
    expect(await answer.json()).toMatchObject({ code: 'malformed' });
    expect(await waiting()).toEqual([]);
    expect((await person.call('exportMe')).uploads).toEqual([]);
  });

  test('what a crash left half received is cleared at the next start', async () => {
    const folder = join(server.dataDir, 'incoming');
    for (const name of ['old', 'recent'])
      await writeFile(join(folder, name), '');
    await utimes(join(folder, 'old'), 0, 0);
    await server.restart();
    expect(await waiting()).toEqual(['recent']);
    await rm(join(folder, 'recent'));
  });

  test("the day's allowance holds against parallel uploads, and returns", async () => {
    const small = await startTestServer({
      env: { UPLOAD_MEGABYTES_PER_DAY: '3' },
    });
    try {
      const person = await small.createPerson();
      const input = () => ({
        body: uploadForm(padded(makePdf(), MB), 'a.pdf'),
      });
      const answers = await Promise.all(
        [1, 2, 3, 4, 5].map(() => person.send('upload', input())),
      );
      expect(answers.filter(answer => answer.ok)).toHaveLength(3);
      const refused = await person.refusal('upload', input());
      expect(refused.code).toBe('daily_uploads');
      small.clock.advance(refused.retryAfter! * 1000);
      expect((await person.send('upload', input())).ok).toBe(true);
    } finally {
      await small.close();
    }
  });
});

describe('who reads a file', () => {
  const statusFor = async (person: Pick<TestPerson, 'fetch'>, url: string) => {
    const [full, thumbnail] = await Promise.all(
      [url, `${url}?size=thumbnail`].map(path => person.fetch(path)),
    );
    expect(thumbnail!.status).toBe(full!.status);
    return full!.status;
  };

  test('its uploader alone, then whoever reads its record, then nobody', async () => {
    const [author, neighbour] = [
      await home.addMember(),
      await home.addMember(),
    ];
    const outsider = (await server.createCommunity()).referent;
    const { url } = await author.upload(await makePhoto());
    expect([
      await statusFor(author, url),
      await statusFor(neighbour, url),
    ]).toEqual([200, 404]);

    const { id } = await author.call('createHelp', {
      params: home.params,
      body: {
        clientId: randomUUID(),
        type: 'service',
        title: 'Whose cat?',
        photoUrl: url,
      },
    });
    expect(await statusFor(neighbour, url)).toBe(200);
    expect(await statusFor(outsider, url)).toBe(404);
    expect(await statusFor(server.client(), url)).toBe(401);
    await home.referent.call('removeMember', {
      params: { ...home.params, userId: neighbour.id },
    });
    expect(await statusFor(neighbour, url)).toBe(404);

    await author.call('deleteHelp', { params: { requestId: id } });
    expect([await statusFor(author, url), await statusFor(ana, url)]).toEqual([
      404, 404,
    ]);
  });

  test('a profile photo is for neighbours, until it is replaced', async () => {
    const person = await home.addMember();
    const { url } = await person.upload(await makePhoto());
    await person.call('updateMe', { body: { photoUrl: url } });
    expect(await statusFor(ana, url)).toBe(200);
    expect(await statusFor(await server.createPerson(), url)).toBe(404);
    await person.call('updateMe', {
      body: { photoUrl: (await person.upload(await makePhoto())).url },
    });
    expect(await statusFor(ana, url)).toBe(404);
  });

  test('one attaches only a photo that one uploaded', async () => {
    const theirs = await home.referent.upload(await makePhoto());
    for (const photoUrl of [
      theirs.url,
      'https://example.org/a.jpg',
      '/api/v1/files/',
    ]) {
      expect((await ana.refusal('updateMe', { body: { photoUrl } })).code).toBe(
        'file_not_yours',
      );
    }
    const { url } = await ana.upload(makePdf());
    expect(
      (await ana.refusal('updateMe', { body: { photoUrl: url } })).code,
    ).toBe('file_type');
  });
});

test('the sweep takes what no record holds, and only that', async () => {
  const person = await home.addMember();
  const [unused, replaced, shared] = await Promise.all(
    [1, 2, 3].map(async () => (await person.upload(await makePhoto())).url),
  );
  await person.call('updateMe', { body: { photoUrl: replaced } });
  await person.call('updateMe', { body: { photoUrl: shared } });
  await person.call('createHelp', {
    params: home.params,
    body: {
      clientId: randomUUID(),
      type: 'service',
      title: 'Me',
      photoUrl: shared,
    },
  });
  await person.call('updateMe', { body: { photoUrl: null } });
  const stored = async () => {
    await server.runJobs();
    const names = (
      await readdir(join(server.dataDir, 'files'), { recursive: true })
    ).join();
    return [unused, replaced, shared].map(url =>
      names.includes(url!.split('/').pop()!),
    );
  };
  server.clock.advance(DAY);
  expect(await stored()).toEqual([true, false, true]);
  server.clock.advance(6 * DAY);
  expect(
    (await person.refusal('updateMe', { body: { photoUrl: unused } })).code,
  ).toBe('file_not_yours');
  expect(await stored()).toEqual([false, false, true]);
});
