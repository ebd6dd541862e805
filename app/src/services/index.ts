export * from './core';
export { reportCrash, startCrashReports } from './crashes/crashReports';
export { createDevice } from './device/createDevice';
export { pickDocument } from './files/pickDocument';
export { pickPhoto } from './files/pickPhoto';
export { useFileSource } from './files/useFileSource';
export { useDraft, useDraftFile } from './hooks/useDraft';
export { useIsInForeground } from './hooks/useIsInForeground';
export { useIsOffline } from './hooks/useIsOffline';
export {
  useOutboxItems,
  useRefusedItems,
  useUnsentCount,
} from './hooks/useOutbox';
export { usePushPermission } from './hooks/usePushPermission';
export {
  useActiveCommunity,
  useMe,
  useMemberships,
  useSession,
} from './hooks/useSession';
export { useWatched } from './hooks/useWatched';
export { openExternal } from './links/openExternal';
export { ServicesProvider, useServices } from './ServicesProvider';
