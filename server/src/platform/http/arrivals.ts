import type { Server } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND } from '../clock';

const PATIENCE_MS = SECOND;

/**
 * Node accepts one connection in each turn of the event loop. If those who are
 * in made the turns long, a crowd would overflow the system's queue, and wait up
 * to 15 s to try again. The function returned waits while each turn brings more.
 */
export function afterArrivals(server: Server): () => Promise<void> {
  let accepted = 0;
  let waiting: Promise<void> | null = null;
  server.on('connection', () => accepted++);

  async function wait(): Promise<void> {
    const end = performance.now() + PATIENCE_MS;
    let before;
    // The rest of this turn accepts nobody.
    await nextTurn();
    do {
      before = accepted;
      await nextTurn();
    } while (accepted > before && performance.now() < end);
    waiting = null;
  }
  return () => (waiting ??= wait());
}
