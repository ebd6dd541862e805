import type { SyncModule } from '~/services';

/** Each feature's outbox kinds, frame handlers and catch-up. */
export const syncModules: SyncModule[] = [];
