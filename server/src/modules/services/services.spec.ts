import type { RouteQuery } from '@doorstep/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  startTestServer,
  type TestCommunity,
  type TestServer,
} from '../../testing';
import { saveServices, type ServiceEntry } from '.';

let server: TestServer;
let home: TestCommunity;

function save(...entries: (Partial<ServiceEntry> & { name: string })[]) {
  const usual = {
    country: 'FR',
    city: 'Saint-Étienne',
    category: 'Repairs',
    description: '',
    isPaid: true,
    isDeal: false,
    url: 'https://example.org',
  };
  return server.ctx.transaction(tx =>
    saveServices(
      server.ctx,
      tx,
      entries.map(entry => ({ id: entry.name, ...usual, ...entry })),
    ),
  );
}

/** Reads two at a time, so that every order is also a test of the cursor. */
async function names(
  query: RouteQuery<'listServices'> = {},
): Promise<string[]> {
  const { items, nextCursor } = await home.referent.call('listServices', {
    params: home.params,
    query: { ...query, limit: 2 },
  });
  const page = items.map(({ name, matches }) => (matches ? `*${name}` : name));
  return nextCursor
    ? [...page, ...(await names({ ...query, cursor: nextCursor }))]
    : page;
}

beforeAll(async () => {
  server = await startTestServer();
  home = await server.createCommunity({ city: 'saint etienne' });
  await save(
    { name: 'Plumbing', description: 'Leaks and boilers' },
    { name: 'Boiler checks' },
    { name: 'Crèche', category: 'Childcare', isDeal: true },
    { name: 'Van hire', category: 'Moving' },
    { name: 'Other city', city: 'Lyon' },
    { name: 'Other country', country: 'CA' },
    { name: 'Hidden' },
  );
  await server.ctx.db
    .updateTable('services')
    .set({ hidden: 1 })
    .where('id', '=', 'Hidden')
    .execute();
  await save({ name: 'Hidden', description: 'Saved again' });
});
afterAll(() => server.close());

it("lists the community's city alone, by category and name", async () => {
  expect(await names()).toEqual([
    'Crèche',
    'Van hire',
    'Boiler checks',
    'Plumbing',
  ]);
});

it("puts those that share most with a request's words first", async () => {
  expect(await names({ q: 'A plumber for my boiler, please' })).toEqual([
    '*Plumbing',
    '*Boiler checks',
    'Crèche',
    'Van hire',
  ]);
  expect(await names({ q: 'And for the %' })).toEqual(await names());
});

it('lists deals on their own', async () => {
  expect(await names({ only: 'deals', q: 'creches' })).toEqual(['*Crèche']);
});

it('is for members', async () => {
  const outsider = await server.createPerson();
  expect(
    await outsider.refusal('listServices', { params: home.params }),
  ).toMatchObject({ status: 404 });
});
