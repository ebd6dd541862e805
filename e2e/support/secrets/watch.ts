import type { Page } from '@playwright/test';

import { hashSecret } from '../../../server/src/platform/ids';
import type { TestServer } from '../../../server/src/testing';
import type { Role } from '../../../server/src/testing/security/roles';
import {
  addressesIn,
  type Channel,
  leaksIn,
  planted,
  secretsIn,
} from '../../../server/src/testing/security/secrets';
import { stored, storedToken } from './device';
import { type Answer, type Call, tapCalls } from './responses';

interface Reader {
  role: Role;
  email?: string;
}

type Watched = Pick<TestServer, 'url' | 'ctx' | 'logs' | 'mailbox'>;

const nobody: Reader = { role: 'signedOut' };

/** A device may keep what one of these may tell its owner. */
const cachedChannels: Channel[] = [
  'listInfo',
  'listMessages',
  'listMembers',
  'listCommunities',
  'listReports',
];

const holdsSecret = (text: string) =>
  secretsIn(text).length + addressesIn(text).length > 0;

/** Searches all that leaves a server for the planted secrets, and for anyone's e-mail address. */
export class SecretWatch {
  private readonly findings: Promise<string[]>[] = [];
  private readonly homes: string[] = [];
  private readonly roles = new Map<string, Role>();
  private readonly lastKnown = new Map<string, Reader>();
  private isExcused = false;
  readonly stop: () => void;

  constructor(private readonly server: Watched) {
    this.stop = tapCalls(server.url, call => this.hearCall(call));
  }

  /** Starts afresh on a community that the secrets were just written into, and on the members whom they concern. */
  follow(
    communityId: string,
    people: Partial<Record<'hidden' | 'author', { id: string }>>,
  ): void {
    this.findings.length = 0;
    this.homes.push(communityId);
    for (const [role, { id }] of Object.entries(people))
      this.roles.set(id, role as Role);
  }

  hearCall({ token, answers }: Call): void {
    const before = this.readerOf(token);
    const search = async ([route, text]: Answer) => {
      if (!holdsSecret(text)) return [];
      // A call can change its caller: signing in gives a token, and leaving takes a role.
      const given = /"token":"([^"]+)"/.exec(text)?.[1];
      const readers = [await before, await this.readerOf(given ?? token)];
      const [first, second] = readers.map(({ role, email }) =>
        leaksIn(text, route, role, email),
      );
      return first.length < second.length ? first : second;
    };
    this.findings.push(
      answers.then(async all => (await Promise.all(all.map(search))).flat()),
    );
  }

  /** Pushes are frames too. */
  hearFrame(frame: { type: string }, token: string | null): void {
    const text = JSON.stringify(frame);
    if (!holdsSecret(text)) return;
    this.findings.push(
      this.readerOf(token).then(({ role, email }) =>
        leaksIn(text, `${frame.type} frame` as Channel, role, email),
      ),
    );
  }

  /** For text that no secret may ever be in. */
  hearPublic(text: string, where: string): void {
    this.findings.push(
      Promise.resolve(
        [...secretsIn(text), ...addressesIn(text)].map(
          leak => `${leak} reached ${where}`,
        ),
      ),
    );
  }

  /** What a device keeps that its present owner, if it has one, may not. */
  async leaksOn(page: Page): Promise<string[]> {
    const { role, email } = await this.readerOf(await storedToken(page));
    const text = (await stored(page))
      // What was said in a thread stays theirs, a door code included.
      .replaceAll(
        `${planted.privateMessage} ${planted.doorCode}`,
        planted.privateMessage,
      );
    const isAllowed = (found: string) =>
      cachedChannels.some(
        channel => leaksIn(found, channel, role, email).length === 0,
      );
    return [...secretsIn(text).map(name => planted[name]), ...addressesIn(text)]
      .filter(found => !isAllowed(found))
      .map(found => `${found} stayed on the device of ${role}`);
  }

  /** For the journey that leaks on purpose. */
  excuse(): void {
    this.isExcused = true;
  }

  /** All that has leaked so far, in the server's mail and log too. */
  async leaks(): Promise<string[]> {
    if (this.isExcused) return [];
    const { mailbox, logs } = this.server;
    this.hearPublic(logs.join(''), 'the log');
    const mailed = mailbox.all.flatMap(mail =>
      leaksIn(JSON.stringify(mail), 'mail', 'outsider', mail.to),
    );
    const heard = await Promise.all(this.findings);
    return [...new Set([...heard.flat(), ...mailed])];
  }

  /** Remembers each token's owner, for when the session has ended or the server is stopped. */
  private async readerOf(token: string | null): Promise<Reader> {
    if (!token) return nobody;
    const reader = await this.lookUp(token).catch(() => null);
    if (reader) this.lastKnown.set(token, reader);
    return this.lastKnown.get(token) ?? nobody;
  }

  private async lookUp(token: string): Promise<Reader | null> {
    const rows = await this.server.ctx.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('memberships', 'memberships.userId', 'users.id')
      .select(['users.id', 'email', 'communityId', 'role', 'status'])
      .where('sessions.id', '=', hashSecret(token))
      .execute();
    if (rows.length === 0) return null;
    const email = rows[0].email ?? undefined;
    const place = rows.find(row => this.homes.includes(row.communityId ?? ''));
    if (!place) return { role: 'outsider', email };
    const role = place.status === 'active' ? place.role! : 'removed';
    return { role: this.roles.get(place.id) ?? role, email };
  }
}
