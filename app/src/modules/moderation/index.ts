export { AdminButton } from './components/AdminButton';
export { AdminScreen } from './screens/AdminScreen';
export { CodesScreen } from './screens/CodesScreen';
export { MembersScreen } from './screens/MembersScreen';
export { ReportScreen } from './screens/ReportScreen';
export { ReportsScreen } from './screens/ReportsScreen';
export { moderationSync } from './service/moderationSync';
