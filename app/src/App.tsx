import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { KeyboardProvider } from '~/common/ui';
import { applyLanguage, i18n } from '~/i18n';
import {
  createDevice,
  createServices,
  ServicesProvider,
  startCrashReports,
} from '~/services';
import { SystemScheme } from '~/styles';
import { Shell } from './Shell';
import { syncModules } from './syncModules';

startCrashReports();
void preventAutoHideAsync();

const device = createDevice();
applyLanguage(device.preferences);
const services = createServices({
  device,
  modules: syncModules,
  language: () => i18n.language,
});

export function App(): ReactElement {
  return (
    <ServicesProvider services={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <SystemScheme>
            <Shell />
          </SystemScheme>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
