import type { Residence, SignedIn, User } from '@doorstep/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Api } from '../api/Api';
import { ApiError } from '../api/ApiError';
import type { AccountStorage, Device } from '../device/types';
import { Chore } from '../util/Chore';
import { Observable, whenTrue, type Cancel } from '../util/Observable';
import { Turns } from '../util/Turns';
import {
  fetchProfile,
  loadProfile,
  removeProfile,
  saveProfile,
  type Profile,
} from './profile';
import { TokenVault, type StoredSession } from './TokenVault';

const FAILED_STARTS_BEFORE_WELCOME = 3;

export interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  user: User | null;
  memberships: Residence[];
  active: Residence | null;
}

/** The services that run for a signed-in account. */
export interface AccountRuntime {
  start(): void;
  /** Drops what the device holds of every other community. */
  keepOnly(communityIds: string[]): void;
  stop(): void;
}

type PrepareAccount = (
  session: StoredSession,
  storage: AccountStorage,
) => Promise<AccountRuntime>;

interface OpenAccount extends StoredSession {
  storage: AccountStorage;
  runtime: AccountRuntime;
  profile: Profile;
}

const nobody = { user: null, memberships: [], active: null };

const isDeadToken = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 401;

export class Session {
  readonly state = new Observable<SessionState>({
    status: 'starting',
    ...nobody,
  });

  private account: OpenAccount | null = null;
  private readonly vault: TokenVault;
  private readonly turns = new Turns();
  private failedStarts = 0;
  private refreshesStarted = 0;
  private refreshApplied = 0;
  private endRetiredTokens?: Chore;

  constructor(
    private readonly device: Device,
    private readonly api: Api,
    private readonly prepareAccount: PrepareAccount,
  ) {
    this.vault = new TokenVault(device.secrets);
  }

  get token(): string | null {
    return this.account?.token ?? null;
  }

  start(): Cancel {
    const { device } = this;
    const resume = new Chore(device, () => this.inTurn(() => this.resume()));
    const retire = new Chore(device, () => this.endRetired());
    this.endRetiredTokens = retire;
    const stops = [
      resume.stop,
      retire.stop,
      device.tabs.listen('session', resume.request),
      whenTrue(device.hasNetwork, retire.request),
    ];
    resume.request();
    retire.request();
    return () => {
      stops.forEach(stop => stop());
      void this.inTurn(async () => this.close('starting'));
    };
  }

  signIn = ({ token, user }: SignedIn): Promise<void> =>
    this.inTurn(async () => {
      const former = this.account;
      const session = { token, userId: user.id };
      await this.vault.store(session);
      await this.open(session);
      this.device.tabs.announce('session');
      if (former && former.token !== token) await this.retire(former.token);
    });

  /** Wipes the account from the device at once; the server is told when it can be. */
  signOut = (): Promise<void> => {
    const account = this.account;
    return this.inTurn(async () => {
      if (!account) return;
      this.close('signedOut');
      await Promise.all([
        this.vault.forget(account.token),
        this.retire(account.token),
        account.storage.wipe(),
        this.device.forgetDownloads(),
      ]);
      this.device.tabs.announce('session');
    });
  };

  /** The server ended the session. Unsent items and drafts wait for their author. */
  expire = (token: string): void => {
    this.inTurn(async () => {
      if (this.account?.token !== token) return;
      await Promise.all([this.leave(), this.vault.forget(token)]);
    }).catch(this.device.reportError);
  };

  refresh = async (): Promise<void> => {
    const account = this.account;
    if (!account) return;
    const number = ++this.refreshesStarted;
    const { user, memberships } = await fetchProfile(this.api);
    if (this.account !== account || number < this.refreshApplied) return;
    this.refreshApplied = number;

    const ids = memberships.map(({ community }) => community.id);
    const hasLeftOne = account.profile.memberships.some(
      ({ community }) => !ids.includes(community.id),
    );
    if (hasLeftOne) account.runtime.keepOnly(ids);
    await this.update(account, { user, memberships });
  };

  selectCommunity = (activeCommunityId: string): void => {
    if (this.account) void this.update(this.account, { activeCommunityId });
  };

  private inTurn(task: () => Promise<void>): Promise<void> {
    return this.turns.take('session', task);
  }

  /** Follows the stored token: at start, and when another tab changes it. */
  private async resume(): Promise<void> {
    let stored: StoredSession | null = null;
    try {
      stored = await this.vault.current();
      if (!stored) await this.leave();
      else if (stored.token !== this.token) await this.open(stored);
    } catch (error) {
      if (stored && isDeadToken(error)) {
        await this.vault.forget(stored.token);
        return this.leave();
      }
      // The token stays, so a later attempt can still sign in with it.
      if (++this.failedStarts >= FAILED_STARTS_BEFORE_WELCOME) {
        if (!this.account) this.close('signedOut');
      }
      throw error;
    }
  }

  private async open(session: StoredSession): Promise<void> {
    const sameAccount =
      this.account?.userId === session.userId ? this.account : null;
    if (this.account && !sameAccount) await this.leave();

    const storage =
      sameAccount?.storage ?? (await this.device.openStorage(session.userId));
    const profile =
      (await loadProfile(storage.kept)) ??
      (await fetchProfile(this.api.withToken(session.token)));
    const runtime = await this.prepareAccount(session, storage);
    sameAccount?.runtime.stop();
    this.account = { ...session, storage, runtime, profile };
    runtime.start();
    await this.update(this.account, {});
  }

  private close(status: 'starting' | 'signedOut'): void {
    const account = this.account;
    this.account = null;
    this.state.set({ status, ...nobody });
    account?.runtime.stop();
  }

  /** Closes the account and erases all that can be fetched again. */
  private async leave(): Promise<void> {
    const storage = this.account?.storage;
    this.close('signedOut');
    if (!storage) return;
    await Promise.all([
      storage.cache.clear(''),
      removeProfile(storage.kept),
      this.device.forgetDownloads(),
    ]);
  }

  private update(
    account: OpenAccount,
    change: Partial<Profile>,
  ): Promise<void> {
    const profile = replaceEqualDeep(account.profile, {
      ...account.profile,
      ...change,
    });
    account.profile = profile;
    const { user, memberships, activeCommunityId } = profile;
    const active =
      memberships.find(({ community }) => community.id === activeCommunityId) ??
      memberships[0] ??
      null;
    const shown = this.state.get();
    if (
      shown.user !== user ||
      shown.memberships !== memberships ||
      shown.active !== active
    ) {
      this.state.set({ status: 'signedIn', user, memberships, active });
    }
    return saveProfile(account.storage.kept, profile);
  }

  private async retire(token: string): Promise<void> {
    await this.vault.retire(token);
    this.endRetiredTokens?.request();
  }

  private async endRetired(): Promise<void> {
    for (const token of await this.vault.retired()) {
      try {
        await this.api.withToken(token).call('signOut');
      } catch (error) {
        if (!isDeadToken(error)) throw error;
      }
      await this.vault.markEnded(token);
    }
  }
}
