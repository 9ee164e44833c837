/** @jest-environment node */
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { COLORS, FONT_FAMILIES } from '@/constants/design-tokens';

// A copy, so that a developer's own android/ and ios/ directories stay as they are.
const PROJECT = path.resolve('build/prebuild');
const INPUTS = ['app.config.ts', 'assets', 'constants', 'package.json', 'plugins', 'tsconfig.json'];
const environment = {
  ...process.env,
  API_URL: 'https://api.example.com',
  APP_VARIANT: '',
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
};

const runPackageBinary = (name, args, cwd) =>
  execFileSync(path.resolve('node_modules/.bin', name), args, {
    cwd,
    env: environment,
    encoding: 'utf8',
    stdio: 'pipe',
  });
const readOutput = (file) => readFileSync(path.join(PROJECT, file), 'utf8');
const runAutolinking = (command, platform) =>
  JSON.parse(
    runPackageBinary('expo-modules-autolinking', [command, '--platform', platform, '--json'], '.'),
  );
const listLinkedPackages = (platform) =>
  runAutolinking('resolve', platform).modules.map(({ packageName }) => packageName);

/** The manifests that Gradle merges from npm packages. Their Maven dependencies can add more. */
function readLibraryManifests() {
  const packageNames = [
    ...listLinkedPackages('android'),
    ...Object.keys(runAutolinking('react-native-config', 'android').dependencies),
  ];
  const manifestPaths = packageNames
    .map((name) => path.resolve('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

let manifest, application, infoPlist, entitlements;

beforeAll(async () => {
  rmSync(PROJECT, { recursive: true, force: true });
  for (const input of INPUTS) cpSync(input, path.join(PROJECT, input), { recursive: true });
  runPackageBinary('expo', ['prebuild', '--no-install'], PROJECT);
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(PROJECT, 'android/app/src/main/AndroidManifest.xml'),
  ));
  [application] = manifest.application;
  infoPlist = plist.parse(readOutput('ios/Brando/Info.plist'));
  entitlements = plist.parse(readOutput('ios/Brando/Brando.entitlements'));
}, 300_000);

describe('Android', () => {
  test('requests only the permissions in use, its libraries’ included', async () => {
    const entries = [{ manifest }, ...(await readLibraryManifests())].flatMap(
      (document) => document.manifest['uses-permission'] ?? [],
    );
    const getName = ({ $ }) => $['android:name'].replace('android.permission.', '');
    const blockedNames = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    const permissions = entries.map(getName).filter((name) => !blockedNames.includes(name));

    expect([...new Set(permissions)].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'health.WRITE_EXERCISE',
    ]);
  });

  test('declares one foreground service, for media playback', () => {
    const services = application.service
      .map(({ $ }) => $)
      .filter((service) => service['android:foregroundServiceType']);

    expect(services).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaPlayback',
      },
    ]);
  });

  test('excludes the database from backups and device transfers', () => {
    const rules = readFileSync(
      'node_modules/expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml',
      'utf8',
    );

    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
    expect(rules.match(/<include domain="\w+"/g)).toEqual(
      Array(2).fill('<include domain="sharedpref"'),
    );
  });

  test('refuses plain HTTP', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
  });

  test('opens brando:// links only', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toEqual(['brando']);
  });

  test('gives system dialogs the app’s accent colour in both themes', () => {
    const readResource = (file) => readOutput(`android/app/src/main/res/${file}`);

    expect(readResource('values/styles.xml')).toContain('"colorAccent">@color/colorAccent<');
    expect(readResource('values/colors.xml')).toContain(`"colorAccent">${COLORS.light.accent}<`);
    expect(readResource('values-night/colors.xml')).toContain(
      `"colorAccent">${COLORS.dark.accentGraphic}<`,
    );
  });

  test('has the minimum SDK that Health Connect needs', () => {
    expect(readOutput('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  test('links the activity listener that registers Health Connect’s permission prompt', () => {
    expect(listLinkedPackages('android')).toContain('react-native-health-connect');
  });

  test('bundles the widget’s fonts under their family names', () => {
    expect(readdirSync(path.join(PROJECT, 'android/app/src/main/assets/fonts')).sort()).toEqual([
      `${FONT_FAMILIES.semiBold}.ttf`,
      `${FONT_FAMILIES.bold}.ttf`,
    ]);
  });

  test('translates the widget’s description', () => {
    expect(readOutput('android/app/src/main/res/values-b+pt+PT/strings.xml')).toMatch(
      /widget_todaywidget_description.*O treino de hoje/,
    );
  });

  test('bundles the transition sound', () => {
    expect(existsSync(path.join(PROJECT, 'android/app/src/main/res/raw/transition_tone.wav'))).toBe(
      true,
    );
  });

  test('registers a widget provider that redraws at midnight', () => {
    expect(application.receiver.map(({ $ }) => $['android:name'])).toEqual(['.widget.TodayWidget']);
    expect(readOutput('android/app/src/main/java/app/brando/widget/TodayWidget.java')).toContain(
      'AlarmManager.RTC, midnightMs',
    );
  });

  test('links the local module, and not the iOS widget packages', () => {
    const packages = listLinkedPackages('android');

    expect(packages).toContain('brando-device');
    expect(packages).not.toContain('expo-widgets');
  });
});

describe('iOS', () => {
  test('has audio as its only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('has only the entitlements in use', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.app.brando'],
    });
  });

  test('asks for neither the microphone nor Face ID', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
    expect(infoPlist).not.toHaveProperty('NSFaceIDUsageDescription');
  });

  test('translates the health usage description', () => {
    expect(infoPlist.NSHealthUpdateUsageDescription).toContain('your sessions');
    expect(readOutput('ios/Brando/Supporting/pt-PT.lproj/InfoPlist.strings')).toMatch(
      /NSHealthUpdateUsageDescription.*seus treinos/,
    );
  });

  test('refuses plain HTTP', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('opens brando:// links', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'brando',
    );
  });

  test('bundles the transition sound', () => {
    expect(readOutput('ios/Brando.xcodeproj/project.pbxproj')).toContain(
      'transition_tone.wav in Resources',
    );
  });

  test('has a small and medium widget in the app group', () => {
    expect(readOutput('ios/ExpoWidgetsTarget/TodayWidget.swift')).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium])',
    );
    expect(plist.parse(readOutput('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'))).toEqual(
      { 'com.apple.security.application-groups': ['group.app.brando'] },
    );
  });

  test('translates the widget’s description', () => {
    expect(readOutput('ios/ExpoWidgetsTarget/TodayWidget.swift')).toMatch(
      /\.description\(.*"pt".* \? Text\("O treino de hoje.*"\) : Text\("Today’s session.*"\)\)/,
    );
  });

  test('declares no tracking in its privacy manifest', () => {
    expect(plist.parse(readOutput('ios/Brando/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(
      false,
    );
  });

  test('gives the widget extension a privacy manifest of its own', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(PROJECT);
    const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey('ExpoWidgetsTarget'));

    expect(files.map(({ comment }) => comment)).toEqual(['PrivacyInfo.xcprivacy in Resources']);
    expect(
      plist.parse(readOutput('ios/ExpoWidgetsTarget/PrivacyInfo.xcprivacy'))
        .NSPrivacyAccessedAPITypes,
    ).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });

  test('links the local module', () => {
    expect(listLinkedPackages('apple')).toContain('brando-device');
  });
});

test('a release build refuses a plain HTTP server address', () => {
  const { status, stderr } = spawnSync(path.resolve('node_modules/.bin/expo'), ['config'], {
    env: { ...environment, API_URL: 'http://api.example.com' },
    encoding: 'utf8',
  });

  expect(status).not.toBe(0);
  expect(stderr).toContain('A release build needs API_URL=https://');
});

test('a development build allows plain HTTP and needs no server address', () => {
  const output = execFileSync(
    path.resolve('node_modules/.bin/expo'),
    ['config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT,
      env: { ...environment, API_URL: '', APP_VARIANT: 'development' },
      encoding: 'utf8',
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;

  expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

test('the installed packages have the versions that the Expo SDK expects', () => {
  expect(runPackageBinary('expo', ['install', '--check'], '.')).toContain('up to date');
});
