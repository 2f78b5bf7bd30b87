const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function assignAccentColor(value) {
  return (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name: 'colorAccent', value });
    return modConfig;
  };
}

/**
 * Gives Android's own pickers and text handles the app's accent, in place of the default teal.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, assignAccentColor(light));
  config = withAndroidColorsNight(config, assignAccentColor(dark));
  return withAndroidStyles(config, (modConfig) => {
    Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    });
    return modConfig;
  });
};
