// What can be known of the phone builds with no SDK: npm run check:native -w @grain/mobile
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const APP = path.resolve(import.meta.dirname, '..');
const NATIVE_MODULES = [
  'onnxruntime-react-native',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-mmkv',
];
const EXPO_MODULES = ['expo-sqlite', 'expo-background-task', 'expo-task-manager'];
const { resolve } = createRequire(import.meta.url);

function run(script: string, args: string[], cwd: string): string {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  return execFileSync(process.execPath, [resolve(script), ...args], { cwd, env, encoding: 'utf8' });
}

function read(...parts: string[]): string {
  return readFileSync(path.join(...parts), 'utf8');
}

function checkProjects(project: string): void {
  const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android\.permission\.CAMERA"\/>/, 'Android does not ask for the camera');
  assert.doesNotMatch(manifest, /RECORD_AUDIO"\/>/, 'Android asks for the microphone');
  const plist = read(project, 'ios/GrainTickets/Info.plist');
  assert.match(
    plist,
    /NSCameraUsageDescription<\/key>\s*<string>Grain Tickets/,
    'iOS does not say why it wants the camera',
  );
  assert.doesNotMatch(plist, /NSMicrophoneUsageDescription/, 'iOS asks for the microphone');
  assert.match(plist, /NSLocalNetworkUsageDescription/, 'iOS would not reach a server on the farm’s network');
  // Built with Xcode 27, an app without scenes dies at launch.
  assert.match(plist, /UISceneDelegateClassName/, 'iOS has no scene delegate');
  assert.match(
    read(project, 'ios/GrainTickets/AppDelegate.swift'),
    /ExpoReactNativeFactoryProvider/,
    'The scene delegate cannot start React Native',
  );
  assert.match(
    plist,
    /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>processing/,
    'iOS would run no background task',
  );
  assert.match(
    plist,
    /com\.expo\.modules\.backgroundtask\.processing/,
    'iOS does not know the background task',
  );
  assert.doesNotMatch(read(project, 'ios/Podfile'), /\.\.\/node_modules/, 'The Podfile assumes no workspace');
}

function checkRuntime(): void {
  const home = path.dirname(resolve('onnxruntime-react-native/package.json'));
  const gradle = read(home, 'android/build.gradle');
  assert.doesNotMatch(gradle, /VersionNumber/, 'The runtime’s build.gradle needs Gradle 8');
  assert.match(gradle, /FLEXIBLE_PAGE_SIZES=ON", "-DANDROID_STL/, 'The Android runtime is not 16 KB aligned');
  assert.match(gradle, /onnxruntime-android:\d+\.\d+\.\d+@aar/, 'The Android runtime is not pinned');
  assert.match(
    read(home, 'onnxruntime-react-native.podspec'),
    /"onnxruntime-c", "~> \d/,
    'The iOS runtime is not pinned',
  );
}

function checkAutolinking(platform: 'android' | 'ios'): void {
  const args = ['react-native-config', '--platform', platform, '--json'];
  const { dependencies } = JSON.parse(run('expo/bin/autolinking', args, APP)) as {
    dependencies: Record<string, { platforms: Record<string, { sourceDir?: string; podspecPath?: string }> }>;
  };
  for (const name of NATIVE_MODULES) {
    const { sourceDir, podspecPath } = dependencies[name]?.platforms[platform] ?? {};
    assert.ok(existsSync(sourceDir ?? podspecPath ?? ''), `${name} is not linked on ${platform}`);
  }
  const { modules } = JSON.parse(
    run('expo/bin/autolinking', ['resolve', '--platform', platform, '--json'], APP),
  ) as { modules: { packageName: string }[] };
  for (const name of EXPO_MODULES)
    assert.ok(
      modules.some(({ packageName }) => packageName === name),
      `${name} is not linked on ${platform}`,
    );
}

// Prebuild rewrites package.json, so it gets a copy: inside the app, where the packages resolve as usual.
mkdirSync(path.join(APP, '.expo'), { recursive: true });
const project = mkdtempSync(path.join(APP, '.expo/prebuild-'));
try {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(APP, name), path.join(project, name), { recursive: true });
  }
  run('expo/bin/cli', ['prebuild', '--no-install'], project);
  checkProjects(project);
} finally {
  rmSync(project, { recursive: true, force: true });
}
checkRuntime();
checkAutolinking('android');
checkAutolinking('ios');
console.log(`Prebuild works, and both systems link ${[...NATIVE_MODULES, ...EXPO_MODULES].join(', ')}.`);
