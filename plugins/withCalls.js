const { AndroidConfig, withMainApplication, withPlugins } = require('expo/config-plugins');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const ON_CREATE_CALL = 'super.onCreate()';
const ENABLE_MEDIA_PROJECTION =
  'com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true';

/** Android 14 and later allow screen capture only inside a media projection service. */
function withMediaProjectionService(config) {
  return withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE_CALL)) {
      throw new Error(`MainApplication must contain "${ON_CREATE_CALL}"`);
    }
    if (!contents.includes(ENABLE_MEDIA_PROJECTION)) {
      mod.modResults.contents = contents.replace(
        ON_CREATE_CALL,
        `${ON_CREATE_CALL}\n    ${ENABLE_MEDIA_PROJECTION}`,
      );
    }
    return mod;
  });
}

function withAndroidCallPermissions(config) {
  return AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION',
    'android.permission.VIBRATE',
  ]);
}

/** targets/broadcast reads these values, so this plugin must precede @bacons/apple-targets. */
function withBroadcastExtension(config) {
  const { bundleIdentifier, entitlements, infoPlist } = config.ios;
  const appGroup = `group.${bundleIdentifier}`;
  config.ios.entitlements = { ...entitlements, [APP_GROUPS_KEY]: [appGroup] };
  config.ios.infoPlist = {
    ...infoPlist,
    RTCAppGroupIdentifier: appGroup,
    RTCScreenSharingExtension: `${bundleIdentifier}.broadcast`,
  };
  return config;
}

/** Keeps a call running in the background and while the screen is locked. */
function withBackgroundAudio(config) {
  const modes = config.ios.infoPlist.UIBackgroundModes ?? [];
  config.ios.infoPlist.UIBackgroundModes = [...new Set([...modes, 'audio'])];
  return config;
}

/**
 * Adds what calls need beyond @config-plugins/react-native-webrtc.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withPlugins(config, [
    withMediaProjectionService,
    withAndroidCallPermissions,
    withBroadcastExtension,
    withBackgroundAudio,
  ]);
