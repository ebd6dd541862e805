import type { ExpoConfig } from 'expo/config';

const identifier = process.env.DOORSTEP_APP_ID ?? 'org.doorstep.app';

const config: ExpoConfig = {
  name: 'Doorstep',
  slug: 'doorstep',
  version: '1.0.0',
  scheme: 'doorstep',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    // The cache holds door codes and private messages.
    allowBackup: false,
    // Expo's template asks for these; Doorstep uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', bundler: 'metro' },
  plugins: [
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Doorstep opens your photos only when you attach one to a post, a message or your profile.',
        cameraPermission:
          'Doorstep uses the camera only when you take a photo to attach.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
