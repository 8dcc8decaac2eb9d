import { PrebuiltProject } from './PrebuiltProject';

const MAIN_DIRECTORY = 'android/app/src/main';

const project = new PrebuiltProject('android');
const manifest = project.readFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

afterAll(() => project.delete());

test.each([
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CAMERA',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'FOREGROUND_SERVICE_MICROPHONE',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
])('the manifest requests %s', (permission) => {
  expect(manifest).toContain(`<uses-permission android:name="android.permission.${permission}"/>`);
});

test('the manifest removes the permission to draw over other apps', () => {
  expect(manifest).toContain('SYSTEM_ALERT_WINDOW" tools:node="remove"');
});

test.each(['mediaPlayback', 'microphone', 'camera'])("notifee's service has type %s", (type) => {
  const service = manifest.match(/<service [^>]*app\.notifee\.core\.ForegroundService[^>]*>/)?.[0];

  expect(service).toContain(type);
  expect(service).toContain('tools:replace="android:foregroundServiceType"');
});

test('the application enables the media projection service', () => {
  const source = project.readFile(`${MAIN_DIRECTORY}/java/org/example/chat/MainApplication.kt`);

  expect(source).toMatch(/super\.onCreate\(\)\s+\S+enableMediaProjectionService = true/);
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
