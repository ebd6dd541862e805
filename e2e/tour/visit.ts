import { expect, type CDPSession, type Page } from '@playwright/test';

import { addSampleBuilding } from '../../server/src/cli/sample';
import { startSession } from '../../server/src/modules/accounts';
import { TestPerson, type TestServer } from '../support';
import type { Landmarks, Stop, Viewer } from './stops';

export interface Building {
  viewers: Record<Viewer, TestPerson | null>;
  landmarks: Partial<Landmarks>;
  params: { communityId: string };
  member: TestPerson;
  neighbour: TestPerson;
  referent: TestPerson;
}

/** The demo's sample building, and someone of each kind to look at it. */
export async function sampleBuilding(server: TestServer): Promise<Building> {
  const { ctx } = server;
  const { communityId, referentId, memberIds } = await addSampleBuilding(ctx);
  const signIn = async (id: string) =>
    new TestPerson(
      server.url,
      await ctx.transaction(tx => startSession(ctx, tx, id)),
      id,
      '',
      '',
    );
  const member = await signIn(memberIds[0]);
  const referent = await signIn(referentId);
  const params = { communityId };

  const body = {
    clientId: crypto.randomUUID(),
    type: 'service',
    title: 'Could someone take in a parcel on Thursday?',
  } as const;
  const own = await member.call('createHelp', { params, body });
  const requests = (await member.call('listHelp', { params })).items;
  const entries = (await member.call('listInfo', { params })).items;
  return {
    params,
    member,
    referent,
    neighbour: await signIn(memberIds[1]),
    viewers: {
      visitor: null,
      newcomer: await server.createPerson('', { emailConfirmed: false }),
      member,
      referent,
    },
    landmarks: {
      communityId,
      code: (await referent.call('createInvite', { params, body: {} })).code,
      neighbourId: memberIds[1],
      strangerId: memberIds[4],
      requestId: requests.find(each => each.replyCount > 0)?.id,
      ownRequestId: own.id,
      itemId: (
        await member.call('listFeed', { params, query: { filter: 'events' } })
      ).items[0]?.id,
      documentId: entries.find(entry => entry.fileUrl)?.id,
      alertId: (await member.call('listAlerts', { params })).items[0]?.id,
    },
  };
}

export function pathOf(
  { path }: Stop,
  landmarks: Building['landmarks'],
): string {
  return path.replace(/:(\w+)/g, (_match, name: keyof Landmarks) => {
    if (!landmarks[name]) throw new Error(`The sample building has no ${name}`);
    return landmarks[name];
  });
}

/** Waits until nothing is loading and nothing moves. */
export async function settle(page: Page): Promise<void> {
  await page.locator('h1').filter({ visible: true }).first().waitFor();
  // A button spins for as long as the question that it asked is open.
  const front = page.locator('[role=dialog], body:not(:has([role=dialog]))');
  await expect(
    front.locator('[role=progressbar]').filter({ visible: true }),
  ).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  let before = '';
  await expect
    .poll(
      async () => {
        const now = await page.locator('body').innerHTML();
        return before === (before = now);
      },
      { intervals: [150] },
    )
    .toBe(true);
}

export async function arrive(
  page: Page,
  stop: Stop,
  building?: Building,
): Promise<void> {
  await settle(page);
  if (!stop.steps) return;
  for (const step of stop.steps) await step(page, building);
  await settle(page);
}

const sessions = new WeakMap<Page, CDPSession>();

/** Changes the browser's own text size setting. Media queries follow at the next resize. */
export async function setTextSize(page: Page, percent: number): Promise<void> {
  const session =
    sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  const points = (16 * percent) / 100;
  await session.send('Page.setFontSizes', { fontSizes: { standard: points } });
  await expect(page.locator('html')).toHaveCSS('font-size', `${points}px`);
}
