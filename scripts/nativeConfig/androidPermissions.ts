import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/**
 * Permissions of Maven artifacts, whose manifests only a Gradle build downloads. A library that
 * names one of these artifacts in its build file brings in the artifact's permissions.
 */
const MAVEN_ARTIFACT_PERMISSIONS: Record<string, string[]> = {
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

function runAutolinking<Output>(command: string): Output {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('npx', commandArguments, { encoding: 'utf8' })) as Output;
}

/** The Gradle project directory of every library that autolinking adds to the build. */
function listLibraryDirectories(): string[] {
  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { reactNativePath, dependencies } =
    runAutolinking<ReactNativeConfig>('react-native-config');
  return [
    join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}

function listPermissions({ manifest }: AndroidManifest, isRemoval: boolean): string[] {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])]
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoval)
    .map(({ $ }) => $['android:name']);
}

export function readAndroidManifest(gradleProjectDirectory: string): Promise<AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    join(gradleProjectDirectory, MANIFEST_PATH),
  );
}

async function readLibraryPermissions(directory: string): Promise<string[]> {
  const buildScript = ['build.gradle', 'build.gradle.kts']
    .map((fileName) => join(directory, fileName))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  const mavenPermissions = Object.entries(MAVEN_ARTIFACT_PERMISSIONS).flatMap(
    ([artifact, permissions]) => (buildScript.includes(artifact) ? permissions : []),
  );
  if (!existsSync(join(directory, MANIFEST_PATH))) return mavenPermissions;
  return [...mavenPermissions, ...listPermissions(await readAndroidManifest(directory), false)];
}

/** Returns the sorted permissions of a release build, merged as Gradle merges the manifests. */
export async function getEffectivePermissions(appManifest: AndroidManifest): Promise<string[]> {
  const libraryPermissions = await Promise.all(
    listLibraryDirectories().map(readLibraryPermissions),
  );
  const permissions = new Set([
    ...listPermissions(appManifest, false),
    ...libraryPermissions.flat(),
  ]);
  const blockedPermissions = listPermissions(appManifest, true);
  return [...permissions].filter((name) => !blockedPermissions.includes(name)).sort();
}
