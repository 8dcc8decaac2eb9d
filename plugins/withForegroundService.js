const { constantCase } = require('es-toolkit');
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'app.notifee.core.ForegroundService';

/**
 * Declares the types with which notifee's one foreground service may start, and their permissions.
 * notifee declares only `shortService`, which Android stops after three minutes.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ types: string[] }>}
 */
module.exports = (config, { types }) => {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE',
    ...types.map((type) => `android.permission.FOREGROUND_SERVICE_${constantCase(type)}`),
  ]);
  return withAndroidManifest(configWithPermissions, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter((item) => item.$['android:name'] !== SERVICE_NAME),
      {
        $: {
          'android:name': SERVICE_NAME,
          'android:foregroundServiceType': types.join('|'),
          'tools:replace': 'android:foregroundServiceType',
        },
      },
    ];
    return mod;
  });
};
