import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const NAME = 'colorAccent';

/** Android's time picker and text selection handles use the theme's accent, which defaults to teal. */
export const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  const { Colors, Styles } = AndroidConfig;
  const configWithLight = withAndroidColors(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: NAME, value: light });
    return modConfig;
  });
  const configWithDark = withAndroidColorsNight(configWithLight, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: NAME, value: dark });
    return modConfig;
  });
  return withAndroidStyles(configWithDark, (modConfig) => {
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: NAME,
      value: `@color/${NAME}`,
    });
    return modConfig;
  });
};
