export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { SettingsScreen } from './screens/SettingsScreen';
