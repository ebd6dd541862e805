import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

import { samplePdf } from '../server/src/modules/info/sample-pdf';
import {
  expect,
  makePhoto,
  networkOf,
  test,
  type TestCommunity,
} from './support';
import { press } from './support/accounts';

async function addDocument(
  { referent, params }: TestCommunity,
  name: string,
  bytes: Buffer,
) {
  const { url: fileUrl } = await referent.upload(bytes, name);
  const entry = await referent.call('createInfo', {
    params,
    body: {
      clientId: randomUUID(),
      section: 'documents',
      title: 'Minutes',
      fileUrl,
    },
  });
  return `/info/documents/${entry.id}`;
}

const viewerOf = (page: Page) => page.getByTitle('Minutes').contentFrame();
const minutes = samplePdf(['General meeting', 'The roof will be mended.']);

test('a PDF opens in our own viewer, zooms, and no address holds the token', async ({
  community,
  open,
}) => {
  await addDocument(community, 'June.pdf', minutes);
  const ana = await community.addMember('Ana');
  const page = await open(ana, '/info');
  const addresses: string[] = [];
  page.context().on('request', request => addresses.push(request.url()));
  await press(page, 'Open June.pdf');

  const viewer = viewerOf(page);
  await expect(viewer.getByText('The roof will be mended.')).toBeAttached();
  await expect(viewer.getByText('Page 1 of 1')).toBeVisible();
  const width = async () =>
    (await viewer.locator('.page').boundingBox())!.width;
  const fitted = await width();
  await viewer.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(width).toBeGreaterThan(fitted * 1.4);

  expect(addresses.join()).toContain('/api/v1/files/');
  expect(addresses.join()).not.toContain(ana.token);
  const policy = (await ana.fetch('/viewer/')).headers.get(
    'content-security-policy',
  );
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/'unsafe-|\*/);
  await page.goBack();
  await expect(
    page.getByRole('button', { name: 'Open June.pdf' }),
  ).toBeVisible();
});

test('a photo opens in the viewer too', async ({ community, open }) => {
  const page = await open(
    community.referent,
    await addDocument(community, 'Plan.jpg', await makePhoto()),
  );
  await expect(
    viewerOf(page).getByRole('img', { name: 'Minutes' }),
  ).toBeVisible();
});

test('a damaged document says so', async ({ community, open }) => {
  const page = await open(
    community.referent,
    await addDocument(community, 'Cut.pdf', minutes.subarray(0, 40)),
  );
  await expect(page.getByText(/The file is damaged/)).toBeVisible();
});

test('offline, a document asks for a connection, and opens on Retry', async ({
  community,
  open,
}) => {
  await addDocument(community, 'June.pdf', minutes);
  const page = await open(community.referent, '/info');
  await expect(page.getByText('June.pdf')).toBeVisible();
  await networkOf(page).airplaneMode();
  await press(page, 'Open June.pdf');
  await expect(page.getByText(/Documents need a connection/)).toBeVisible();
  await networkOf(page).restore();
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
  await press(page, 'Retry');
  await expect(viewerOf(page).getByText('Page 1 of 1')).toBeVisible();
});

for (const [name, count] of [
  ['pdflatex-4-pages.pdf', 4],
  ['GeoTopo-komprimiert.pdf', 117],
] as const) {
  test(`a real PDF of ${count} pages is drawn as it is scrolled`, async ({
    community,
    open,
  }) => {
    const path = `../shared/samples/${name}`;
    test.skip(!existsSync(path), `${path} is not part of the project`);
    const page = await open(
      community.referent,
      await addDocument(community, name, readFileSync(path)),
    );
    const viewer = viewerOf(page);
    await expect(viewer.getByText(`Page 1 of ${count}`)).toBeVisible();
    const last = viewer.locator('.page').last();
    await expect(last.locator('canvas')).toHaveCount(0);
    await viewer.getByRole('document', { name: 'Minutes' }).press('End');
    await expect(last.locator('.textLayer')).toContainText(/\p{L}{4}/u);
    expect(await viewer.locator('.page canvas').count()).toBeLessThan(12);
  });
}
