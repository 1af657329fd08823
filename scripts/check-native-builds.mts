// Exports the iOS and Android bundles and generates both native projects, then checks them. Needs no mobile SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';

const MAX_BUNDLE_BYTES = 7_000_000;
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'react-native.config.js', 'assets'];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function runExpo(commandArguments: string[], workingDirectory: string): void {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: workingDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://roomtrue.example.com' },
  });
}

function checkBundle(exportDirectory: string, platform: string): void {
  const bundleDirectory = join(exportDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `platform=${platform} has no Hermes bundle`);
  const bundlePath = join(bundleDirectory, bundleName);

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  assert(sources.includes('/src/root.tsx'), `the source map of platform=${platform} lacks /src/root.tsx`);
  const devSources = sources.filter((source) => /^\/(dev|server|tests)\/|\.test\.tsx?$/.test(source));
  assert.deepEqual(devSources, [], `the bundle of platform=${platform} includes ${devSources.join(', ')}`);

  const { size } = statSync(bundlePath);
  assert(size <= MAX_BUNDLE_BYTES, `the bundle of platform=${platform} has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${size} bytes of Hermes bytecode from ${sources.length} modules, none under dev/`);
}

function listAndroidPermissions(manifestPath: string): string[] {
  return [...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android\.permission\.(\w+)[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, permission]) => String(permission));
}

function checkAndroidPermissions(projectDirectory: string): void {
  const permissions = [
    ...listAndroidPermissions(join(projectDirectory, 'android/app/src/main/AndroidManifest.xml')),
    // Gradle merges this manifest into the app's.
    ...listAndroidPermissions('node_modules/expo-notifications/android/src/main/AndroidManifest.xml'),
  ].join(' ');
  assert.match(permissions, /\bCAMERA\b/);
  assert.match(permissions, /\bPOST_NOTIFICATIONS\b/);
  assert.doesNotMatch(permissions, /RECORD_AUDIO|LOCATION/);
  console.log(`android permissions: ${permissions}`);
}

function checkIosPermissions(projectDirectory: string): void {
  const infoPlist = readFileSync(join(projectDirectory, 'ios/Roomtrue/Info.plist'), 'utf8');
  assert.match(infoPlist, /NSCameraUsageDescription/);
  assert.doesNotMatch(infoPlist, /NSMicrophoneUsageDescription|NSLocation/);
  assert.match(readFileSync(join(projectDirectory, 'ios/Roomtrue/Roomtrue.entitlements'), 'utf8'), /aps-environment/);
  console.log(`ios permissions: ${infoPlist.match(/NS\w+UsageDescription/g)?.join(' ')} aps-environment`);
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'roomtrue-native-'));
try {
  const exportDirectory = join(temporaryDirectory, 'export');
  runExpo(
    ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', exportDirectory],
    '.',
  );
  checkBundle(exportDirectory, 'ios');
  checkBundle(exportDirectory, 'android');

  // prebuild rewrites package.json, ios/ and android/, so it runs on a copy.
  const projectDirectory = join(temporaryDirectory, 'project');
  for (const input of PREBUILD_INPUTS) cpSync(input, join(projectDirectory, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
  checkAndroidPermissions(projectDirectory);
  checkIosPermissions(projectDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
