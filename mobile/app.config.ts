/// <reference types="node" />
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

export const BRAND = { blue: '#014F8F', white: '#FFFFFF', teal: '#26D3C2', night: '#121212' };

const APP_ID = 'com.rovedesk.app';

// Absolute, so that another Expo project can take this config as its own.
const icon = (name: string): string => join(__dirname, 'assets/icons', `${name}.png`);

/** Android caps AsyncStorage at 6 MB, far less than 5,000 saved tickets take. */
const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return gradle;
  });

const config: ExpoConfig = {
  name: 'Rovedesk',
  slug: 'rovedesk',
  version: '1.0.0',
  scheme: 'rovedesk',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: icon('icon'),
  // The web app is served by its server, so there an empty address means its own origin.
  extra: { apiUrl: process.env.ROVEDESK_API_URL?.trim().replace(/\/+$/, '') ?? '' },
  experiments: { baseUrl: '/app' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // For Save Image in the share sheet.
      NSPhotoLibraryAddUsageDescription: 'Rovedesk saves an unsent photo when you ask it to.',
    },
  },
  android: {
    package: APP_ID,
    // A backup would carry customers' tickets off the phone, and restore work already sent.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: icon('adaptive'),
      monochromeImage: icon('adaptive'),
      backgroundColor: BRAND.blue,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: icon('favicon'), themeColor: BRAND.blue },
  plugins: [
    'expo-background-task',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: icon('notification'), color: BRAND.blue }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Rovedesk uses the camera to attach photos to a ticket.',
        photosPermission: 'Rovedesk attaches the photos that you choose to a ticket.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: icon('splash'),
        imageWidth: 140,
        backgroundColor: BRAND.blue,
        dark: { image: icon('splash-dark'), backgroundColor: BRAND.night },
      },
    ],
  ],
};

export default withLargerStorage(config);
