// Generates the native projects in a temporary copy of mobile/, which needs no platform SDK.
import assert from 'node:assert/strict';
import { cp, readFile, symlink } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { execa } from 'execa';
import { resolveFromRoot } from '../../dev/paths';
import { OFFLINE_EXPO_ENVIRONMENT } from '../../dev/webBuilds';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const GENERATED_PATHS = ['node_modules', 'android', 'ios', '.expo', 'dist'];
const EXPECTED_IOS_USAGES = ['Camera', 'LocalNetwork', 'PhotoLibrary'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

async function generateNativeProjects(directory: string) {
  const sourceDirectory = resolveFromRoot('mobile');
  const projectDirectory = join(directory, 'mobile');
  await cp(sourceDirectory, projectDirectory, {
    recursive: true,
    filter: (path) => !GENERATED_PATHS.includes(relative(sourceDirectory, path)),
  });
  for (const path of ['node_modules', 'mobile/node_modules']) {
    await symlink(resolveFromRoot(path), join(directory, path));
  }
  await execa('expo', ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: OFFLINE_EXPO_ENVIRONMENT,
    preferLocal: true,
  });
  return projectDirectory;
}

function listCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

async function checkIosSettings(directory: string) {
  const info = await readFile(join(directory, 'Info.plist'), 'utf8');
  assert.match(info, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(info, /<key>UIFileSharingEnabled<\/key>\s*<true\/>/);
  assert.deepEqual(listCaptures(info, /<key>NS(\w+)UsageDescription</g), EXPECTED_IOS_USAGES);
  // A library's default text starts with "Allow $(PRODUCT_NAME)".
  assert.deepEqual(
    listCaptures(info, /<key>NS(\w+)UsageDescription<\/key>\s*<string>Watchlamp /g),
    EXPECTED_IOS_USAGES,
  );
  const expoSettings = await readFile(join(directory, 'Supporting/Expo.plist'), 'utf8');
  assert.match(expoSettings, /<key>EXUpdatesEnabled<\/key>\s*<false\/>/);
  console.log('iOS: https only, no hosted updates, and only the expected permission texts');
}

async function checkAndroidSettings(directory: string) {
  const manifest = await readFile(join(directory, 'AndroidManifest.xml'), 'utf8');
  const requestedPermission =
    /<uses-permission android:name="(?:android\.permission\.)?([^"]+)"(?![^>]*"remove")/g;
  assert.deepEqual(listCaptures(manifest, requestedPermission), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /"expo\.modules\.updates\.ENABLED" android:value="false"/);
  assert.match(manifest, /android:windowSoftInputMode="adjustResize"/);
  console.log(
    'Android: https only, no backups, no hosted updates, and only the expected permissions',
  );
}

await withTemporaryDirectory(async (directory) => {
  const projectDirectory = await generateNativeProjects(directory);
  await checkIosSettings(join(projectDirectory, 'ios/Watchlamp'));
  await checkAndroidSettings(join(projectDirectory, 'android/app/src/main'));
});
