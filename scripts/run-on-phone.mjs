// Builds the app with the platform's SDK and installs it: run-on-phone.mjs <ios|android> [release]
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

import { mustSucceed } from './commands.mjs';

const ANDROID_SDK_FOLDERS = [
    process.env.ANDROID_HOME,
    process.env.ANDROID_SDK_ROOT,
    // Where Android Studio puts it on macOS, Linux and Windows.
    join(homedir(), 'Library/Android/sdk'),
    join(homedir(), 'Android/Sdk'),
    join(homedir(), 'AppData/Local/Android/Sdk'),
];

const PLATFORMS = {
    ios: {
        hasSdk: () => spawnSync('xcodebuild', ['-version']).status === 0,
        advice: 'Xcode was not found. An iOS build needs a Mac with Xcode, from the App Store.',
        release: '--configuration Release',
    },
    android: {
        hasSdk: () => ANDROID_SDK_FOLDERS.some((folder) => folder && existsSync(folder)),
        advice: 'The Android SDK was not found. Install Android Studio, or set ANDROID_HOME.',
        release: '--variant release',
    },
};

const [platform, ...rest] = process.argv.slice(2);
const { hasSdk, advice, release } = PLATFORMS[platform];
if (!hasSdk()) {
    console.error(`${advice}\nTo try the app in a browser instead: npm start`);
    process.exit(1);
}
await import('./install-packages.mjs');

const isRelease = rest[0] === 'release';
const env = { APP_VARIANT: isRelease ? 'release' : 'development' };
const options = isRelease ? [release, '--no-bundler', ...rest.slice(1)] : rest;
// The two variants differ in id and permissions, so the native project is generated each time.
mustSucceed(`expo prebuild --clean --platform ${platform}`, env);
mustSucceed(['expo', `run:${platform}`, ...options].join(' '), env);
