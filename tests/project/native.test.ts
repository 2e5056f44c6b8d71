import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { resolve } from 'node:path';
import { device, filesOnDevice, onDevice } from '../device/state';
import { expo } from '../support/expo';

const introspect = (env) => JSON.parse(expo(['config', '--type', 'introspect', '--json'], env));
const shortName = (name) => name.replace('android.permission.', '');

test('Android asks only for what the app uses, the libraries’ own requests included, and has no backup', () => {
  const { manifest } = introspect()._internal.modResults.android.manifest;
  const ours = manifest['uses-permission'].map(({ $ }) => $);
  const removed = ours
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const theirs = Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies).flatMap(
    (name) => {
      try {
        const xml = readFileSync(
          `node_modules/${name}/android/src/main/AndroidManifest.xml`,
          'utf8',
        );
        return [...xml.matchAll(/<uses-permission\s+android:name="([^"]+)"/g)].map(
          (match) => match[1],
        );
      } catch {
        return [];
      }
    },
  );
  const asked = new Set(
    [...ours.map((entry) => entry['android:name']), ...theirs].filter(
      (name) => !removed.includes(name),
    ),
  );
  expect([...asked].map(shortName).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks only for what the app uses, each with a reason of our own', () => {
  const { infoPlist } = introspect()._internal.modResults.ios;
  // expo-dev-client removes its own request for the local network from release builds, by this text.
  const reasons = Object.entries(infoPlist).filter(
    ([key, text]) => key.endsWith('UsageDescription') && !text.startsWith('Expo Dev Launcher'),
  );
  expect(reasons.map(([key]) => key).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, reason] of reasons) expect(reason).not.toMatch(/PRODUCT_NAME/);
});

test('the app knows whether Android has a map key', () => {
  const keyed = introspect({ GOOGLE_MAPS_ANDROID_KEY: 'test-key' });
  expect([introspect().extra.hasGoogleMapsKey, keyed.extra.hasGoogleMapsKey]).toEqual([
    false,
    true,
  ]);
  expect(JSON.stringify(keyed._internal.modResults.android.manifest)).toContain('test-key');
});

test('the generated native projects have scenes, no HTTP disk cache, and storage up to Android 9', () => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins'])
    cpSync(name, onDevice(name), { recursive: true });
  symlinkSync(resolve('node_modules'), onDevice('node_modules'));
  expo(
    ['prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')],
    {},
    device.folder,
  );
  const source = (name) =>
    readFileSync(
      filesOnDevice().find((file) => file.endsWith(name)),
      'utf8',
    );
  expect(source('AppDelegate.swift')).toContain(
    'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0',
  );
  expect(source('FishingAssistant/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*SceneDelegate/,
  );
  expect(source('AppDelegate.swift')).not.toContain('UIWindow(frame');
  expect(source('main/AndroidManifest.xml').match(/<[^<]*WRITE_EXTERNAL_STORAGE[^>]*>/g)).toEqual([
    expect.stringMatching(/maxSdkVersion="28" tools:replace="android:maxSdkVersion"/),
  ]);
  expect(source('MainApplication.kt')).toMatch(/setOkHttpClientFactory .*\n\s*loadReactNative/);
});
