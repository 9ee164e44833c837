// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './constants/design-tokens';
import englishTexts from './constants/locales/en/native.json';
import portugueseTexts from './constants/locales/pt-PT/native.json';
import { version } from './package.json';
import { UNUSED_PERMISSIONS } from './plugins/unused-permissions';
import { withAccentColor } from './plugins/with-accent-color';
import { withPlaybackService } from './plugins/with-playback-service';
import { withTranslatedWidgetDescription } from './plugins/with-translated-widget-description';
import { withWidgetMidnightUpdate } from './plugins/with-widget-midnight-update';
import { withWidgetPrivacyManifest } from './plugins/with-widget-privacy-manifest';
import { withoutPushEntitlement } from './plugins/without-push-entitlement';

const APP_ID = 'app.brando';
const WIDGET_NAME = 'TodayWidget';
const WIDGET_DESCRIPTION = englishTexts.android.widget_todaywidget_description;

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const apiUrl = process.env.API_URL;
if (!isDevelopmentBuild && !apiUrl?.startsWith('https://')) {
  throw new Error(
    'A release build needs API_URL=https://…; set APP_VARIANT=development for a local server.',
  );
}

const COLLECTED_DATA_TYPES = ['EmailAddress', 'UserID', 'Health', 'Fitness', 'OtherUserContent'];
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  // The app's own defaults, and the app group's for the widget.
  UserDefaults: ['CA92.1', '1C8F.1'],
};

const config: ExpoConfig = {
  name: 'Brando',
  slug: 'brando',
  version,
  scheme: 'brando',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: COLORS.light.accent,
  extra: { apiUrl },
  locales: {
    en: './constants/locales/en/native.json',
    'pt-PT': './constants/locales/pt-PT/native.json',
    pt: './constants/locales/pt-PT/native.json',
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: COLORS.light.accent,
    },
    permissions: [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
      'health.WRITE_EXERCISE',
    ].map((name) => `android.permission.${name}`),
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26, usesCleartextTraffic: isDevelopmentBuild } },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-localization', { supportedLocales: ['en', 'pt-PT'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 112,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/images/splash.png', backgroundColor: COLORS.dark.background },
      },
    ],
    // The plugin's background playback adds a media-controls service, which would stop the music.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: COLORS.light.accent,
        sounds: ['./assets/audio/transition_tone.wav'],
      },
    ],
    ['@kingstinct/react-native-healthkit', { ...englishTexts.ios, background: false }],
    'react-native-health-connect',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: 'Brando',
            description: WIDGET_DESCRIPTION,
            ios: {
              supportedFamilies: ['systemSmall', 'systemMedium'],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [
          require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
          require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
        ],
        widgets: [
          {
            name: WIDGET_NAME,
            label: 'Brando',
            description: WIDGET_DESCRIPTION,
            previewImage: './assets/widget/figure-medium-light.png',
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // Also sets the midnight alarm again after a reboot or a change of time zone.
            updatePeriodMillis: 60 * 60 * 1000,
          },
        ],
      },
    ],
  ],
};

const configWithWidgets = withTranslatedWidgetDescription(
  withWidgetMidnightUpdate(withWidgetPrivacyManifest(config), { widgetName: WIDGET_NAME }),
  {
    widgetName: WIDGET_NAME,
    english: WIDGET_DESCRIPTION,
    portuguese: portugueseTexts.android.widget_todaywidget_description,
  },
);

export default withAccentColor(withPlaybackService(withoutPushEntitlement(configWithWidgets)), {
  light: COLORS.light.accent,
  dark: COLORS.dark.accentGraphic,
});
