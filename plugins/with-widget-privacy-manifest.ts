import { writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { type ConfigPlugin, IOSConfig, withXcodeProject } from 'expo/config-plugins';

const TARGET_NAME = 'ExpoWidgetsTarget';
const FILE_NAME = 'PrivacyInfo.xcprivacy';

/**
 * App Store Connect requires a privacy manifest in each bundle that uses a required-reason API. The
 * widget extension links React Native and reads UserDefaults, and expo-widgets gives it none.
 * Apply this before that plugin: mods run in reverse order.
 */
export const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targetUuid: string | null = project.findTargetKey(TARGET_NAME);
    if (!targetUuid) throw new Error(`The Xcode project has no target named ${TARGET_NAME}`);

    writeFileSync(
      path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME, FILE_NAME),
      plist.build({
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: modConfig.ios?.privacyManifests?.NSPrivacyAccessedAPITypes,
      }),
    );
    // Without this phase, the file would be added to the app's target.
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET_NAME,
      filepath: FILE_NAME,
      isBuildFile: true,
    });
    return modConfig;
  });
