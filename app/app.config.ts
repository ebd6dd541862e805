import type { ExpoConfig } from 'expo/config';

const identifier = process.env.DOORSTEP_APP_ID ?? 'org.doorstep.app';
const mark = './assets/mark.png';
const blue = '#1570B8';

const config: ExpoConfig = {
  name: 'Doorstep',
  slug: 'doorstep',
  version: '1.2.0',
  scheme: 'doorstep',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: mark,
      monochromeImage: mark,
      backgroundColor: blue,
    },
    // The cache holds door codes and private messages. A transfer to a new phone
    // ignores this, and follows expo-secure-store's rules, which take no file.
    allowBackup: false,
    // Expo's template asks for these; Doorstep uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  locales: {
    fr: {
      ios: {
        NSPhotoLibraryUsageDescription:
          'Doorstep n’ouvre vos photos que lorsque vous en joignez une à une publication, un message ou votre profil.',
        NSCameraUsageDescription:
          'Doorstep n’utilise l’appareil photo que lorsque vous prenez une photo à joindre.',
      },
    },
  },
  web: { output: 'single', bundler: 'metro' },
  plugins: [
    './plugins/withoutIosBackups',
    './plugins/withoutAndroidReporting',
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-splash-screen',
      { image: mark, imageWidth: 240, backgroundColor: blue },
    ],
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
