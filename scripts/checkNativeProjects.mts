// Generates the iOS and Android projects in a temporary copy of the app and checks what they hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type plist from '@expo/plist';
import configPlugins from 'expo/config-plugins';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'assets',
  'plugins',
  'src',
  'targets',
];
const WATCH_MODULE = 'react-native-watch-connectivity';
const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE up to 28'];
/** Libraries declare these, and Gradle merges them in unless the app's manifest removes them. */
const REMOVED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];
const SCANNER_METRICS_COMPONENTS = [
  'AlarmManagerSchedulerBroadcastReceiver',
  'JobInfoSchedulerService',
  'TransportBackendDiscovery',
];

interface ManifestEntry {
  $: Record<string, string | undefined>;
}

// An `import` of this CommonJS package gives Node a different default export than its types say.
const plistModule = createRequire(import.meta.url)('@expo/plist') as { default: typeof plist };
const { Manifest } = configPlugins.AndroidConfig;
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'sleevepick-prebuild-'));

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(path.resolve('node_modules/.bin', command), commandArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function readPropertyList(filePath: string): Record<string, string[]> {
  return plistModule.default.parse(readProjectFile(filePath));
}

function assertFileContains(filePath: string, text: string): void {
  assert(readProjectFile(filePath).includes(text), `${filePath} does not contain "${text}"`);
}

function isWatchModuleLinked(platform: 'ios' | 'android'): boolean {
  const command = ['react-native-config', `--platform=${platform}`, '--json'];
  const output = runCommand('expo-modules-autolinking', command);
  return WATCH_MODULE in (JSON.parse(output) as { dependencies: object }).dependencies;
}

function isRemoval(entry: ManifestEntry): boolean {
  return entry.$['tools:node'] === 'remove';
}

function describeEntries(entries: ManifestEntry[]): string[] {
  return entries
    .map(({ $ }) => [$['android:name']?.split('.').pop(), $['android:maxSdkVersion']])
    .map((parts) => parts.filter(Boolean).join(' up to '))
    .sort();
}

function checkWatchTarget(): void {
  const projectPath = 'ios/Sleevepick.xcodeproj/project.pbxproj';
  assertFileContains(projectPath, 'PBXNativeTarget "SleevepickWatch"');
  assertFileContains(projectPath, 'SDKROOT = watchos');
  assertFileContains(projectPath, 'SleevepickWatch.app in Embed Watch Content');
  assertFileContains('targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json', 'watchos');
  for (const fontName of readPropertyList('targets/watch/Info.plist').UIAppFonts ?? []) {
    const fontPath = path.join(projectDirectory, 'targets/watch', fontName);
    assert(existsSync(fontPath), `the watch target lacks ${fontName}`);
  }
  assertFileContains('ios/Sleevepick/AppDelegate.swift', 'initializeReactHost');
  assert(isWatchModuleLinked('ios'), `iOS does not link ${WATCH_MODULE}`);
}

function checkIosApp(): void {
  const info = readPropertyList('ios/Sleevepick/Info.plist');
  const permissions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissions.sort(), IOS_PERMISSIONS);
  assert.deepEqual(info.UISupportedInterfaceOrientations, ['UIInterfaceOrientationPortrait']);
  assert.equal(info['UISupportedInterfaceOrientations~ipad']?.length, 4, 'the iPad cannot rotate');
  assertFileContains('ios/Sleevepick/Supporting/de.lproj/InfoPlist.strings', 'Kamera');
}

async function checkAndroidApp(): Promise<void> {
  const sourceDirectory = 'android/app/src/main';
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, sourceDirectory, 'AndroidManifest.xml'),
  );
  const permissions = manifest.manifest['uses-permission'] ?? [];
  const requestedPermissions = permissions.filter((entry) => !isRemoval(entry));
  assert.deepEqual(describeEntries(requestedPermissions), ANDROID_PERMISSIONS);
  assert.deepEqual(describeEntries(permissions.filter(isRemoval)), REMOVED_ANDROID_PERMISSIONS);

  const { service = [], receiver = [] } = Manifest.getMainApplicationOrThrow(manifest);
  const removedComponents = [...service, ...receiver].filter(isRemoval);
  assert.deepEqual(describeEntries(removedComponents), SCANNER_METRICS_COMPONENTS);

  const orientation = Manifest.getMainActivityOrThrow(manifest).$['android:screenOrientation'];
  assert.equal(orientation, undefined, `the manifest locks tablets to ${orientation}`);
  assertFileContains(`${sourceDirectory}/java/app/sleevepick/MainActivity.kt`, 'updateOrientation');
  assertFileContains(`${sourceDirectory}/AndroidManifest.xml`, '@xml/backup_rules');
  assertFileContains(`${sourceDirectory}/AndroidManifest.xml`, '@xml/data_extraction_rules');
  assertFileContains(`${sourceDirectory}/res/xml/data_extraction_rules.xml`, 'SecureStore.xml');
  assertFileContains(`${sourceDirectory}/AndroidManifest.xml`, '|locale');
  assert(!isWatchModuleLinked('android'), `Android links ${WATCH_MODULE}`);
}

try {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  const packageJson = readProjectFile('package.json');
  runCommand('expo', ['prebuild', '--no-install']);

  assert.equal(readProjectFile('package.json'), packageJson);
  checkWatchTarget();
  checkIosApp();
  await checkAndroidApp();
  console.log('ios, watchos, android: targets, permissions and orientations are as expected');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
