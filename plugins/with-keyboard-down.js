const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The editor always has the focus, so Android would raise its keyboard over the keypad as the app comes back. */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.modResults);
    activity.$['android:windowSoftInputMode'] = 'stateAlwaysHidden|adjustResize';
    return android;
  });
