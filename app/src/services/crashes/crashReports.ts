import { scrubEvent } from './scrubEvent';

type SentrySdk = typeof import('./sentrySdk');

let sentry: Promise<SentrySdk | null> = Promise.resolve(null);

/** Without a DSN, Sentry's code is never loaded. */
export async function startCrashReports(
  dsn: string | undefined = process.env.EXPO_PUBLIC_SENTRY_DSN,
  loadSdk: () => Promise<SentrySdk> = () => import('./sentrySdk'),
): Promise<void> {
  if (!dsn) return;
  sentry = loadSdk().then(
    sdk => {
      sdk.init({
        dsn,
        sendDefaultPii: false,
        beforeSend: scrubEvent,
        maxBreadcrumbs: 0,
        // The native SDKs send their own events, which `beforeSend` never sees.
        enableNativeCrashHandling: false,
        enableNdk: false,
        enableAppHangTracking: false,
        enableWatchdogTerminationTracking: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        sendClientReports: false,
      });
      return sdk;
    },
    // A browser that starts offline may not have the SDK's script.
    () => null,
  );
  await sentry;
}

export function reportCrash(error: unknown): void {
  if (__DEV__) console.error(error);
  void sentry.then(sdk => sdk?.captureException(error));
}
