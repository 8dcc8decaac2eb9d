const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

/**
 * Trusts the certificate authorities that the user installed, as iOS does, so that a server can
 * have a certificate from a private one. By default Android trusts only the system's.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const configWithResources = withDangerousMod(config, [
    'android',
    (mod) => {
      const sourceDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      writeResource(path.join(sourceDirectory, 'main'), { allowsCleartext: false });
      // The resource overrides the debug manifest's `usesCleartextTraffic`, which Metro needs.
      for (const buildType of ['debug', 'debugOptimized']) {
        writeResource(path.join(sourceDirectory, buildType), { allowsCleartext: true });
      }
      return mod;
    },
  ]);
  return withAndroidManifest(configWithResources, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return mod;
  });
};

function writeResource(sourceSetDirectory, { allowsCleartext }) {
  const directory = path.join(sourceSetDirectory, 'res/xml');
  mkdirSync(directory, { recursive: true });
  writeFileSync(
    path.join(directory, `${RESOURCE_NAME}.xml`),
    `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsCleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`,
  );
}
