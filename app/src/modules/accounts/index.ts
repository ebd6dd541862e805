import type { SyncModule } from '~/services';
import { shareLanguage, storeLanguage } from './service/language';

export { AccountSettings } from './components/AccountSettings';
export { DeleteAccountRow, SignOutRow } from './components/ExitRows';
export { useAuthOptions } from './hooks/useAuthOptions';
export { ChangePasswordScreen } from './screens/ChangePasswordScreen';
export { ConfirmAddressScreen } from './screens/ConfirmAddressScreen';
export { NewPasswordScreen } from './screens/NewPasswordScreen';
export { RedeemLinkScreen } from './screens/RedeemLinkScreen';
export { RequestLinkScreen } from './screens/RequestLinkScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';

export const accountsSync: SyncModule = {
  outbox: [storeLanguage],
  resync: shareLanguage,
};
