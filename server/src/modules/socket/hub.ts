import type { ServerFrame } from '@doorstep/contract';
import { SECOND } from '../../platform/clock';
import { type Context, perServer } from '../../platform/context';
import type { Session } from '../../platform/http/handlers';
import { type Connection, encodeFrame } from './connection';

export const SWEEP_MS = 5 * SECOND;
const SWEEPS_FOR_HELLO = 2;
const SWEEPS_BEFORE_PING = 6;
const SWEEPS_BEFORE_DEATH = 12;
/** Past this, a person's oldest socket is closed. */
export const MOST_SOCKETS_EACH = 50;

/** This server's open sockets. */
class Hub {
  readonly all = new Set<Connection>();
  /** Tells a hello that its session may have ended while it was being read. */
  endings = 0;
  readonly #byUser = new Map<string, Connection[]>();

  constructor({ bus }: Context) {
    bus.on('frame', ({ userIds, frame }) => this.#deliver(userIds, frame));
    bus.on('sessionsEnded', ({ userId, sessionIds }) => {
      this.endings++;
      for (const connection of this.#byUser.get(userId) ?? []) {
        if (sessionIds.includes(connection.session?.id ?? '')) {
          connection.close('unauthenticated');
        }
      }
    });
    bus.on('gap', () => this.closeAll());
  }

  admit(connection: Connection, session: Session): void {
    connection.session = session;
    const theirs = [...(this.#byUser.get(session.userId) ?? []), connection];
    if (theirs.length > MOST_SOCKETS_EACH) theirs.shift()?.close('misbehaving');
    this.#byUser.set(session.userId, theirs);
  }

  forget(connection: Connection): void {
    this.all.delete(connection);
    if (!connection.session) return;
    const { userId } = connection.session;
    const rest = this.#byUser.get(userId)?.filter(each => each !== connection);
    if (rest?.length) this.#byUser.set(userId, rest);
    else this.#byUser.delete(userId);
  }

  closeAll(): void {
    for (const connection of this.all) connection.close('restart');
  }

  /** Pings the silent, and ends those who never said hello or never answer. */
  sweep(): void {
    for (const connection of this.all) {
      connection.framesSinceSweep = 0;
      const silence = ++connection.silentSweeps;
      const saidHello = connection.session ?? connection.early;
      if (silence >= SWEEPS_BEFORE_DEATH) connection.socket.terminate();
      else if (!saidHello && silence >= SWEEPS_FOR_HELLO) {
        connection.close('misbehaving');
      } else if (silence === SWEEPS_BEFORE_PING) connection.socket.ping();
    }
  }

  #deliver(userIds: string[], frame: ServerFrame): void {
    let bytes: Buffer | undefined;
    for (const userId of userIds) {
      for (const connection of this.#byUser.get(userId) ?? []) {
        connection.write((bytes ??= encodeFrame(frame)));
      }
    }
  }
}

export const hubOf = perServer(ctx => new Hub(ctx));
