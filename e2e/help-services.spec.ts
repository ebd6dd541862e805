import type { Page } from '@playwright/test';

import { saveServices } from '../server/src/modules/services';
import {
  DAY,
  expect,
  HOUR,
  MINUTE,
  networkOf,
  test,
  type TestServer,
} from './support';
import { expectScreen, press } from './support/accounts';
import {
  ask,
  at,
  expectInOrder,
  pushesTo,
  reply,
  shown,
  whenLive,
} from './support/help';

const browse = (page: Page) =>
  page.getByRole('button', { name: 'Browse services' });

function addServices({ ctx }: TestServer) {
  const usual = {
    country: 'FR',
    city: 'Lyon',
    description: '',
    isPaid: true,
    isDeal: false,
    url: 'https://example.org/',
  };
  const services = [
    {
      ...usual,
      id: 'a',
      category: 'Childcare',
      name: 'Evening sitters',
      isDeal: true,
    },
    {
      ...usual,
      id: 'b',
      category: 'Repairs',
      name: 'Repair café',
      description: 'Bikes and lamps',
      isPaid: false,
      url: 'https://example.org/cafe',
    },
    {
      ...usual,
      id: 'c',
      category: 'Moving',
      name: 'Upstairs Removals',
      description: 'Pianos too',
    },
    {
      ...usual,
      id: 'd',
      category: 'Moving',
      name: 'Paris pianos',
      city: 'Paris',
    },
  ];
  return ctx.transaction(tx => saveServices(ctx, tx, services));
}

test('acceptance 11: after 48 hours, "Browse services" opens the services of the city', async ({
  server,
  community,
  open,
}) => {
  await addServices(server);
  const ana = await community.addMember('Ana');
  const request = await ask(ana, community, 'Help with a piano');
  server.clock.advance(48 * HOUR + MINUTE);
  const page = await open(ana, `/help/${request.id}`);

  await browse(page).click();
  await expectScreen(page, 'Services');
  await expect(shown(page, 'Lyon')).toBeVisible();
  await expectInOrder(page.getByRole('link'), [
    'Upstairs Removals',
    'Evening sitters',
    'Repair café',
  ]);
});

test("the link comes at 48 hours by the server's clock, on a screen left open", async ({
  server,
  community,
  ana,
  open,
}) => {
  const request = await ask(ana, community, 'Piano');
  await reply(community.referent, request, 'Perhaps');
  server.clock.advance(47 * HOUR + 59 * MINUTE);
  await ana.call('editHelp', { ...at(request), body: { title: 'Piano move' } });

  const page = await open(null);
  await page.clock.install({ time: Date.now() + 30 * DAY });
  await page.evaluate(
    session =>
      localStorage.setItem('doorstep.session', JSON.stringify(session)),
    { token: ana.token, userId: ana.id },
  );
  await page.goto(`/help/${request.id}`);
  await expect(shown(page, 'Perhaps')).toBeVisible();
  await networkOf(page).airplaneMode();
  await expect(browse(page)).toBeHidden();

  server.clock.advance(MINUTE + 2000);
  await page.clock.fastForward(MINUTE + 2000);
  await expect(browse(page)).toBeVisible();
  await press(page, 'Mark as resolved');
  await press(page, 'Resolve without picking one');
  await expect(browse(page)).toBeHidden();
});

test('the author is asked once whether it is still needed, across a restart', async ({
  server,
  community,
  ana,
  open,
}) => {
  await ask(ana, community, 'Piano');
  await server.restart();
  const page = await open(ana, '/info');
  await whenLive(page);

  server.clock.advance(48 * HOUR + MINUTE);
  await server.runJobs();
  await server.runJobs();
  await page.getByRole('button', { name: 'Do you still need help?' }).click();
  await expect(browse(page)).toBeVisible();
  expect(pushesTo(page)).toHaveLength(1);
});

test("Services shows prices and deals, and opens the provider's page outside", async ({
  server,
  community,
  open,
}) => {
  await addServices(server);
  const page = await open(await community.addMember('Ana'), '/help');
  await page
    .context()
    .route('https://example.org/**', route =>
      route.fulfill({ body: 'The provider' }),
    );
  await press(page, 'Services');

  const cafe = page.getByRole('link', { name: 'Repair café' });
  await expect(cafe).toHaveText(/Repairs.*Bikes and lamps.*Free/);
  const opened = page.context().waitForEvent('page');
  await cafe.click();
  await expect(await opened).toHaveURL('https://example.org/cafe');

  await page.getByRole('radio', { name: 'Deals' }).click();
  await expect(page.getByRole('link')).toHaveText([
    /Evening sitters.*Paid.*Deal/,
  ]);
});

test('a city without services is named', async ({ community, open }) => {
  const page = await open(await community.addMember('Ana'), '/services');
  await expect(shown(page, 'No services listed for Lyon yet.')).toBeVisible();
});
