export { useBlocking } from './hooks/useBlocking';
export { useIsBlocked } from './hooks/useBlockedPeople';
export { useNeighbour } from './hooks/useNeighbour';
export { BlockedScreen } from './screens/BlockedScreen';
export { DirectoryScreen } from './screens/DirectoryScreen';
export { NeighbourScreen } from './screens/NeighbourScreen';
export { SkillsScreen } from './screens/SkillsScreen';
export { directorySync } from './service/directorySync';
