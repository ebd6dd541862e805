import { MINUTE, SECOND } from './clock';
import type { Context } from './context';

export interface Job {
  name: string;
  everyMs: number;
  /** Finds its own work by the clock, so that an extra run does no harm. */
  run(ctx: Context): Promise<void>;
}

const TICK_MS = 5 * SECOND;
/** How long a job stays with a server that may have died running it. */
const LEASE_MS = 5 * MINUTE;

async function runIfDue(ctx: Context, job: Job): Promise<void> {
  const now = ctx.clock.now();
  const claimed = await ctx.db
    .insertInto('jobs')
    .values({ name: job.name, dueAt: now + LEASE_MS })
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet({ dueAt: now + LEASE_MS })
        .where('jobs.dueAt', '<=', now),
    )
    .returning('name')
    .executeTakeFirst();
  if (!claimed) return;
  await job.run(ctx);
  await ctx.db
    .updateTable('jobs')
    .set({ dueAt: now + job.everyMs })
    .where('name', '=', job.name)
    .execute();
}

export function jobsOf(ctx: Context): Job[] {
  return ctx.modules.flatMap(module => module.jobs ?? []);
}

/** Of the servers that share a database, the one that claims a job runs it. */
export async function runDueJobs(ctx: Context): Promise<void> {
  const waiting = await ctx.db
    .selectFrom('jobs')
    .select('name')
    .where('dueAt', '>', ctx.clock.now())
    .execute();
  for (const job of jobsOf(ctx)) {
    if (waiting.some(({ name }) => name === job.name)) continue;
    await runIfDue(ctx, job).catch(err =>
      ctx.log.error({ err, job: job.name }, 'A timed job failed'),
    );
  }
}

/** Returns a function that stops them, once the one in hand has finished. */
export function startJobs(ctx: Context): () => Promise<void> {
  let running: Promise<void> | null = null;
  const timer = setInterval(() => {
    ctx.mail.wake();
    running ??= runDueJobs(ctx)
      .catch(err => ctx.log.warn({ err }, 'Timed jobs cannot start'))
      .finally(() => (running = null));
  }, TICK_MS);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
