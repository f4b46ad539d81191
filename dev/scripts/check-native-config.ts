// Tests the manifest, Info.plist and entitlements that Expo derives from app.config.ts.
import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { LANGUAGE_NAMES } from '@/i18n/languages';

interface ModResults {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: { manifest: AndroidManifest };
}

const API_URL = 'https://palier.example';
const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const PERMISSION_TEXT_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

function introspectConfig(variables: Record<string, string>) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, {
    cwd: path.join(__dirname, '../..'),
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...variables,
    },
  });
  const config = JSON.parse(output) as ExpoConfig;
  const { ios, android } = config._internal?.modResults as ModResults;
  return { config, ...ios, manifest: android.manifest.manifest };
}

function listAppLinks({ manifest }: AndroidManifest) {
  const intentFilters = manifest.application?.[0]?.activity?.[0]?.['intent-filter'] ?? [];
  return intentFilters
    .filter(({ $ }) => $?.['android:autoVerify'] === 'true')
    .flatMap(({ data = [] }) => data.map(({ $ }) => Object.values($)));
}

const defaultBuild = introspectConfig({ EXPO_PUBLIC_API_URL: API_URL });
const operatorBuild = introspectConfig({
  EXPO_PUBLIC_API_URL: API_URL,
  IOS_BUNDLE_IDENTIFIER: 'example.palier.ios',
  ANDROID_PACKAGE: 'example.palier.android',
});

test('the identifiers default to org.palier.app', () => {
  assert.equal(defaultBuild.config.ios?.bundleIdentifier, 'org.palier.app');
  assert.equal(defaultBuild.config.android?.package, 'org.palier.app');
});

test('the environment overrides the identifiers', () => {
  assert.equal(operatorBuild.config.ios?.bundleIdentifier, 'example.palier.ios');
  assert.equal(operatorBuild.config.android?.package, 'example.palier.android');
});

test('a build with the default identifiers claims no https link', () => {
  assert.deepEqual(defaultBuild.entitlements, {});
  assert.deepEqual(listAppLinks(defaultBuild), []);
});

test('universal links on the API host are the only entitlement', () => {
  assert.deepEqual(operatorBuild.entitlements, {
    'com.apple.developer.associated-domains': ['applinks:palier.example'],
  });
});

test('app links cover sign-in and invitations on the API host', () => {
  assert.deepEqual(listAppLinks(operatorBuild), [
    ['https', 'palier.example', '/auth/open'],
    ['https', 'palier.example', '/invite/'],
  ]);
});

for (const apiUrl of ['http://palier.example', '']) {
  test(`a release fails with EXPO_PUBLIC_API_URL="${apiUrl}"`, () => {
    assert.throws(() => introspectConfig({ EXPO_PUBLIC_API_URL: apiUrl }), /must be an https URL/);
  });
}

test('Info.plist has permission texts for the camera and the photo library only', () => {
  const keys = Object.keys(operatorBuild.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(keys.sort(), PERMISSION_TEXT_KEYS);
});

test('the supported locales are the languages of the app', () => {
  assert.deepEqual(operatorBuild.infoPlist.CFBundleLocalizations, LANGUAGES);
});

for (const language of LANGUAGES) {
  test(`locale ${language} has every permission text`, () => {
    const { ios } = operatorBuild.config.locales?.[language] as { ios: object };
    assert.deepEqual(Object.keys(ios), PERMISSION_TEXT_KEYS);
  });
}

test('the app manifest requests only the permissions in use', () => {
  const permissions = operatorBuild.manifest['uses-permission']
    ?.filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissions?.sort(), [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the cache is excluded from cloud backups', () => {
  assert.equal(operatorBuild.infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  assert.equal(operatorBuild.manifest.application?.[0]?.$['android:allowBackup'], 'false');
});
