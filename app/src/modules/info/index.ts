export { useInfoEntries } from './hooks/useInfoEntries';
export { DocumentScreen } from './screens/DocumentScreen';
export { InfoFormScreen } from './screens/InfoFormScreen';
export { InfoScreen } from './screens/InfoScreen';
export { infoSync } from './service/infoSync';
export { dialLink } from './utils/dialLink';
