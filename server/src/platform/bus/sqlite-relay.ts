// SQLite has one server, but commands run beside it. They leave their events
// in a table, which the server empties.
import type { Context } from '../context';
import { inChunks } from '../database/chunks';
import type { Db } from '../database/database';
import { newId } from '../ids';
import type { BusEvent, Relay } from './bus';

const POLL_MS = 250;

export function relayToServer(db: Db): Relay {
  const pending: BusEvent[] = [];
  async function flush(): Promise<void> {
    for (const events of inChunks(pending.splice(0))) {
      const rows = events.map(event => ({
        id: newId(),
        event: JSON.stringify(event),
      }));
      await db.insertInto('relayedEvents').values(rows).execute();
    }
  }
  return {
    listening: false,
    send: event => pending.push(event),
    flush,
    close: flush,
  };
}

export function relayFromCommands({ db, bus, log }: Context): Relay {
  async function collect(): Promise<void> {
    const any = db.selectFrom('relayedEvents').select('id').limit(1);
    if (!(await any.executeTakeFirst())) return;
    const rows = await db.deleteFrom('relayedEvents').returningAll().execute();
    for (const { event } of rows.sort((a, b) => (a.id < b.id ? -1 : 1))) {
      bus.deliver(JSON.parse(event) as BusEvent);
    }
  }
  const timer = setInterval(() => {
    collect().catch(err => log.debug({ err }, 'Events were not collected'));
  }, POLL_MS);
  return {
    listening: true,
    send() {},
    async flush() {},
    close: async () => clearInterval(timer),
  };
}
