import { APP_ID, PrebuiltProject } from './PrebuiltProject';

const APP_GROUP = `group.${APP_ID}`;
const EXTENSION_ID = `${APP_ID}.broadcast`;

const project = new PrebuiltProject('ios');
const xcodeProject = project.readFile('ios/Veranda.xcodeproj/project.pbxproj');

/** Returns the XML inside the string or array that follows `key` in the app's Info.plist. */
function readInfoValue(key: string) {
  const pattern = new RegExp(`<key>${key}</key>\\s*<(string|array)>(.*?)</\\1>`, 's');
  return project.readFile('ios/Veranda/Info.plist').match(pattern)?.[2];
}

afterAll(() => project.delete());

test.each(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'])(
  '%s mentions calls',
  (key) => {
    expect(readInfoValue(key)).toMatch(/^Veranda uses .* calls/);
  },
);

test('Info.plist describes exactly the permissions that the app uses', () => {
  const infoPlist = project.readFile('ios/Veranda/Info.plist');

  const permissions = infoPlist.match(/(?<=<key>NS)\w+(?=UsageDescription)/g);

  expect(permissions).toEqual(['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary']);
});

test('the app adopts the scene life cycle', () => {
  expect(readInfoValue('UISceneDelegateClassName')).toBe('EXExpoAppSceneDelegate');
});

test('audio continues in the background', () => {
  expect(readInfoValue('UIBackgroundModes')).toContain('<string>audio</string>');
});

test('Info.plist names the app group and extension for react-native-webrtc', () => {
  expect(readInfoValue('RTCAppGroupIdentifier')).toBe(APP_GROUP);
  expect(readInfoValue('RTCScreenSharingExtension')).toBe(EXTENSION_ID);
});

test('the project builds and embeds the broadcast extension', () => {
  expect(xcodeProject).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${EXTENSION_ID};`);
  expect(xcodeProject).toContain('Broadcast.appex in Embed Foundation Extensions');
});

test('the app and the extension are both entitled to the app group', () => {
  const matches = xcodeProject.matchAll(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g);
  const entitlementPaths = [...new Set([...matches].map((match) => match[1]))];

  const entitlements = entitlementPaths.map((path) => project.readFile(`ios/${path}`));

  expect(entitlements).toEqual([
    expect.stringContaining(APP_GROUP),
    expect.stringContaining(APP_GROUP),
  ]);
});
