import type { SecretStore } from '../device/types';
import { Turns } from '../util/Turns';

const CURRENT = 'doorstep.session';
const RETIRED = 'doorstep.retiredTokens';

export interface StoredSession {
  token: string;
  userId: string;
}

// A phone's secure store can fail for a moment, and work at the next call.
const twice = <T>(attempt: () => Promise<T>): Promise<T> =>
  attempt().catch(attempt);

/** The session's token, and those of past sessions that the server has yet to end. */
export class TokenVault {
  private readonly turns = new Turns();

  constructor(private readonly secrets: SecretStore) {}

  current(): Promise<StoredSession | null> {
    return this.read(CURRENT);
  }

  store(session: StoredSession): Promise<void> {
    return twice(() => this.secrets.set(CURRENT, JSON.stringify(session)));
  }

  /** Leaves alone a newer token, which another tab may have stored. */
  async forget(token: string): Promise<void> {
    if ((await this.current())?.token !== token) return;
    await twice(() => this.secrets.remove(CURRENT));
  }

  async retired(): Promise<string[]> {
    return (await this.read<string[]>(RETIRED)) ?? [];
  }

  retire(token: string): Promise<void> {
    return this.changeRetired(tokens => [...tokens, token]);
  }

  markEnded(token: string): Promise<void> {
    return this.changeRetired(tokens => tokens.filter(t => t !== token));
  }

  private changeRetired(change: (tokens: string[]) => string[]): Promise<void> {
    return this.turns.take(RETIRED, async () => {
      const tokens = change(await this.retired());
      await twice(() =>
        tokens.length > 0
          ? this.secrets.set(RETIRED, JSON.stringify(tokens))
          : this.secrets.remove(RETIRED),
      );
    });
  }

  private async read<T>(key: string): Promise<T | null> {
    return JSON.parse((await twice(() => this.secrets.get(key))) ?? 'null');
  }
}
