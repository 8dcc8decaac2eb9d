import { difference, uniq } from 'es-toolkit/array';

import { readLibraryManifests } from './libraryManifests';
import { PrebuiltProject } from './PrebuiltProject';

const MAIN_DIRECTORY = 'android/app/src/main';

const project = new PrebuiltProject('android');
const manifest = project.readFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

afterAll(() => project.delete());

/** Returns the names in the `uses-permission` elements of `xml` that contain `attribute`. */
function listPermissions(xml: string, attribute = '') {
  return [...xml.matchAll(/<uses-permission[^>]*android:name="[\w.]*\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes(attribute))
    .map(([, name]) => name);
}

test('the merged manifest requests exactly the permissions that the app uses', () => {
  const declared = listPermissions([manifest, ...readLibraryManifests()].join(''));
  const removed = listPermissions(manifest, 'tools:node="remove"');

  const requested = uniq(difference(declared, removed)).sort();

  // docs/mobile.md gives the purpose of each.
  expect(requested).toEqual([
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CAMERA',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MEDIA_PROJECTION',
    'FOREGROUND_SERVICE_MICROPHONE',
    'FOREGROUND_SERVICE_REMOTE_MESSAGING',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("notifee's service has exactly the types that calls and delivery start it with", () => {
  const service = manifest.match(/<service [^>]*app\.notifee\.core\.ForegroundService[^>]*>/)?.[0];

  expect(service).toContain('"mediaPlayback|microphone|camera|remoteMessaging"');
  expect(service).toContain('tools:replace="android:foregroundServiceType"');
});

test('the application enables the media projection service', () => {
  const source = project.readFile(`${MAIN_DIRECTORY}/java/org/example/chat/MainApplication.kt`);

  expect(source).toMatch(/super\.onCreate\(\)\s+\S+enableMediaProjectionService = true/);
});

test('the notification icon is a drawable resource', () => {
  expect(project.hasFile(`${MAIN_DIRECTORY}/res/drawable/ic_notification.png`)).toBe(true);
});

test.each(['ringtone', 'ringback'])('the %s is a raw resource', (sound) => {
  expect(project.hasFile(`${MAIN_DIRECTORY}/res/raw/incallmanager_${sound}.mp3`)).toBe(true);
});

test("only the system's and the user's certificate authorities are trusted", () => {
  const resource = project.readFile(`${MAIN_DIRECTORY}/res/xml/network_security_config.xml`);

  expect(manifest).toContain('android:networkSecurityConfig="@xml/network_security_config"');
  expect(resource.match(/(?<=<certificates src=")\w+/g)).toEqual(['system', 'user']);
});

test.each([
  ['main', false],
  ['debug', true],
])('cleartext traffic in the %s source set is permitted: %s', (sourceSet, isPermitted) => {
  const resourcePath = `android/app/src/${sourceSet}/res/xml/network_security_config.xml`;

  expect(project.readFile(resourcePath)).toContain(`cleartextTrafficPermitted="${isPermitted}"`);
});
