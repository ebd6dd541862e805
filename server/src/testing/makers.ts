import { randomBytes } from 'node:crypto';
import type { CommunityInput, Language, Role } from '@doorstep/contract';
import sharp from 'sharp';
import { createUser, startSession } from '../modules/accounts';
import {
  addMember,
  createCommunity,
  type MemberDetails,
} from '../modules/communities';
import type { Context } from '../platform/context';
import { TestClient } from './client';

/** Its context is replaced at each restart. */
interface Host {
  ctx: Context;
  url: string;
}

export class TestPerson extends TestClient {
  constructor(
    serverUrl: string,
    override readonly token: string,
    readonly id: string,
    readonly email: string,
    readonly displayName: string,
  ) {
    super(serverUrl, token);
  }
}

export interface PersonOptions {
  email?: string;
  emailConfirmed?: boolean;
  language?: Language;
}

export type MemberOptions = PersonOptions & MemberDetails & { role?: Role };

export interface TestCommunity {
  id: string;
  name: string;
  /** For the routes under /communities/:communityId. */
  params: { communityId: string };
  referent: TestPerson;
  /** Admits a new person by this name, or someone who exists. */
  addMember(
    who?: string | TestPerson,
    options?: MemberOptions,
  ): Promise<TestPerson>;
}

/** Someone signed in, with a confirmed address and no community. */
export async function makePerson(
  { ctx, url }: Host,
  displayName: string,
  options: PersonOptions,
): Promise<TestPerson> {
  const {
    email = `${randomBytes(6).toString('hex')}@example.org`,
    emailConfirmed = true,
    language = 'en',
  } = options;
  return ctx.transaction(async tx => {
    const user = { email, emailConfirmed, language, displayName };
    const id = await createUser(ctx, tx, user);
    const token = await startSession(ctx, tx, id);
    const person = new TestPerson(url, token, id, email, displayName);
    person.language = language;
    return person;
  });
}

export async function makeCommunity(
  host: Host,
  input: Partial<CommunityInput>,
): Promise<TestCommunity> {
  const { community } = await createCommunity(host.ctx, {
    name: 'Les Tilleuls',
    type: 'coownership',
    city: 'Lyon',
    neighbourhood: 'Croix-Rousse',
    country: 'FR',
    timeZone: 'Europe/Paris',
    ...input,
  });
  const params = { communityId: community.id };

  const admit: TestCommunity['addMember'] = async (
    who = 'Neighbour',
    options = {},
  ) => {
    const person =
      typeof who === 'string' ? await makePerson(host, who, options) : who;
    const place = { ...params, userId: person.id };
    const { role = 'member' } = options;
    await host.ctx.transaction(tx =>
      addMember(host.ctx, tx, { ...place, role }, options),
    );
    return person;
  };

  return {
    id: community.id,
    name: community.name,
    params,
    referent: await admit('Rita Referent', { role: 'referent' }),
    addMember: admit,
  };
}

export function makePhoto(width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

/** The smallest PDF that readers open: one blank page. */
export function makePdf(): Buffer {
  return Buffer.from(
    [
      '%PDF-1.4',
      '1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj',
      '2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj',
      '3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 200 200]>> endobj',
      'trailer <</Root 1 0 R>>',
      '%%EOF',
    ].join('\n'),
  );
}
