// Mends onnxruntime-react-native where it is installed. It runs after each install and at each prebuild.
const { readFileSync, rmSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const manifest = require.resolve('onnxruntime-react-native/package.json');
const home = path.dirname(manifest);
const { version } = require(manifest);

const EDITS = [
  {
    why: 'Gradle 9 has no VersionNumber, and the block is for React Native before 0.71',
    file: 'android/build.gradle',
    from: 'VersionNumber.parse(REACT_NATIVE_VERSION) < VersionNumber.parse("0.71")',
    to: 'REACT_NATIVE_MINOR_VERSION < 71',
  },
  {
    why: 'the native runtime must be the one that the binding was written for',
    file: 'android/build.gradle',
    from: 'onnxruntime-android:latest.integration@aar',
    to: `onnxruntime-android:${version}@aar`,
  },
  {
    why: 'the same on iOS',
    file: 'onnxruntime-react-native.podspec',
    from: 'spec.dependency "onnxruntime-c"\n',
    to: `spec.dependency "onnxruntime-c", "~> ${version.replace(/\d+$/, '0')}"\n`,
  },
  {
    why: 'Play refuses a library that is not aligned to 16 KB pages',
    file: 'android/build.gradle',
    from: 'arguments "-DANDROID_STL=c++_shared",',
    to: 'arguments "-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON", "-DANDROID_STL=c++_shared",',
  },
];

function mendOnnxruntime() {
  // With this file, Expo takes it for an Expo module and leaves it out of Android's autolinking.
  rmSync(path.join(home, 'unimodule.json'), { force: true });
  for (const { why, file, from, to } of EDITS) {
    const target = path.join(home, file);
    const text = readFileSync(target, 'utf8');
    if (text.includes(to)) continue;
    if (!text.includes(from)) throw new Error(`onnxruntime-react-native's ${file} has changed: ${why}`);
    // A new file, since a package manager may have linked the old one to its cache.
    rmSync(target);
    writeFileSync(target, text.replace(from, to));
  }
}

module.exports = { mendOnnxruntime };
if (require.main === module) mendOnnxruntime();
