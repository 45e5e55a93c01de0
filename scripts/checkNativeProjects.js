// Generates the iOS and Android projects in a temporary directory and checks what the stores need.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];
const BUILD_NUMBER = '42';

const EXPECTED_PATTERNS_BY_FILE = {
  'ios/Callwrap/Info.plist': [
    /<key>UIApplicationSceneManifest<\/key>/,
    /<key>NSMotionUsageDescription<\/key>/,
    new RegExp(`<key>CFBundleVersion</key>\\s*<string>${BUILD_NUMBER}</string>`),
  ],
  'ios/Callwrap/AppDelegate.swift': [/connectedScenes\.isEmpty[^]*initializeReactHost/],
  'ios/Callwrap/Callwrap.entitlements': [/com\.apple\.developer\.applesignin/],
  'android/app/src/main/AndroidManifest.xml': [/"android\.permission\.SCHEDULE_EXACT_ALARM"\/>/],
  'android/app/build.gradle': [
    new RegExp(`versionCode ${BUILD_NUMBER}\\b`),
    /signingConfig signingConfigs\.release(?![^]*signingConfigs\.debug)/,
  ],
};

function runExpo(commandArguments, { directory, settings }) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: directory,
    env: { ...process.env, ...settings },
    encoding: 'utf8',
  });
}

function checkGeneratedProjects(directory) {
  const result = runExpo(['prebuild', '--no-install'], { directory, settings: { BUILD_NUMBER } });
  assert.equal(result.status, 0, `expo prebuild failed: ${result.stderr}`);
  for (const [filePath, patterns] of Object.entries(EXPECTED_PATTERNS_BY_FILE)) {
    const contents = readFileSync(path.join(directory, filePath), 'utf8');
    for (const pattern of patterns) {
      assert.match(contents, pattern, `${filePath} does not match ${pattern}`);
    }
  }
}

function checkReleaseRequiresApiUrl(directory) {
  const settings = { EXPO_PUBLIC_API_URL: '' };
  // Xcode and Gradle bundle a release with this command.
  const command = [
    'export:embed',
    '--platform',
    'ios',
    '--dev',
    'false',
    '--bundle-output',
    'main',
  ];
  const result = runExpo([...command, '--entry-file', 'index.js'], { directory, settings });
  assert.notEqual(result.status, 0, 'expo export:embed succeeded without EXPO_PUBLIC_API_URL');
  assert.match(result.stderr, /EXPO_PUBLIC_API_URL must be an https URL/);
}

const directory = mkdtempSync(path.join(tmpdir(), 'callwrap-prebuild-'));
try {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  checkGeneratedProjects(directory);
  checkReleaseRequiresApiUrl(directory);
  console.log('The generated iOS and Android projects have the expected configuration');
} finally {
  rmSync(directory, { recursive: true });
}
