export { ActiveAlertBanner } from './components/ActiveAlertBanner';
export { AlertsElsewhere } from './components/AlertsElsewhere';
export { RaiseAlertButton } from './components/RaiseAlertButton';
export { AlertScreen } from './screens/AlertScreen';
export { AlertsScreen } from './screens/AlertsScreen';
export { RaiseAlertScreen } from './screens/RaiseAlertScreen';
export { alertsSync } from './service/alertsSync';
