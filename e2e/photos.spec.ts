// Photos as cameras save them, through the browser's own picker and crop.
import type { Page } from '@playwright/test';
import { existsSync, readFileSync } from 'node:fs';
import sharp from 'sharp';

import { expect, test } from './support';
import { answer, press } from './support/accounts';
import { bubble, threadPath, write } from './support/messages';

function sample(name: string): Buffer {
  const path = `../shared/samples/${name}`;
  test.skip(!existsSync(path), `${path} is not part of the project`);
  return readFileSync(path);
}

async function pick(page: Page, name: string, mimeType: string) {
  const buffer = sample(name);
  await press(page, 'Add a photo');
  const chooser = page.waitForEvent('filechooser');
  await answer(page, 'Choose from library');
  await (await chooser).setFiles({ name, mimeType, buffer });
  await expect(
    page.getByRole('button', { name: 'Remove photo' }),
  ).toBeVisible();
}

/** The middle square, as a few grey dots. */
const sketch = (image: sharp.Sharp) =>
  image.resize(16, 16).greyscale().raw().toBuffer();

const difference = (first: Buffer, second: Buffer) =>
  first.reduce((sum, dot, at) => sum + Math.abs(dot - second[at]), 0) /
  first.length;

for (const name of ['Portrait_6.jpg', 'Landscape_5.jpg']) {
  test(`an avatar is upright and not mirrored (${name})`, async ({
    ana,
    open,
  }) => {
    const upright = await sharp(sample(name)).autoOrient().toBuffer();
    const page = await open(ana, '/settings/profile');
    await pick(page, name, 'image/jpeg');
    await press(page, 'Save');

    const photoUrl = async () => (await ana.call('getMe')).photoUrl;
    await expect.poll(photoUrl).toBeTruthy();
    const response = await ana.fetch((await photoUrl())!);
    const avatar = await sketch(sharp(await response.arrayBuffer()));
    expect(difference(avatar, await sketch(sharp(upright)))).toBeLessThan(5);
    const mirrored = await sketch(sharp(upright).flop());
    expect(difference(avatar, mirrored)).toBeGreaterThan(10);
  });
}

test('a HEIC photo, which the browser cannot draw, arrives as a picture', async ({
  community,
  ana,
  ben,
  open,
}) => {
  const anas = await open(ana, threadPath(community, ben));
  await pick(anas, 'IMG_5195.HEIC', 'image/heic');
  await write(anas, 'From my phone');

  const bens = await open(ben, threadPath(community, ana));
  const picture = bubble(bens, 'From my phone').locator('img').last();
  await expect
    .poll(() =>
      picture.evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
});
