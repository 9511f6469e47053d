const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const { join } = require('node:path');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

/** The app blocks the INTERNET permission, but a debug build needs it to reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      for (const variant of ['debug', 'debugOptimized']) {
        const path = join(android.modRequest.platformProjectRoot, 'app/src', variant, 'AndroidManifest.xml');
        const manifest = await readAndroidManifestAsync(path);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await writeAndroidManifestAsync(path, manifest);
      }
      return android;
    },
  ]);
