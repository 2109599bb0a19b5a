import assert from 'node:assert/strict';
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expo } from './expo.ts';

const IOS_USAGES = ['Camera', 'LocationAlwaysAndWhenInUse', 'LocationWhenInUse', 'PhotoLibrary'];

const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  // The camera needs it before Android 10.
  'WRITE_EXTERNAL_STORAGE',
];

const read = (cwd: string, pattern: string) =>
  globSync(pattern, { cwd })
    .map((file) => readFileSync(join(cwd, file), 'utf8'))
    .join('\n')
    .replace(/<!--.*?-->/gs, '');

const found = (text: string, pattern: RegExp) =>
  [...new Set(Array.from(text.matchAll(pattern), ([, name]) => name))].sort();

function checkIos(copy: string) {
  const plist = read(copy, 'ios/*/Info.plist');
  const french = read(copy, 'ios/**/fr.lproj/InfoPlist.strings');
  for (const texts of [plist, french])
    assert.deepEqual(found(texts, /NS(\w+?)UsageDescription/g), IOS_USAGES);
  assert.match(french, /votre position/);
  assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, "A permission has its library's own text");
  assert.match(
    plist,
    /UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/,
  );
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(read(copy, 'ios/*/*.entitlements'), /aps-environment.*applinks:town\.example/s);
}

function checkAndroid(copy: string) {
  const manifest = read(copy, 'android/app/src/main/AndroidManifest.xml');
  // Gradle merges the libraries' manifests into the app's.
  const libraries = read('node_modules', '{*,@*/*}/android/src/main/AndroidManifest.xml');
  const asked = found(manifest + libraries, /<uses-permission\s[^>]*?name="[\w.]+\.(\w+)"/g);
  const removed = found(manifest, /<uses-permission\s[^>]*?name="[\w.]+\.(\w+)"[^>]*"remove"/g);
  assert.deepEqual(
    asked.filter((name) => !removed.includes(name)),
    ANDROID_PERMISSIONS,
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /geo\.API_KEY" android:value="maps-key"/);
  assert.match(manifest, /android:host="town\.example"/);
}

/** Generates both native projects and reads them. Prebuild rewrites package.json, hence the copy. */
export function checkProjects(copy: string) {
  for (const path of ['package.json', 'app.config.ts', 'app/assets'])
    cpSync(path, join(copy, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  expo('prebuild', copy, '--no-install');
  checkIos(copy);
  checkAndroid(copy);
}
