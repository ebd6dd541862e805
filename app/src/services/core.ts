// The services that need neither React Native nor a browser, so Node can run them.
export type { Api } from './api/Api';
export { ApiError } from './api/ApiError';
export { CacheWriter } from './cache/CacheWriter';
export { byCursor, fetchEveryPage, placeInPages } from './cache/pages';
export {
  refetchOutdated,
  refreshQueries,
  type Deferrable,
} from './cache/queryClient';
export { communityKey, unsaved } from './cache/queryKeys';
export { createServices, type AppServices } from './createServices';
export type { Device, LocalFile, Shelf } from './device/types';
export { rewriteQueued } from './outbox/rewrite';
export type { Delivery, OutboxItem } from './outbox/types';
export {
  defineOutboxKind,
  type ItemSummary,
  type OutboxKind,
  type Services,
  type SyncModule,
} from './types';
export { Observable, type Cancel, type Watchable } from './util/Observable';
export { derive, sameOrNext } from './util/derive';
export { Turns } from './util/Turns';
