export { RequestCard } from './components/RequestCard';
export { useHelpBadge } from './hooks/useHelpActivity';
export { AskScreen } from './screens/AskScreen';
export { EditRequestScreen } from './screens/EditRequestScreen';
export { HelpScreen } from './screens/HelpScreen';
export { RequestScreen } from './screens/RequestScreen';
export { helpSync } from './service/helpSync';
