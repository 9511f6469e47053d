const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** On a phone set to Arabic or Hebrew, Android would mirror the keypad, the plots and every matrix. */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults).$['android:supportsRtl'] = 'false';
    return android;
  });
