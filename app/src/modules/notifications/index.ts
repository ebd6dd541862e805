export { PermissionBanner } from './components/PermissionBanner';
export { PushNotices } from './components/PushNotices';
export { ReachBanners } from './components/ReachBanners';
export { useQuietAbout } from './hooks/useQuietAbout';
export { UnsubscribeScreen } from './screens/UnsubscribeScreen';
