import { readdirSync } from 'node:fs';
import { constants, setPriority } from 'node:os';

/**
 * Photos and passwords keep other threads busy, and on a small machine would
 * take the event loop's turn. Only Linux gives each thread its own priority.
 */
export function favourEventLoop(): void {
  if (process.platform !== 'linux') return;
  try {
    for (const thread of readdirSync('/proc/self/task').map(Number)) {
      if (thread === process.pid) continue;
      setPriority(thread, constants.priority.PRIORITY_BELOW_NORMAL);
    }
  } catch {
    // A sandbox may refuse, or the priority may be lower already.
  }
}

/** The same, as code that a thread which starts later runs on itself. */
export const GIVE_WAY =
  process.platform === 'linux'
    ? `try { require('node:os').setPriority(${constants.priority.PRIORITY_BELOW_NORMAL}); } catch {}`
    : '';
