import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

type Options = { widgetName: string; english: string; portuguese: string };

/**
 * expo-widgets writes the iOS widget gallery's description as one literal, in a target without
 * string resources. Apply this before that plugin: mods run in reverse order.
 */
export const withTranslatedWidgetDescription: ConfigPlugin<Options> = (
  config,
  { widgetName, english, portuguese },
) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const sourcePath = path.join(
        modConfig.modRequest.platformProjectRoot,
        `ExpoWidgetsTarget/${widgetName}.swift`,
      );
      const isPortuguese = 'Locale.preferredLanguages.first?.hasPrefix("pt") == true';
      const source = readFileSync(sourcePath, 'utf8').replace(
        `.description("${english}")`,
        `.description(${isPortuguese} ? Text("${portuguese}") : Text("${english}"))`,
      );
      writeFileSync(sourcePath, source);
      return modConfig;
    },
  ]);
