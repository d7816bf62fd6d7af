import { deepStrictEqual, ok, strictEqual } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { getEffectivePermissions, readAndroidManifest } from './nativeConfig/androidPermissions';

/** docs/release.md gives the use of each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

/** expo-dev-launcher adds this key, and a build phase that strips it from release builds. */
const EXPECTED_IOS_ACCESS_KEYS = ['NSLocalNetworkUsageDescription'];
const IOS_ACCESS_KEY_PATTERN = /UsageDescription$|^UIBackgroundModes$/;

const PREBUILD_INPUT_PATHS = ['app.json', 'package.json', 'plugins', 'assets/identity'];

function generateNativeProjects(outputDirectory: string): void {
  for (const path of PREBUILD_INPUT_PATHS) {
    cpSync(path, join(outputDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const appDirectory = join(androidDirectory, 'app');
  const manifest = await readAndroidManifest(appDirectory);
  deepStrictEqual(await getEffectivePermissions(manifest), EXPECTED_ANDROID_PERMISSIONS);

  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  strictEqual(attributes['android:allowBackup'], 'true', 'android:allowBackup must be "true"');
  strictEqual(
    attributes['android:enableOnBackInvokedCallback'],
    'false',
    'android:enableOnBackInvokedCallback must be "false": dialogs use BackHandler',
  );
  const iconPath = join(appDirectory, 'src/main/res/drawable-xxxhdpi/notification_icon.png');
  ok(existsSync(iconPath), `the notification icon must exist at ${iconPath}`);
}

function readPropertyListKeys(path: string): string[] {
  const matches = readFileSync(path, 'utf8').matchAll(/(?<=<key>)[^<]+/g);
  return Array.from(matches, ([key]) => key);
}

function checkIosProject(iosDirectory: string): void {
  deepStrictEqual(readPropertyListKeys(join(iosDirectory, 'Upbeet/Upbeet.entitlements')), []);
  const infoKeys = readPropertyListKeys(join(iosDirectory, 'Upbeet/Info.plist'));
  deepStrictEqual(
    infoKeys.filter((key) => IOS_ACCESS_KEY_PATTERN.test(key)),
    EXPECTED_IOS_ACCESS_KEYS,
  );
  const project = readFileSync(join(iosDirectory, 'Upbeet.xcodeproj/project.pbxproj'), 'utf8');
  ok(
    project.includes('Delete :NSLocalNetworkUsageDescription'),
    'project.pbxproj must have the build phase that deletes NSLocalNetworkUsageDescription',
  );
}

async function checkNativeConfig(): Promise<void> {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'upbeet-prebuild-'));
  try {
    generateNativeProjects(outputDirectory);
    await checkAndroidProject(join(outputDirectory, 'android'));
    checkIosProject(join(outputDirectory, 'ios'));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  console.log('The Android permissions and the iOS entitlements and usage descriptions match.');
}

void checkNativeConfig();
