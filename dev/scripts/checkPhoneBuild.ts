/** Checks what needs no native toolchain: dependency versions, the native configuration and the Hermes bundles. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

import { EXPO_CLI_PATH, getExpoEnvironment } from './expo';
import { type Environment, exitWithMessage, OUTPUT_DIRECTORY, REPOSITORY_DIRECTORY } from './processes';

const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'phone/export');
const CACHE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'phone/cache');
const AUTOLINKING_CLI_PATH = require.resolve('expo/bin/autolinking');

const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|apps\/mobile\/src\/testing)\/|\/node_modules\/(react-native-web|react-dom)\//;
const EXPECTED_FONTS = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'MaterialDesignIcons',
];
const EXPECTED_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.READ_EXTERNAL_STORAGE up to API 32',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE up to API 32',
];

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface NativeConfiguration {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: { manifest: AndroidManifest };
}

const runCli = (cliPath: string, args: string[], environment: Environment = {}): string =>
  execFileSync(process.execPath, [cliPath, ...args], {
    cwd: APP_DIRECTORY,
    env: getExpoEnvironment({ CI: '1', ...environment }),
    encoding: 'utf8',
    stdio: 'pipe',
  });

const readJson = (...pathSegments: string[]) => JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));

const formatMegabytes = (byteCount: number): string => `${(byteCount / 1_000_000).toFixed(2)} MB`;

const checkNames = (subject: string, actualNames: string[], expectedNames: string[]): void => {
  const differences = [
    ...actualNames.filter((name) => !expectedNames.includes(name)).map((name) => `unexpected ${name}`),
    ...expectedNames.filter((name) => !actualNames.includes(name)).map((name) => `missing ${name}`),
  ];
  assert(differences.length === 0, `${subject}: ${differences.join(', ')}`);
};

const checkIosConfiguration = ({ infoPlist, entitlements }: NativeConfiguration['ios']): void => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // A config plugin's default text starts with "Allow $(PRODUCT_NAME)" and gives no reason.
  const defaultTextKeys = usageKeys.filter((key) => !String(infoPlist[key]).startsWith('Tendero '));
  const spanishTexts = readJson(APP_DIRECTORY, 'assets/locales/es.json').ios;

  checkNames('iOS usage texts', usageKeys, EXPECTED_USAGE_KEYS);
  checkNames('iOS default usage texts', defaultTextKeys, []);
  checkNames('iOS usage texts in Spanish', Object.keys(spanishTexts), EXPECTED_USAGE_KEYS);
  checkNames('iOS entitlements', Object.keys(entitlements), []);
  checkNames('iOS background modes', (infoPlist.UIBackgroundModes ?? []) as string[], []);
  checkNames('iOS queried schemes', infoPlist.LSApplicationQueriesSchemes ?? [], ['whatsapp']);
};

const getNativeSourceDirectories = (): string[] => {
  const resolveLinks = (command: string) =>
    JSON.parse(runCli(AUTOLINKING_CLI_PATH, [command, '--platform', 'android', '--json']));
  const expoModules: { projects: { sourceDir: string }[] }[] = resolveLinks('resolve').modules;
  const otherModules: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    resolveLinks('react-native-config').dependencies,
  );
  const projects = [
    ...expoModules.flatMap((expoModule) => expoModule.projects),
    ...otherModules.map((otherModule) => otherModule.platforms.android),
  ];
  return projects.map((project) => project.sourceDir);
};

/** Gradle merges these into the app's manifest. Those of Maven dependencies exist only during a native build. */
const readLibraryManifests = (): Promise<AndroidManifest[]> => {
  const manifestPaths = getNativeSourceDirectories().map((directory) =>
    path.join(directory, 'src/main/AndroidManifest.xml'),
  );
  return Promise.all(manifestPaths.filter(existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync));
};

const mergePermissions = (manifests: AndroidManifest[]): string[] => {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions: Record<string, string | undefined>[] = entries.map((entry) => entry.$);
  const removedNames = permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  return permissions
    .filter((permission) => !removedNames.includes(permission['android:name']))
    .map(({ 'android:name': name, 'android:maxSdkVersion': maxApiLevel }) =>
      maxApiLevel ? `${name} up to API ${maxApiLevel}` : `${name}`,
    );
};

const checkAndroidConfiguration = async (appManifest: AndroidManifest): Promise<void> => {
  const permissions = mergePermissions([appManifest, ...(await readLibraryManifests())]);
  const queriedSchemes = appManifest.manifest.queries
    .flatMap((query) => query.intent ?? [])
    .flatMap((intent) => intent.data ?? [])
    .flatMap((data) => data.$['android:scheme'] ?? []);

  checkNames('Android permissions', permissions, EXPECTED_ANDROID_PERMISSIONS);
  checkNames('Android queried schemes', queriedSchemes, ['https', 'whatsapp']);
};

const exportBundles = (): void => {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  // Metro caches the inlined EXPO_PUBLIC_API_URL under TMPDIR, where a release build could reuse the placeholder.
  const environment = { EXPO_PUBLIC_API_URL: 'https://tendero.example.com', TMPDIR: CACHE_DIRECTORY };
  runCli(EXPO_CLI_PATH, ['export', '--source-maps', '--dump-assetmap', '--output-dir', EXPORT_DIRECTORY], environment);
};

const checkBundle = (platform: 'ios' | 'android'): void => {
  const bundlePath = path.join(
    EXPORT_DIRECTORY,
    readJson(EXPORT_DIRECTORY, 'metadata.json').fileMetadata[platform].bundle,
  );
  const byteCount = statSync(bundlePath).size;
  const sources: string[] = readJson(`${bundlePath}.map`).sources;
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  console.log(`${platform} bundle: ${formatMegabytes(byteCount)}, ${sources.length} modules`);

  assert(bundlePath.endsWith('.hbc'), `${platform} bundle must be Hermes bytecode, got ${bundlePath}`);
  assert(byteCount < MAX_BUNDLE_BYTES, `${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, got ${byteCount}`);
  // FORBIDDEN_SOURCE_PATTERN would match nothing if the paths had another form.
  assert(sources.includes('/apps/mobile/index.ts'), `${platform} source map must list /apps/mobile/index.ts`);
  checkNames(`${platform} bundle sources`, forbiddenSources, []);
};

const checkFonts = (): void => {
  const assets: { name: string; type: string }[] = Object.values(readJson(EXPORT_DIRECTORY, 'assetmap.json'));
  const fontNames = assets.filter(({ type }) => ['ttf', 'otf'].includes(type)).map(({ name }) => name);
  checkNames('Bundled fonts', fontNames, EXPECTED_FONTS);
};

const checkPhoneBuild = async (): Promise<void> => {
  runCli(EXPO_CLI_PATH, ['install', '--check']);

  const appConfiguration = JSON.parse(runCli(EXPO_CLI_PATH, ['config', '--type', 'introspect', '--json']));
  const { ios, android }: NativeConfiguration = appConfiguration._internal.modResults;
  checkIosConfiguration(ios);
  await checkAndroidConfiguration(android.manifest);

  exportBundles();
  checkBundle('ios');
  checkBundle('android');
  checkFonts();
};

checkPhoneBuild().catch((error: Error) => exitWithMessage(error.message));
