import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from 'expo/config-plugins';

const switchedOff = {
  // The web view would tell Google of the pages that it opens, and of its use.
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
  'android.webkit.WebView.MetricsOptOut': 'true',
  // From Android 11, Sentry reports a frozen app by itself, unscrubbed, whatever `init` is given.
  'io.sentry.anr.enable': 'false',
};

const withoutAndroidReporting: ConfigPlugin = config =>
  withAndroidManifest(config, project => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(project.modResults);
    for (const [name, value] of Object.entries(switchedOff)) {
      addMetaDataItemToMainApplication(application, name, value);
    }
    return project;
  });

export default withoutAndroidReporting;
