import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const root = join(import.meta.dirname, '../..');
const app = join(root, 'app');
// A copy, because prebuild rewrites package.json.
const project = join(root, '.cache/prebuild');

function expo(cli: string, args: string[], cwd: string): string {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_GIT_STATUS: '1',
    CI: '1',
  };
  return execFileSync(
    process.execPath,
    [join(root, 'node_modules/expo/bin', cli), ...args],
    { cwd, env, encoding: 'utf8', stdio: 'pipe' },
  );
}

const read = (file: string) => readFileSync(join(project, file), 'utf8');
const androidManifest = () => read('android/app/src/main/AndroidManifest.xml');

function permissionsIn(manifest: string, removed: boolean): string[] {
  const tags = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  return tags
    .filter(tag => tag.includes('tools:node="remove"') === removed)
    .map(tag => /name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1]!);
}

/** Gradle merges these into the app's own manifest. */
function libraryManifests(): string[] {
  const linked = (command: string) =>
    JSON.parse(
      expo('autolinking', [command, '--platform', 'android', '--json'], app),
    );
  const folders: string[] = [
    ...linked('resolve').modules.flatMap(
      (module: { projects: { sourceDir: string }[] }) =>
        module.projects.map(each => each.sourceDir),
    ),
    ...Object.values<{ root: string }>(
      linked('react-native-config').dependencies,
    ).map(each => join(each.root, 'android')),
  ];
  return folders
    .map(folder => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(file => existsSync(file))
    .map(file => readFileSync(file, 'utf8'));
}

beforeAll(() => {
  rmSync(project, { recursive: true, force: true });
  mkdirSync(project, { recursive: true });
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(app, name), join(project, name), { recursive: true });
  }
  expo('cli', ['prebuild', '--no-install'], project);
}, 180_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

test('Android asks only for the network, the camera and, on old versions, photos', () => {
  const manifest = androidManifest();
  const blocked = permissionsIn(manifest, true);
  const asked = [manifest, ...libraryManifests()].flatMap(each =>
    permissionsIn(each, false),
  );
  expect(
    [...new Set(asked)].filter(name => !blocked.includes(name)).sort(),
  ).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:scheme="doorstep"');
});

test('iOS asks only for the camera and photos, and says why in both languages', () => {
  const plist = read('ios/Doorstep/Info.plist');
  const reasons = [
    ...plist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g),
  ];
  const french = read('ios/Doorstep/Supporting/fr.lproj/InfoPlist.strings');
  // The development client finds its bundler this way; a build step drops the key from releases.
  const shipped = reasons.filter(
    ([, key]) => key !== 'NSLocalNetworkUsageDescription',
  );
  expect(shipped.map(([, key]) => key).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, key, reason] of shipped) {
    expect(reason).toMatch(/^Doorstep .* only when/);
    expect(french).toContain(key);
  }
  expect(plist).toContain('<string>doorstep</string>');
});

test('Android puts no file in a backup, or in a transfer to a new phone', () => {
  expect(androidManifest()).toContain('android:allowBackup="false"');
  const [, name] = /dataExtractionRules="@xml\/(\w+)"/.exec(androidManifest())!;
  const rules = readFileSync(
    join(
      root,
      `node_modules/expo-secure-store/android/src/main/res/xml/${name}.xml`,
    ),
    'utf8',
  );
  const [, transfer] = /<device-transfer>(.*)<\/device-transfer>/s.exec(rules)!;
  // With any `include`, all that is not included stays behind.
  expect(transfer!.match(/<include domain="\w+"/g)).toEqual([
    '<include domain="sharedpref"',
  ]);
  expect(transfer).toContain('<exclude domain="sharedpref" path="SecureStore"');
});

test('iOS marks the folders of the outbox as not for backup, before the app starts', () => {
  const [beforeStart] = read('ios/Doorstep/AppDelegate.swift').split(
    'startReactNative',
  );
  const storage = readFileSync(
    join(app, 'src/services/device/accountStorage.ts'),
    'utf8',
  );
  const folders = [...storage.matchAll(/Paths\.document, '(\w+)'/g)];
  expect(folders).toHaveLength(storage.split('Paths.document').length - 1);
  const [, marked] =
    /didFinishLaunching.*for name in \[(.*?)\].*isExcludedFromBackup = true.*setResourceValues/s.exec(
      beforeStart!,
    )!;
  expect(JSON.parse(`[${marked}]`)).toEqual([
    ...folders.map(([, name]) => name),
    'mmkv',
  ]);
});

test("Android's web view and Sentry report nothing by themselves", () => {
  for (const [name, value] of [
    ['android.webkit.WebView.EnableSafeBrowsing', false],
    ['android.webkit.WebView.MetricsOptOut', true],
    ['io.sentry.anr.enable', false],
  ]) {
    expect(androidManifest()).toContain(`"${name}" android:value="${value}"`);
  }
});

test("Android's Back reaches the app's handlers", () => {
  expect(androidManifest()).toContain('enableOnBackInvokedCallback="false"');
});
