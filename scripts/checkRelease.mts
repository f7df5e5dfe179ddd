import assert from 'node:assert/strict';
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, runExpo } from './expo.mjs';

const NOT_FOR_RELEASE = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;

// The storage permissions apply only up to Android 12, where the photo picker needs them.
const ANDROID_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function checkSources(folder: string): Promise<void> {
  const maps = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.map'));
  assert(maps.length > 0, `${folder} has no source map to check.`);
  for (const name of maps) {
    const { sources } = JSON.parse(await readFile(join(folder, name), 'utf8')) as {
      sources: string[];
    };
    const strays = sources.filter(
      (path) => !path.includes('node_modules/') && NOT_FOR_RELEASE.test(path),
    );
    assert.deepEqual(
      strays,
      [],
      `${name} holds code that is not for release: ${strays.join(', ')}`,
    );
  }
}

async function namesIn(file: string, pattern: RegExp): Promise<string[]> {
  return [...(await readFile(file, 'utf8')).matchAll(pattern)].map(([, name]) => name!).sort();
}

/** Generates both native projects, which needs no SDK, and reads what they ask of the phone. */
async function checkNativeProjects(folder: string): Promise<void> {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(join(ROOT, 'mobile', name), join(folder, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { cwd: folder });

  const manifest = join(folder, 'android/app/src/main/AndroidManifest.xml');
  const asked = /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*tools:node="remove")/g;
  assert.deepEqual(await namesIn(manifest, asked), ANDROID_PERMISSIONS);
  const info = join(folder, 'ios/Rovedesk/Info.plist');
  assert.deepEqual(await namesIn(info, /<key>(\w+UsageDescription)</g), IOS_PERMISSIONS);
  const gradle = join(folder, 'android/gradle.properties');
  assert.deepEqual(await namesIn(gradle, /AsyncStorage_db_size_in_MB=(\d+)/g), ['512']);
}

const scratch = await mkdtemp(join(tmpdir(), 'rovedesk-release-'));
try {
  await import('./buildServer.mjs');
  await checkSources(join(ROOT, 'server/dist'));
  for (const platform of ['ios', 'android', 'web']) {
    const output = join(scratch, platform);
    await runExpo([
      'export',
      '--platform',
      platform,
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      output,
    ]);
    await checkSources(output);
  }
  await checkNativeProjects(join(scratch, 'native'));
  console.log('The release builds hold no dev or test code, and ask only for what they use.');
} finally {
  await rm(scratch, { recursive: true });
}
